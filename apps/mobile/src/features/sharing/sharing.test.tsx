import { saveParty } from '@pos/database';
import { addParty, addProduct, sellItems } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { createFakePhoto } from '../../../../../dev/fakes/catalogue/fake-photos';
import { createTestPhone, expectText, fillFields, openShop, pressControl, unlockApp } from '../../../test';

/** Opens the receipt of a sale. `laterFields` are saved on the customer after it. */
async function openReceipt(customerFields?, laterFields?) {
  const phone = createTestPhone();
  const invoice = await phone.createShop(async (shop) => {
    const customer = customerFields && (await addParty(shop, customerFields));
    const sale = await sellItems(shop, { items: [{ product: await addProduct(shop) }], customer });
    if (laterFields) await saveParty(shop, { ...customer, ...laterFields });
    return sale;
  });
  await phone.launchApp(`/receipt/${invoice.id}`);
  await unlockApp();
  return phone.services;
}

test("a walk-in's receipt goes to the number that is typed", async () => {
  const { messenger } = await openReceipt();
  await pressControl('WhatsApp');
  await fillFields({ 'Customer’s mobile number': '098765 43210' });
  await pressControl('Open WhatsApp');

  expect(messenger.getState().openedMessages).toEqual([
    { channel: 'whatsapp', phone: '919876543210', text: expect.stringContaining('Total: ₹100') },
  ]);
});

test('a bill goes to the number that the customer has now', async () => {
  const { messenger } = await openReceipt({ phone: '9000000001' }, { phone: '9000000002' });
  await pressControl('SMS');
  await pressControl('Open SMS');

  expect(messenger.getState().openedMessages).toMatchObject([{ phone: '919000000002' }]);
});

test('WhatsApp can carry the PDF', async () => {
  const { messenger } = await openReceipt({ phone: '9000000001' });
  await pressControl('WhatsApp');
  await pressControl('Attach PDF', 'switch');
  await pressControl('Open WhatsApp');

  expect(messenger.getState().openedMessages).toMatchObject([{ fileName: 'Bill-of-Supply-INV-0001.pdf' }]);
});

test('without WhatsApp, the message opens as an SMS', async () => {
  const { messenger } = await openReceipt({ phone: '9000000001' });
  messenger.setState({ hasWhatsApp: false });
  await pressControl('WhatsApp');
  await pressControl('Open SMS');

  expect(messenger.getState().openedMessages).toMatchObject([
    { channel: 'sms', text: expect.stringContaining('Total: Rs 100') },
  ]);
});

test('without WhatsApp and SMS, the sheet says so', async () => {
  const { messenger } = await openReceipt({ phone: '9000000001' });
  messenger.setState({ hasWhatsApp: false, hasSms: false });
  await pressControl('WhatsApp');
  await pressControl('Open SMS');

  await expectText(/^This phone has no WhatsApp and cannot send SMS/);
});

test('without a phone number, WhatsApp is disabled and says why', async () => {
  await openReceipt({ phone: null });

  await expectText(/^Meena Joshi has no phone number/);
  expect(screen.getByRole('button', { name: 'WhatsApp' })).toBeDisabled();
});

test('a new bill has the logo, terms and language of the bill design', async () => {
  const { services } = await openShop(addProduct, { url: '/settings/bill' });
  services.photoPicker.photosToPick.push(createFakePhoto(2000, 1000));
  await pressControl('Choose');
  await fillFields({ 'Terms (optional)': 'No returns' });
  await pressControl(/^Language of bills/);
  await pressControl('हिन्दी');
  await pressControl('Save');
  await pressControl(/^Assam Tea/);
  await pressControl(/^Pay/);
  await pressControl('Complete sale');
  await pressControl('PDF');
  await pressControl('Print on A4 paper');

  expect(services.pdfRenderer.printedBodies).toEqual([expect.stringMatching(/<img.*शर्तें.*No returns/s)]);
});

test("a statement goes to WhatsApp as a PDF with today's balance", async () => {
  const seedShop = (shop) => addParty(shop, { id: 'meena', phone: '9000000001', openingBalancePaise: 500_00 });
  const { services } = await openShop(seedShop, { url: '/party/meena' });
  await pressControl('Share statement');
  await pressControl('Send');
  await pressControl('Open WhatsApp');

  expect(services.messenger.getState().openedMessages).toMatchObject([
    { fileName: 'Statement-Meena-Joshi-2027-01-09.pdf', text: expect.stringContaining('Closing balance: ₹500') },
  ]);
});

test('a missing phone number can be added from the receipt', async () => {
  const { messenger } = await openReceipt({ phone: null });
  await pressControl('Add number');
  await fillFields({ 'Phone (optional)': '9000000007' });
  await pressControl('Save');
  await pressControl('SMS');
  await pressControl('Open SMS');
  expect(messenger.getState().openedMessages).toMatchObject([{ phone: '919000000007' }]);
});
