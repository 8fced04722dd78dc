import { useState } from 'react';
import { i18n } from '../../locales/i18n.js';
import { readTags } from '../../rules/tags.js';
import { addedTags } from '../../rules/validation.js';
import { requirePlan, usePlanAction } from '../plans/access.js';
import { showError, showToast } from '../ui/toast.js';
import { useAction } from '../ui/useAction.js';
import { useForm } from '../ui/useForm.js';
import { currentLibrary } from './library.js';

const CHANGES = {
  tag: ({ items }, ...values) => items.addTags(...values),
  untag: ({ items }, ...values) => items.removeTag(...values),
  delete: ({ items }, collectionId, ids) => items.removeMany(collectionId, ids),
};

/**
 * A change to what `filter` shows, in two steps. `ask(kind)` fixes the items, so that those which
 * sync in meanwhile are not among the ones that `confirm` changes.
 */
export function useBulkChange(collection, filter) {
  const [asked, setAsked] = useState(null);
  async function find(kind) {
    requirePlan({ action: 'edit', collection });
    return { kind, ids: await currentLibrary().shown.ids(collection.id, filter) };
  }
  const { run: ask } = usePlanAction(find, { onDone: (found) => setAsked(found) });
  return { ask, asked: asked && { ...asked, collection, filter, close: () => setAsked(null) } };
}

/** Carries out what `useBulkChange` has `asked`, as an action. */
export function useConfirmedChange({ kind, ids, collection, close }) {
  return useAction((value) => CHANGES[kind](currentLibrary(), collection.id, ids, value), {
    onDone() {
      close();
      showToast(i18n.t(`bulk.done.${kind}`, { count: ids.length }));
    },
  });
}

export const useTagsForm = () =>
  useForm(addedTags, { tags: '' }, ({ tags }) => ({ tags: readTags(tags) }));

export function useSetAside(collection, filter, setAside) {
  async function change() {
    const { shown, progress } = currentLibrary();
    const ids = await shown.ids(collection.id, { ...filter, setAside: !setAside });
    await progress.setAside(ids, setAside);
    return ids.length;
  }
  const onDone = (count) =>
    showToast(i18n.t(setAside ? 'bulk.done.setAside' : 'bulk.done.bringBack', { count }));
  return useAction(change, { onDone, onError: showError });
}
