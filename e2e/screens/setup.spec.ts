import { test } from '../preview-page';
import { setUpWholesaleShop } from '../wholesale-shop';

test('first run and empty tabs', async ({ app }) => {
  await app.captureScreen('setup/1-welcome');
  await app.pressControl('Set up my shop');
  await app.fillFields({
    'Shop name': 'Tulsi Kirana Store',
    'GSTIN (optional)': '23ABCPT1234K1',
    Address: '14 Sarafa Lane, Indore 452002',
  });
  await app.captureScreen('setup/2-shop-error');
  await app.pressControl('State');
  await app.captureScreen('setup/3-states');
  await app.pressControl('Madhya Pradesh (23)');
  await app.pressControl('Back');
  await app.captureScreen('setup/4-discard');
  await app.pressControl('Keep editing');
  await app.fillFields({ 'GSTIN (optional)': '' });
  await app.pressControl('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh Tiwari', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.captureScreen('setup/5-owner');
  await app.pressControl('Next: recovery code');
  await app.captureScreen('setup/6-recovery-code');
  await app.pressControl('I have written it down');

  for (const tab of ['Documents', 'Products', 'Parties', 'More', 'POS']) {
    await app.openTab(tab);
    await app.captureScreen(`empty/${tab.toLowerCase()}`);
  }
  await app.pressControl(/^Sales today/);
  await app.captureScreen('empty/today');
});

test('the empty lists of a shop with one product', async ({ app }) => {
  await setUpWholesaleShop(app, 'Bath Soap');
  await app.openTab('Products');
  await app.pressControl(/^Low stock/);
  await app.captureScreen('empty/low-stock');
  await app.pressControl('Stock entry');
  await app.getText('Tap or scan a product').waitFor();
  await app.fillFields({ 'Name or barcode': 'Poha' });
  await app.captureScreen('empty/stock-entry-no-results');
  await app.pressControl('Back');
  await app.pressControl('More options');
  await app.pressControl('Categories');
  await app.captureScreen('empty/categories');
  await app.pressControl('Back');

  await app.openTab('More');
  await app.pressControl(/^Staff and roles/);
  await app.captureScreen('empty/staff');
  await app.pressControl('Back');
  await app.pressControl('Activity log');
  await app.captureScreen('empty/activity-log');
  await app.pressControl('Back');
  await app.pressControl('Reports');
  await app.captureScreen('empty/reports');
  await app.pressControl(/^Dues/);
  await app.captureScreen('empty/dues');
});
