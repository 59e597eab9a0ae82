import { formatHex, type Cryptography } from '@pos/database';
import type { FilePath } from '@pos/domain';
import type { Services } from '@pos/mobile/src/services';
import { createStore } from 'zustand';
import { createFakes } from '../fakes';
import { createBrowserFileExchange, openBrowserFileStore } from './browser-files';
import { createBrowserCatalogueServices } from './catalogue';
import { createBrowserPrintingServices } from './printing';
import { browserSecureStore } from './browser-secure-store';
import { createBrowserBackupServices } from './backup';
import { openWasmSqlDriver } from './sqlite-worker-client';

const DAY_MS = 86_400_000;
const encodeText = (text: string) => new TextEncoder().encode(text);

const webCryptography: Cryptography = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  hashText: async (text) => formatHex(new Uint8Array(await crypto.subtle.digest('SHA-256', encodeText(text)))),
  async deriveKey(secret, salt, iterations) {
    const key = await crypto.subtle.importKey('raw', encodeText(secret), 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: encodeText(salt), iterations };
    return formatHex(new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)));
  },
};

export async function createBrowserServices() {
  const fileStore = await openBrowserFileStore();
  const clockOffset = createStore(() => ({ dayCount: 0 }));
  const clock = { getTimestamp: () => Date.now() + clockOffset.getState().dayCount * DAY_MS };
  const fakes = createFakes({ clock, fileStore, secureStore: browserSecureStore });
  const services = {
    ...fakes,
    ...createBrowserCatalogueServices(fakes),
    ...createBrowserPrintingServices(fakes),
    ...(await createBrowserBackupServices(fakes)),
    fileStore,
    fileExchange: createBrowserFileExchange(fileStore),
    clockOffset,
    secureStore: browserSecureStore,
    cryptography: webCryptography,
    getDeviceLanguageCode: () => navigator.language.slice(0, 2),
    openSqlDriver: (path: FilePath) => openWasmSqlDriver(fileStore.getSystemPath(path)),
  };
  return services satisfies Services;
}

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;
