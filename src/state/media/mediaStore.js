import { create } from 'zustand';
import { mediaFiles } from '../../platform/mediaFiles';
import { newId } from '../../platform/newId.js';
import { createMediaStore } from '../../storage/media.js';
import { useLibraryStore } from '../library/library.js';

const stores = new WeakMap();

export function mediaStoreOf(database = useLibraryStore.getState().database) {
  if (!stores.has(database)) {
    stores.set(database, createMediaStore({ database, files: mediaFiles, newId }));
  }
  return stores.get(database);
}

/** `refused` says why each file that the server would not take stays on this device, by id. */
export const useMediaStatus = create(() => ({ refused: {} }));
