import { useLibrary } from '../library/library.js';
import { showError } from '../ui/toast.js';
import { useAction } from '../ui/useAction.js';

export { PRINTS_TO_FILE } from '../../platform/handOver';

const loadWriters = () => import('./exportCollection.js');

export function useExport(collection) {
  const library = useLibrary();
  return useAction(async () => (await loadWriters()).exportCollection(library, collection), {
    onError: showError,
  });
}

export function usePrint(collection, onDone) {
  const library = useLibrary();
  return useAction(
    async (choice) => (await loadWriters()).printCollection(library, collection, choice),
    { onDone },
  );
}
