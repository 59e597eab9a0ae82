import { createTestPhone, expectText, pressKeys } from '../../../test';

let phone;
beforeEach(async () => {
  phone = createTestPhone();
  await phone.createShop();
  await phone.launchApp();
});

test('a wrong PIN says how many tries are left', async () => {
  await pressKeys('0000');
  await expectText('Wrong PIN. Tries left: 4.');
});

test('the lockout after five wrong PINs survives a restart', async () => {
  await pressKeys('0000'.repeat(5));
  await phone.launchApp();
  await expectText('Too many wrong PINs. Try again in 60 s.');
});
