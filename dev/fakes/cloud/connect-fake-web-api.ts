import {
  API_KEY_SECRET_KEY,
  openDatabase,
  openShopDriver,
  readStoredSettings,
  saveSetting,
  WEB_API_SETTING,
} from '@pos/database';
import type { Services } from '@pos/mobile/src/services';
import { FAKE_WEB_API_ENDPOINT } from './fake-web-api';

/** Connects a fresh install to the fake endpoint. Call it while the app is not running. */
export async function connectFakeWebApi(services: Services): Promise<void> {
  const { cryptography, secureStore } = services;
  const database = await openDatabase(await openShopDriver(services), cryptography);
  try {
    if (WEB_API_SETTING.key in (await readStoredSettings(database.executor))) return;
    await secureStore.setSecret(API_KEY_SECRET_KEY, FAKE_WEB_API_ENDPOINT.apiKey);
    await saveSetting(database, WEB_API_SETTING, { url: FAKE_WEB_API_ENDPOINT.url });
  } finally {
    await database.close();
  }
}
