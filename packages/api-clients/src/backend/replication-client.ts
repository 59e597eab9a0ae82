import {
  deviceListReplySchema,
  deviceRegistrationReplySchema,
  imageIdListSchema,
  pullReplySchema,
  pushReplySchema,
  shopListReplySchema,
  shopStatusSchema,
  type ReplicationService,
} from '@pos/domain';
import { getJsonBody } from '../http/send-request.ts';
import type { CallBackend } from './backend-connection.ts';

const TRANSFER_OPTIONS = { timeoutMs: 90_000 };
// A character takes at most three bytes in UTF-8, so this stays below the server's body limit.
const MAX_PUSH_CHARACTER_COUNT = 1_000_000;
const NO_CONTENT_STATUS = 204;

export function createReplicationClient(callBackend: CallBackend): ReplicationService {
  const pushRecords: ReplicationService['pushRecords'] = async (shopId, recordType, records) => {
    if (records.length > 1 && JSON.stringify(records).length > MAX_PUSH_CHARACTER_COUNT) {
      const middleIndex = Math.floor(records.length / 2);
      const firstConflicts = await pushRecords(shopId, recordType, records.slice(0, middleIndex));
      return [...firstConflicts, ...(await pushRecords(shopId, recordType, records.slice(middleIndex)))];
    }
    const reply = await callBackend('POST', `/shops/${shopId}/records/${recordType}`, {
      ...TRANSFER_OPTIONS,
      json: { records },
    });
    return getJsonBody(reply, pushReplySchema).conflicts;
  };

  return {
    async listShops() {
      return getJsonBody(await callBackend('GET', '/shops'), shopListReplySchema).shops;
    },
    async registerDevice(shopId, registration) {
      const reply = await callBackend('POST', `/shops/${shopId}/devices`, { json: registration });
      return getJsonBody(reply, deviceRegistrationReplySchema).seriesLetter;
    },
    async listDevices(shopId) {
      return getJsonBody(await callBackend('GET', `/shops/${shopId}/devices`), deviceListReplySchema).devices;
    },
    async removeDevice(shopId, deviceId) {
      await callBackend('DELETE', `/shops/${shopId}/devices/${deviceId}`);
    },
    async getShopStatus(shopId) {
      return getJsonBody(await callBackend('GET', `/shops/${shopId}/status`), shopStatusSchema);
    },
    pushRecords,
    async pullRecords(shopId, recordType, afterSequence) {
      const reply = await callBackend(
        'GET',
        `/shops/${shopId}/records/${recordType}?after=${afterSequence}`,
        TRANSFER_OPTIONS,
      );
      return getJsonBody(reply, pullReplySchema);
    },
    async findMissingImages(shopId, imageIds) {
      const reply = await callBackend('POST', `/shops/${shopId}/missing-images`, { json: { imageIds } });
      return getJsonBody(reply, imageIdListSchema).imageIds;
    },
    async uploadImage(shopId, imageId, bytes) {
      await callBackend('PUT', `/shops/${shopId}/images/${imageId}`, {
        ...TRANSFER_OPTIONS,
        bytes,
        headers: { 'Content-Type': 'image/jpeg' },
      });
    },
    async downloadImage(shopId, imageId) {
      const reply = await callBackend('GET', `/shops/${shopId}/images/${imageId}`, TRANSFER_OPTIONS);
      return reply.status === NO_CONTENT_STATUS ? null : reply.body;
    },
  };
}
