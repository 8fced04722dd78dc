const OTHER_SIDE = { prompt: 'answer', answer: 'prompt' };

/** Other marks give other columns, so the columns are guessed afresh. */
export function withMarks(settings, marks) {
  const { prompt, answer, wrong, promptSayAs, answerSayAs, ...kept } = settings;
  return { ...kept, ...marks };
}

/** What was chosen for a text goes with it. Wrong answers were for the old answer. */
export function withSidesSwapped(settings, layout) {
  return {
    ...settings,
    prompt: layout.answer.column ?? undefined,
    answer: layout.prompt.column ?? undefined,
    promptLang: settings.answerLang,
    answerLang: settings.promptLang,
    promptSayAs: settings.answerSayAs,
    answerSayAs: settings.promptSayAs,
    wrong: undefined,
  };
}

/** Gives `side` a column, which then stops serving as anything else. */
export function withColumn(settings, layout, side, column) {
  const other = OTHER_SIDE[side];
  if (column === layout[other].column) return withSidesSwapped(settings, layout);
  const unlessTaken = (sayAs) => (sayAs === column ? null : sayAs);
  return {
    ...settings,
    [side]: column,
    [other]: layout[other].column ?? undefined,
    promptSayAs: unlessTaken(settings.promptSayAs),
    answerSayAs: unlessTaken(settings.answerSayAs),
    wrong: settings.wrong?.filter((index) => index !== column),
  };
}
