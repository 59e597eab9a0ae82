import { decodeBarcodes } from '../../dev/test/decode-barcodes';
import { expect, test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.pressControl('Set up my shop');
  await app.fillFields({
    'Shop name': 'Corner Store',
    'GSTIN (optional)': '23ABCPT1234K1ZT',
    'UPI ID (optional)': 'corner@examplebank',
  });
  await app.pressControl('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.pressControl('Next: recovery code');
  await app.pressControl('I have written it down');

  await app.pressControl('Add first product');
  await app.fillFields({ Name: 'Steel Glass', 'Sale price': '100', 'Opening stock': '10' });
  await app.pressControl('18%', 'radio');
  await app.pressControl('Save product');
  await app.pressControl('Steel Glass, ₹100');
  await app.pressControl('Steel Glass, ₹100');
  await app.pressControl('Pay ₹236');
});

test('a sale survives a reload', async ({ app, page }) => {
  await app.pressControl('Complete sale');
  await app.pressControl('New sale');
  await expect(app.getLabelled('Sales today ₹236')).toBeVisible();

  await page.reload();
  await app.unlockApp();
  await expect(app.getLabelled('Sales today ₹236')).toBeVisible();
});

test('the UPI QR code on the screen asks for the total, with the next invoice number', async ({ app, page }) => {
  await app.pressControl('UPI', 'radio');
  await expect(app.getLabelled('UPI QR code')).toBeVisible();

  expect(await decodeBarcodes(await page.screenshot())).toEqual([
    'upi://pay?pa=corner@examplebank&pn=Corner%20Store&am=236.00&cu=INR&tn=INV-0001',
  ]);
});
