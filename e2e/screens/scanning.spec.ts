import { test, type PreviewPage } from '../preview-page';

function showCode(app: PreviewPage, code: string) {
  return app.withDevPanel(async () => {
    await app.fillFields({ 'Code to show': code });
    await app.press('Show to the camera');
  });
}

test.beforeEach(({ app }) => app.openSampleShop());

test('scanning at the counter', async ({ app }) => {
  await app.captureScreen('scanning/1-pos');
  await app.press('Scan');
  await app.captureScreen('scanning/2-empty');
  await showCode(app, '8900000123483');
  await showCode(app, '8900000999996');
  await app.fillFields({ Name: 'Poha', 'Sale price': '42' });
  await app.captureScreen('scanning/3-unknown-code');
  await app.press('Save product');
  await app.press('Torch');
  await app.captureScreen('scanning/4-running-cart');
  await app.withDevPanel(() => app.press('Fail the camera'));
  await app.captureScreen('scanning/5-failed');
  await app.press('Close');
  await app.captureScreen('scanning/6-cart-bar');
});

test('scanning one code', async ({ app }) => {
  await app.openTab('Products');
  await app.press('Scan a barcode');
  await app.captureScreen('scanning/7-single');
  await app.press('Close');
  await app.withDevPanel(() => app.press('Deny permissions', 'checkbox'));
  await app.press('Scan a barcode');
  await app.captureScreen('scanning/8-denied');
  await app.press('Type code');
  await app.captureScreen('scanning/9-type-code');
});
