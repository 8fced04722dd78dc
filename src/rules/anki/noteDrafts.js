import { clozeCards, clozeSourceId } from '../deck/cloze.js';

/** What stands beside a picture that is all of its side, unless the learner words it. */
export const PICTURE_TEXTS = { picturePrompt: 'What is this?', pictureAnswer: 'See the picture' };

const GENERAL_NAME = /^(notes?|(back )?extra)$/i;
const OCCLUSION = '::image-occlusion:';

function percentDecoded(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Anki has written `a b.jpg` as `a%20b.jpg` in some versions, and as it is in others. */
const findPicture = (pictures, source) =>
  [source, percentDecoded(source)]
    .map((name) => name.normalize('NFC'))
    .find((name) => pictures.has(name));

/** An item has one picture: the front's, unless the back has nothing else to show. */
function choosePicture(fields, sides, pictures, backHasText) {
  const on = (mediaSide, indexes) =>
    indexes.flatMap((index) => fields[index].pictures.map((source) => ({ source, mediaSide })));
  const [front, back] = [on('prompt', sides.front), on('answer', sides.back)];
  return (backHasText ? [...front, ...back] : [...back, ...front])
    .map((found) => ({ ...found, name: findPicture(pictures, found.source) }))
    .find(({ name }) => name);
}

/** Where several fields can fill the note, each needs its name to make sense. */
function noteOf(fields, { names, sides }) {
  const filled = sides.note.filter((index) => fields[index].text);
  const label = (index) =>
    sides.note.length > 1 && !GENERAL_NAME.test(names[index]) ? `${names[index]}: ` : '';
  return filled.map((index) => label(index) + fields[index].text).join('\n');
}

/**
 * The texts and picture of each item that a note gives, with the `card` whose progress it takes.
 * `fields` are the note's, as `readHtml` gives them. `remark(kind, text)` hears what is left out.
 */
export function noteDrafts({ guid, cards }, fields, type, { pictures, settings, remark }) {
  const { sides, promptLang, answerLang } = type;
  const textOf = (indexes) => indexes.flatMap((index) => fields[index].text || []).join('\n');
  const [prompt, answer] = [textOf(sides.prompt), textOf(sides.answer)];
  if (prompt.includes(OCCLUSION)) {
    remark('occlusion', noteOf(fields, type) || type.name);
    return [];
  }
  const draft = { prompt, answer, note: noteOf(fields, type), promptLang, answerLang };

  const sources = fields.flatMap((field) => field.pictures);
  const found =
    sources.length > 0 && choosePicture(fields, sides, pictures, sides.isCloze || answer !== '');
  if (found) Object.assign(draft, { picture: found.name, mediaSide: found.mediaSide });
  for (const source of sources) if (source !== found?.source) remark('picture', source);
  for (const field of fields) for (const sound of field.sounds) remark('sound', sound);

  const gaps = sides.isCloze ? clozeCards(prompt) : [];
  if (gaps.length > 0) {
    return gaps.map(({ number, ...texts }) => ({
      ...draft,
      ...texts,
      sourceId: clozeSourceId(guid, number),
      card: cards.find(({ ord }) => ord === number - 1),
    }));
  }

  if (found && !draft[found.mediaSide]) {
    const kind = found.mediaSide === 'prompt' ? 'picturePrompt' : 'pictureAnswer';
    draft[found.mediaSide] = settings[kind] ?? PICTURE_TEXTS[kind];
    if (settings[kind] === undefined) draft[`${found.mediaSide}Lang`] = 'en';
    remark(kind, prompt || answer);
  }
  cards.slice(1).forEach(() => remark('otherCard', prompt || answer));
  return [{ ...draft, sourceId: guid, card: cards[0] }];
}

/** A stock text never replaces the words that the learner gave a picture at an earlier import. */
export function withEarlierPictureText(item, before) {
  const side = item.mediaSide;
  if (!item.picture || !Object.values(PICTURE_TEXTS).includes(item[side])) return item;
  return { ...item, [side]: before[side], [`${side}Lang`]: null };
}
