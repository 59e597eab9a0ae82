import { expect, test, type PreviewPage } from '../preview-page';

/** The app's icon stands in for a photo. */
async function addPhoto(app: PreviewPage, photoNumber: number) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('Gallery');
  await (await fileChooser).setFiles('apps/mobile/assets/icon.png');
  await expect(app.getLabelled(`Photo ${photoNumber}`)).toBeVisible();
}

async function openMenuItem(app: PreviewPage, name: string) {
  await app.pressControl('More options');
  await app.pressControl(name);
}

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Products');
});

test('product list and editor', async ({ app }) => {
  await app.captureScreen('products/1-list');
  await app.pressControl(/^Besan 500.g ₹/);
  await app.captureScreen('products/2-editor');
  for (const photoNumber of [1, 2]) await addPhoto(app, photoNumber);
  await app.withDevPanel(() => app.pressControl('Deny permissions', 'checkbox'));
  await app.pressControl('Camera');
  await app.captureScreen('products/3-camera-denied');
  await app.pressControl('Photo 2');
  await app.captureScreen('products/4-photo');
  await app.pressControl('Show this one on the POS');
  for (const photoNumber of [3, 4, 5]) await addPhoto(app, photoNumber);
  await app.captureScreen('products/5-five-photos');
  await app.pressControl('Also sold in a larger unit', 'switch');
  await app.fillFields({ 'pcs in 1 carton': '20', 'Wholesale price': '54', 'Price of 1 carton': '1100' });
  await app.captureScreen('products/6-units');
  await app.pressControl('Save product');
  await expect(app.getText(/^\d+ cartons/)).toBeVisible();
  await app.captureScreen('products/7-saved');
  await app.pressControl('Services');
  await app.captureScreen('products/8-no-results');
  await app.pressControl('More options');
  await app.captureScreen('products/9-menu');
  await app.pressControl('Close');
  await app.openTab('POS');
  await expect(app.getLabelled('Besan 500 g, ₹58').locator('img')).toBeVisible();
  await app.captureScreen('products/10-tile-photo');
});

test('a new product', async ({ app }) => {
  await app.fillFields({ 'Name or barcode': 'Sabudana' });
  await app.captureScreen('new-product/1-no-results');
  await app.pressControl('Create product');
  await app.captureScreen('new-product/2-form');
  await app.fillFields({ Name: '', 'Sale price': '10.005' });
  await app.pressControl('Save product');
  await app.captureScreen('new-product/3-invalid');
  await app.fillFields({ Name: 'Sabudana', 'Sale price': '90', MRP: '80' });
  await app.pressControl('Other', 'radio');
  await app.captureScreen('new-product/4-other-rates');
  await app.pressControl('12%');
  await app.pressControl('Sold loose', 'switch');
  await app.pressControl('Sold by');
  await app.captureScreen('new-product/5-units');
  await app.pressControl('Close');
  await app.pressControl('Category');
  await app.captureScreen('new-product/6-category');
  await app.pressControl('Staples');
  await app.fillFields({ 'Opening stock': '38.5', 'Purchase price, before GST': '95' });
  await app.captureScreen('new-product/7-loose');
  await app.pressControl('Save product');
  await app.captureScreen('new-product/8-above-mrp');
});

test('categories and the archive', async ({ app }) => {
  await openMenuItem(app, 'Categories');
  await app.captureScreen('catalogue/1-categories');
  await app.pressControl(/^Dairy 2/);
  await app.fillFields({ 'Category name': 'snacks' });
  await app.pressControl('Save');
  await app.captureScreen('catalogue/2-duplicate-name');
  await app.pressControl('Delete');
  await app.captureScreen('catalogue/3-delete');
  await app.pressControl('Delete');
  await app.pressControl('Back');

  await openMenuItem(app, 'Archived products');
  await app.captureScreen('catalogue/4-archive-empty');
  await app.pressControl('Back');
  await app.pressControl(/^Besan 500.g ₹/);
  await app.pressControl('Archive product');
  await app.captureScreen('catalogue/5-archive-confirmation');
  await app.pressControl('Archive product');
  await openMenuItem(app, 'Archived products');
  await app.captureScreen('catalogue/6-archive');
  await app.pressControl(/^Besan 500.g ₹/);
  await app.captureScreen('catalogue/7-restore');
  await app.pressControl('This is a service', 'switch');
  await app.captureScreen('catalogue/8-service');
});

test('stock', async ({ app }) => {
  await app.pressControl('Stock entry');
  await expect(app.page.getByRole('button', { name: /^Besan 500.g ₹/ }).last()).toBeVisible();
  await app.captureScreen('stock/1-products');
  await app.pressControl(/^Besan 500.g ₹/);
  await app.pressControl('Remove', 'radio');
  await app.fillFields({ 'Quantity (pcs)': '900' });
  await app.pressControl('Save stock');
  await app.captureScreen('stock/2-too-many');
  await app.fillFields({ 'Quantity (pcs)': '4', 'Note (optional)': 'Torn packs' });
  await app.captureScreen('stock/3-entry');
  await app.pressControl('Save stock');
  await app.pressControl('Back');
  await app.pressControl(/^Besan 500.g ₹/);
  await app.pressControl(/^Adjust/);
  await app.getText(/Torn packs/).waitFor();
  await app.captureScreen('stock/4-history');
  await app.pressControl('Back');
  await app.pressControl('Close');

  await app.withDevPanel(() => app.pressControl('Deny permissions', 'checkbox'));
  await openMenuItem(app, 'Stock and scanning');
  await app.captureScreen('stock/5-settings');
});

test('setting GST rates', async ({ app }) => {
  await app.pressControl('Add');
  await app.fillFields({ Name: 'Poha', 'Sale price': '42' });
  await app.pressControl('Save product');
  await app.openTab('POS');
  await app.pressControl(/^Sales today/);
  await app.pressControl(/GST rate/);
  await app.getText('Select all').waitFor();
  await app.fillFields({ 'Name or barcode': 'Besan' });
  await app.captureScreen('catalogue/11-gst-rates-no-results');
  await app.pressControl('Clear search');
  await app.pressControl('Select all');
  await app.pressControl('5%', 'radio');
  await app.captureScreen('catalogue/9-gst-rates');
  await app.pressControl(/^Set 5%/);
  await app.captureScreen('catalogue/10-gst-rates-done');
});

test('dark Hindi on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.pressControl('Add');
  await app.fillFields({
    Name: 'Aashirwad Select Sharbati Whole Wheat Family Pack',
    'Sale price': '9999999',
    'Opening stock': '2477',
  });
  await app.pressControl('Also sold in a larger unit', 'switch');
  await app.fillFields({ 'pcs in 1 carton': '24' });
  await app.pressControl('Save product');
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await app.openTab('सामान');
  await app.captureScreen('catalogue-variants/1-list');
  await app.pressControl(/^Aashirwad.* GST/);
  await app.captureScreen('catalogue-variants/2-editor');
  await app.pressControl(/^बदलें/);
  await app.pressControl('स्टॉक बदलें');
  await app.captureScreen('catalogue-variants/3-stock-entry');
  await app.pressControl('बंद करें');
  await app.pressControl('वापस');
  await app.captureScreen('catalogue-variants/4-editor-stock');
  await app.pressControl('बंद करें');
  await app.openTab('बिक्री');
  await page.getByRole('searchbox').first().fill('sharbati');
  await app.pressControl(/^Aashirwad.*, ₹/);
  await app.captureScreen('catalogue-variants/5-pos');
  await app.pressControl('स्कैन');
  await app.captureScreen('catalogue-variants/6-scan');
  await app.pressControl(/की मात्रा/);
  await app.captureScreen('catalogue-variants/7-line-unit');
});
