import { chooseFile } from '../catalogue-actions';
import { test, type PreviewPage } from '../preview-page';

const PRODUCT_LINES = [
  'Name,Price,GST,Unit,Secondary Unit,Conversion Rate',
  'Aab-e-Kashmir Mongra Saffron First Harvest Grade One,425000,5,kg,,',
  'Wafer,10,5,box,pcs,24',
];

async function previewImport(app: PreviewPage) {
  await app.openTab('Products');
  await app.pressControl('More options');
  await app.pressControl('Import and export');
  await chooseFile(app, PRODUCT_LINES);
  await app.pressControl('Preview', 'radio');
}

test.beforeEach(({ app }) => app.openSampleShop());

test('a sale of a crore in dark Hindi on a small phone', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await previewImport(app);
  await app.captureScreen('small-phone/0-import');
  await app.pressControl('Import 2 products');
  await app.pressControl('Done');
  await app.openTab('POS');
  await app.pressControl(/^Agarbatti.*, ₹/);
  await app.pressControl('View bill');
  await app.pressControl('Hold bill');
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await app.getText('थीम').waitFor();
  await app.captureScreen('variants/dark-hindi-more');

  await app.openTab('बिक्री');
  await app.pressControl('अन्य सामान');
  await app.captureScreen('small-phone/1-custom-item');
  await app.pressControl('बंद करें');
  await app.pressControl(/^Aab-e-Kashmir.*, ₹/);
  await app.pressKeys('28.755');
  await app.captureScreen('small-phone/2-loose-item');
  await app.pressControl(/जोड़ें · ₹/);
  await app.captureScreen('variants/dark-hindi-pos');
  await app.pressControl('बिल देखें');
  await app.captureScreen('small-phone/3-cart');
  await app.pressControl(/^₹.* लें$/);
  await app.captureScreen('small-phone/4-cash');
  await app.pressControl('UPI', 'radio');
  await app.captureScreen('small-phone/5-upi');
  await app.pressControl('दूसरे तरीके से लें');
  await app.pressControl('उधार', 'radio');
  await app.pressControl(/^Rasoi Ghar/);
  await app.captureScreen('small-phone/6-credit');
  await app.pressControl('बाँटकर', 'radio');
  await app.pressKeys('5000000');
  await app.captureScreen('small-phone/7-split');
  await app.pressControl(/उधार के साथ/);
  await app.getText('बिल सेव हुआ').waitFor();
  await app.captureScreen('small-phone/8-receipt');
});

test('a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 800, height: 1200 });
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl(/^Besan/);
  await app.captureScreen('tablet/1-pos');
  await app.pressControl('Scan');
  await app.captureScreen('tablet/2-scan');
  await app.pressControl('View bill');
  await app.captureScreen('tablet/3-cart');
  await app.pressControl(/^Pay/);
  await app.captureScreen('tablet/4-payment');
  await app.pressControl('Complete sale');
  await app.getText('Sale saved').waitFor();
  await app.captureScreen('tablet/5-receipt');
  await app.pressControl('New sale');

  await app.openTab('Products');
  await app.captureScreen('tablet/6-products');
  await app.pressControl(/^Besan 500.g ₹/);
  await app.captureScreen('tablet/7-editor');
  await app.pressControl('Labels');
  await app.pressControl('Create 1 barcode');
  await app.captureScreen('tablet/8-labels');
  await app.pressControl('Back');
  await previewImport(app);
  await app.captureScreen('tablet/9-import');
});
