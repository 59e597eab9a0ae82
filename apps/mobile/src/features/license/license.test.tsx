import { recordClockDate } from '@pos/database';
import { addToDate, getBusinessDate } from '@pos/domain';
import { expectText, fillFields, openShop, press, setAirplaneMode, signInByEmail } from '../../../test';

const openLicenseScreen = () => openShop(undefined, { url: '/settings/license' });

async function enterVoucher(code) {
  await fillFields({ 'Voucher code': code });
  await press('Redeem voucher');
}

test("a voucher adds its days to the trial's", async () => {
  await openLicenseScreen();
  await enterVoucher('year year 2345');
  await signInByEmail();
  await expectText('395 days left');
});

test.each([
  ['USED-USED-2345', 'This voucher has already been used.'],
  ['AAAA-AAAA-AAAA', 'This voucher code is not valid. Check it and try again.'],
])('the voucher %s is refused with its reason', async (code, message) => {
  await openLicenseScreen();
  await enterVoucher(code);
  await signInByEmail();
  await expectText(message);
});

test('a voucher entered offline asks to try again online', async () => {
  await setAirplaneMode(await openLicenseScreen(), true);
  await enterVoucher('YEAR-YEAR-2345');
  await expectText('Try again online');
});

test('the POS warns in the last week of the license', async () => {
  await openShop(async (shop) => shop.clock.advanceTime({ days: 23 }));
  await expectText('Your license ends in 7 days.');
});

test("the POS warns when the phone's date has gone back", async () => {
  await openShop((shop) =>
    recordClockDate(shop.database, addToDate(getBusinessDate(shop.clock.getTimestamp()), { days: 3 })),
  );
  await expectText(/^Is today/);
});
