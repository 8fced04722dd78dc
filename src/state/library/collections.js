import { canFormOptions } from '../../session/deal.js';
import { requirePlan, usePlanAction } from '../plans/access.js';
import { useSettings } from '../ui/settings.js';
import { currentLibrary } from './library.js';
import { useLibraryQuery } from './queries.js';

// Every write and every new day refreshes these, so a second screen need not read them again.
const FIGURES = { follows: 'progress', staleTime: Infinity };

export const COLLECTIONS = [['collections'], (library) => library.collections.list(), FIGURES];
export const IS_PARTIAL = [['isPartial'], (library) => library.sync.isPartial(), FIGURES];

export const useCollections = () => useLibraryQuery(...COLLECTIONS);

/** Whether some of the account's rows have yet to reach this device; undefined until it is known. */
export const useIsLibraryPartial = () => useLibraryQuery(...IS_PARTIAL).data;

/** The collection with its `figures`; null when it does not exist. */
export const useCollection = (id) =>
  useLibraryQuery(
    ['collection', id],
    async (library) => {
      const collection = id ? await library.collections.get(id) : null;
      return collection && { ...collection, figures: await library.collections.figures(id) };
    },
    FIGURES,
  );

/** Whether the choice modes can start. Until that is known, the count of items decides. */
export function useCanFormOptions(collectionId, reverse) {
  const { byEar, figures } = useCollection(collectionId).data ?? {};
  const aloud = useSettings((settings) => byEar || settings.readOptions);
  const read = (library) => canFormOptions(library, collectionId, { reverse, aloud });
  const key = ['canFormOptions', collectionId, reverse, aloud, figures?.asideCount];
  return useLibraryQuery(key, read).data ?? true;
}

export const removeCollection = (id) => currentLibrary().collections.remove(id);
export const removeItem = (id) => currentLibrary().items.remove(id);
export const setLanguages = (id, tags) => currentLibrary().items.setLanguages(id, tags);

/** Hands `onDone` the item whose languages the dialog starts from, if the plan allows the change. */
export function useLanguageSample(collection, onDone) {
  function read() {
    requirePlan({ action: 'edit', collection });
    return currentLibrary().items.last(collection.id);
  }
  return usePlanAction(read, { onDone });
}
