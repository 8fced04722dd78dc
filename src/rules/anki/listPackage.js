import { subdecks } from '../deck/subdecks.js';
import { cardProgress } from './cardProgress.js';
import { chooseSides } from './chooseSides.js';
import { noteDrafts } from './noteDrafts.js';
import { readTemplate } from './readTemplate.js';

const SAMPLE_NOTES = 100;

function evenSample(list) {
  const stride = Math.ceil(list.length / SAMPLE_NOTES);
  return list.filter((_, index) => index % stride === 0);
}

function deckTags({ decks, notes }) {
  const usedIds = new Set(notes.flatMap(({ cards }) => cards.map((card) => card.deckId)));
  const { title, tagsOf } = subdecks([...usedIds].map((id) => decks.get(id)).filter(Boolean));
  return { title, tagsOf: (deckId) => tagsOf(decks.get(deckId) ?? []) };
}

/** The note types that have notes, the commonest first, each with its sides and languages. */
function describeTypes({ noteTypes, notes }, settings, readHtml) {
  const groups = new Map(noteTypes.map((type) => [type.id, { type, members: [] }]));
  for (const note of notes) groups.get(note.typeId).members.push(note);
  return [...groups.values()]
    .filter(({ members }) => members.length > 0)
    .sort((a, b) => b.members.length - a.members.length)
    .map(({ type, members }, rank) => {
      const template = readTemplate(type, readHtml);
      const samples = evenSample(members).map(({ fields }) =>
        fields.map((field) => readHtml(field).text),
      );
      const chosen = settings.sides?.[type.id] ?? (rank === 0 ? settings : {});
      const sides = chooseSides(type.fields, template, samples, chosen);
      const promptLang = template.languages[sides.prompt[0]];
      const answerLang = sides.isCloze ? promptLang : template.languages[sides.answer[0]];
      return {
        id: type.id,
        name: type.name,
        names: type.fields,
        samples: type.fields.map((_, field) => samples.find((texts) => texts[field])?.[field]),
        noteCount: members.length,
        sides,
        promptLang,
        answerLang,
      };
    });
}

/**
 * An opened package's notes as drafts of items. Of the `settings`, `sides` has the `prompt` and
 * `answer` field chosen for a note type by its id, and `prompt` and `answer` stand for those of the
 * commonest type; `afresh` leaves progress behind; `picturePrompt` and `pictureAnswer` are the text
 * of a side that is only a picture.
 */
export async function listPackage(source, settings, remark) {
  const { readHtml } = await import('../deck/readHtml.js');
  const { notes, pictures } = source;
  const types = describeTypes(source, settings, readHtml);
  const typesById = new Map(types.map((type) => [type.id, type]));
  const { title, tagsOf } = deckTags(source);
  const progressOf = (card) => cardProgress(card, source);

  const reported = new Set();
  function reportUnused({ id, names, sides }, fields, line) {
    for (const index of sides.unused) {
      if (!fields[index].text || reported.has(`${id} ${index}`)) continue;
      reported.add(`${id} ${index}`);
      remark('unusedField', line, `${names[index]}: ${fields[index].text}`);
    }
  }

  function* drafts() {
    for (const [index, note] of notes.entries()) {
      const line = index + 1;
      const type = typesById.get(note.typeId);
      const fields = type.names.map((_, field) => readHtml(note.fields[field] ?? ''));
      reportUnused(type, fields, line);
      const context = { pictures, settings, remark: (kind, text) => remark(kind, line, text) };
      for (const { card, ...draft } of noteDrafts(note, fields, type, context)) {
        const tags = [
          ...tagsOf((card ?? note.cards[0])?.deckId),
          ...(note.tags.match(/\S+/g) ?? []),
        ];
        yield { ...draft, line, tags, ...(card && !settings.afresh && progressOf(card)) };
      }
    }
  }

  const hasProgress = notes.some(({ cards }) =>
    cards.map(progressOf).some(({ start, setAside }) => start || setAside),
  );
  return {
    title,
    count: notes.length,
    drafts: drafts(),
    languages: {},
    layout: { types, hasProgress },
  };
}
