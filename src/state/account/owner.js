import { newId } from '../../platform/newId.js';
import { tokenStore } from '../../platform/tokenStore';
import { Refusal } from '../../rules/Refusal.js';
import { eraseOwner } from '../../storage/eraseOwner.js';
import { GUEST, openLibrary } from '../../storage/library.js';
import {
  findEarlierAccounts,
  hasCollections,
  rememberAccount,
  takeOverStudyChoices,
} from '../../storage/owners.js';
import { fetchEpoch } from '../../sync/exchanges.js';
import { abandonToken } from './abandonedTokens.js';
import { NOBODY, useAccount } from './account.js';
import { apiWith, currentApi } from './api.js';
import { erasePurchasesOf } from '../plans/billing.js';
import { disconnect, reconnect } from './connection.js';
import { eraseDeviceProof } from './deviceProof.js';
import { useLibraryStore } from '../library/library.js';
import { eraseMediaOf } from '../media/media.js';
import { accountState } from './profile.js';
import { refreshLibraryQueries } from '../library/queries.js';
import { setOwnersSetting, useSettings } from '../ui/settings.js';
import { showError } from '../ui/toast.js';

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

async function migrateStudyChoices() {
  const { studyChoices } = useSettings.getState();
  if (Object.keys(studyChoices).length === 0) return;
  await takeOverStudyChoices(database(), studyChoices);
  useSettings.setState({ studyChoices: {} });
}

export async function recallAccount() {
  const [grant] = await Promise.all([tokenStore.read(), useAccount.persist.rehydrate()]);
  const { user } = useAccount.getState();
  useAccount.setState({ token: user && grant?.userId === user.id ? grant.token : null });
}

/** Opens the library of whoever used the app last. Sync waits until it is on screen. */
export async function resumeOwner(beforeShowing) {
  await migrateStudyChoices();
  const { hasEntered, user } = useAccount.getState();
  if (!hasEntered) return;
  const library = await openLibraryOf(user?.id ?? GUEST);
  await beforeShowing(library);
  useLibraryStore.setState({ library });
}

export async function continueAsGuest() {
  become({ ...NOBODY, hasEntered: true }, await openLibraryOf(GUEST));
}

/** Under an unchanged epoch an account was deleted on purpose, and its library stays hidden. */
async function findLostInRestore({ token, account }) {
  const earlier = await findEarlierAccounts(database(), account);
  if (earlier.length === 0) return [];
  const current = await fetchEpoch(apiWith(token));
  return earlier.filter(({ epoch }) => epoch !== current).map(({ id }) => id);
}

/**
 * The owner whose collections an account may take over, or null: the guest, or an earlier account
 * with its email, which a server restored from an older backup no longer knows.
 */
export async function findAdoptable(session) {
  const { account } = session;
  const { user } = useAccount.getState();
  const open = user?.email === account.email && user.id !== account.id ? [user.id] : [];
  for (const ownerId of [...open, ...(await findLostInRestore(session)), GUEST]) {
    if (await hasCollections(database(), ownerId)) return ownerId;
  }
  return null;
}

/** Takes up a session that the server has granted. A new account keeps the guest's speech rate. */
export async function enterAccount({ token, account }, { isNew, adoptFrom }) {
  const previous = useAccount.getState().user;
  const [library, state] = await Promise.all([openLibraryOf(account.id), accountState(account)]);
  await rememberAccount(database(), account, { isNew });
  await tokenStore.write({ userId: account.id, token });
  await disconnect();
  try {
    if (adoptFrom) await library.adopt(adoptFrom);
  } catch (error) {
    await tokenStore.clear();
    reconnect();
    throw error;
  }
  const { speechRate, unsentSpeechRates } = useSettings.getState();
  if (!previous) useSettings.setState({ guestSpeechRate: speechRate });
  const keepsRate = previous ? previous.id === account.id : isNew;
  if (!keepsRate)
    useSettings.setState({ speechRate: unsentSpeechRates[account.id] ?? account.ttsRate });
  setOwnersSetting('unsentSpeechRates', account.id, undefined);
  if (previous && previous.id !== account.id) {
    useLibraryStore.setState(({ accountSwitches }) => ({ accountSwitches: accountSwitches + 1 }));
  }
  become({ ...state, hasEntered: true, token }, library);
}

async function returnToWelcome() {
  await tokenStore.clear();
  become(NOBODY, null);
  useSettings.setState(({ guestSpeechRate }) => ({ speechRate: guestSpeechRate }));
}

/** Unsynced work stays on the device for the account's next sign-in. */
export async function signOut() {
  const { user, token } = useAccount.getState();
  const { speechRate } = useSettings.getState();
  if (speechRate !== user.ttsRate) setOwnersSetting('unsentSpeechRates', user.id, speechRate);
  if (token) await abandonToken(token);
  await returnToWelcome();
}

export async function eraseAccountFromDevice() {
  const { user } = useAccount.getState();
  await disconnect();
  await eraseMediaOf(database(), user.id);
  await eraseOwner(database(), user.id);
  await erasePurchasesOf(user);
  setOwnersSetting('boards', user.id, undefined);
  await eraseDeviceProof(user);
  await returnToWelcome();
}

export async function deleteAccount() {
  try {
    await currentApi().deleteAccount();
  } catch (error) {
    // An earlier try may have worked and lost its reply. The dialog closes with the sign-out.
    if (error.code === 'unauthorized') showError(new Refusal('deletionUnconfirmed'));
    throw error;
  }
  // Should the erasing fail, Profile then offers to remove the account from this device.
  useAccount.setState({ token: null });
  await eraseAccountFromDevice();
}
