import { listPackage } from '../anki/listPackage.js';
import { LIMITS } from '../limits.js';
import { checkDraft } from './checkDraft.js';
import { matchItems, pairKey } from './matchItems.js';
import { isFilled, MAX_ROWS, tooManyRows } from './rows.js';
import { listText, listWorkbook } from './table/listTable.js';

/**
 * For each kind of source, a function of `(source, settings, remark)` that gives its `drafts` of
 * items and about their `count`, the `title` and `languages` that it names, its `layout`, and the
 * `guesses` that were made about it as a whole.
 */
const LISTERS = {
  text: listText,
  workbook: listWorkbook,
  package: listPackage,
};

const DRAFTS_PER_STEP = 200;
const EXCERPT_LENGTH = 120;

const excerptOf = (text) =>
  text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH).trim()}…` : text.trim();

const textOf = ({ prompt, answer, cells = [] }) =>
  excerptOf([prompt, answer].filter(isFilled).join(' → ') || cells.filter(isFilled).join(' '));

/** Of two equal notes, an Anki user may have studied the later one, and suspended the other. */
function keepProgress(item, { start, setAside }) {
  if (start && !setAside && (!item.start || item.setAside))
    Object.assign(item, { start, setAside });
}

/**
 * Reads a source, or just a text, into valid `items` and their `lines`, and accounts for every other
 * line: as `rejected`, among the `duplicates`, or in the `remarks`, which are listed by kind. `match`
 * sets the items beside the `existing` ones of the collection that they are for.
 *
 * `settings` overrule the guesses: `encoding`, `separator`, `rowEnd`, `quotes`, `twoColumns` and
 * `tidy` for a text; `sheet`; `header`, `html`, the columns `prompt` and `answer`, counted from 0,
 * and the `uses` of the others; and `promptLang` and `answerLang`. `onStep` hears the share done,
 * and is awaited, so that a screen can draw or give up between steps.
 */
export async function readDeck(given, settings = {}, { existing = [], onStep } = {}) {
  const source = typeof given === 'string' ? { kind: 'text', text: given } : given;
  const deck = { items: [], lines: [], rejected: [], duplicates: [], remarks: {} };
  const remark = (kind, line, text) =>
    (deck.remarks[kind] ??= []).push({ line, text: excerptOf(text) });
  const listing = await LISTERS[source.kind](source, settings, remark);
  // In the app's own export, `δ` and `Δ` were two items.
  const keyOf = (item) =>
    listing.isExact ? JSON.stringify(item) : `${pairKey(item)}\n${item.picture}`;
  const firsts = new Map();

  function take(draft) {
    const { line } = draft;
    const { item, remarks, fault } = checkDraft(draft, {
      promptLang: settings.promptLang ?? draft.promptLang ?? listing.languages.prompt,
      answerLang: settings.answerLang ?? draft.answerLang ?? listing.languages.answer,
    });
    if (fault) return deck.rejected.push({ line, text: textOf(draft), ...fault });
    const key = keyOf(item);
    const first = firsts.get(key);
    if (first) {
      keepProgress(first.item, item);
      return deck.duplicates.push({ line, text: textOf(item), firstLine: first.line });
    }
    firsts.set(key, { item, line });
    for (const [kind, text] of remarks) remark(kind, line, text);
    deck.lines.push(line);
    return deck.items.push(item);
  }

  let done = 0;
  for (const draft of listing.drafts) {
    if (done % DRAFTS_PER_STEP === 0) await onStep?.(Math.min(done / (listing.count || 1), 1));
    take(draft);
    done += 1;
    if (deck.items.length > LIMITS.itemsPerCollection || done > MAX_ROWS) throw tooManyRows();
  }
  deck.rejected.sort((a, b) => a.line - b.line);

  const { title, layout, guesses = [] } = listing;
  return {
    ...deck,
    kind: source.kind,
    title,
    layout,
    guesses: guesses.map((guess) =>
      guess.text ? { ...guess, text: excerptOf(guess.text) } : guess,
    ),
    match: matchItems(deck, existing),
  };
}
