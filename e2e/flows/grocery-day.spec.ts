import { chooseFile, showCode } from '../catalogue-actions';
import { setUpShop } from '../preview-actions';
import { expect, test } from '../preview-page';

const PRICE_LIST_LINES = [
  'Item,Barcode,Rate,Stock',
  'चीनी,,44/kg,50',
  'Toor Dal,,160/kg,20',
  'Poha 500 g,8900000999996,42,2',
];

test('a grocery’s first day', async ({ app }) => {
  await test.step('set up the shop', () => setUpShop(app, 'Tiwari Kirana', 'tiwari@examplebank'));

  await test.step('import a price list', async () => {
    await app.pressControl('Import products');
    await chooseFile(app, PRICE_LIST_LINES);
    await app.pressControl('Import 3 products');
    await app.pressControl('Done');
  });

  await test.step('sell loose goods by weight and by amount, and hold the bill', async () => {
    await app.pressControl(/^Toor Dal/);
    await app.pressControl('500 g', 'radio');
    await app.pressControl('Add 500 g · ₹80');
    await app.fillFields({ 'Name or barcode': 'chini' });
    await app.pressControl(/^चीनी/);
    await app.pressControl('By amount', 'radio');
    await app.pressControl('₹20', 'radio');
    await app.pressControl(/^Add .* ₹20$/);
    await app.pressControl('View bill');
    await app.pressControl('Hold bill');
  });

  await test.step('scan a known and an unknown code, and take cash', async () => {
    await app.pressControl('Scan');
    await showCode(app, '8900000999996');
    await showCode(app, '8900000123483');
    await app.fillFields({ Name: 'Sunflower Oil', 'Sale price': '150' });
    await app.pressControl('Save product');
    await app.pressControl('Pay ₹192');
    await app.pressControl('Complete sale');
    await app.pressControl('New sale');
  });

  await test.step('give the held bill on credit to a new customer', async () => {
    await app.pressControl('1 held');
    await app.pressControl(/^Walk-in/);
    await app.pressControl('Pay ₹100');
    await app.pressControl('Credit', 'radio');
    await app.pressControl('New customer');
    await app.fillFields({ Name: 'Kavita Rathore', 'Phone (optional)': '090000 00011' });
    await app.pressControl('Save');
    await app.pressControl('Save with ₹100 on credit');
  });

  await test.step('connect a printer from the receipt', async () => {
    await app.pressControl('Print');
    await app.pressControl('Set up a printer');
    await app.pressControl('Find printers');
    await app.pressControl(/^MPT-II/);
    await expect(app.getText('INV-0002 sent to the printer')).toBeVisible();
    await app.pressControl('Back');
    await app.pressControl('New sale');
  });

  await test.step('remind the customer, and collect a part', async () => {
    await app.openTab('Parties');
    await app.pressControl(/^Kavita Rathore/);
    await app.pressControl('Remind');
    await expect(app.getText(/Your balance at Tiwari Kirana is ₹100/)).toBeVisible();
    await app.pressControl('Open WhatsApp');
    await app.pressControl(/^Collect/);
    await app.pressKeys('60');
    await app.pressControl('Save ₹60 received');
    await expect(app.getText('₹40')).toBeVisible();
  });

  await test.step('enter stock', async () => {
    await app.pressControl('Back');
    await app.openTab('Products');
    await app.pressControl('Stock entry');
    await app.pressControl(/^Poha/);
    await app.fillFields({ 'Quantity (pcs)': '24' });
    await app.pressControl('Save stock');
    await expect(app.getText('The stock of Poha 500 g is now 25 pcs')).toBeVisible();
    await app.pressControl('Back');
  });

  await test.step('label a loose product', async () => {
    await app.pressControl(/^Toor Dal/);
    await app.pressControl('Labels');
    await app.pressControl('Create 1 barcode');
    await app.pressControl('Printer roll', 'radio');
    await app.pressControl('Print 1 label');
    await expect(app.getText('Barcode labels sent to the printer')).toBeVisible();
  });
});
