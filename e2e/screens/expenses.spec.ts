import { test } from '../preview-page';

test('expenses', async ({ app, page }) => {
  await app.loadSampleShop();
  await page.goto('/expenses');
  await app.unlock();
  await app.captureScreen('expenses/1-empty');
  await app.press('Add expense');
  await app.fillFields({ Amount: '2,360', 'GST in it (optional)': '360', 'Note (optional)': 'Freezer gas refill' });
  await app.press('Repairs');
  await app.captureScreen('expenses/2-new');
  await app.press('Save expense');
  await app.captureScreen('expenses/3-list');
  await app.press(/^Repairs/);
  await app.captureScreen('expenses/4-expense');
});
