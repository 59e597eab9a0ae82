import { createTestPhone, expectLabel, expectText, fillFields, openTab, pressControl } from '..';

beforeEach(async () => {
  await createTestPhone().launchApp();
  await pressControl('Set up my shop');
  await fillFields({ 'Shop name': 'Corner Store' });
  await pressControl('State');
  await pressControl('Goa (30)');
  await pressControl('Next: choose a PIN');
  await fillFields({ 'Your name': 'Ramesh', 'PIN (4 to 6 digits)': '123456', 'Repeat the PIN': '123456' });
  await pressControl('Next: recovery code');
  await pressControl('I have written it down');
});

test('Home shows ₹0 sales', async () => {
  await expectLabel('Sales today ₹0');
});

test.each([
  ['Documents', 'No bills yet'],
  ['Products', 'Your shelf is empty'],
  ['Parties', 'No customers yet'],
])('the %s list is empty', async (tab, emptyTitle) => {
  await openTab(tab);
  await expectText(emptyTitle);
});
