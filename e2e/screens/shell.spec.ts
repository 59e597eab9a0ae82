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

/** Runs `sql` on the app's connection, just before its next statement that contains `triggerSql`. */
async function injectStatement(app: PreviewPage, triggerSql: string, sql: string) {
  await app.page.evaluate(
    (injection) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message, ports) {
        const [connectionId, statement] = message.parameters;
        if (String(statement).includes(injection.triggerSql)) {
          Worker.prototype.postMessage = postMessage;
          this.postMessage({ method: 'execute', parameters: [connectionId, injection.sql, []] }, [
            new MessageChannel().port2,
          ]);
        }
        postMessage.call(this, message, ports);
      };
    },
    { triggerSql, sql },
  );
}

test('More and its sheets', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('More');
  await app.captureScreen('more/1-top');
  await app.pressControl('Edit shop profile');
  await app.captureScreen('more/2-shop');
  await app.pressControl('Close');
  await app.pressControl(/^Language/);
  await app.captureScreen('more/3-language');
  await app.pressControl('Close');
  await app.pressControl(/^Theme/);
  await app.captureScreen('more/4-theme');
  await app.pressControl('Dark');
  await app.captureScreen('more/5-bottom-dark');
});

test('the progress of the summaries', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('More');
  await injectStatement(app, 'summaryCursor', 'UPDATE summaryCursor SET sequence = -200000');
  await app.pressControl(/^Reports/);
  await app.getText('Adding up your bills').waitFor();
  await app.captureScreen('shell/summary-progress');
});

test('a database from a newer release', async ({ app, page }) => {
  await app.openSampleShop();
  await injectStatement(app, 'select', 'PRAGMA user_version = 999');
  await app.openTab('Parties');
  await app.getText('Imran Qureshi').waitFor();
  await page.reload();
  await app.getText(/newer version of this app/).waitFor();
  await app.captureScreen('shell/newer-database');
});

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
