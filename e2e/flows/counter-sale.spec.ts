import { decodeBarcodes } from '../../dev/test/decode-barcodes';
import { expect, test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.press('Set up my shop');
  await app.fillFields({
    'Shop name': 'Corner Store',
    'GSTIN (optional)': '23ABCPT1234K1ZT',
    'UPI ID (optional)': 'corner@examplebank',
  });
  await app.press('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.press('Next: recovery code');
  await app.press('I have written it down');

  await app.press('Add first product');
  await app.fillFields({ Name: 'Steel Glass', 'Sale price': '100', 'Opening stock': '10' });
  await app.press('18%', 'radio');
  await app.press('Save product');
  await app.press('Steel Glass, ₹100');
  await app.press('Steel Glass, ₹100');
  await app.press('Pay ₹236');
});

test('a sale survives a reload', async ({ app, page }) => {
  await app.press('Complete sale');
  await app.press('New sale');
  await expect(app.getLabelled('Sales today ₹236')).toBeVisible();

  await page.reload();
  await app.unlock();
  await expect(app.getLabelled('Sales today ₹236')).toBeVisible();
});

test('the UPI QR code on the screen asks for the total, with the next invoice number', async ({ app, page }) => {
  await app.press('UPI', 'radio');
  await expect(app.getLabelled('UPI QR code')).toBeVisible();

  expect(await decodeBarcodes(await page.screenshot())).toEqual([
    'upi://pay?pa=corner@examplebank&pn=Corner%20Store&am=236.00&cu=INR&tn=INV-0001',
  ]);
});
