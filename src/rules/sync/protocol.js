import { Refusal } from '../Refusal.js';
import { SYNC_PROTOCOL } from './tables.js';

// Release 1.1 names no version.
const versionIn = (named) => (Number.isInteger(named) ? named : 1);

/** Refuses unless both ends speak one version, and names the end that must be updated. */
export function requireSameProtocol({ app, server }) {
  if (app === server) return;
  const isAppBehind = versionIn(app) < versionIn(server);
  throw new Refusal(isAppBehind ? 'appBehind' : 'serverBehind', { protocol: SYNC_PROTOCOL });
}
