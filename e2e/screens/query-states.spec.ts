import { expect, test } from '../preview-page';

const TABS = ['Documents', 'Products', 'Parties'];

test('lists whose query has not answered', async ({ app, page }) => {
  await app.openSampleShop();
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
  for (const tab of TABS) {
    await app.openTab(tab);
    await app.captureScreen(`loading/${tab.toLowerCase()}`);
  }
});

test('lists whose query has failed', async ({ app, page }) => {
  await app.openSampleShop();
  await page.evaluate(() => {
    Worker.prototype.postMessage = (_, [port]) => port.postMessage({ error: 'disk I/O error' });
  });
  for (const tab of TABS) {
    await app.openTab(tab);
    await expect(app.getText('Try again')).toBeVisible();
    await app.captureScreen(`query-error/${tab.toLowerCase()}`);
  }
});
