import { readFileSync, writeFileSync } from 'node:fs';
import { createTestPhone, expectText, pressControl } from '../../test';

const CORRUPT_BYTES = Buffer.alloc(8192, 'not a database');

let phone, intactBytes;
beforeEach(async () => {
  phone = createTestPhone();
  await phone.createShop();
  intactBytes = readFileSync(phone.databasePath);
  writeFileSync(phone.databasePath, CORRUPT_BYTES);
  await phone.launchApp();
  await expectText('Your shop’s data did not open');
});

test('a database that cannot be opened is left unchanged', () => {
  expect(readFileSync(phone.databasePath)).toEqual(CORRUPT_BYTES);
});

test('"Try again" opens the shop once the fault has passed', async () => {
  writeFileSync(phone.databasePath, intactBytes);
  await pressControl('Try again');
  await expectText('Tulsi Kirana Store');
});
