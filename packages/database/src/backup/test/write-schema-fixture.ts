/** Usage: node write-schema-fixture.ts OUTPUT_PATH. It backs up a replicating shop that has every kind of stored data. */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getBusinessDate, getClockReading, RECORD_FORMAT_VERSION } from '@pos/domain';
import * as testing from '../../../test/index.ts';
import * as database from '../../index.ts';
import { openPhone } from './backup-phone.ts';
import { addSaleWithPhoto } from './shop-history.ts';

async function addDocuments(shop, items, customer) {
  const supplier = await testing.addParty(shop, { type: 'supplier', name: 'Gupta Traders', gstin: '23AAXFR5678M1Z5' });
  await testing.addDocument(shop, 'purchaseOrder', { items, party: supplier });
  const purchase = await testing.addDocument(shop, 'purchase', { items, party: supplier, supplierBillNumber: 'S-17' });
  await testing.addNote(shop, purchase, { values: [1000] });

  const invoice = await testing.sellItems(shop, {
    items,
    customer,
    billDiscount: { type: 'percent', basisPoints: 500 },
  });
  await testing.addNote(shop, invoice, { values: [1000], refundMode: 'cash' });
  await testing.addNote(shop, invoice, { type: 'creditNote', reason: 'priceAdjustment', values: [5_00] });
  await testing.cancelAsMistake(shop, await testing.sellItems(shop, { items }), 'cash');
  await database.updateSummaries(shop.database);
  await testing.correctBill(shop, await testing.addDocument(shop, 'invoice', { items, party: customer }));
  await addSaleWithPhoto(shop);
}

async function addEntries(shop, customer) {
  const date = getBusinessDate(shop.clock.getTimestamp());
  await testing.addPayment(shop, { partyId: customer.id, amountPaise: 50_00 });
  await database.recordExpense(shop, {
    id: shop.generateId(),
    category: 'rent',
    date,
    amountPaise: 118_00,
    gstPaise: 18_00,
    mode: 'upi',
    note: '',
  });
  await database.recordReminder(shop, { partyId: customer.id, documentId: null, channel: 'sms', body: 'Please pay' });
  await database.closeDay(shop, {
    id: shop.generateId(),
    firstStartedAt: 0,
    openingCashPaise: 0,
    countedCashPaise: 200_00,
    note: '',
  });
  await database.setMonthFiled(shop, { month: '2026-11', isFiled: true });
}

async function addDeviceState(shop, items, customer) {
  const timestamp = shop.clock.getTimestamp();
  const quotation = await testing.addDocument(shop, 'quotation', { items, party: customer });
  await database.convertDocument(shop, quotation.id);
  await database.saveActiveCart(shop, (await testing.buildSaleInput(shop, { items })).cart);

  await database.verifyPin(shop, { staffId: shop.staffId, pin: testing.OWNER_PIN });
  await database.updateAppLock(shop, { timeoutMinutes: 30 });
  await database.enableBiometrics(shop, { currentPin: testing.OWNER_PIN });
  await database.setNumbering(shop, { type: 'invoice', prefix: 'INV', nextSequenceNumber: 42 });
  await database.saveSetting(shop.database, database.LICENSE_SETTING, { paidUntil: '2027-12-31', clockHistory: null });
  await database.recordClockReading(shop.database, getClockReading(timestamp));
  await database.saveSetting(shop.database, database.PRINTER_SETTING, {
    transport: 'ble',
    address: '1',
    name: 'MPT-II',
  });
  await database.saveWebApiEndpoint(shop, { url: 'https://example.com/sync', apiKey: 'key' });
  await database.createBackupRunner(shop).backUpNow();
  for (const setting of Object.values(database).filter((value) => 'defaultValue' in Object(value)))
    await database.saveSetting(shop.database, setting, await database.readSetting(shop.executor, setting));
}

async function replicateShop(shop) {
  const replicationService = {
    registerDevice: async () => '',
    getShopStatus: async () => ({ formatVersion: RECORD_FORMAT_VERSION, sequences: { shop: 1 } }),
    findMissingImages: async () => [],
    pushRecords: async () => [],
    pullRecords: async () => ({ records: [await database.getShop(shop.executor)], lastSequence: 1 }),
  };
  const context = { ...shop, replicationService, accountService: { signIn: async () => {} } };
  await database.linkAccount(context, { email: 'owner@example.com', code: '123456', deviceName: 'Phone' });
  await database.startReplication(context);
  await database.runReplicationCycle(context);
}

const phone = openPhone(mkdtempSync(join(tmpdir(), 'schema-fixture-')));
await phone.withShop(async (shop) => {
  await testing.addStaff(shop, 'custom', { customPermissions: ['sell'] });
  const product = await testing.addProduct(shop, {
    name: 'चीनी',
    categoryId: (await database.createCategory(shop, { name: 'Grocery' })).id,
    barcode: '8901030865278',
    hsn: '1701',
    gstRateBasisPoints: 500,
    purchasePricePaise: 80_00,
    packSize: { quantityMilli: 500_000, unit: 'gram' },
    openingStockMilli: 50_000,
  });
  const items = [{ product, quantityMilli: 2000 }];
  const customer = await testing.addParty(shop, {
    name: 'Imran Khan',
    phone: '9876543210',
    openingBalancePaise: 40_00,
  });
  await addDocuments(shop, items, customer);
  await addEntries(shop, customer);
  await addDeviceState(shop, items, customer);
  await replicateShop(shop);
});
writeFileSync(process.argv[2], await phone.createBackupBytes(), { flag: 'wx' });
rmSync(phone.rootDirectory, { recursive: true });
