import { guessLanguages, withLanguages } from '../../src/rules/deck/deckLanguages.js';
import { readDeck } from '../../src/rules/deck/readDeck.js';
import { describeLanguage } from '../../src/rules/speech/languages.js';
import { placeIn, rejectedLines, remarkLines } from './deckReport.js';
import { deckSettings } from './deckSettings.js';
import { cannotRead, isJsonFile, printable, withDeckFile } from './fileText.js';

const SHOWN_ITEMS = 5;

const languageLines = (guessed) =>
  ['prompt', 'answer'].flatMap((side) => {
    const guess = guessed[`${side}Lang`];
    if (!guess) return [];
    const { name } = describeLanguage(guess.tag);
    return guess.isSure
      ? `The ${side}s are detected as ${name}`
      : `The language of the ${side}s is not clear, so ${name} stands in`;
  });

function summaryLines(deck, rejected) {
  const { items, layout } = deck;
  const hasColumns = items.length > 0 && Number.isInteger(layout.answer);
  const columns = hasColumns ? `, from columns ${layout.prompt + 1} and ${layout.answer + 1}` : '';
  return [
    `Items: ${items.length}${columns}`,
    ...items.slice(0, SHOWN_ITEMS).map(({ prompt, answer }) => `  ${prompt} → ${answer}`),
    `Rejected: ${rejected.length}`,
    ...rejected.map(({ line, reason }) => `  ${placeIn(deck, line)}: ${reason}`),
  ];
}

function jsonOf({ items }, rejected, languages) {
  const printed = items.map((item) => {
    const { sourceId, picture, mediaSide, setAside, start, ...content } = item;
    return { ...withLanguages(content, languages), box: start?.box ?? null };
  });
  return JSON.stringify({ items: printed, rejected });
}

export async function checkDeckFile(file, options) {
  if (isJsonFile(file)) {
    throw cannotRead(file, 'JSON is not a deck. Check a course with `course publish --dry-run`.');
  }
  const deck = await withDeckFile(file, (source) =>
    readDeck(source, deckSettings(file, source, options)),
  );
  const languages = await guessLanguages(deck.items);

  const rejected = rejectedLines(deck);
  console.log(
    options.json
      ? jsonOf(deck, rejected, languages)
      : summaryLines(deck, rejected).map(printable).join('\n'),
  );
  for (const line of [...remarkLines(deck), ...languageLines(languages)]) {
    console.error(printable(line));
  }
  if (deck.items.length > 0) return;
  const [first] = rejected;
  const cause = first && `no row makes an item. ${placeIn(deck, first.line)}: ${first.reason}.`;
  throw cannotRead(file, cause ?? 'it has no rows.');
}
