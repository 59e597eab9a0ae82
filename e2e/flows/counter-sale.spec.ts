import { decodeBarcodes } from '../../dev/test/decode-barcodes';
import { setUpShop } from '../preview-actions';
import { expect, test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await setUpShop(app, 'Corner Store', 'corner@examplebank');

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
