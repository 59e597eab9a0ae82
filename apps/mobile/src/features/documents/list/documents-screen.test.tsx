import { addDocument, addParty, addProduct, addStaff, sellItems, STAFF_PIN } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { advanceTimers, expectText, fillFields, openShop, pressControl } from '../../../../test';

async function addDocuments(shop) {
  const items = [{ product: await addProduct(shop), unitPricePaise: 100_00 }];
  await addDocument(shop, 'invoice', { items, party: await addParty(shop), date: '2027-01-01' });
  await sellItems(shop, { items });
  await addDocument(shop, 'purchase', { items, party: await addParty(shop, { type: 'supplier', name: 'Malwa' }) });
  await addStaff(shop, 'cashier');
}

async function listNumbers() {
  const subtitles = await screen.findAllByText(/^(INV|PUR)-\d+ ·/);
  return subtitles.map((subtitle) => subtitle.props.children.split(' ')[0]).sort();
}

test.each([
  ['type=purchase', ['PUR-0001']],
  ['status=overdue', ['INV-0001']],
  ['startDate=2027-01-09&endDate=2027-01-09', ['INV-0002', 'PUR-0001']],
  ['type=unknown&startDate=soon', ['INV-0001', 'INV-0002', 'PUR-0001']],
])('the link ?%s lists %j', async (parameters, expectedNumbers) => {
  await openShop(addDocuments, { url: `/documents?${parameters}` });
  expect(await listNumbers()).toEqual(expectedNumbers);
});

test('a custom range can be picked from its last day', async () => {
  await openShop(addDocuments, { url: '/documents' });
  await pressControl('Date');
  await pressControl('Choose dates');
  await pressControl('5 Jan 2027');
  await pressControl('1 Jan 2027');
  await pressControl('Show 1 Jan – 5 Jan 2027');
  expect(await listNumbers()).toEqual(['INV-0001']);
});

test('a search without results can be cleared', async () => {
  await openShop(addDocuments, { url: '/documents?type=purchase' });
  await fillFields({ 'Name or number': 'Meena' });
  await pressControl('Show all documents');
  expect(await listNumbers()).toHaveLength(3);
});

test('a cashier sees no purchases', async () => {
  await openShop(addDocuments, { url: '/documents', staffName: 'Arjun Yadav', pin: STAFF_PIN });
  expect(await listNumbers()).toEqual(['INV-0001', 'INV-0002']);
});

test('an expired license stops a new invoice before anything is typed', async () => {
  const phone = await openShop(undefined, { url: '/documents' });
  phone.services.clock.advanceTime({ days: 31 });
  await advanceTimers(5000);
  await pressControl('New');
  await pressControl('Invoice');
  await expectText('Your license has ended');
});

test('an empty list hides the search box', async () => {
  await openShop(undefined, { url: '/documents' });
  await expectText('No bills yet');
  expect(screen.queryByLabelText('Name or number')).toBeNull();
});

test('Export opens the sales report of the chosen dates', async () => {
  await openShop(addDocuments, { url: '/documents?startDate=2027-01-09&endDate=2027-01-09' });
  await pressControl('Export sales');
  expect(await screen.findByLabelText('Net sales ₹100')).toBeOnTheScreen();
});
