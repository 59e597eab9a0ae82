import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, fillFields, openShop, pressControl, pressKeys, unlockApp } from '../../../../test';

let phone;
beforeEach(async () => {
  phone = await openShop(async (shop) => {
    await addProduct(shop, { mrpPaise: 110_00 });
    await addProduct(shop, { name: 'Toor Dal', salePricePaise: 160_00, unit: 'kilogram', isLoose: true });
    await addProduct(shop, { name: 'Salt', salePricePaise: 26_00, openingStockMilli: 0 });
    await addProduct(shop, { name: 'Broom', salePricePaise: null });
  });
});

async function openCartWithTea() {
  await pressControl('Assam Tea, ₹100');
  await pressControl('View bill');
}

async function editTeaLine(controlName, keys, role = 'button') {
  await openCartWithTea();
  await pressControl('Quantity of Assam Tea: 1');
  await pressControl(controlName, role);
  await pressKeys(keys);
  await pressControl(/^Save/);
}

test('search hides the products that do not match', async () => {
  await fillFields({ 'Name or barcode': 'dal' });
  await expectText('Toor Dal');
  expect(screen.queryByText('Assam Tea')).toBeNull();
});

test('the stepper raises the quantity', async () => {
  await openCartWithTea();
  await pressControl('More Assam Tea');
  await expectLabel('Total ₹200');
});

test.each([
  ['a typed quantity', 'Quantity', 'button', '12', '₹1,200'],
  ['a price override', 'Price', 'button', '95', '₹95'],
  ['a line discount in percent', 'Discount in %', 'radio', '25', '₹75'],
  ['a line discount in rupees', 'Discount in ₹', 'radio', '8', '₹92'],
])('%s changes the total', async (_, controlName, role, keys, expectedTotal) => {
  await editTeaLine(controlName, keys, role);
  await expectLabel(`Total ${expectedTotal}`);
});

test.each([
  ['Discount in %', '₹190'],
  ['Discount in ₹', '₹195'],
])('"%s" on the bill changes the total', async (discountType, expectedTotal) => {
  await pressControl('Assam Tea, ₹100');
  await openCartWithTea();
  await pressControl('Discount on bill');
  await pressControl(discountType, 'radio');
  await pressKeys('5');
  await pressControl('Apply discount');
  await expectLabel(`Total ${expectedTotal}`);
});

test('a loose product sells by weight', async () => {
  await pressControl('Toor Dal, ₹160');
  await pressKeys('.75');
  await pressControl('Add 750 g · ₹120');
  await expectText('Pay ₹120');
});

test('a loose product sells by amount', async () => {
  await pressControl('Toor Dal, ₹160');
  await pressControl('By amount', 'radio');
  await pressControl('₹20', 'radio');
  await pressControl('Add 125 g · ₹20');
  await expectText('Pay ₹20');
});

test('a custom item sells at the chosen GST rate', async () => {
  await pressControl('Custom item');
  await pressKeys('50');
  await pressControl('18%', 'radio');
  await pressControl('Add · ₹59');
  await expectText('Pay ₹59');
});

test('a product without a price asks for one', async () => {
  await pressControl('Broom, No price');
  await pressKeys('85');
  await pressControl('Add · ₹85');
  await expectText('Pay ₹85');
});

test.each(['Add stock', 'Allow selling without stock'])('"%s" lets a blocked product into the cart', async (action) => {
  await pressControl('Salt, ₹26');
  await pressControl(action);
  await expectText('Pay ₹26');
});

test('a price above the MRP is refused with the MRP named', async () => {
  await editTeaLine('Price', '120');
  await expectText('Assam Tea would cost ₹120, above its MRP of ₹110.');
});

test('"Update MRP" lets the refused price through', async () => {
  await editTeaLine('Price', '120');
  await pressControl('Update MRP');
  await expectLabel('Total ₹120');
});

test('a product created from an empty search is added to the cart', async () => {
  await fillFields({ 'Name or barcode': 'Sabudana' });
  await pressControl('Create product');
  await fillFields({ 'Sale price': '70' });
  await pressControl('Save product');
  await expectText('Pay ₹70');
});

test('the cart survives a restart', async () => {
  await pressControl('Assam Tea, ₹100');
  await phone.launchApp();
  await unlockApp();
  await expectText('Pay ₹100');
});

test('a held bill can be resumed after a restart', async () => {
  await openCartWithTea();
  await pressControl('Hold bill');
  await phone.launchApp();
  await unlockApp();

  await pressControl('1 held');
  await pressControl(/Walk-in customer/);
  await expectText('Pay ₹100');
});
