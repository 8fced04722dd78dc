import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create, createStore, useStore } from 'zustand';
import { i18n } from '../../locales/i18n.js';
import { onReconnect } from '../../platform/onReconnect';
import { BEFORE_SYNC } from '../../rules/sync/standing.js';
import { createSyncEngine } from '../../sync/createSyncEngine.js';
import { revokeAbandonedTokens } from './abandonedTokens.js';
import { useAccount } from './account.js';
import { apiWith } from './api.js';
import { briefly } from './briefly.js';
import { useLibraryStore } from '../library/library.js';
import { startMediaUpkeep } from '../media/media.js';
import { useMediaStatus } from '../media/mediaStore.js';
import { refreshProfile } from './profile.js';
import { useSettings } from '../ui/settings.js';

// A slider reports many values on its way to the one that is meant.
const RATE_SETTLE_MS = 1000;

const NOT_SYNCING = createStore(() => BEFORE_SYNC);

/** The background work for the open library. `engine` is null while the user must sign in again. */
const useConnection = create(() => ({ engine: null, media: null }));

// The sync status already tells of an unreachable server, and the next round tries again.
const refreshProfileQuietly = () => refreshProfile().catch(() => {});
const revokeQuietly = () => revokeAbandonedTokens().catch(() => {});

export async function disconnect() {
  const { engine, media } = useConnection.getState();
  useConnection.setState({ engine: null, media: null });
  await Promise.all([engine?.stop(), media?.stop()]);
}

/** Starts sync and media transfer for the open library, in place of any that were running. */
export function reconnect() {
  disconnect();
  revokeQuietly();
  const { library } = useLibraryStore.getState();
  const { user, token } = useAccount.getState();
  if (!library) return;
  const recoveredTitle = i18n.t('sync.recoveredTitle');
  const engine =
    user && !token ? null : createSyncEngine({ library, api: apiWith(token), recoveredTitle });
  const syncStore = engine?.store ?? NOT_SYNCING;
  const media = startMediaUpkeep({ library, getToken: token && (() => token), syncStore });
  useConnection.setState({ engine, media });
  syncStore.subscribe(({ error, entitlements }, before) => {
    if (before.error && !error) refreshProfileQuietly();
    const known = Math.max(before.entitlements, useAccount.getState().entitlements.length);
    if (entitlements > known) catchUp();
  });
  refreshProfileQuietly();
}

export async function catchUp() {
  const { engine, media } = useConnection.getState();
  media?.wake();
  revokeQuietly();
  // First the plan, since it decides whether the server hands over a premium course.
  await refreshProfileQuietly();
  await engine?.syncNow();
}

/** How many changes, scores and files the server still lacks after a last short try to send them. */
export async function countUnsynced() {
  const { engine } = useConnection.getState();
  async function count() {
    const { pending, refusedCount, scores } = await useLibraryStore
      .getState()
      .library.sync.standing();
    return pending + refusedCount + scores + useMediaStatus.getState().toSend;
  }
  if (engine && (await count()) > 0) await briefly(engine.syncNow());
  return count();
}

export const freshenLibrary = () => useConnection.getState().engine?.freshen();

/** Connects, and catches up on coming back to the app and to the network. Called once, at start. */
export function watchConnection() {
  reconnect();
  AppState.addEventListener('change', (status) => status === 'active' && catchUp());
  onReconnect(catchUp);
  useAccount.subscribe(({ user, token }, before) => user && !token && before.token && reconnect());
  let timer;
  useSettings.subscribe(({ speechRate }, before) => {
    if (speechRate === before.speechRate) return;
    clearTimeout(timer);
    timer = setTimeout(catchUp, RATE_SETTLE_MS);
  });
}

const useEngine = () => useConnection((connection) => connection.engine);

export const useSync = (selector) => useStore(useEngine()?.store ?? NOT_SYNCING, selector);

/** Keeps sync and course updates back for as long as the calling screen is open. */
export function useSyncHold() {
  const engine = useEngine();
  useEffect(() => engine?.hold(), [engine]);
}
