import { addParty, addProduct, addStaff, OWNER_PIN, sellItems, STAFF_PIN } from '@pos/database/testing';
import { expectText, openShop, pressControl, pressKeys } from '../../../test';

const CUSTOMERS = [
  { name: 'Asha', phone: '9000000001' },
  { name: 'Bimla', phone: null },
  { name: 'Chetan', phone: '9000000003' },
];

async function addOverdueInvoices(shop) {
  const product = await addProduct(shop);
  for (const fields of CUSTOMERS)
    await sellItems(shop, { items: [{ product }], customer: await addParty(shop, fields), payments: [] });
  shop.clock.advanceTime({ days: 9 });
}

const listMessagedPhones = ({ messenger }) => messenger.getState().openedMessages.map((message) => message.phone);

test('"Remind all" steps through the customers who have a phone number', async () => {
  const { services } = await openShop(addOverdueInvoices, { url: '/reminders' });
  await pressControl('Remind 2 customers');
  await pressControl('Open WhatsApp');
  await expectText(/^Namaste Chetan/);
  await pressControl('Open WhatsApp');

  expect(listMessagedPhones(services)).toEqual(['919000000001', '919000000003']);
});

test('a skipped customer gets no message', async () => {
  const { services } = await openShop(addOverdueInvoices, { url: '/reminders' });
  await pressControl('Remind 2 customers');
  await pressControl('Skip');
  await expectText(/^Namaste Chetan/);
  await pressControl('Open WhatsApp');

  expect(listMessagedPhones(services)).toEqual(['919000000003']);
});

test('an opened reminder is recorded', async () => {
  await openShop(addOverdueInvoices, { url: '/reminders' });
  await pressControl(/Chetan/);
  await pressControl('SMS', 'radio');
  await pressControl('Open SMS');

  await expectText('1 of 2 reminded today');
});

test("a cashier's reminder opens only after an approval", async () => {
  async function seedShop(shop) {
    await addParty(shop, { id: 'meena', phone: '9000000001', openingBalancePaise: 500_00 });
    await addStaff(shop, 'cashier');
  }
  const { services } = await openShop(seedShop, { url: '/party/meena', staffName: /Arjun/, pin: STAFF_PIN });
  await pressControl('Remind');
  await pressControl('Open WhatsApp');
  expect(listMessagedPhones(services)).toEqual([]);
  await pressKeys(OWNER_PIN);
  await expectText('Reminder opened for Meena Joshi');

  expect(listMessagedPhones(services)).toEqual(['919000000001']);
});
