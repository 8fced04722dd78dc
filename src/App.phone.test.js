import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Platform } from 'react-native';
import { onReconnect } from './platform/onReconnect';
import { useAccount } from './state/account/account.js';
import { currentLibrary, useLibraryStore } from './state/library/library.js';
import { addCollection, numberedItems } from './storage/testing/testLibrary.js';
import { eventually, press, renderApp, see, type } from './testing/renderApp.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const query = (text) => useLibraryStore.getState().database.read((sql) => sql.all(text));

async function openCollectionOf(count) {
  await renderApp();
  await press('Continue as guest');
  await see('My collections');
  await act(() => addCollection(currentLibrary(), numberedItems(count)));
  await press(/^Italian, /);
}

test('a guest makes a collection, studies it in both modes, and mastery grows', async () => {
  await renderApp();
  await press('Continue as guest');
  await see('No collections yet – create one or browse courses');
  await press('Create collection');
  await type('Title', 'Numbers');
  await press('Save');
  await press('Add item');
  const answers = { uno: 'one', due: 'two', tre: 'three', quattro: 'four' };
  for (const [prompt, answer] of Object.entries(answers)) {
    await eventually(() => expect(screen.getByLabelText('Prompt')).toHaveDisplayValue(''));
    await type('Prompt', prompt);
    await type('Answer', answer);
    await press(prompt === 'quattro' ? 'Save' : 'Save and add another');
  }

  await press(/^Flashcards/);
  for (const rating of ['Knew it', 'Knew it', 'Knew it', "Didn't"]) {
    await press('Flip');
    await press(rating);
  }
  await see('0% → 15%');
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(4);
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('warning');
  await press('Back');

  await press(/^Multiple Choice/);
  for (const number of [1, 2, 3, 4]) {
    await see(`${number} / 4`);
    const prompt = Object.keys(answers).find((text) => screen.queryByText(text));
    await press(answers[prompt]);
  }
  await see('15% → 35%');
  expect(await query('SELECT box FROM progress ORDER BY box')).toEqual(
    [1, 2, 2, 2].map((box) => ({ box })),
  );
});

test('Study today deals the library as it is at the tap, ends the day, and shows in Progress', async () => {
  await openCollectionOf(3);
  await press('Back');
  await eventually(() => screen.getByRole('button', { name: 'Study today: 0 due, 3 new' }));
  const { collections, items } = currentLibrary();
  const [first] = await items.list((await collections.list())[0].id);
  await act(() => items.update(first.id, { prompt: 'corretta' }));
  await press(/^Study today/);
  await see('corretta');
  await press('Card actions');
  await press('I know this');
  for (const step of ["Didn't", 'Knew it', 'Next round', 'Knew it']) {
    if (step !== 'Next round') await press('Flip');
    await press(step);
  }
  await see('Tomorrow: 2 due · 0 new');
  await press('Back');
  await press('Progress');
  await see('3 answers · 67% right');
});

test('a mode that was chosen for part of a list is the one that Today takes', async () => {
  await openCollectionOf(4);
  await press('New', 'switch');
  await press('Choose a mode');
  await press(/^Items shown: Multiple Choice/);
  await press('Leave session');
  await press('Back');
  await see(/^Next: Multiple Choice/);
});

test('an extra collection carries a lock, and recovered items take edits but no new ones', async () => {
  await openCollectionOf(1);
  await press('Back');
  await act(async () => {
    await currentLibrary().items.addRecovered('Recovered items', numberedItems(1)[0]);
    for (const title of ['Two', 'Three', 'Four']) {
      await addCollection(currentLibrary(), numberedItems(2), title);
    }
  });
  await press(/^Recovered items, 1 item, /);
  await see(/after their collection was deleted/);
  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
  await press('Edit parola 0: word 0');
  await type('Answer', 'corrected');
  await press('Save');
  await eventually(() => screen.getByRole('button', { name: 'Edit parola 0: corrected' }));
  await press('Back');

  await press(/^Four, 2 items · Locked/);
  await see(/The Free plan covers three collections/);
  await type('Search items', 'word 1');
  await press('More actions');
  await press('Set aside');
  await see('Item set aside');
  await press('Delete these');
  await see('Unlocks this');
});

test('an answer that cannot be saved is shown, and saved on a second try', async () => {
  await openCollectionOf(4);
  await press(/^Flashcards/);
  const { database } = useLibraryStore.getState();
  await database.read((sql) =>
    sql.exec(`CREATE TRIGGER full BEFORE INSERT ON progress
      BEGIN SELECT raise(ABORT, 'database or disk is full'); END`),
  );
  await press('Flip');
  await press('Knew it');
  await see(/out of storage space/);
  await database.read((sql) => sql.exec('DROP TRIGGER full'));
  await press('Try again');
  await eventually(() => expect(screen.queryByText(/out of storage space/)).toBeNull());
  expect(await query('SELECT box FROM progress')).toEqual([{ box: 1 }]);
});

test('a screen that fails to draw offers a way back, and the library is whole', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openCollectionOf(1);
  const undrawable = [{ prompt: { not: 'text' }, answer: '' }];
  jest.spyOn(currentLibrary().items, 'getMany').mockResolvedValue(undrawable);
  await press(/^Flashcards/);
  await press('Flip');
  await press('Knew it');
  await see('This screen ran into a problem');
  await press('Go back');
  await eventually(() => screen.getByRole('progressbar', { name: 'Mastery', value: { now: 20 } }));
  logged.mockRestore();
});

test('the token is kept in secure storage, and work done offline is sent on reconnect', async () => {
  const backend = await renderApp();
  await press('Sign up');
  await type('Display name', 'Learner');
  await type('Email', 'learner@example.com');
  await type('Password', 'correct horse');
  await press('Sign up');
  await see('My collections');
  const { token } = useAccount.getState();
  expect(await SecureStore.getItemAsync('token')).toContain(token);
  expect(await AsyncStorage.getItem('account')).not.toContain(token);

  backend.setOffline(true);
  await act(() => addCollection(currentLibrary(), numberedItems(2)));
  await eventually(() => screen.getByRole('button', { name: /^Offline/ }));
  backend.setOffline(false);
  const listeners = addNetworkStateListener.mock.calls.flat();
  for (const isConnected of [false, true]) {
    await act(() => Promise.all(listeners.map((listener) => listener({ isConnected }))));
  }
  expect(await query('SELECT DISTINCT sync_state FROM items')).toEqual([{ sync_state: 'synced' }]);
});

test('gaining a network or the internet is a reconnect, and a change of signal is not', async () => {
  const reconnected = jest.fn();
  onReconnect(reconnected);
  const [report] = addNetworkStateListener.mock.lastCall;
  const counts = [];
  for (const state of ['online', 'online', 'offline', 'local', 'local', 'online', 'online']) {
    await report({ isConnected: state !== 'offline', isInternetReachable: state === 'online' });
    counts.push(reconnected.mock.calls.length);
  }
  expect(counts).toEqual([0, 0, 0, 1, 1, 2, 2]);
});

test('Back asks before leaving a session that has answers, where the phone has such a button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openCollectionOf(4);
  const othersBefore = listen.mock.calls.length;
  await press(/^Flashcards/);
  await press('Flip');
  await press('Knew it');
  const handlers = listen.mock.calls.slice(othersBefore).map(([, handler]) => handler);
  expect(handlers).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  for (const handler of handlers) {
    act(() => expect(handler()).toBe(true));
    await press('Keep studying');
  }
  await see('2 / 4');
});
