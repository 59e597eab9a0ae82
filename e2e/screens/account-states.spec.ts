import { test, type PreviewPage } from '../preview-page';
import { setUpWholesaleShop } from '../wholesale-shop';

async function capturePath(app: PreviewPage, path: string, loadedText: string, name: string) {
  await app.page.goto(path);
  await app.unlock();
  await app.getText(loadedText).waitFor();
  await app.captureScreen(name);
}

test('what a cashier cannot open', async ({ app }) => {
  await app.loadSampleShop();
  await app.press('Arjun Yadav', 'radio');
  await app.unlock('5678');
  await app.openTab('Parties');
  await app.openTab('Suppliers');
  await app.captureScreen('account-states/1-suppliers-denied');
  await app.openTab('Documents');
  await app.press('New');
  await app.press('Purchase');
  await app.captureScreen('account-states/2-purchase-denied');
  await app.press('Back');
  await app.openTab('More');
  await app.press(/^Reports/);
  await app.captureScreen('account-states/3-reports-denied');
});

test('a refund after a written-off bill is returned', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Parties');
  await app.press(/^Imran Qureshi/);
  await app.press('More actions');
  await app.press('Write off');
  await app.press(/^Save ₹/);
  await app.press(/^INV-/);
  await app.getText('Made by').waitFor();
  await app.press('More actions');
  await app.press('Return');
  await app.press('Everything');
  await app.press(/^Save ·/);
  await app.getText('SR-0001').waitFor();
  await app.press('Back');
  await app.press('Back');
  await app.press('More actions');
  await app.press('Refund advance');
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await app.captureScreen('account-states/8-written-off-advance');
});

test('the archived list', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Parties');
  await app.press(/^Imran Qureshi/);
  await app.press('More actions');
  await app.press('Write off');
  await app.captureScreen('account-states/4-write-off');
  await app.press(/^Save ₹/);
  await app.press('More actions');
  await app.press('Archive');
  await app.getText('Keep in list').waitFor();
  await app.press('Archive');
  await app.press('Show archived');
  await app.captureScreen('account-states/5-archived');
  await app.openTab('Suppliers');
  await app.captureScreen('account-states/6-archived-empty');
});

test('the progress of the summaries', async ({ app, page }) => {
  await app.openSampleShop();
  await app.openTab('More');
  // Before its first read, moves the cursor back as if 200,000 documents were pending.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ports) {
      const [connectionId, statement] = message.parameters;
      if (String(statement).includes('summaryCursor')) {
        Worker.prototype.postMessage = postMessage;
        const parameters = [connectionId, 'UPDATE summaryCursor SET sequence = -200000', []];
        this.postMessage({ method: 'execute', parameters }, [new MessageChannel().port2]);
      }
      postMessage.call(this, message, ports);
    };
  });
  await app.press(/^Reports/);
  await app.getText('Adding up your bills').waitFor();
  await app.captureScreen('account-states/7-summary-progress');
});

test('an empty low-stock order, and a return of part of a carton', async ({ app, page }) => {
  await setUpWholesaleShop(app, 'Sandalwood and Turmeric Bath Soap');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openTab('Documents');
  await app.press('New');
  await app.press(/^Order low stock/);
  await app.getText('Nothing is running low').waitFor();
  await app.captureScreen('carton-states/1-no-low-stock');

  await app.press('Back');
  await app.press('New');
  await app.press('Invoice');
  await app.press(/^Choose customer/);
  await app.press('New customer');
  await app.fillFields({ Name: 'Sahyadri Stores' });
  await app.press('Save');
  await app.press('Add item');
  await app.press(/^Sandalwood/);
  await app.press('carton (24 pcs)', 'radio');
  await app.pressKeys('120');
  await app.press(/^Add ·/);
  await app.getText(/^From ₹50,000/).waitFor();
  await app.captureScreen('carton-states/2-address-needed');
  await app.press(/^Finalise/);
  await app.press('Save invoice');
  await app.press('More actions');
  await app.press('Return');
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await app.press('0 pcs');
  await app.pressKeys('110');
  await app.press('pcs');
  await app.pressKeys('15');
  await app.captureScreen('carton-states/3-quantity');
  await app.press('Save');
  await app.captureScreen('carton-states/4-return');
});

test('a tablet', async ({ app, page }) => {
  await app.loadSampleShop();
  await page.setViewportSize({ width: 800, height: 1280 });
  await capturePath(app, '/documents', 'Today', 'accounts-tablet/1-documents');
  await app.press(/INV-0055/);
  await app.captureScreen('accounts-tablet/2-invoice');
  await app.press('More actions');
  await app.press(/^Correct bill/);
  await app.getText('Correct INV-0055').waitFor();
  await app.captureScreen('accounts-tablet/3-editor');
  await capturePath(app, '/parties', 'Imran Qureshi', 'accounts-tablet/4-parties');
  await app.press(/^Imran Qureshi/);
  await app.press(/^Collect/);
  await app.captureScreen('accounts-tablet/5-collect');
  await capturePath(app, '/reports/hsn', 'Export CSV', 'accounts-tablet/6-hsn');
  await capturePath(app, '/reports/gst', 'Export return', 'accounts-tablet/7-return');
  await capturePath(app, '/day-close', 'Expected cash', 'accounts-tablet/8-day-close');
});
