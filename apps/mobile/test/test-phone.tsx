import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { INITIAL_DATABASE_PATH, openShopDriver } from '@pos/database';
import { createNodeStorage, nodeCryptography } from '@pos/database/node';
import { createTestClock, openTestDevice, openTestShop, OWNER_PIN, type TestShop } from '@pos/database/testing';
import type { ShopProfile } from '@pos/domain';
import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createFakes } from '../../../dev/fakes';
import { createFakeSecureStore } from '../../../dev/fakes/cloud/fake-secure-store';
import { ServicesContext, type Services } from '../src/services';
import { waitUntilDatabaseClosed } from '../src/shell/database-provider';
import { unlockApp } from './user-actions';

// The mock's makeMutable lacks the get and set methods that the bottom sheet calls.
const reanimatedMock = jest.requireMock('react-native-reanimated');
reanimatedMock.makeMutable = reanimatedMock.useSharedValue;

jest.useFakeTimers();

const ROUTES_DIRECTORY = 'apps/mobile/src/app';
const temporaryDirectories: string[] = [];

async function closeApp() {
  await cleanup();
  // RxDB's close() waits on a timer.
  jest.setTimerTickMode({ mode: 'interval' });
  await waitUntilDatabaseClosed();
}

afterEach(async () => {
  await closeApp();
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

/** A fresh install: real files and SQLite, a test clock, and fakes for hardware and outside services. */
export function createTestPhone(overrides: Partial<Services> = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'phone-'));
  temporaryDirectories.push(directory);
  const { fileStore, openSqlDriver } = createNodeStorage(directory);
  const clock = createTestClock();
  const secureStore = createFakeSecureStore();
  const services = {
    ...createFakes({ clock, fileStore, secureStore }),
    secureStore,
    clock,
    cryptography: nodeCryptography,
    getDeviceLanguageCode: () => 'en',
    openSqlDriver,
    ...overrides,
  };

  async function withDatabase(openContext, callback) {
    await closeApp();
    const context = await openContext({ driver: await openShopDriver({ fileStore, openSqlDriver }), clock });
    try {
      return await callback(context);
    } finally {
      await context.database.close();
    }
  }

  return {
    services,
    closeApp,
    /** The database file until the first restore. */
    databasePath: fileStore.getSystemPath(INITIAL_DATABASE_PATH),
    /** Erases the app's files and its secure storage. */
    async uninstallApp() {
      await closeApp();
      for (const name of readdirSync(directory)) rmSync(join(directory, name), { recursive: true });
      secureStore.deleteAllSecrets();
    },
    /** Sets up the shop through the commands, and runs `seedShop` as its owner. */
    createShop: (seedShop?: (shop: TestShop) => Promise<unknown>, profile?: Partial<ShopProfile>) =>
      withDatabase(
        (options) => openTestShop({ ...options, profile }),
        (shop) => seedShop?.(shop),
      ),
    /** Closes the app and returns what `readData` finds in its database. */
    inspectDatabase: (readData) => withDatabase(openTestDevice, ({ executor }) => readData(executor)),
    /** Starts the app, after ending it when it is running. */
    async launchApp(initialUrl = '/') {
      await closeApp();
      await renderRouter(ROUTES_DIRECTORY, {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      });
      // A timer that fires by itself would update state outside act().
      jest.setTimerTickMode({ mode: 'manual' });
    },
  };
}

interface OpenShopOptions {
  profile?: Partial<ShopProfile>;
  services?: Partial<Services>;
  url?: string;
  /** Signs in this staff member, with `pin`, in place of the owner. */
  staffName?: string;
  pin?: string;
}

/** Returns a phone whose app is unlocked, in a shop that `seedShop` has filled. */
export async function openShop(
  seedShop?: (shop: TestShop) => Promise<unknown>,
  { profile, services, url, staffName, pin = OWNER_PIN }: OpenShopOptions = {},
) {
  const phone = createTestPhone(services);
  await phone.createShop(seedShop, profile);
  await phone.launchApp(url);
  await unlockApp(pin, staffName);
  return phone;
}
