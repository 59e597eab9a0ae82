import { expectLabel, expectText, fillFields, openShop, openTab, pressControl } from '..';

beforeEach(async () => {
  await openShop();
  await pressControl('Add first product');
  await fillFields({ Name: 'Steel Glass', 'Sale price': '100', 'Opening stock': '10' });
  await pressControl('18%', 'radio');
  await pressControl('Save product');

  await pressControl('Steel Glass, ₹100');
  await pressControl('Steel Glass, ₹100');
  await pressControl('Pay ₹236');
  await pressControl('Complete sale');
});

test('two units at ₹100 plus 18% total ₹236, with CGST ₹18 and SGST ₹18', async () => {
  await expectLabel('TOTAL Rs 236.00');
  await expectLabel('CGST 18.00');
  await expectLabel('SGST 18.00');
});

test('the stock falls from 10 to 8', async () => {
  await pressControl('New sale');
  await openTab('Products');
  await expectText('8 pcs');
});
