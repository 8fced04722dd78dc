export default {
  errors: {
    unexpected: 'That did not work, and nothing was changed. ({{reason}})',
    diskFull:
      'This device is out of storage space, so that was not saved. Free some space and try again.',
    databaseTooNew:
      'It was saved by a newer version of the app, and has not been touched. Update the app to open it.',
    insecureAddress:
      'Browsers keep a library only for https:// addresses and localhost. Open the app at one of those.',
    noStorage:
      'This window has no storage for a library: it is a private window, or the browser blocks site data. Open the app in an ordinary window.',
    collectionGone: 'This collection is not in your library. It may have been deleted.',
    itemGone: 'This item is not in your library. It may have been deleted.',
    resultsGone: 'These results are not on this device.',
    readOnly: 'A course cannot be edited.',
    collectionFull: 'A collection holds up to {{limit, number}} items. Nothing was added.',
    invalid: 'Something in that is not valid, so nothing was saved.',
    tooFewItems: 'Add at least 4 items',
    noItems: 'Add an item to start',
    notDownloaded: 'Waiting for the course’s items',
    allSetAside: 'Every item is set aside',
    nothingToStudy: 'None of these items is left to study',
    doneForToday: 'Nothing is left to study today',
    needsPlan: 'Your plan does not include this.',
  },
  fieldErrors: {
    invalid: 'Check this field',
    required: 'This cannot be empty',
    tooLong: 'Use {{limit}} characters or fewer',
    unstorable: 'Remove the broken or invisible character',
    sameAsAnswer: 'A wrong answer must differ from the answer',
  },
};
