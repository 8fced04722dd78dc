const KEY = 'token';

// Browsers have no keychain. The server's content policy keeps other scripts off this page.
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
