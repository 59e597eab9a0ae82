import { chooseFile } from '../catalogue-actions';
import { test, type PreviewPage } from '../preview-page';

const PRODUCT_LINES = [
  'Name,Price,GST,Unit,Secondary Unit,Conversion Rate',
  'Aab-e-Kashmir Mongra Saffron First Harvest Grade One,425000,5,kg,,',
  'Wafer,10,5,box,pcs,24',
];

async function previewImport(app: PreviewPage) {
  await app.openTab('Products');
  await app.press('More options');
  await app.press('Import and export');
  await chooseFile(app, PRODUCT_LINES);
  await app.press('Preview', 'radio');
}

test.beforeEach(({ app }) => app.openSampleShop());

test('a sale of a crore in dark Hindi on a small phone', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await previewImport(app);
  await app.captureScreen('small-phone/0-import');
  await app.press('Import 2 products');
  await app.press('Done');
  await app.openTab('POS');
  await app.press(/^Agarbatti.*, ₹/);
  await app.press('View bill');
  await app.press('Hold bill');
  await app.openTab('More');
  await app.press(/^Language/);
  await app.press('हिन्दी');
  await app.captureScreen('variants/dark-hindi-more');

  await app.openTab('बिक्री');
  await app.press('अन्य सामान');
  await app.captureScreen('small-phone/1-custom-item');
  await app.press('बंद करें');
  await app.press(/^Aab-e-Kashmir.*, ₹/);
  await app.pressKeys('28.755');
  await app.captureScreen('small-phone/2-loose-item');
  await app.press(/जोड़ें · ₹/);
  await app.captureScreen('variants/dark-hindi-pos');
  await app.press('बिल देखें');
  await app.captureScreen('small-phone/3-cart');
  await app.press(/^₹.* लें$/);
  await app.captureScreen('small-phone/4-cash');
  await app.press('UPI', 'radio');
  await app.captureScreen('small-phone/5-upi');
  await app.press('दूसरे तरीके से लें');
  await app.press('उधार', 'radio');
  await app.press(/^Rasoi Ghar/);
  await app.captureScreen('small-phone/6-credit');
  await app.press('बाँटकर', 'radio');
  await app.pressKeys('5000000');
  await app.captureScreen('small-phone/7-split');
  await app.press(/उधार के साथ/);
  await app.getText('बिल सेव हुआ').waitFor();
  await app.captureScreen('small-phone/8-receipt');
});

test('a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 800, height: 1200 });
  await app.press(/^Chakki Atta/);
  await app.press(/^Besan/);
  await app.captureScreen('tablet/1-pos');
  await app.press('Scan');
  await app.captureScreen('tablet/2-scan');
  await app.press('View bill');
  await app.captureScreen('tablet/3-cart');
  await app.press(/^Pay/);
  await app.captureScreen('tablet/4-payment');
  await app.press('Complete sale');
  await app.getText('Sale saved').waitFor();
  await app.captureScreen('tablet/5-receipt');
  await app.press('New sale');

  await app.openTab('Products');
  await app.captureScreen('tablet/6-products');
  await app.press(/^Besan 500.g ₹/);
  await app.captureScreen('tablet/7-editor');
  await app.press('Labels');
  await app.press('Create 1 barcode');
  await app.captureScreen('tablet/8-labels');
  await app.press('Back');
  await previewImport(app);
  await app.captureScreen('tablet/9-import');
});
