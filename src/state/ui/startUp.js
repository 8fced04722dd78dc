import { create } from 'zustand';
import { loadFonts } from '../../platform/fonts.js';
import { adoptUpdate, keepOfflineCopy } from '../../platform/offlineCopy';
import { connect } from '../../platform/sqlite';
import { tokenStore } from '../../platform/tokenStore';
import { openDatabase } from '../../storage/database.js';
import { useAccount } from '../account/account.js';
import { watchConnection } from '../account/connection.js';
import { useCourseCache } from '../courses/courses.js';
import { useLibraryStore } from '../library/library.js';
import { resumeOwner } from '../account/owner.js';
import { useSettings } from './settings.js';

/** `status` is `starting`, `otherTab`, `failed` or `ready`. */
export const useStartUp = create(() => ({ status: 'starting', error: null }));

export async function startUp() {
  const onWaiting = () => useStartUp.setState({ status: 'otherTab' });
  // The system's font stands in for one that fails to load.
  const fonts = loadFonts().catch(() => {});
  try {
    const connection = await connect({ onWaiting });
    // Read only now, because until this moment another tab may have been changing them.
    const [database, token] = await Promise.all([
      openDatabase(connection),
      tokenStore.read(),
      useCourseCache.persist.rehydrate(),
      useSettings.persist.rehydrate(),
      useAccount.persist.rehydrate(),
      adoptUpdate(),
      fonts,
    ]);
    useLibraryStore.setState({ database });
    await resumeOwner(token);
    watchConnection();
    useStartUp.setState({ status: 'ready' });
  } catch (error) {
    useStartUp.setState({ status: 'failed', error });
  }
  keepOfflineCopy();
}
