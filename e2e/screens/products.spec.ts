import { expect, test, type PreviewPage } from '../preview-page';

/** A picture of the screen stands in for a photo. */
async function addPhoto(app: PreviewPage, photoNumber: number) {
  const buffer = await app.page.screenshot();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Gallery');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(app.getLabelled(`Photo ${photoNumber}`)).toBeVisible();
}

async function openMenuItem(app: PreviewPage, name: string) {
  await app.press('More options');
  await app.press(name);
}

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Products');
});

test('product list and editor', async ({ app }) => {
  await app.captureScreen('products/1-list');
  await app.press(/^Besan 500.g ₹/);
  await app.captureScreen('products/2-editor');
  for (const photoNumber of [1, 2]) await addPhoto(app, photoNumber);
  await app.withDevPanel(() => app.press('Deny permissions', 'checkbox'));
  await app.press('Camera');
  await app.captureScreen('products/3-camera-denied');
  await app.press('Photo 2');
  await app.captureScreen('products/4-photo');
  await app.press('Show this one on the POS');
  for (const photoNumber of [3, 4, 5]) await addPhoto(app, photoNumber);
  await app.captureScreen('products/5-five-photos');
  await app.press('Also sold in a larger unit', 'switch');
  await app.fillFields({ 'pcs in 1 carton': '20', 'Wholesale price': '54', 'Price of 1 carton': '1100' });
  await app.captureScreen('products/6-units');
  await app.press('Save product');
  await expect(app.getText(/^\d+ cartons/)).toBeVisible();
  await app.captureScreen('products/7-saved');
  await app.press('Services');
  await app.captureScreen('products/8-no-results');
  await app.press('More options');
  await app.captureScreen('products/9-menu');
  await app.press('Close');
  await app.openTab('POS');
  await expect(app.getLabelled('Besan 500 g, ₹58').locator('img')).toBeVisible();
  await app.captureScreen('products/10-tile-photo');
});

test('categories and the archive', async ({ app }) => {
  await openMenuItem(app, 'Categories');
  await app.captureScreen('catalogue/1-categories');
  await app.press(/^Dairy 2/);
  await app.fillFields({ 'Category name': 'snacks' });
  await app.press('Save');
  await app.captureScreen('catalogue/2-duplicate-name');
  await app.press('Delete');
  await app.captureScreen('catalogue/3-delete');
  await app.press('Delete');
  await app.press('Back');

  await openMenuItem(app, 'Archived products');
  await app.captureScreen('catalogue/4-archive-empty');
  await app.press('Back');
  await app.press(/^Besan 500.g ₹/);
  await app.press('Archive product');
  await app.captureScreen('catalogue/5-archive-confirmation');
  await app.press('Archive product');
  await openMenuItem(app, 'Archived products');
  await app.captureScreen('catalogue/6-archive');
  await app.press(/^Besan 500.g ₹/);
  await app.captureScreen('catalogue/7-restore');
  await app.press('This is a service', 'switch');
  await app.captureScreen('catalogue/8-service');
});

test('stock', async ({ app }) => {
  await app.press('Stock entry');
  await expect(app.page.getByRole('button', { name: /^Besan 500.g ₹/ }).last()).toBeVisible();
  await app.captureScreen('stock/1-products');
  await app.press(/^Besan 500.g ₹/);
  await app.press('Remove', 'radio');
  await app.fillFields({ 'Quantity (pcs)': '900' });
  await app.press('Save stock');
  await app.captureScreen('stock/2-too-many');
  await app.fillFields({ 'Quantity (pcs)': '4', 'Note (optional)': 'Torn packs' });
  await app.captureScreen('stock/3-entry');
  await app.press('Save stock');
  await app.press('Back');
  await app.press(/^Besan 500.g ₹/);
  await app.press(/^Adjust/);
  await app.captureScreen('stock/4-history');
  await app.press('Back');
  await app.press('Close');

  await app.withDevPanel(() => app.press('Deny permissions', 'checkbox'));
  await openMenuItem(app, 'Stock and scanning');
  await app.captureScreen('stock/5-settings');
});

test('setting GST rates', async ({ app }) => {
  await app.press('Add');
  await app.fillFields({ Name: 'Poha', 'Sale price': '42' });
  await app.press('Save product');
  await app.openTab('POS');
  await app.press(/^Sales today/);
  await app.press(/GST rate/);
  await app.press('Select all');
  await app.press('5%', 'radio');
  await app.captureScreen('catalogue/9-gst-rates');
  await app.press(/^Set 5%/);
  await app.captureScreen('catalogue/10-gst-rates-done');
});

test('dark Hindi on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.press('Add');
  await app.fillFields({
    Name: 'Aashirwad Select Sharbati Whole Wheat Family Pack',
    'Sale price': '9999999',
    'Opening stock': '2477',
  });
  await app.press('Also sold in a larger unit', 'switch');
  await app.fillFields({ 'pcs in 1 carton': '24' });
  await app.press('Save product');
  await app.openTab('More');
  await app.press(/^Language/);
  await app.press('हिन्दी');
  await app.openTab('सामान');
  await app.captureScreen('catalogue-variants/1-list');
  await app.press(/^Aashirwad.* GST/);
  await app.captureScreen('catalogue-variants/2-editor');
  await app.press(/^बदलें/);
  await app.press('स्टॉक बदलें');
  await app.captureScreen('catalogue-variants/3-stock-entry');
  await app.press('बंद करें');
  await app.press('वापस');
  await app.captureScreen('catalogue-variants/4-editor-stock');
  await app.press('बंद करें');
  await app.openTab('बिक्री');
  await page.getByRole('searchbox').first().fill('sharbati');
  await app.press(/^Aashirwad.*, ₹/);
  await app.captureScreen('catalogue-variants/5-pos');
  await app.press('स्कैन');
  await app.captureScreen('catalogue-variants/6-scan');
  await app.press(/की मात्रा/);
  await app.captureScreen('catalogue-variants/7-line-unit');
});
