import { createMediaApi } from '../../api/createMediaApi.js';
import { API_URL } from '../../config.js';
import { mediaFiles } from '../../platform/mediaFiles';
import { NO_TRANSFERS } from '../../rules/sync/standing.js';
import { createMediaUpkeep } from '../../sync/createMediaUpkeep.js';
import { mediaStoreOf, useMediaStatus } from './mediaStore.js';

/** Looks after an open library's files until `stop()`. Without `getToken` it only tidies. */
export function startMediaUpkeep({ library, getToken, syncStore }) {
  const api = getToken && createMediaApi({ baseUrl: API_URL, getToken, files: mediaFiles });
  const upkeep = createMediaUpkeep({ library, store: mediaStoreOf(), api, syncStore });
  const unsubscribe = upkeep.status.subscribe((status) => useMediaStatus.setState(status));
  return {
    wake: upkeep.wake,
    stop() {
      unsubscribe();
      useMediaStatus.setState(NO_TRANSFERS);
      return upkeep.stop();
    },
  };
}

/** Stop that owner's upkeep first. It works before or after the owner's rows are erased. */
export const eraseMediaOf = (database, ownerId) => mediaStoreOf(database).openFor(ownerId).erase();
