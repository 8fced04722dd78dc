import { readFileSync } from 'node:fs';
import { v7 as newId } from 'uuid';
import { openDatabase } from '../database.js';
import { openLibrary } from '../library.js';
import { nodeConnection } from './nodeConnection.js';

const read = (name) => readFileSync(new URL(name, import.meta.url), 'utf8');

export const STORED_AT = { '1.0': Date.UTC(2027, 0, 1), 1.1: Date.UTC(2027, 0, 8) };

/** By key, what release 1.1 kept as JSON in AsyncStorage and, as `token`, in the keychain. */
export const STORED_VALUES = JSON.parse(read('release-1.1.json'));

/**
 * Migrates the database that a release left behind, after any `changes` in SQL. `open(ownerId)` gives
 * a library in it.
 */
export async function openRelease(version, changes = '') {
  const connection = nodeConnection();
  connection.raw.exec(read(`release-${version}.sql`) + changes);
  const database = await openDatabase(connection);
  const now = () => STORED_AT[version];
  return { connection, database, open: (owner) => openLibrary(database, owner, { now, newId }) };
}
