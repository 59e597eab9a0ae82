import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { deleteLeftoverFiles } from '../../index.ts';
import { createPhone } from '../test/backup-phone.ts';
import { addSaleWithPhoto } from '../test/shop-history.ts';

const WRITING_METHODS = ['createDirectory', 'writeBytes', 'writeText', 'copyFile', 'moveFile', 'deletePath'];

/** Calls `listener` after every file operation and SQL statement that may write. */
function observeWrites(phone, listener) {
  function observeCalls(target, method, mayWrite = () => true) {
    const callOriginal = target[method];
    target[method] = async (...parameters) => {
      const result = await callOriginal(...parameters);
      if (mayWrite(...parameters)) listener();
      return result;
    };
  }
  for (const method of WRITING_METHODS) observeCalls(phone.fileStore, method);
  const { openSqlDriver } = phone;
  phone.openSqlDriver = async (path) => {
    const driver = await openSqlDriver(path);
    observeCalls(driver, 'executeQuery', (sql) => !/^(select|create table if not exists)/i.test(sql));
    return driver;
  };
}

test('the storage after each step of a restore opens as the old shop, whole, and then as the new shop, whole', async (context) => {
  const [phone, otherPhone] = [createPhone(context), createPhone(context)];
  await phone.withShop(addSaleWithPhoto);
  await otherPhone.withShop((shop) => addSaleWithPhoto(shop, 'Rice'));
  const shops = { old: await phone.readData(), new: await otherPhone.readData() };

  const interruptedPhones = [];
  observeWrites(phone, () => {
    const interruptedPhone = createPhone(context);
    cpSync(phone.rootDirectory, interruptedPhone.rootDirectory, { recursive: true });
    interruptedPhones.push(interruptedPhone);
  });
  await phone.restoreBytes(await otherPhone.createBackupBytes());

  const outcomes = [];
  for (const interruptedPhone of interruptedPhones) {
    await deleteLeftoverFiles(interruptedPhone.fileStore);
    const { records, images } = await interruptedPhone.readData();
    const outcome = isDeepStrictEqual(records, shops.old.records) ? 'old' : 'new';
    assert.deepEqual(records, shops[outcome].records);
    assert.partialDeepStrictEqual(images, shops[outcome].images);
    outcomes.push(outcome);
  }
  assert.match(outcomes.join(' '), /^(old )+new( new)*$/);
});
