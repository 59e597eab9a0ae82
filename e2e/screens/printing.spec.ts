import { toggleCondition } from '../preview-actions';
import { expect, test, type PreviewPage } from '../preview-page';

async function completeSale(app: PreviewPage) {
  await app.openTab('POS');
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl(/^Pay/);
  await app.pressControl('₹500', 'radio');
  await app.pressControl('Complete sale');
  await expect(app.getText('Sale saved')).toBeVisible();
}

test('printer setup and failures', async ({ app }) => {
  await app.openSampleShop();
  await completeSale(app);
  await app.captureScreen('printer/1-receipt');
  await app.pressControl('Print');
  await app.captureScreen('printer/2-no-printer');
  await app.pressControl('Set up a printer');
  await app.captureScreen('printer/3-empty');
  await toggleCondition(app, 'Deny permissions');
  await app.pressControl('Find printers');
  await app.captureScreen('printer/4-permission-denied');
  await app.pressControl('Open settings');
  await app.pressControl('Search again');
  await app.captureScreen('printer/5-searching');
  await app.pressControl(/^Fitness Band/);
  await app.captureScreen('printer/6-not-a-printer');
  await app.pressControl(/^MPT-II/);
  await app.pressControl('Print after every sale', 'switch');
  await app.captureScreen('printer/7-paired');
  await app.pressControl('Back');
  await app.pressControl('New sale');

  await app.withDevPanel(() => app.pressControl('Printer is switched off', 'radio'));
  await completeSale(app);
  await expect(app.getText('Try again')).toBeVisible();
  await app.captureScreen('printer/8-failed');
  await app.withDevPanel(() => app.pressControl('Printer does not respond', 'radio'));
  await app.pressControl('Try again');
  await app.pressControl('New sale');
  await app.pressControl(/^Besan/);
  await expect(app.getText(/did not print/)).toBeVisible();
  await app.captureScreen('printer/9-failed-during-next-sale');
});
