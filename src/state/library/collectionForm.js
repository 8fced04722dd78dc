import { collectionContent } from '../../rules/validation.js';
import { requireAccess, requireCollection, usePlanAction } from '../plans/access.js';
import { useForm } from '../ui/useForm.js';
import { currentLibrary } from './library.js';
import { useLoadedOnce } from './useLoadedOnce.js';

export const useEditedCollection = (id) =>
  useLoadedOnce(async (library) => (id ? requireCollection(library, id) : {}));

export function useCollectionForm({ id, title = '', description = '' }, onDone) {
  const form = useForm(collectionContent, { title, description });
  async function store(content) {
    if (id) return currentLibrary().collections.update(id, form.changesIn(content));
    await requireAccess('CollectionEditor');
    return currentLibrary().collections.create(content);
  }
  const { run, busy } = usePlanAction(store, { onDone });
  return { form, busy, save: () => form.submit(run) };
}
