/**
 * An app update opens the old database as it is, without the rebuild and the resets of a restore. A failure here needs
 * a migration. Never regenerate a released fixture: add one for each schema version with `write-schema-fixture.ts`.
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { RECORD_FORMAT_VERSION, RECORD_SCHEMAS, RECORD_TYPES } from '@pos/domain';
import {
  addProduct,
  dumpProjections,
  dumpSummaries,
  openTestDevice,
  OWNER_PIN,
  sellItems,
} from '../../../test/index.ts';
import { readAllRecords } from '../../../test/shop-simulation.ts';
import * as database from '../../index.ts';
import { PULLED_SEQUENCES_SETTING, PUSHED_SEQUENCES_SETTING } from '../../replication/settings.ts';
import { findOwner } from '../../staff/find-owner.ts';
import { QUEUED_SEQUENCES_SETTING } from '../../web-api-sync/settings.ts';
import { activateDatabase } from '../files/database-files.ts';
import { createPhone } from '../test/backup-phone.ts';

const FIXTURE_BYTES = readFileSync(new URL('../test/schema-1.zip', import.meta.url));
const SETTINGS = [
  ...Object.values(database),
  PUSHED_SEQUENCES_SETTING,
  PULLED_SEQUENCES_SETTING,
  QUEUED_SEQUENCES_SETTING,
];

/** Omits the checkpoint tables that only replication creates. */
async function listSchemaStatements(executor) {
  const rows = await executor.executeSql(
    "SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL AND name NOT LIKE 'rx-replication-%' ORDER BY name",
  );
  return rows.map((row) => row.sql.replace(/\s+/g, ' ').replace(/ ?([(),]) ?/g, '$1'));
}

const newDevice = await openTestDevice();
const currentStatements = await listSchemaStatements(newDevice.executor);
await newDevice.database.close();

describe('a database of schema 1, after an app update', () => {
  let shop;
  beforeEach(async (context) => {
    const phone = createPhone(context);
    await activateDatabase(phone.fileStore, (await phone.stageBytes(FIXTURE_BYTES)).databasePath);
    const device = await openTestDevice({ driver: await database.openShopDriver(phone) });
    shop = { ...phone, ...device, staffId: (await findOwner(device.executor)).id };
  });
  afterEach(() => shop.database.close());

  const makeSale = async () => sellItems(shop, { items: [{ product: await addProduct(shop) }] });

  test('has the tables, indexes and triggers of a new database', async () => {
    assert.deepEqual(await listSchemaStatements(shop.executor), currentStatements);
  });

  test('has the projections that this release derives from its records', async () => {
    const projections = await dumpProjections(shop.executor);
    await database.rebuildProjections(shop.database);
    assert.deepEqual(projections, await dumpProjections(shop.executor));
  });

  test('has the summaries that this release derives from its records', async () => {
    const summaries = await dumpSummaries(shop.database);
    await database.rebuildProjections(shop.database);
    assert.deepEqual(summaries, await dumpSummaries(shop.database));
  });

  // The server and the pulling phone parse each record, and an append-only one cannot be replaced by a changed copy.
  for (const recordType of RECORD_TYPES) {
    test(`has ${recordType} records that parse unchanged`, async () => {
      const records = await readAllRecords(shop, recordType);
      assert.deepEqual(RECORD_SCHEMAS[recordType].array().nonempty().parse(records), records);
    });
  }

  test('keeps the value of each setting', async () => {
    for (const [key, json] of Object.entries(await database.readStoredSettings(shop.executor))) {
      const setting = SETTINGS.find((value) => value.key === key);
      assert.ok(setting, `No setting has the stored key ${key}`);
      assert.partialDeepStrictEqual(database.parseSetting(setting, json), JSON.parse(json));
    }
  });

  test('keeps its cart', async () => {
    assert.equal((await database.findActiveCart(shop.executor)).lines[0].name, 'चीनी');
  });

  test('keeps its draft', async () => {
    assert.equal((await database.listDraftSummaries(shop.executor))[0].totalPaise, 210_00);
  });

  test('unlocks with its PIN', async () => {
    await assert.doesNotReject(database.verifyPin(shop, { staffId: shop.staffId, pin: OWNER_PIN }));
  });

  test('continues its invoice numbers', async () => {
    assert.equal((await makeSale()).number, 'INV-0042');
  });

  test('pushes no document that it has already pushed', async () => {
    const pushedIds = [];
    const replicationService = {
      getShopStatus: async () => ({ formatVersion: RECORD_FORMAT_VERSION, sequences: { shop: 1 } }),
      async pushRecords(_shopId, recordType, records) {
        if (recordType === 'document') pushedIds.push(...records.map((record) => record.id));
        return [];
      },
    };
    const invoice = await makeSale();
    await database.runReplicationCycle({ ...shop, replicationService });
    assert.deepEqual(pushedIds, [invoice.id]);
  });
});

test('a backup of schema 1 restores with its documents', async (context) => {
  const phone = createPhone(context);
  await phone.restoreBytes(FIXTURE_BYTES);
  const { items } = await phone.withShop(({ executor }) => database.listDocuments(executor));
  assert.equal(items.length, 11);
});
