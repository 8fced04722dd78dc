import { inheritsMode } from '../../session/rounds.js';
import { currentLibrary } from '../library/library.js';
import { queryClient } from '../library/queries.js';
import { showError } from '../ui/toast.js';

/** The collection's screen shows the change at once, so that the next tap cannot outrun the write. */
export function rememberStudyChoices(collectionId, changes) {
  const library = currentLibrary();
  const key = ['library', library.ownerId, 'collection', collectionId];
  const shown = queryClient.getQueryData(key);
  if (shown && Object.keys(changes).every((name) => shown[name] === changes[name])) return;
  if (shown) {
    // A read that is under way would put the old choice back.
    queryClient.cancelQueries({ queryKey: key });
    queryClient.setQueryData(key, { ...shown, ...changes });
  }
  library.collections.setChoices(collectionId, changes).catch(showError);
}

/** Today plays a collection in the mode last chosen for it. The screens below can learn of it later. */
export function rememberMode({ collection, request }) {
  const { mode } = request;
  if (inheritsMode(request) || mode === collection.mode) return;
  currentLibrary().collections.setChoices(collection.id, { mode }).catch(showError);
}
