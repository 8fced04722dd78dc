import { createFakeBackend } from '../api/testing/fakeBackend.js';

/** The server that the app talks to under Jest. `renderApp` starts a new one. */
export const phoneBackend = { current: createFakeBackend() };
