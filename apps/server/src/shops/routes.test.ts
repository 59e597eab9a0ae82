import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { productSchema, RECORD_TYPES } from '@pos/domain';
import { buildDocument, buildLine, buildProduct } from '@pos/domain/testing';
import { startInProcessBackend } from '../../test/in-process-backend.ts';

const FIRST_PHONE = { seriesLetter: '', usedSeriesLetters: [] };

const backend = await startInProcessBackend();
after(() => backend.stop());
const { replicationService: service, deviceId } = await backend.signIn();
const otherAccount = await backend.signIn('other@example.com');

let shopId;
beforeEach(async () => {
  shopId = randomUUID();
  await service.registerDevice(shopId, FIRST_PHONE);
});

const createProduct = (overrides) => productSchema.parse(buildProduct(overrides));

describe('access', () => {
  const calls = [
    ['registerDevice', FIRST_PHONE],
    ['listDevices'],
    ['removeDevice', deviceId],
    ['getShopStatus'],
    ['findMissingImages', [randomUUID()]],
    ['uploadImage', randomUUID(), Uint8Array.of(1)],
    ['downloadImage', randomUUID()],
    ...RECORD_TYPES.flatMap((recordType) => [
      ['pullRecords', recordType, 0],
      ['pushRecords', recordType, [{ id: 'record' }]],
    ]),
  ];

  async function assertEveryRouteRefuses({ replicationService }, code) {
    for (const [method, ...parameters] of calls)
      await assert.rejects(replicationService[method](shopId, ...parameters), { code }, method);
  }

  test('every route of a shop refuses another account', () => assertEveryRouteRefuses(otherAccount, 'shopNotFound'));

  test('every route of a shop refuses a request without a session', () =>
    assertEveryRouteRefuses(backend.createClient(), 'unauthorized'));

  test('a shop id that is not a UUID is not found', async () => {
    await assert.rejects(service.getShopStatus('shop-1'), { code: 'shopNotFound' });
  });
});

describe('devices', () => {
  test("a removed phone's series letter is not issued again", async () => {
    const secondPhone = await backend.signIn();
    await secondPhone.replicationService.registerDevice(shopId, FIRST_PHONE);
    await service.removeDevice(shopId, secondPhone.deviceId);
    assert.equal(await (await backend.signIn()).replicationService.registerDevice(shopId, FIRST_PHONE), 'C');
  });

  test("a letter on a restored phone's documents is not issued", async () => {
    const { replicationService } = await backend.signIn();
    assert.equal(await replicationService.registerDevice(shopId, { seriesLetter: '', usedSeriesLetters: ['B'] }), 'C');
  });

  test("a restored phone's earlier letter is not issued to the next phone", async () => {
    const restoredPhone = await backend.signIn();
    await restoredPhone.replicationService.registerDevice(shopId, { seriesLetter: 'C', usedSeriesLetters: ['C'] });
    assert.equal(await (await backend.signIn()).replicationService.registerDevice(shopId, FIRST_PHONE), 'D');
  });

  test('a repeated registration keeps its letter', async () => {
    assert.equal(await service.registerDevice(shopId, FIRST_PHONE), '');
  });

  test('a removed phone that signs in again is listed again', async () => {
    const { deviceId, accountService, replicationService } = await backend.signIn();
    await replicationService.registerDevice(shopId, FIRST_PHONE);
    await service.removeDevice(shopId, deviceId);
    const email = 'owner@example.com';
    await accountService.signIn({ email, code: await backend.requestCode(email), deviceId, deviceName: 'Phone' });
    assert.equal((await service.listDevices(shopId)).at(-1).id, deviceId);
  });

  test('a removed phone loses its session', async () => {
    const secondPhone = await backend.signIn();
    await service.removeDevice(shopId, secondPhone.deviceId);
    await assert.rejects(secondPhone.replicationService.getShopStatus(shopId), { code: 'unauthorized' });
  });
});

describe('records', () => {
  test('an identical retry is not a conflict', async () => {
    await service.pushRecords(shopId, 'document', [buildDocument()]);
    assert.deepEqual(await service.pushRecords(shopId, 'document', [buildDocument()]), []);
  });

  test('an append-only record keeps its first version', async () => {
    await service.pushRecords(shopId, 'document', [buildDocument()]);
    assert.deepEqual(await service.pushRecords(shopId, 'document', [buildDocument({ notes: 'Changed' })]), [
      buildDocument(),
    ]);
  });

  test('the server keeps its version when updatedAt is equal', async () => {
    await service.pushRecords(shopId, 'product', [createProduct({ name: 'First' })]);
    assert.deepEqual(await service.pushRecords(shopId, 'product', [createProduct({ name: 'Second' })]), [
      createProduct({ name: 'First' }),
    ]);
  });

  test('the newest updatedAt wins', async () => {
    for (const [name, updatedAt] of [
      ['First', 10],
      ['Newest', 30],
      ['Older', 20],
    ]) {
      await service.pushRecords(shopId, 'product', [createProduct({ name, updatedAt })]);
    }
    assert.deepEqual((await service.pullRecords(shopId, 'product', 0)).records, [
      createProduct({ name: 'Newest', updatedAt: 30 }),
    ]);
  });

  test('a name with quotes and a null character comes back unchanged', async () => {
    const product = createProduct({ name: `चाय '); "\u0000" --` });
    await service.pushRecords(shopId, 'product', [product]);
    assert.deepEqual((await service.pullRecords(shopId, 'product', 0)).records, [product]);
  });

  test('a batch returns only the records that lost', async () => {
    await service.pushRecords(shopId, 'document', [buildDocument()]);
    const batch = [buildDocument({ id: 'document-2' }), buildDocument({ notes: 'Changed' })];
    assert.deepEqual(await service.pushRecords(shopId, 'document', batch), [buildDocument()]);
  });

  test('a line break in a note does not split its record', async () => {
    const documents = [buildDocument({ notes: 'First\nSecond' }), buildDocument({ id: 'document-2' })];
    await service.pushRecords(shopId, 'document', documents);
    assert.deepEqual((await service.pullRecords(shopId, 'document', 0)).records, documents);
  });

  test('an invalid record is refused', async () => {
    await assert.rejects(service.pushRecords(shopId, 'product', [{ id: 'incomplete' }]), {
      details: { code: 'serverFailure', httpStatus: 400 },
    });
  });

  test('a batch above the body limit is pushed in parts', async () => {
    const lines = Array(500).fill(buildLine());
    await service.pushRecords(
      shopId,
      'document',
      Array.from({ length: 20 }, (_, index) => buildDocument({ id: `document-${index}`, lines })),
    );
    assert.equal((await service.pullRecords(shopId, 'document', 0)).records.length, 20);
  });
});

test('a reply forbids caching', async () => {
  const { headers } = await fetch(`${backend.server.url}/shops/${shopId}/status`);
  assert.equal(headers.get('Cache-Control'), 'no-store');
});

test('an image above the body limit is refused', async () => {
  await assert.rejects(service.uploadImage(shopId, randomUUID(), new Uint8Array(5_000_000)));
});
