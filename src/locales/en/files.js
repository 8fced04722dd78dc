export default {
  errors: {
    fileDamaged:
      'This file is damaged or cut short, so nothing was saved. Download or export it again.',
    archiveTooLarge:
      'That is more than {{gigabytes}} GB. From Anki, export one deck at a time, or without media.',
    unpackedTooLarge:
      'That unpacks to more than {{megabytes}} MB. Split it up and import each part.',
    deckIsWebPage:
      'This is a web page, not a deck. Open the page and use its download button to get the deck itself.',
    deckIsMisnamed:
      'This file is not the package or workbook that its name says. Download or export it again.',
    deckIsOldOffice:
      'This is an old Office file, such as .xls, or one with a password. Save it as .xlsx without a password, or as CSV.',
    deckIsOpenDocument: 'This is an OpenDocument file, such as .ods. Save it as .xlsx or CSV.',
    deckIsOtherWorkbook: 'This is a Numbers or .xlsb file. Save it as .xlsx or CSV.',
    deckIsDocument: 'This is a document, such as PDF or Word. Copy its list and paste it here.',
    deckIsDatabase: 'This is a database. In Anki, choose File → Export and make an .apkg file.',
    deckIsBackup: 'This is a library backup. Open it with “Restore library” in Profile.',
    deckIsOtherZip:
      'This zip file is neither an Anki package nor a workbook. Unzip it and choose the deck inside.',
    packageEmpty: 'This Anki package has no notes. In Anki, export a deck that has cards.',
    packageTooLong:
      'A collection holds up to {{limit, number}} items, and this package has more notes. In Anki, export one deck at a time.',
    packageTooNew:
      'This package is from a newer Anki. Export it again with “Support older Anki versions”.',
    workbookUncalculated:
      'A formula in row {{line}} of “{{sheet}}” was saved without its result. Open the workbook in a spreadsheet program and save it again.',
  },
  anki: {
    noteType: 'Note type',
    noteCount_one: '{{count, number}} note',
    noteCount_other: '{{count, number}} notes',
    fields: { prompt: 'Prompt field', answer: 'Answer field' },
    picturePrompt: 'Prompt for pictures',
    picturePromptHint: 'Asked with each picture that is a note’s whole front.',
    pictureAnswer: 'Answer for pictures',
    pictureAnswerHint: 'Shown with each picture that is a note’s whole back.',
    afresh: 'Start afresh',
    afreshOff: 'The progress from Anki comes along. Turn this on for somebody else’s deck.',
    afreshOn: 'Every item starts as new, and the progress from Anki stays behind.',
  },
  deck: {
    source: { opening: 'Opening the file…' },
    report: {
      picturePrompt_one: '{{count, number}} note has only a picture on its front',
      picturePrompt_other: '{{count, number}} notes have only a picture on their front',
      pictureAnswer_one: '{{count, number}} note has only a picture on its back',
      pictureAnswer_other: '{{count, number}} notes have only a picture on their back',
      occlusion_one: '{{count, number}} image occlusion note is left out',
      occlusion_other: '{{count, number}} image occlusion notes are left out',
      unusedField_one: '{{count, number}} field that the card does not show is left out',
      unusedField_other: '{{count, number}} fields that the cards do not show are left out',
      otherCard_one: '{{count, number}} extra card, such as a reversed one, is left out',
      otherCard_other: '{{count, number}} extra cards, such as reversed ones, are left out',
    },
  },
};
