import { recordClockReading } from '@pos/database';
import {
  advanceTimers,
  expectText,
  fillFields,
  openShop,
  pressControl,
  setAirplaneMode,
  signInByEmail,
} from '../../../test';

const openLicenseScreen = () => openShop(undefined, { url: '/settings/license' });

async function enterVoucher(code) {
  await fillFields({ 'Voucher code': code });
  await pressControl('Redeem voucher');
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
  await openShop((shop) => recordClockReading(shop.database, { date: '2027-01-12', hour: 0 }));
  await expectText(/^Is today/);
});

test('a night counts when the date is set back in the morning', async () => {
  const { services } = await openLicenseScreen();
  for (const time of ['21:00', '09:00']) {
    services.clock.setTime(`2027-01-09T${time}+05:30`);
    await advanceTimers(5000);
    await advanceTimers();
  }
  await expectText('29 days left');
});

test('a corrected clock unblocks a paid shop at once', async () => {
  const { services } = await openLicenseScreen();
  await enterVoucher('WEEK-WEEK-2345');
  await signInByEmail();
  for (const days of [50, -50]) {
    services.clock.advanceTime({ days });
    await advanceTimers(5000);
    await advanceTimers();
  }
  await expectText('37 days left');
});
