import { test } from '../preview-page';

test('expenses', async ({ app, page }) => {
  await app.loadSampleShop();
  await app.openPath('/expenses');
  await app.captureScreen('expenses/1-empty');
  await app.pressControl('Add expense');
  await app.fillFields({ Amount: '2,360', 'GST in it (optional)': '360', 'Note (optional)': 'Freezer gas refill' });
  await app.pressControl('Repairs');
  await app.captureScreen('expenses/2-new');
  await app.pressControl('Save expense');
  await app.captureScreen('expenses/3-list');
  await app.pressControl(/^Repairs/);
  await app.captureScreen('expenses/4-expense');
});

test('a long category and crores on a small dark screen in Hindi', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.loadSampleShop();
  await app.openPath('/expense/new');
  await app.fillFields({
    Amount: '1,23,45,678.50',
    'GST in it (optional)': '18,83,239',
    'Or type a category': 'Godown construction and cold storage fittings',
  });
  await app.pressControl('Save expense');
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await app.pressControl(/^खर्च/);
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await app.captureScreen('expenses/5-small-list');
  await app.pressControl('खर्च जोड़ें');
  await app.captureScreen('expenses/6-small-new');
});
