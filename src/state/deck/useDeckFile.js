import { databaseFromBytes } from '../../platform/databaseFromBytes.js';
import { openDeckFile } from '../../rules/deck/openDeckFile.js';
import { currentLibrary } from '../library/library.js';
import { useOpenedFile } from '../ui/useOpenedFile.js';

async function open(file, onStep) {
  const source = await openDeckFile(file, {
    openDatabase: databaseFromBytes,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    now: currentLibrary().clock.corrected(),
    onStep,
  });
  return { name: file.name, source };
}

/** The chosen `file`, as `{ name, source }`, where `source` is for `readDeck`. */
export function useDeckFile(onPicked) {
  const { opened, picker, close } = useOpenedFile(open, onPicked);
  return { file: opened, picker, removeFile: close };
}
