import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { createEmptyCart, getBackupPath, RECOVERY_CREDENTIAL_ID } from '@pos/domain';
import {
  addDocument,
  addProduct,
  addStaff,
  buildDraft,
  getSummary,
  observeDriver,
  OWNER_PIN,
} from '../../../test/index.ts';
import { runCommand } from '../../commands/index.ts';
import {
  compareWithShop,
  confirmRestoredNumbering,
  DEVICE_SETTING,
  findActiveCart,
  getDraft,
  getRecord,
  INITIAL_DATABASE_PATH,
  LICENSE_SETTING,
  listLocalBackups,
  PRINTER_SETTING,
  readSetting,
  readStoredSettings,
  saveActiveCart,
  saveDraft,
  saveSetting,
  verifyPin,
} from '../../index.ts';
import { refreshConvertedFlags } from '../../documents/refresh-converted-flags.ts';
import { listDrafts } from '../../drafts/queries.ts';
import { createCredential } from '../../staff/credentials.ts';
import { createPhone } from '../test/backup-phone.ts';
import { addSaleWithPhoto } from '../test/shop-history.ts';

const PRINTER = { transport: 'classic', address: '00:11:22:33:44:55', name: 'Printer' };

let phone, newPhone;
beforeEach(async (context) => {
  phone = createPhone(context);
  newPhone = createPhone(context);
  await phone.withShop(addSaleWithPhoto);
});

const readPhoneSetting = (source, setting) => source.withShop(({ executor }) => readSetting(executor, setting));
const sellRice = (target) => target.withShop((shop) => addSaleWithPhoto(shop, 'Rice'));
const moveToNewPhone = async () => newPhone.restoreBytes(await phone.createBackupBytes());

describe('on a new phone', () => {
  test('the records and images are identical', async () => {
    await moveToNewPhone();
    assert.deepEqual(await newPhone.readData(), await phone.readData());
  });

  test('the old PIN unlocks the shop', async () => {
    await moveToNewPhone();
    await assert.doesNotReject(newPhone.withShop((shop) => verifyPin(shop, { staffId: shop.staffId, pin: OWNER_PIN })));
  });

  test('the device id is new', async () => {
    await moveToNewPhone();
    assert.notEqual(
      (await readPhoneSetting(newPhone, DEVICE_SETTING)).id,
      (await readPhoneSetting(phone, DEVICE_SETTING)).id,
    );
  });

  test('the printer, account, biometrics, lockout and sync settings are not restored', async () => {
    const keys = [
      'printer',
      'account',
      'biometrics',
      'pinAttempts',
      'replication',
      'pushedSequences',
      'pulledSequences',
      'webApi',
      'webApiQueuedSequences',
    ];
    await phone.withShop(({ executor }) =>
      executor
        .replaceInto('settings')
        .values(keys.map((key) => ({ key, value: '{}' })))
        .execute(),
    );
    await moveToNewPhone();
    const settings = await newPhone.withShop(({ executor }) => readStoredSettings(executor));
    assert.deepEqual(
      keys.filter((key) => key in settings),
      [],
    );
  });

  test('the cart has a new id', async () => {
    const cart = await phone.withShop(async (shop) => {
      const { lines } = await buildDraft(shop, 'invoice', {
        items: [{ product: await addProduct(shop, { name: 'Rice' }) }],
      });
      await saveActiveCart(shop, { ...createEmptyCart(shop.generateId()), lines });
      return findActiveCart(shop.executor);
    });
    await moveToNewPhone();
    const restoredCart = await newPhone.withShop(({ executor }) => findActiveCart(executor));
    assert.notEqual(restoredCart.id, cart.id);
    assert.deepEqual(restoredCart.lines, cart.lines);
  });

  function saveConvertedDraft() {
    return phone.withShop(async (shop) => {
      const items = [{ product: await addProduct(shop, { name: 'Rice' }) }];
      const quotation = await addDocument(shop, 'quotation', { items });
      const draft = await buildDraft(shop, 'invoice', { items, sourceDocumentId: quotation.id });
      await saveDraft(shop, draft);
      await refreshConvertedFlags(shop.executor, [quotation.id]);
      return { quotation, draft };
    });
  }

  test('a draft is restored under a new id', async () => {
    const { draft } = await saveConvertedDraft();
    await moveToNewPhone();
    await newPhone.withShop(async (shop) => {
      const [{ id }] = await listDrafts(shop.executor);
      assert.notEqual(id, draft.id);
      assert.deepEqual(await getDraft(shop.executor, id), { ...draft, id });
    });
  });

  test('a quotation stays converted by its restored draft', async () => {
    const { quotation } = await saveConvertedDraft();
    await moveToNewPhone();
    await newPhone.withShop(async (shop) => assert.equal((await getSummary(shop, quotation)).status, 'converted'));
  });

  test('the restore has an audit entry', async () => {
    await moveToNewPhone();
    const rows = await newPhone.withShop(({ executor }) =>
      executor.selectFrom('eventRecords').select('data').execute(),
    );
    assert.equal(JSON.parse(rows.at(-1).data).details.action, 'backupRestored');
  });

  test('the projections of a current backup are not rebuilt', async () => {
    const { openSqlDriver } = newPhone;
    const drivers = [];
    newPhone.openSqlDriver = async (path) => {
      drivers.push(observeDriver(await openSqlDriver(path)));
      return drivers.at(-1);
    };
    await moveToNewPhone();
    assert.deepEqual(
      drivers.flatMap((driver) => driver.statements).filter(({ sql }) => /^drop table.*"documents"/i.test(sql)),
      [],
    );
  });
});

describe('numbering on a new phone', () => {
  beforeEach(moveToNewPhone);
  const confirmNumbering = (numbering) => newPhone.withShop((shop) => confirmRestoredNumbering(shop, numbering));

  test('continues from the confirmed number', async () => {
    await confirmNumbering({ nextSequenceNumber: 41 });
    assert.equal((await sellRice(newPhone)).number, 'INV-0041');
  });

  test('starts a new series when the old phone still bills', async () => {
    await confirmNumbering({ seriesLetter: 'B' });
    assert.equal((await sellRice(newPhone)).number, 'INV-B-0001');
  });

  test('refuses a used number', async () => {
    await assert.rejects(confirmNumbering({ nextSequenceNumber: 1 }), { code: 'numberAlreadyUsed' });
  });
});

describe('over the same shop', () => {
  let bytes, backedUpData;
  beforeEach(async () => {
    bytes = await phone.createBackupBytes();
    backedUpData = await phone.readData();
    await sellRice(phone);
  });

  test('later records and images are removed', async () => {
    await phone.restoreBytes(bytes);
    assert.deepEqual(await phone.readData(), backedUpData);
  });

  test('the comparison counts what will be lost', async () => {
    const { lostCounts } = await compareWithShop(phone, (await phone.stageBytes(bytes)).databasePath);
    assert.deepEqual(
      { ...lostCounts },
      { document: 1, product: 1, party: 1, payment: 0, expense: 0, stockAdjustment: 1 },
    );
  });

  test('the safety copy undoes the restore', async () => {
    const expectedData = await phone.readData();
    await phone.restoreBytes(bytes);
    const { fileName } = (await listLocalBackups(phone.fileStore)).find((file) =>
      file.fileName.startsWith('safety-copy'),
    );
    await phone.restoreBytes(await phone.fileStore.readBytes(getBackupPath(fileName)));
    assert.deepEqual(await phone.readData(), expectedData);
  });

  test('the number of a removed invoice is not issued again', async () => {
    await phone.restoreBytes(bytes);
    assert.equal((await sellRice(phone)).number, 'INV-0003');
  });

  test('the current license stays', async () => {
    const license = { paidUntil: '2028-01-01', clockHistory: null };
    await phone.withShop(({ database }) => saveSetting(database, LICENSE_SETTING, license));
    await phone.restoreBytes(bytes);
    assert.deepEqual(await readPhoneSetting(phone, LICENSE_SETTING), license);
  });

  test('the current printer stays', async () => {
    await phone.withShop(({ database }) => saveSetting(database, PRINTER_SETTING, PRINTER));
    await phone.restoreBytes(bytes);
    assert.deepEqual(await readPhoneSetting(phone, PRINTER_SETTING), PRINTER);
  });

  for (const name of ['owner PIN', 'recovery code']) {
    test(`the current ${name} stays`, async () => {
      const id = name === 'owner PIN' ? phone.ownerId : RECOVERY_CREDENTIAL_ID;
      const fields = await createCredential(phone.cryptography, id, '987654');
      const credential = await phone.withShop((shop) =>
        runCommand(shop, null, (command) => command.saveRecord('credential', fields)),
      );
      await phone.restoreBytes(bytes);
      assert.deepEqual(await phone.withShop(({ executor }) => getRecord(executor, 'credential', id)), credential);
    });
  }

  test('a manager is refused', async () => {
    const { staffId } = await phone.withShop((shop) => addStaff(shop, 'manager'));
    await assert.rejects(phone.restoreBytes(bytes, { staffId }), { code: 'permissionDenied' });
  });

  test('it is refused when nobody is signed in', async () => {
    await assert.rejects(phone.restoreBytes(bytes, { staffId: null }), { code: 'permissionDenied' });
  });

  test('the replaced database and the temporary files are deleted', async () => {
    await phone.restoreBytes(bytes);
    assert.deepEqual(await phone.fileStore.listFileNames('documents/databases'), ['shop-2.db']);
    assert.deepEqual(await phone.fileStore.listDirectoryNames('documents/temporary'), []);
  });

  const DAMAGES = {
    'that does not open': (databaseBytes) => databaseBytes.fill(7),
    'with a corrupt page': (databaseBytes, pageOffset) => databaseBytes.fill(7, pageOffset, pageOffset + 4096),
  };
  for (const [name, damageBytes] of Object.entries(DAMAGES)) {
    test(`a database ${name} is replaced and kept`, async () => {
      const [{ rootpage }] = await phone.withShop(({ executor }) =>
        executor.executeSql("SELECT rootpage FROM sqlite_schema WHERE name = 'documentRecords'", []),
      );
      const damagedBytes = damageBytes(await phone.fileStore.readBytes(INITIAL_DATABASE_PATH), (rootpage - 1) * 4096);
      await phone.fileStore.writeBytes(INITIAL_DATABASE_PATH, damagedBytes);
      const damagedDigest = await phone.fileStore.getDigest(INITIAL_DATABASE_PATH, 'SHA-256');

      await phone.restoreBytes(bytes);
      assert.deepEqual((await phone.readData()).records, backedUpData.records);
      assert.equal(await phone.fileStore.getDigest(INITIAL_DATABASE_PATH, 'SHA-256'), damagedDigest);
    });
  }
});

test('the license of one shop does not pass to another shop', async () => {
  await newPhone.withShop(({ database }) =>
    saveSetting(database, LICENSE_SETTING, { paidUntil: '2028-01-01', clockHistory: null }),
  );
  await moveToNewPhone();
  assert.equal((await readPhoneSetting(newPhone, LICENSE_SETTING)).paidUntil, null);
});
