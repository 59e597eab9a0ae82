import { chooseFile, showCode } from '../catalogue-actions';
import { expect, test } from '../preview-page';

const PRICE_LIST_LINES = [
  'Item,Barcode,Rate,Stock',
  'चीनी,,44/kg,50',
  'Toor Dal,,160/kg,20',
  'Poha 500 g,8900000999996,42,2',
];

test('a grocery’s first day', async ({ app }) => {
  await test.step('set up the shop', async () => {
    await app.press('Set up my shop');
    await app.fillFields({
      'Shop name': 'Tiwari Kirana',
      'GSTIN (optional)': '23ABCPT1234K1ZT',
      'UPI ID (optional)': 'tiwari@examplebank',
    });
    await app.press('Next: choose a PIN');
    await app.fillFields({ 'Your name': 'Ramesh', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
    await app.press('Next: recovery code');
    await app.press('I have written it down');
  });

  await test.step('import a price list', async () => {
    await app.press('Import products');
    await chooseFile(app, PRICE_LIST_LINES);
    await app.press('Import 3 products');
    await app.press('Done');
  });

  await test.step('sell loose goods by weight and by amount, and hold the bill', async () => {
    await app.press(/^Toor Dal/);
    await app.press('500 g', 'radio');
    await app.press('Add 500 g · ₹80');
    await app.fillFields({ 'Name or barcode': 'chini' });
    await app.press(/^चीनी/);
    await app.press('By amount', 'radio');
    await app.press('₹20', 'radio');
    await app.press(/^Add .* ₹20$/);
    await app.press('View bill');
    await app.press('Hold bill');
  });

  await test.step('scan a known and an unknown code, and take cash', async () => {
    await app.press('Scan');
    await showCode(app, '8900000999996');
    await showCode(app, '8900000123483');
    await app.fillFields({ Name: 'Sunflower Oil', 'Sale price': '150' });
    await app.press('Save product');
    await app.press('Pay ₹192');
    await app.press('Complete sale');
    await app.press('New sale');
  });

  await test.step('give the held bill on credit to a new customer', async () => {
    await app.press('1 held');
    await app.press(/^Walk-in/);
    await app.press('Pay ₹100');
    await app.press('Credit', 'radio');
    await app.press('New customer');
    await app.fillFields({ Name: 'Kavita Rathore', 'Phone (optional)': '090000 00011' });
    await app.press('Save');
    await app.press('Save with ₹100 on credit');
  });

  await test.step('connect a printer from the receipt', async () => {
    await app.press('Print');
    await app.press('Set up a printer');
    await app.press('Find printers');
    await app.press(/^MPT-II/);
    await expect(app.getText('INV-0002 sent to the printer')).toBeVisible();
    await app.press('Back');
    await app.press('New sale');
  });

  await test.step('remind the customer, and collect a part', async () => {
    await app.openTab('Parties');
    await app.press(/^Kavita Rathore/);
    await app.press('Remind');
    await expect(app.getText(/Your balance at Tiwari Kirana is ₹100/)).toBeVisible();
    await app.press('Open WhatsApp');
    await app.press(/^Collect/);
    await app.pressKeys('60');
    await app.press('Save ₹60 received');
    await expect(app.getText('₹40')).toBeVisible();
  });

  await test.step('enter stock', async () => {
    await app.press('Back');
    await app.openTab('Products');
    await app.press('Stock entry');
    await app.press(/^Poha/);
    await app.fillFields({ 'Quantity (pcs)': '24' });
    await app.press('Save stock');
    await expect(app.getText('The stock of Poha 500 g is now 25 pcs')).toBeVisible();
    await app.press('Back');
  });

  await test.step('label a loose product', async () => {
    await app.press(/^Toor Dal/);
    await app.press('Labels');
    await app.press('Create 1 barcode');
    await app.press('Printer roll', 'radio');
    await app.press('Print 1 label');
    await expect(app.getText('Barcode labels sent to the printer')).toBeVisible();
  });
});
