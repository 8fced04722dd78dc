const SAMPLE_LENGTH = 60;
const NAME_LENGTH = 30;

export const columnLabel = ({ index, name }, t) =>
  name.slice(0, NAME_LENGTH) || t('deck.columns.numbered', { number: index + 1 });

export const columnOptions = (columns, t) =>
  columns.map((column) => ({
    value: column.index,
    label: columnLabel(column, t),
    hint: column.sample.slice(0, SAMPLE_LENGTH),
  }));
