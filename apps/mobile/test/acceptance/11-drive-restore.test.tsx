import { runInThisContext } from 'node:vm';
import { createDriveClient } from '@pos/api-clients';
import { screen } from '@testing-library/react-native';
import { createTestPhone, expectText, openTab, pressControl, unlockApp } from '..';
import { startDriveServer } from '../../../../packages/api-clients/src/drive/test/drive-server';
import { readShopData } from '../../../../packages/database/src/backup/test/backup-phone';
import { addSaleWithPhoto } from '../../../../packages/database/src/backup/test/shop-history';

// The fake timers run far ahead of a real request.
const waitForReply = (text) => screen.findByText(text, {}, { timeout: 25_000, interval: 5 });

let server, phone, originalData;
const readPhoneData = () => phone.inspectDatabase((executor) => readShopData(executor, phone.services.fileStore));

beforeEach(async () => {
  // Expo's fetch needs its native module, so the Drive client gets Node's.
  globalThis.fetch = runInThisContext('fetch');
  server = await startDriveServer();
  phone = createTestPhone();
  const { fileStore } = phone.services;
  phone.services.driveService = createDriveClient({
    authorizer: server.authorizer,
    baseUrl: server.baseUrl,
    fileStore,
  });
  await phone.createShop((shop) => addSaleWithPhoto({ ...shop, fileStore }));

  await phone.launchApp();
  await unlockApp();
  await openTab('More');
  await pressControl(/^Backup/);
  await pressControl('Off', 'radio');
  await pressControl('Connect Google Drive');
  await pressControl('Back up now');
  await waitForReply(/^Google Drive · /);
  originalData = await readPhoneData();

  await phone.uninstallApp();
  await server.authorizer.signOut();
  await phone.launchApp();
  await pressControl('Restore from a backup');
  await pressControl('Connect Google Drive');
  await waitForReply(/^Tulsi Kirana Store/);
  await pressControl(/Tulsi Kirana Store/);
  await waitForReply('Restore this shop?');
  await pressControl('Restore this shop');
  await pressControl('Open my shop');
});

afterEach(() => server.stopServer());

test('a Drive backup restores identical records and images after a reinstall', async () => {
  expect(Object.keys(originalData.images)).toHaveLength(1);
  expect(await readPhoneData()).toEqual(originalData);
});

test('the restored shop unlocks with the old PIN and shows its documents', async () => {
  await unlockApp();
  await pressControl('Start billing');
  await openTab('Documents');
  await expectText(/INV-0001/);
});
