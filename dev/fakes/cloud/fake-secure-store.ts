export function createFakeSecureStore(secrets = new Map<string, string>()) {
  return {
    getSecret: async (key: string) => secrets.get(key) ?? null,
    setSecret: async (key: string, value: string) => void secrets.set(key, value),
    deleteSecret: async (key: string) => void secrets.delete(key),
    /** What an uninstall does. */
    deleteAllSecrets: () => secrets.clear(),
  };
}
