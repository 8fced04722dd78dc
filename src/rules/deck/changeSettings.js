const OTHER_SIDE = { prompt: 'answer', answer: 'prompt' };
const SWAPPED_USES = { promptSayAs: 'answerSayAs', answerSayAs: 'promptSayAs', wrong: 'none' };

/** Other marks give other columns, so the columns are guessed afresh. */
export function withMarks(settings, marks) {
  const { prompt, answer, uses, ...kept } = settings;
  return { ...kept, ...marks };
}

/** What was chosen for a text goes with it. Wrong answers were for the old answer. */
export function withSidesSwapped(settings, layout) {
  const uses = Object.entries(settings.uses ?? {});
  return {
    ...settings,
    prompt: layout.answer ?? undefined,
    answer: layout.prompt ?? undefined,
    promptLang: settings.answerLang,
    answerLang: settings.promptLang,
    uses: Object.fromEntries(uses.map(([column, use]) => [column, SWAPPED_USES[use] ?? use])),
  };
}

export function withColumn(settings, layout, side, column) {
  const other = OTHER_SIDE[side];
  if (column === layout[other]) return withSidesSwapped(settings, layout);
  return { ...settings, [side]: column, [other]: layout[other] ?? undefined };
}

/** A side has one "Say it as", so the column that gave it until now goes unused. */
export function withUse(settings, layout, column, use) {
  const replaced = layout.columns
    .filter((other) => use.endsWith('SayAs') && other.use === use)
    .map(({ index }) => [index, 'none']);
  return {
    ...settings,
    uses: { ...settings.uses, ...Object.fromEntries(replaced), [column]: use },
  };
}

/** Settings are for one list. An edit keeps most of the text at its two ends, and a paste does not. */
export function isAnotherList(before, after) {
  const most = Math.min(before.length, after.length);
  let start = 0;
  while (start < most && before[start] === after[start]) start += 1;
  let end = 0;
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  const replaced = before.slice(start, before.length - end);
  const swapsLines = replaced.trim().includes('\n') && after.length - start - end > 1;
  return swapsLines || replaced.length > before.length / 2;
}
