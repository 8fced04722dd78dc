import { Option } from 'commander';

export const dataOption = () =>
  new Option(
    '--data <dir>',
    "the data folder (default: FLASHCARD_DATA, or the user's data folder)",
  );
