import { parseJson } from '../rules/json.js';

const KEY = 'token';

// Browsers have no keychain. The server's content policy keeps other scripts off this page.
export const tokenStore = {
  read: async () => parseJson(localStorage.getItem(KEY)),
  write: async (grant) => localStorage.setItem(KEY, JSON.stringify(grant)),
  clear: async () => localStorage.removeItem(KEY),
};
