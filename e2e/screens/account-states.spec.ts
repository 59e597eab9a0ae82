import { test, type PreviewPage } from '../preview-page';
import { setUpWholesaleShop } from '../wholesale-shop';

async function capturePath(app: PreviewPage, path: string, loadedText: string, name: string) {
  await app.openPath(path);
  await app.getText(loadedText).waitFor();
  await app.captureScreen(name);
}

test('what a cashier cannot open', async ({ app }) => {
  await app.loadSampleShop();
  await app.pressControl('Arjun Yadav', 'radio');
  await app.unlockApp('5678');
  await app.openTab('Parties');
  await app.openTab('Suppliers');
  await app.captureScreen('account-states/1-suppliers-denied');
  await app.openTab('Documents');
  await app.pressControl('New');
  await app.pressControl('Purchase');
  await app.captureScreen('account-states/2-purchase-denied');
});

test('a refund after a written-off bill is returned', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Parties');
  await app.pressControl(/^Imran Qureshi/);
  await app.pressControl('More actions');
  await app.pressControl('Write off');
  await app.pressControl(/^Save ₹/);
  await app.pressControl(/^INV-/);
  await app.getText('Made by').waitFor();
  await app.pressControl('More actions');
  await app.pressControl('Return');
  await app.pressControl('Everything');
  await app.pressControl(/^Save ·/);
  await app.getText('SR-0001').waitFor();
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('More actions');
  await app.pressControl('Refund advance');
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await app.captureScreen('account-states/8-written-off-advance');
});

test('the archived list', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Parties');
  await app.pressControl(/^Imran Qureshi/);
  await app.pressControl('More actions');
  await app.pressControl('Write off');
  await app.captureScreen('account-states/4-write-off');
  await app.pressControl(/^Save ₹/);
  await app.pressControl('More actions');
  await app.pressControl('Archive');
  await app.getText('Keep in list').waitFor();
  await app.pressControl('Archive');
  await app.pressControl('Show archived');
  await app.getText('Meena Joshi').waitFor({ state: 'hidden' });
  await app.captureScreen('account-states/5-archived');
  await app.openTab('Suppliers');
  await app.getText('Nothing is archived here').waitFor();
  await app.captureScreen('account-states/6-archived-empty');
});

test('an empty low-stock order, and a return of part of a carton', async ({ app, page }) => {
  await setUpWholesaleShop(app, 'Sandalwood and Turmeric Bath Soap');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openTab('Documents');
  await app.pressControl('New');
  await app.pressControl(/^Order low stock/);
  await app.getText('Nothing is running low').waitFor();
  await app.captureScreen('carton-states/1-no-low-stock');

  await app.pressControl('Back');
  await app.pressControl('New');
  await app.pressControl('Invoice');
  await app.pressControl(/^Choose customer/);
  await app.pressControl('New customer');
  await app.fillFields({ Name: 'Sahyadri Stores' });
  await app.pressControl('Save');
  await app.pressControl('Add item');
  await app.pressControl(/^Sandalwood/);
  await app.pressControl('carton (24 pcs)', 'radio');
  await app.pressKeys('120');
  await app.pressControl(/^Add ·/);
  await app.getText(/^From ₹50,000/).waitFor();
  await app.captureScreen('carton-states/2-address-needed');
  await app.pressControl(/^Finalise/);
  await app.pressControl('Save invoice');
  await app.pressControl('More actions');
  await app.pressControl('Return');
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await app.pressControl('0 pcs');
  await app.pressKeys('110');
  await app.pressControl('pcs');
  await app.pressKeys('15');
  await app.captureScreen('carton-states/3-quantity');
  await app.pressControl('Save');
  await app.captureScreen('carton-states/4-return');
});

test('a tablet', async ({ app, page }) => {
  await app.loadSampleShop();
  await page.setViewportSize({ width: 800, height: 1280 });
  await capturePath(app, '/documents', 'Today', 'accounts-tablet/1-documents');
  await app.pressControl(/INV-0055/);
  await app.captureScreen('accounts-tablet/2-invoice');
  await app.pressControl('More actions');
  await app.pressControl(/^Correct bill/);
  await app.getText('Correct INV-0055').waitFor();
  await app.captureScreen('accounts-tablet/3-editor');
  await capturePath(app, '/parties', 'Imran Qureshi', 'accounts-tablet/4-parties');
  await app.pressControl(/^Imran Qureshi/);
  await app.pressControl(/^Collect/);
  await app.captureScreen('accounts-tablet/5-collect');
  await capturePath(app, '/reports/hsn', 'Export CSV', 'accounts-tablet/6-hsn');
  await capturePath(app, '/reports/gst', 'Export return', 'accounts-tablet/7-return');
  await capturePath(app, '/day-close', 'Expected cash', 'accounts-tablet/8-day-close');
});
