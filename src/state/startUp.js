import { create } from 'zustand';
import { loadFonts } from '../platform/fonts.js';
import { connect } from '../platform/sqlite';
import { openDatabase } from '../storage/database.js';
import { GUEST } from '../storage/library.js';
import { useAccount } from './account.js';
import { useLibraryStore } from './library.js';
import { openLibraryOf } from './owner.js';
import { useSettings } from './settings.js';

/** `status` is `starting`, `otherTab`, `failed` or `ready`. */
export const useStartUp = create(() => ({ status: 'starting', error: null }));

export async function startUp() {
  const onWaiting = () => useStartUp.setState({ status: 'otherTab' });
  try {
    const [database] = await Promise.all([
      connect({ onWaiting }).then((connection) => openDatabase(connection)),
      useSettings.persist.rehydrate(),
      useAccount.persist.rehydrate(),
      // The system's font stands in for one that fails to load.
      loadFonts().catch(() => {}),
    ]);
    useLibraryStore.setState({ database });
    const { hasEntered, user } = useAccount.getState();
    if (hasEntered) useLibraryStore.setState({ library: await openLibraryOf(user?.id ?? GUEST) });
    useStartUp.setState({ status: 'ready' });
  } catch (error) {
    useStartUp.setState({ status: 'failed', error });
  }
}
