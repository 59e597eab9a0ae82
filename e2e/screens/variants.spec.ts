import { test } from '../preview-page';

test('dark theme in Hindi', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openSampleShop();
  await app.press(/^Chakki Atta/);
  await app.openTab('More');
  await app.press(/^Language/);
  await app.press('हिन्दी');
  await app.captureScreen('variants/dark-hindi-more');
  await app.openTab('बिक्री');
  await app.captureScreen('variants/dark-hindi-pos');
});
