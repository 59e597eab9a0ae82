import { test } from '../preview-page';

test('product list and editor', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Products');
  await app.captureScreen('products/1-list');
  await app.press(/^Assam Tea 250.g ₹/);
  await app.captureScreen('products/2-editor');
});
