// Traced text is `{ text, edits, before }`: it remembers how it came from the text that is shown.

export const traced = (text) => ({ text, edits: [], before: null });

/** Makes `{ start, end, put }` edits, given in order. */
export function edit(before, edits) {
  if (edits.length === 0) return before;
  const parts = edits.map(
    ({ start, put }, index) => before.text.slice(edits[index - 1]?.end, start) + put,
  );
  return { text: parts.join('') + before.text.slice(edits.at(-1).end), edits, before };
}

/** Like String.replace. `replace` is given the match, and may give null to leave it alone. */
export function rewrite(before, pattern, replace) {
  if (before.text.search(pattern) < 0) return before;
  const edits = [];
  for (const match of before.text.matchAll(pattern)) {
    const put = replace(match);
    if (put !== null) edits.push({ start: match.index, end: match.index + match[0].length, put });
  }
  return edit(before, edits);
}

/** The range that the character at `place` stood for before the edits. */
function undo(edits, place) {
  let at = place;
  for (const { start, end, put } of edits) {
    if (at < start) break;
    if (at < start + put.length && put.length !== end - start) return { start, end };
    at += end - start - put.length;
  }
  return { start: at, end: at + 1 };
}

/** The range of the shown text that lies behind a range of traced text. */
export function traceBack({ edits, before }, { start, end }) {
  if (!before) return { start, end };
  return traceBack(before, { start: undo(edits, start).start, end: undo(edits, end - 1).end });
}
