import { create } from 'zustand';
import { mediaFiles } from '../../platform/mediaFiles';
import { newId } from '../../platform/newId.js';
import { NO_TRANSFERS } from '../../rules/sync/standing.js';
import { createMediaStore } from '../../storage/media.js';
import { useLibraryStore } from '../library/library.js';

const stores = new WeakMap();

export function mediaStoreOf(database = useLibraryStore.getState().database) {
  if (!stores.has(database)) {
    stores.set(database, createMediaStore({ database, files: mediaFiles, newId }));
  }
  return stores.get(database);
}

export const useMediaStatus = create(() => NO_TRANSFERS);

/** A library with the store and the files of its media. */
export const deviceOf = (library) => ({ library, store: mediaStoreOf(), files: mediaFiles });
