import { readFileSync } from 'node:fs';
import pg from 'pg';
import Sqlite from '../database/Sqlite.js';
import { databaseFile } from '../dataFolder.js';
import { startTestServer } from './harness.js';

async function load(dump, { dataDir, databaseUrl }) {
  if (!databaseUrl) return new Sqlite(databaseFile(dataDir)).exec(dump).close();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}

/** A test server on the database that a release left behind, with its clock stopped at `time`. */
export async function serveRelease(t, engine, version, time) {
  const storage = await engine.createStorage();
  await load(readFileSync(new URL(`release-${version}.sql`, import.meta.url), 'utf8'), storage);
  return startTestServer(t, { ...storage, now: () => time });
}
