import { openDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '../rules/Refusal.js';

const NAME = 'library.db';
const RELOAD_GRACE_MS = 600;
const RETRIED = 'reopened-library';

/** Only one tab can hold the database's files. This one waits its turn, and then keeps it. */
function claimForThisTab(onWaiting) {
  const timer = setTimeout(onWaiting, RELOAD_GRACE_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(NAME, () => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

export async function connect({ onWaiting }) {
  if (!window.isSecureContext) throw new Refusal('insecureAddress');
  await claimForThisTab(onWaiting);
  try {
    const connection = await openDatabaseAsync(NAME);
    sessionStorage.removeItem(RETRIED);
    // The browser may say no; the library works either way.
    navigator.storage.persist?.().catch(() => {});
    return connection;
  } catch (error) {
    // A closed tab's worker can outlive its lock by a moment, and only a new page can try again.
    if (sessionStorage.getItem(RETRIED)) throw error;
    sessionStorage.setItem(RETRIED, 'yes');
    return new Promise(() => setTimeout(() => window.location.reload(), RELOAD_GRACE_MS));
  }
}
