import pLimit from 'p-limit';
import { secretStore } from '../../platform/secretStore';
import { apiWith } from './api.js';

// After a sign-out, a token is kept only until the server has been told to revoke it.
const store = secretStore('abandonedTokens');
const inTurn = pLimit(1);

const readTokens = async () => [(await store.read()) ?? []].flat();

const changeTokens = (change) =>
  inTurn(async () => {
    const tokens = change(await readTokens());
    await (tokens.length > 0 ? store.write(tokens) : store.clear());
  });

export const abandonToken = (token) => changeTokens((tokens) => [...tokens, token]);

/** Rejects while the server cannot be reached, and keeps the tokens for the next try. */
export async function revokeAbandonedTokens() {
  for (const token of await readTokens()) {
    try {
      await apiWith(token).signOut();
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
    }
    await changeTokens((tokens) => tokens.filter((other) => other !== token));
  }
}
