const KEY_PREFIX = 'secret:';

/** Stands in for the keychain, and survives a reload. */
export const browserSecureStore = {
  getSecret: async (key: string) => localStorage.getItem(KEY_PREFIX + key),
  setSecret: async (key: string, value: string) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteSecret: async (key: string) => localStorage.removeItem(KEY_PREFIX + key),
  deleteAllSecrets() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX)) localStorage.removeItem(key);
    }
  },
};
