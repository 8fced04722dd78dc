import { newId } from '../platform/newId.js';
import { tokenStore } from '../platform/tokenStore';
import { GUEST, openLibrary } from '../storage/library.js';
import { adoptGuestLibrary, eraseOwner, guestHasData } from '../storage/owners.js';
import { NOBODY, useAccount } from './account.js';
import { apiWith, currentApi } from './api.js';
import { erasePurchasesOf } from './billing.js';
import { disconnect, reconnect } from './connection.js';
import { currentLibrary, useLibraryStore } from './library.js';
import { eraseMediaOf } from './media.js';
import { accountState } from './profile.js';
import { refreshLibraryQueries } from './queries.js';
import { useSettings } from './settings.js';
import { forgetStudyChoices } from './studyChoices.js';

// Every change of who is studying goes through this file.

const database = () => useLibraryStore.getState().database;

async function openLibraryOf(ownerId) {
  const library = await openLibrary(database(), ownerId, { now: () => Date.now(), newId });
  library.subscribe(refreshLibraryQueries);
  return library;
}

function become(account, library) {
  useAccount.setState(account);
  useLibraryStore.setState({ library });
  reconnect();
}

/** Opens the library of whoever used the app last. */
export async function resumeOwner(token) {
  const { hasEntered, user } = useAccount.getState();
  if (hasEntered) become({ token: user && token }, await openLibraryOf(user?.id ?? GUEST));
}

export async function continueAsGuest() {
  become({ ...NOBODY, hasEntered: true }, await openLibraryOf(GUEST));
}

export const hasGuestCollections = () => guestHasData(database());

/** Takes up a session that the server has granted. A new account keeps the guest's speech rate. */
export async function enterAccount({ token, account }, { isNew, bringGuestAlong }) {
  const previous = useAccount.getState().user;
  const [library, state] = await Promise.all([openLibraryOf(account.id), accountState(account)]);
  await tokenStore.write(token);
  await disconnect();
  try {
    if (bringGuestAlong) await adoptGuestLibrary(library);
  } catch (error) {
    await tokenStore.clear();
    reconnect();
    throw error;
  }
  const { speechRate } = useSettings.getState();
  if (!previous) useSettings.setState({ guestSpeechRate: speechRate });
  const keepsRate = previous ? previous.id === account.id : isNew;
  if (!keepsRate) useSettings.setState({ speechRate: account.ttsRate });
  become({ ...state, hasEntered: true, token }, library);
}

async function returnToWelcome() {
  await tokenStore.clear();
  become(NOBODY, null);
  useSettings.setState(({ guestSpeechRate }) => ({ speechRate: guestSpeechRate }));
}

/** Unsynced work stays on the device for the account's next sign-in. */
export async function signOut() {
  const { token } = useAccount.getState();
  await returnToWelcome();
  // Offline the server cannot be told, but no copy of the token is left to use.
  if (token)
    apiWith(token)
      .signOut()
      .catch(() => {});
}

export async function deleteAccount() {
  const { user } = useAccount.getState();
  const collections = await currentLibrary().collections.list();
  await currentApi().deleteAccount();
  await disconnect();
  await eraseMediaOf(database(), user.id);
  await eraseOwner(database(), user.id);
  await erasePurchasesOf(user);
  forgetStudyChoices(collections.map(({ id }) => id));
  await returnToWelcome();
}
