import { Refusal } from '../Refusal.js';
import { SYNC_PROTOCOL } from './tables.js';

/** Refuses unless both ends speak one version, and names the end that must be updated. */
export function requireSameProtocol({ app, server }) {
  if (app === server) return;
  // Release 1.1 names no version.
  const isAppBehind = !(Number.isInteger(app) && app > (server ?? 1));
  throw new Refusal(isAppBehind ? 'appBehind' : 'serverBehind', { protocol: SYNC_PROTOCOL });
}
