import { parseJson } from '../rules/json.js';

// Browsers have no keychain. The server's content policy keeps other scripts off this page.
export const secretStore = (key) => ({
  read: async () => parseJson(localStorage.getItem(key)),
  write: async (value) => localStorage.setItem(key, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(key),
});
