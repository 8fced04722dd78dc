import { openDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '../rules/Refusal.js';

const NAME = 'library.db';
const RELOAD_GRACE_MS = 600;
const RETRIED = 'reopened-library';

/** Only one tab can hold the database's files. This one waits its turn, and then keeps it. */
export function awaitTurn(onWaiting) {
  if (!window.isSecureContext) throw new Refusal('insecureAddress');
  const timer = setTimeout(onWaiting, RELOAD_GRACE_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(NAME, () => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Refusal('noStorage')));
  });
}

/**
 * Finalizing a failed statement fails too, and expo-sqlite reports that in place of the cause.
 * Writes are committed by a statement of their own, so finalizing has nothing else to report, and
 * nothing waits for the worker to answer it.
 */
function keepFirstErrors(connection) {
  const prepare = connection.prepareAsync.bind(connection);
  connection.prepareAsync = async (text) => {
    const statement = await prepare(text);
    const finalize = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = async () => void finalize().catch(() => {});
    return statement;
  };
  return connection;
}

/** Private windows in Safari and Firefox refuse the file system that the database lives in. */
async function requireStorage() {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new Refusal('noStorage');
  }
}

export async function connect() {
  const storage = requireStorage();
  try {
    const [connection] = await Promise.all([openDatabaseAsync(NAME), storage]);
    sessionStorage.removeItem(RETRIED);
    // The browser may say no; the library works either way.
    navigator.storage.persist?.().catch(() => {});
    return keepFirstErrors(connection);
  } catch (error) {
    await storage;
    // A closed tab's worker can outlive its lock by a moment, and only a new page can try again.
    if (sessionStorage.getItem(RETRIED)) throw error;
    sessionStorage.setItem(RETRIED, 'yes');
    return new Promise(() => setTimeout(() => window.location.reload(), RELOAD_GRACE_MS));
  }
}
