const SAMPLE_LENGTH = 60;
const NAME_LENGTH = 30;

export const columnOptions = (columns, t) =>
  columns.map(({ index, name, sample }) => ({
    value: index,
    label: name.slice(0, NAME_LENGTH) || t('deck.columns.numbered', { number: index + 1 }),
    hint: sample.slice(0, SAMPLE_LENGTH),
  }));
