import { hide } from 'expo-splash-screen';
import { create } from 'zustand';
import { loadFonts } from '../../platform/fonts';
import { adoptUpdate, keepOfflineCopy } from '../../platform/offlineCopy';
import { awaitTurn, connect } from '../../platform/sqlite';
import { afterZod } from '../../platform/zod';
import { openDatabase } from '../../storage/database.js';
import { useAccount } from '../account/account.js';
import { recallAccount, resumeOwner } from '../account/owner.js';
import { useCourseCache } from '../courses/courses.js';
import { COLLECTIONS, IS_PARTIAL } from '../library/collections.js';
import { useLibraryStore } from '../library/library.js';
import { readAhead } from '../library/queries.js';
import { PREFERENCES } from '../study/today.js';
import { useSettings } from './settings.js';

/** `status` is `starting`, `otherTab`, `opening` (Home has no library yet), `failed` or `ready`. */
export const useStartUp = create(() => ({ status: 'starting', error: null }));

const readForHome = (library) =>
  Promise.all([COLLECTIONS, PREFERENCES, IS_PARTIAL].map((query) => readAhead(library, ...query)));

async function readStoredValues(fonts) {
  await Promise.all([
    useCourseCache.persist.rehydrate(),
    useSettings.persist.rehydrate(),
    recallAccount(),
    adoptUpdate(),
    fonts,
  ]);
  if (useAccount.getState().hasEntered) {
    useStartUp.setState(({ error }) => (error ? {} : { status: 'opening' }));
  }
}

export async function startUp() {
  try {
    const turn = awaitTurn(() => useStartUp.setState({ status: 'otherTab' }));
    // The system's font stands in for one that fails to load.
    const fonts = loadFonts().catch(() => {});
    // Until then, another tab may be changing what is stored.
    await turn;
    const [database] = await Promise.all([
      connect().then((connection) => openDatabase(connection)),
      readStoredValues(fonts),
    ]);
    useLibraryStore.setState({ database: { ...database, write: afterZod(database.write) } });
    await resumeOwner(readForHome);
    useStartUp.setState({ status: 'ready' });
  } catch (error) {
    useStartUp.setState({ status: 'failed', error });
  }
  hide();
  keepOfflineCopy();
}
