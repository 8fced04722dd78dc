import { newId } from '../platform/newId.js';
import { GUEST, openLibrary } from '../storage/library.js';
import { useAccount } from './account.js';
import { useLibraryStore } from './library.js';
import { refreshLibraryQueries } from './queries.js';

export async function openLibraryOf(ownerId) {
  const { database } = useLibraryStore.getState();
  const library = await openLibrary(database, ownerId, { now: () => Date.now(), newId });
  library.subscribe(refreshLibraryQueries);
  return library;
}

export async function continueAsGuest() {
  useLibraryStore.setState({ library: await openLibraryOf(GUEST) });
  useAccount.setState({ hasEntered: true });
}
