import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App.js';
import { createFakeBackend } from '../api/testing/fakeBackend.js';
import { NOBODY, useAccount } from '../state/account/account.js';
import { disconnect } from '../state/account/connection.js';
import { useLibraryStore } from '../state/library/library.js';
import { queryClient } from '../state/library/queries.js';
import { useSettings } from '../state/ui/settings.js';
import { startUp } from '../state/ui/startUp.js';
import { dismissToast } from '../state/ui/toast.js';
import { phoneBackend } from './phoneBackend.js';

const PATIENCE = { timeout: 15_000 };

afterEach(async () => {
  await act(async () => {
    dismissToast();
    await disconnect();
  });
  queryClient.clear();
});

/** A fresh install of the whole app, at Welcome. Gives the fake server. */
export async function renderApp() {
  phoneBackend.current = createFakeBackend();
  useAccount.setState(NOBODY);
  useSettings.setState(useSettings.getInitialState());
  useLibraryStore.setState({ database: null, library: null });
  await startUp();
  render(<App />);
  await screen.findByText('Continue as guest', {}, PATIENCE);
  return phoneBackend.current;
}

/** A press returns before its work is stored, so what follows from that work is awaited. */
export const eventually = (check) => waitFor(check, PATIENCE);

export const see = (text) => screen.findByText(text, {}, PATIENCE);

/** Waits for an enabled control with this accessible name, and presses it. */
export async function press(name, role = 'button') {
  const control = await eventually(() => screen.getByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
}
