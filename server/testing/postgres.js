import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';
const NOBODY = 65534;

function findBinaries() {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => b - a) : [];
  const folders = [process.env.POSTGRES_BIN, ...versions.map((v) => join(DEBIAN_ROOT, v, 'bin'))];
  return folders.find((folder) => folder && existsSync(join(folder, 'initdb')));
}

const binaries = findBinaries();

/** Why PostgreSQL cannot be tried here, or false when it can. */
export const postgresMissing =
  !binaries &&
  'PostgreSQL is missing: `apt install postgresql`, or set POSTGRES_BIN to its bin folder';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

function whenReady(child) {
  let log = '';
  return new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => {
      log = (log + text).slice(-2000);
      if (log.includes('ready to accept connections')) resolve();
    });
    child.on('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/** Gives the address of a new, empty database on the server at `serverUrl`. */
async function createDatabase(serverUrl) {
  const name = `study_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(`${serverUrl}/postgres`);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  await admin.end();
  return `${serverUrl}/${name}`;
}

/** A throwaway PostgreSQL on loopback. `durable` keeps fsync on, as a benchmark needs. */
export async function startPostgres({ durable = false } = {}) {
  if (postgresMissing) throw new Error(postgresMissing);
  const folder = await mkdtemp(join(tmpdir(), 'flashcard-postgres-'));
  const options = { cwd: folder };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    await chown(folder, NOBODY, NOBODY);
    Object.assign(options, { uid: NOBODY, gid: NOBODY });
  }
  const setUp = [
    '-D',
    folder,
    '-U',
    'test',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ];
  await promisify(execFile)(join(binaries, 'initdb'), setUp, options);

  const port = await freePort();
  const flags = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', folder];
  const child = spawn(join(binaries, 'postgres'), durable ? flags : [...flags, '-F'], options);
  const quit = () => child.kill('SIGQUIT');
  process.once('exit', quit);
  await whenReady(child);

  const url = `postgres://test@127.0.0.1:${port}`;
  return {
    url,
    createDatabase: () => createDatabase(url),
    async stop() {
      process.off('exit', quit);
      quit();
      await once(child, 'exit');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** The PostgreSQL that `npm test` starts for all files, or a new one for a file that runs alone. */
export function postgresForTests() {
  const url = process.env.FLASHCARD_TEST_POSTGRES;
  return url ? { createDatabase: () => createDatabase(url), stop() {} } : startPostgres();
}
