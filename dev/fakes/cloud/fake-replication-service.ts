import {
  getBusinessDate,
  RECORD_FORMAT_VERSION,
  REPLICATION_BATCH_SIZE,
  SERIES_LETTERS,
  type Clock,
  type ReplicationService,
  type ShopDevice,
} from '@pos/domain';
import { FAKE_SESSION_KEY, type FakeConnection } from './fake-connection';

interface FakeShop {
  /** Every pushed record, in order. */
  log: { sequence: number; recordType: string; record: { id: string; name?: string; createdAt?: number } }[];
  devices: ShopDevice[];
  registrationCount: number;
}

/** Keeps shops in memory, for one phone at a time: it reports no conflicts. */
export function createFakeReplicationService(
  { assertSignedIn, secureStore }: FakeConnection,
  clock: Clock,
): ReplicationService {
  const shops = new Map<string, FakeShop>();
  const images = new Map<string, Uint8Array>();
  // Starts above any checkpoint that a phone kept from before a reload.
  let lastSequence = clock.getTimestamp();

  async function getShop(shopId: string): Promise<FakeShop> {
    await assertSignedIn();
    const shop = shops.get(shopId) ?? { log: [], devices: [], registrationCount: 0 };
    shops.set(shopId, shop);
    return shop;
  }

  return {
    async listShops() {
      await assertSignedIn();
      return [...shops].map(([id, { log }]) => {
        const { name = id, createdAt = 0 } = log.findLast((entry) => entry.recordType === 'shop')?.record ?? {};
        return { id, name, creationDate: getBusinessDate(createdAt) };
      });
    },
    async registerDevice(shopId, registration) {
      const shop = await getShop(shopId);
      const id = (await secureStore.getSecret(FAKE_SESSION_KEY)) ?? '';
      const knownDevice = shop.devices.find((device) => device.id === id);
      if (knownDevice) return knownDevice.seriesLetter;

      const phoneNumber = ++shop.registrationCount;
      const seriesLetter = SERIES_LETTERS[phoneNumber - 2] ?? registration.seriesLetter;
      shop.devices.push({ id, name: `Phone ${phoneNumber}`, seriesLetter, joinedAt: clock.getTimestamp() });
      return seriesLetter;
    },
    listDevices: async (shopId) => [...(await getShop(shopId)).devices],
    async removeDevice(shopId, deviceId) {
      const shop = await getShop(shopId);
      shop.devices = shop.devices.filter((device) => device.id !== deviceId);
    },
    async getShopStatus(shopId) {
      const { log } = await getShop(shopId);
      return {
        formatVersion: RECORD_FORMAT_VERSION,
        sequences: Object.fromEntries(log.map((entry) => [entry.recordType, entry.sequence])),
      };
    },
    async pushRecords(shopId, recordType, records) {
      const { log } = await getShop(shopId);
      log.push(...records.map((record) => ({ sequence: ++lastSequence, recordType, record })));
      return [];
    },
    async pullRecords(shopId, recordType, afterSequence) {
      const { log } = await getShop(shopId);
      const entries = log
        .filter((entry) => entry.recordType === recordType && entry.sequence > afterSequence)
        .slice(0, REPLICATION_BATCH_SIZE);
      return { records: entries.map((entry) => entry.record), lastSequence: entries.at(-1)?.sequence ?? afterSequence };
    },
    findMissingImages: async (_shopId, imageIds) => imageIds.filter((imageId) => !images.has(imageId)),
    uploadImage: async (_shopId, imageId, bytes) => void images.set(imageId, bytes),
    downloadImage: async (_shopId, imageId) => images.get(imageId) ?? null,
  };
}
