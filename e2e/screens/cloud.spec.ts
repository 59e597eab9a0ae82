import { enterCode, failNextStatement, requestCode, signInByEmail, toggleCondition } from '../preview-actions';
import { expect, test, type PreviewPage } from '../preview-page';

async function openCloudSync(app: PreviewPage) {
  await app.openTab('More');
  await app.pressControl(/^Cloud sync/);
}

async function uploadSampleShop(app: PreviewPage) {
  await app.openSampleShop();
  await openCloudSync(app);
  await app.pressControl('Back up to the cloud', 'switch');
  await signInByEmail(app);
  await app.getText('Phones in this shop').waitFor();
  await expect(app.page.getByText(/^Last synced/)).toHaveCount(2);
}

test('cloud sync and a second phone', async ({ app }) => {
  await app.withDevPanel(() => app.pressControl('reject', 'radio'));
  await app.openSampleShop();
  await openCloudSync(app);
  await app.pressControl('Back up to the cloud', 'switch');
  await toggleCondition(app, 'Airplane mode');
  await requestCode(app);
  await app.captureScreen('cloud/1-sign-in-unavailable');
  await toggleCondition(app, 'Airplane mode');
  await requestCode(app);
  await app.captureScreen('cloud/2-code');
  await enterCode(app, '000000');
  await app.captureScreen('cloud/2-wrong-code');
  await enterCode(app);
  await expect(app.getText('Up to date')).toBeVisible();
  await app.captureScreen('cloud/3-sync');

  await app.pressControl('Back up to the cloud', 'switch');
  await app.captureScreen('cloud/10-turn-off');
  await app.pressControl('Keep it on');
  await app.pressControl(/^Sign out/);
  await app.captureScreen('cloud/9-sign-out');
  await app.pressControl('Stay signed in');
  await toggleCondition(app, 'Airplane mode');
  await app.pressControl(/^Phones in this shop/);
  await app.captureScreen('cloud/11-phones-offline');
  await toggleCondition(app, 'Airplane mode');
  await app.pressControl('Try again');
  await app.captureScreen('cloud/4-phones');
  await app.pressControl('Back');

  await app.pressControl(/^Refused/);
  await app.getText(/The period is closed/).waitFor();
  await app.captureScreen('cloud/6-rejected');
  await app.withDevPanel(() => app.pressControl('accept', 'radio'));
  await app.pressControl('Send again');
  await app.getText('Nothing was refused').waitFor();
  await app.captureScreen('cloud/12-nothing-rejected');
  await app.pressControl('Back');
  await app.pressControl(/^Web API sync/);
  await app.captureScreen('cloud/5-web-api');
  await app.pressControl('Turn off');
  await app.captureScreen('cloud/13-web-api-turn-off');
  await app.pressControl('Turn off');
  await app.pressControl(/^Web API sync/);
  await app.pressControl('Save');
  await app.captureScreen('cloud/14-web-api-invalid');

  await app.withDevPanel(() => app.pressControl('Reinstall'));
  await app.pressControl('Join my shop');
  await app.captureScreen('cloud/7-join');
  await signInByEmail(app);
  await app.unlockApp();
  await openCloudSync(app);
  await app.pressControl(/^Phones in this shop/);
  await app.pressControl(/^Remove/);
  await app.captureScreen('cloud/8-remove-phone');
});

test('an interrupted join of one of two shops', async ({ app }) => {
  await uploadSampleShop(app);
  await uploadSampleShop(app);
  await app.withDevPanel(() => app.pressControl('Reinstall'));
  await app.pressControl('Join my shop');
  await signInByEmail(app);
  await app.captureScreen('join/1-shops');
  await failNextStatement(app, 'INSERT INTO parties', 'database or disk is full');
  await app.pressControl(/^Tulsi Kirana Store/);
  await app.captureScreen('join/2-downloading');
  await app.getText('Your shop is not all here yet').waitFor();
  await app.captureScreen('join/3-interrupted');
  await app.pressControl('Back');
  await app.captureScreen('join/4-welcome');
  await app.pressControl('Join my shop');
  await app.pressControl('Continue');
  await expect(app.getText('Who is at the counter?')).toBeVisible();
});

test('a phone whose session has ended', async ({ app, page }) => {
  await uploadSampleShop(app);
  await page.evaluate(() => localStorage.removeItem('secret:fakeSession'));
  await app.pressControl('Sync now');
  await app.getText('Sign in again').waitFor();
  await app.captureScreen('sync-failures/signed-out');
  await app.pressControl('Back');
  await app.captureScreen('sync-failures/more');
});

test('sync failures', async ({ app }) => {
  await app.pressControl('Join my shop');
  await signInByEmail(app);
  await app.captureScreen('sync-failures/no-shop-to-join');

  await app.openSampleShop();
  await openCloudSync(app);
  await app.withDevPanel(() => app.pressControl('fail', 'radio'));
  for (const [fileName, apiKey] of Object.entries({ paused: 'wrong-key', backoff: 'fake-key' })) {
    await app.pressControl(/^Web API sync/);
    await app.fillFields({ 'Server address': 'https://example.com/sync', 'API key': apiKey });
    await app.pressControl(/^Test/);
    await app.captureScreen(`sync-failures/${fileName}-test`);
    await app.pressControl('Save');
    await app.getText('Web API sync is on').waitFor();
    await app.getText('Web API sync is on').waitFor({ state: 'hidden' });
    await app.captureScreen(`sync-failures/${fileName}`);
  }
  await toggleCondition(app, 'Airplane mode');
  await app.pressControl('Sync now');
  await app.captureScreen('sync-failures/offline');
});
