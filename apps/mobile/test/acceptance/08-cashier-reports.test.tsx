import { addStaff, STAFF_PIN } from '@pos/database/testing';
import { expectText, openShop, openTab, pressControl } from '..';

const openAsCashier = (url?: string) =>
  openShop((shop) => addStaff(shop, 'cashier'), { url, staffName: 'Arjun Yadav', pin: STAFF_PIN });

test('a cashier who opens Reports is denied', async () => {
  await openAsCashier();
  await openTab('More');
  await pressControl(/^Reports/);
  await expectText('You cannot open Reports');
});

test.each(['sales', 'bills', 'gst', 'accountant'])('a link to /reports/%s is denied too', async (path) => {
  await openAsCashier(`/reports/${path}`);
  await expectText(/^You cannot open/);
});
