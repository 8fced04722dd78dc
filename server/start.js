import { isIPv6 } from 'node:net';
import { buildApp } from './app.js';
import { storeBundledCourses } from './courses/storeBundledCourses.js';
import { openDatabase } from './database/openDatabase.js';
import { prepareDataFolder } from './dataFolder.js';
import { OperatorError } from './OperatorError.js';
import { DEFAULT_HOST, DEFAULT_PORT } from './settings.js';

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (cause) {
    const message =
      cause.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${cause.code}). Check --host and --port.`;
    throw new OperatorError(message, { cause });
  }
}

/**
 * Opens the database and listens. Takes the settings of settings.js, and `now` as the clock.
 * Without a `webRoot` it serves the API alone. `close` lets running requests finish.
 */
export async function startServer({ host = DEFAULT_HOST, port = DEFAULT_PORT, ...settings }) {
  await prepareDataFolder(settings.dataDir);
  const db = await openDatabase(settings);
  let app;

  async function close() {
    await app?.close();
    await db.destroy();
  }

  try {
    await storeBundledCourses(db);
    app = await buildApp({ db, ...settings });
    await app.ready();
    await listen(app, { host, port });
  } catch (error) {
    await close();
    throw error;
  }
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
  return { url, close, app };
}
