import { showCode } from '../catalogue-actions';
import { toggleCondition } from '../preview-actions';
import { test } from '../preview-page';

test.beforeEach(({ app }) => app.openSampleShop());

test('scanning at the counter', async ({ app }) => {
  await app.captureScreen('scanning/1-pos');
  await app.pressControl('Scan');
  await app.captureScreen('scanning/2-empty');
  await showCode(app, '8900000123483');
  await showCode(app, '8900000999996');
  await app.fillFields({ Name: 'Poha', 'Sale price': '42' });
  await app.captureScreen('scanning/3-unknown-code');
  await app.pressControl('Save product');
  await app.pressControl('Torch');
  await app.captureScreen('scanning/4-running-cart');
  await app.withDevPanel(() => app.pressControl('Fail the camera'));
  await app.captureScreen('scanning/5-failed');
  await app.pressControl('Close');
  await app.captureScreen('scanning/6-cart-bar');
});

test('scanning into a purchase', async ({ app }) => {
  await app.openTab('Products');
  await app.pressControl('Add');
  await app.fillFields({ Name: 'Sesame Oil', 'Sale price': '180', SKU: '8900000123483' });
  await app.pressControl('Also sold in a larger unit', 'switch');
  await app.fillFields({ 'pcs in 1 carton': '12', 'Purchase price, before GST': '150' });
  await app.pressControl('Save product');

  await app.openTab('Documents');
  await app.pressControl('New');
  await app.pressControl(/^Purchase(?! order| return)/);
  await app.pressControl('Scan');
  await showCode(app, '8900000123483');
  await app.captureScreen('document-scanning/1-which-product');
  await app.pressControl(/^Sesame Oil/);
  await app.captureScreen('document-scanning/2-scanned');
  await app.pressControl('Done');
  await app.pressControl(/Sesame Oil/);
  await app.captureScreen('document-scanning/3-purchase-line');
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.captureScreen('document-scanning/4-small-purchase-line');
  await app.pressControl(/^Save ·/);
  await app.captureScreen('document-scanning/5-small-purchase');
});

test('scanning one code', async ({ app }) => {
  await app.openTab('Products');
  await app.pressControl('Scan a barcode');
  await app.captureScreen('scanning/7-single');
  await app.pressControl('Close');
  await toggleCondition(app, 'Deny permissions');
  await app.pressControl('Scan a barcode');
  await app.captureScreen('scanning/8-denied');
  await app.pressControl('Type code');
  await app.captureScreen('scanning/9-type-code');
});
