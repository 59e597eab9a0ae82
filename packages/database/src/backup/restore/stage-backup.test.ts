import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createPhone } from '../test/backup-phone.ts';
import { addSaleWithPhoto } from '../test/shop-history.ts';

const USER_VERSION_LAST_BYTE_INDEX = 63;

let phone, bytes, expectedData;
beforeEach(async (context) => {
  phone = createPhone(context);
  await phone.withShop(addSaleWithPhoto);
  bytes = await phone.createBackupBytes();
  await phone.withShop((shop) => addSaleWithPhoto(shop, 'Rice'));
  expectedData = await phone.readData();
});

/** Returns the archive after `editContents` has changed its entries or its manifest. */
function editArchive(editContents) {
  const entries = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(entries['manifest.json']));
  editContents(entries, manifest);
  return zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

/** Returns an archive whose checksum matches the edited database. */
function editDatabase(editBytes) {
  return editArchive((entries, manifest) => {
    editBytes(entries['shop.db']);
    manifest.files[0].sha256 = hash('sha256', entries['shop.db']);
  });
}

async function assertRefused(archiveBytes, code) {
  await assert.rejects(phone.restoreBytes(archiveBytes), { code });
  assert.deepEqual(await phone.readData(), expectedData);
  assert.deepEqual(await phone.fileStore.listDirectoryNames('documents/temporary'), []);
}

const BAD_ARCHIVES = [
  ['an empty file', 'notABackup', () => new Uint8Array()],
  ['a spreadsheet', 'notABackup', () => strToU8('name,price')],
  ['a zip without a manifest', 'notABackup', () => zipSync({ 'photo.jpg': new Uint8Array(9) })],
  ['a zip with a foreign manifest', 'notABackup', () => zipSync({ 'manifest.json': strToU8('{"name":"other"}') })],
  ['half an archive', 'backupDamaged', () => bytes.slice(0, bytes.length / 2)],
  ['an archive without its last byte', 'backupDamaged', () => bytes.slice(0, -1)],
  ['an archive with a changed byte', 'backupDamaged', () => bytes.with(2000, ~bytes[2000])],
  ['an altered database', 'backupDamaged', () => editArchive((entries) => entries['shop.db'][9000]++)],
  ['an altered image', 'backupDamaged', () => editArchive((entries, { files }) => entries[files[1].name][0]++)],
  ['a missing image', 'backupDamaged', () => editArchive((entries, { files }) => delete entries[files[1].name])],
  ['a database without a checksum', 'backupDamaged', () => editArchive((_, { files }) => files.shift())],
  [
    'a corrupt database with a matching checksum',
    'backupDamaged',
    () => editDatabase((database) => database.fill(7, -4096)),
  ],
  ['a newer archive format', 'backupTooNew', () => editArchive((_, manifest) => manifest.formatVersion++)],
  ['a newer database', 'backupTooNew', () => editDatabase((database) => database[USER_VERSION_LAST_BYTE_INDEX]++)],
  [
    'an entry in a parent directory',
    'backupUnsafe',
    () => editArchive((entries) => (entries['images/../../extra'] = new Uint8Array(1))),
  ],
  [
    'an entry with an absolute path',
    'backupUnsafe',
    () => editArchive((entries) => (entries['/extra'] = new Uint8Array(1))),
  ],
  [
    'a manifest that names a parent directory',
    'backupDamaged',
    () => editArchive((_, { files }) => files.push({ ...files[0], name: 'images/../shop.db' })),
  ],
];

for (const [name, code, createBytes] of BAD_ARCHIVES)
  test(`${name} is refused with ${code}, and the shop is untouched`, () => assertRefused(createBytes(), code));

test('an archive that does not fit is refused with storageFull, and the shop is untouched', async () => {
  phone.fileStore.getFreeByteCount = async () => 20_100_000;
  await assertRefused(bytes, 'storageFull');
});

test('a disk that fills during extraction is reported as storageFull, and the shop is untouched', async () => {
  phone.fileStore.appendBytes = () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)'));
  await assertRefused(bytes, 'storageFull');
});
