import { failNextStatement } from '../preview-actions';
import { expect, test, type PreviewPage } from '../preview-page';

const SETTINGS_ROWS = {
  shop: /^(Edit shop profile|दुकान की जानकारी)/,
  backup: /^(Backup|बैकअप)/,
  sync: /^(Cloud sync|क्लाउड सिंक)/,
  license: /^(License|लाइसेंस)/,
  staff: /^(Staff and roles|स्टाफ़ और रोल)/,
  'lock-settings': /^(App lock|ऐप लॉक)/,
};

async function captureMainScreens(app: PreviewPage, directory: string) {
  await app.captureScreen(`${directory}/more`);
  for (const [fileName, rowName] of Object.entries(SETTINGS_ROWS)) {
    await app.pressControl(rowName);
    await app.captureScreen(`${directory}/${fileName}`);
    await app.page.goBack();
  }
  await app.page.goto('/today');
  await app.getLabelled('Arjun Yadav').waitFor();
  await app.captureScreen(`${directory}/lock`);
  await app.pressKeys('1234');
  await app.getText('UPI').waitFor();
  await app.captureScreen(`${directory}/today`);
}

test('More and Today on a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 800, height: 1280 });
  await app.captureScreen('settings-tablet/welcome');
  await app.openSampleShop();
  await app.openTab('More');
  await captureMainScreens(app, 'settings-tablet');
});

test('More and Today in Hindi and dark on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.pressControl('हिन्दी', 'radio');
  await app.captureScreen('settings-small/welcome');
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await captureMainScreens(app, 'settings-small');
});

test('an unknown link', async ({ app, page }) => {
  await page.goto('/missing');
  await app.getText('Back to POS').waitFor();
  await app.captureScreen('shell/not-found');
});

test('a database that does not open', async ({ app, page }) => {
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Backup/);
  await app.pressControl('Back up now');
  await app.pressControl(/^Restore from a backup/);
  await app.pressControl(/Backup · /);
  await app.pressControl('Replace and restore');
  await app.getText('Your shop is back').waitFor();
  await failNextStatement(app, 'user_version', 'disk I/O error');
  await app.pressControl('Open my shop');
  await expect(app.getText('Your shop’s data did not open')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 640 });
  await app.captureScreen('shell/database-failure');
});

test('oversold stock on Today', async ({ app, page }) => {
  await app.openSampleShop();
  await app.fillFields({ 'Name or barcode': 'salt' });
  await app.pressControl(/^Iodised Salt/);
  await app.pressControl('Allow selling without stock');
  await app.pressControl(/^Pay/);
  await app.pressControl('Complete sale');
  await app.pressControl('New sale');
  await app.openTab('More');
  await app.pressControl(/^Stock/);
  await app.pressControl(/without stock/, 'switch');
  await app.pressControl('Back');
  await app.openTab('POS');
  await app.pressControl(/^Sales today/);
  await expect(page.getByRole('button', { name: /has a stock of/ })).toBeVisible();
  await app.captureScreen('shell/today-oversold');
});

test('a screen that fails to render', async ({ app, page }) => {
  await app.openSampleShop();
  await page.evaluate(() => {
    console.error = () => {};
    // Today reads yesterday's sales with `at(-2)`.
    const { at } = Array.prototype;
    // eslint-disable-next-line no-extend-native -- injects the failure
    Array.prototype.at = function (index) {
      if (index === -2) throw new Error('Render failed');
      return at.call(this, index);
    };
  });
  await app.pressControl(/^Sales today/);
  await app.getText('Back to POS').waitFor();
  await app.captureScreen('shell/crash');
});
