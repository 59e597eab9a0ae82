import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, pressControl } from '../../../test';

async function openLabels(barcode) {
  const phone = await openShop((shop) => addProduct(shop, { id: 'tea', barcode }), { url: '/labels?productId=tea' });
  return phone.services;
}

test('the typed number of labels is printed', async () => {
  const { pdfRenderer } = await openLabels('8900000123483');
  await pressControl(/^Quantity of Assam Tea/);
  await fillFields({ 'Number of labels': '12' });
  await pressControl('Done');
  await pressControl('Print 12 labels');

  expect(pdfRenderer.printedBodies[0].match(/8900000123483/g)).toHaveLength(12);
});

test('a product without a barcode gets one before its label prints', async () => {
  const { pdfRenderer } = await openLabels(null);
  await pressControl('Create 1 barcode');
  await pressControl('Print 1 label');

  expect(pdfRenderer.printedBodies[0]).toMatch(/>20\d{11}</);
});

describe('from the product editor', () => {
  let phone;
  beforeEach(async () => {
    phone = await openShop((shop) => addProduct(shop), { url: '/products' });
    await pressControl(/^Assam Tea/);
  });

  test('the label has the price that was just typed', async () => {
    await fillFields({ 'Sale price': '125' });
    await pressControl('Labels');
    await pressControl('Create 1 barcode');
    await pressControl('Print 1 label');

    expect(phone.services.pdfRenderer.printedBodies[0]).toContain('₹125');
  });

  test('going back does not return to a form that would erase the new barcode', async () => {
    await pressControl('Labels');
    await pressControl('Create 1 barcode');
    await pressControl('Back');

    await expectText('1 product');
    expect(screen.queryByText('Edit product')).toBeNull();
  });
});

test('a code that is too long to scan cannot be printed', async () => {
  await openLabels('ASSAM-TEA-PREMIUM-250');

  await expectText('Code too long for this paper');
  expect(screen.getByRole('button', { name: 'Print 1 label' })).toBeDisabled();
});
