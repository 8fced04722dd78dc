import { collectionContent } from '../../rules/validation.js';
import { requireAccess, requireCollection, usePlanAction } from '../plans/access.js';
import { useDiscardGuard } from '../ui/useDiscardGuard.js';
import { useForm } from '../ui/useForm.js';
import { currentLibrary } from './library.js';
import { useLoadedOnce } from './useLoadedOnce.js';

export const useEditedCollection = (id) =>
  useLoadedOnce(async (library) => (id ? requireCollection(library, id) : {}));

export function useCollectionForm({ id, title = '', description = '' }, onSaved) {
  const form = useForm(collectionContent, { title, description });
  const guard = useDiscardGuard(form.isDirty);
  async function store(content) {
    if (id) return currentLibrary().collections.update(id, form.changesIn(content));
    await requireAccess('CollectionEditor');
    return currentLibrary().collections.create(content);
  }
  function onDone(newId) {
    guard.release();
    onSaved(newId);
  }
  const { run, busy } = usePlanAction(store, { onDone });
  return { form, guard, busy, save: () => form.submit(run) };
}
