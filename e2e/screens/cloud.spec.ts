import { enterCode, enterVoucher, requestCode, signInByEmail, toggleCondition } from '../preview-actions';
import { expect, test } from '../preview-page';

test('cloud sync and a second phone', async ({ app }) => {
  await app.withDevPanel(() => app.pressControl('reject', 'radio'));
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Cloud sync/);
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

  for (const [name, fileName] of [
    [/^Phones in this shop/, '4-phones'],
    [/^Web API sync/, '5-web-api'],
    [/^Refused/, '6-rejected'],
  ]) {
    await app.pressControl(name);
    await app.captureScreen(`cloud/${fileName}`);
    await app.pressControl(/^(Back|Close)$/);
  }

  await app.withDevPanel(() => app.pressControl('Reinstall'));
  await app.pressControl('Join my shop');
  await app.captureScreen('cloud/7-join');
  await signInByEmail(app);
  await app.unlockApp();
  await app.openTab('More');
  await app.pressControl(/^Cloud sync/);
  await app.pressControl(/^Phones in this shop/);
  await app.pressControl(/^Remove/);
  await app.captureScreen('cloud/8-remove-phone');
});

test('license', async ({ app }) => {
  await app.openSampleShop();
  await app.pressControl(/^Chakki Atta/);
  await app.withDevPanel(() => app.fillFields({ 'Clock offset in days': '15' }));
  await expect(app.getText(/^Your license ends/)).toBeVisible();
  await app.captureScreen('license/1-warning');
  await app.pressControl('Extend');
  await app.captureScreen('license/2-screen');
  await app.pressControl('Back');
  await app.withDevPanel(() => app.fillFields({ 'Clock offset in days': '40' }));
  await expect(app.getText('Your license has ended')).toBeVisible();
  await app.pressControl(/^Pay/);
  await app.captureScreen('license/3-expired');

  await toggleCondition(app, 'Airplane mode');
  await enterVoucher(app, 'USED-USED-2345');
  await app.captureScreen('license/4-offline');
  await toggleCondition(app, 'Airplane mode');
  await app.pressControl('Redeem voucher');
  await app.captureScreen('license/5-sign-in');
  await signInByEmail(app);
  await expect(app.getText('This voucher has already been used.')).toBeVisible();
  await app.captureScreen('license/6-used');
  await enterVoucher(app, 'YEAR-YEAR-2345');
  await app.captureScreen('license/7-redeemed');

  await app.withDevPanel(() => app.fillFields({ 'Clock offset in days': '0' }));
  await expect(app.getText(/^Is today/)).toBeVisible();
  await app.captureScreen('license/8-clock-warning');
});

test('sync failures', async ({ app }) => {
  await app.pressControl('Join my shop');
  await signInByEmail(app);
  await app.captureScreen('sync-failures/no-shop-to-join');

  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Cloud sync/);
  await app.withDevPanel(() => app.pressControl('fail', 'radio'));
  for (const [fileName, apiKey] of Object.entries({ paused: 'wrong-key', backoff: 'fake-key' })) {
    await app.pressControl(/^Web API sync/);
    await app.fillFields({ 'Server address': 'https://example.com/sync', 'API key': apiKey });
    await app.pressControl(/^Test/);
    await app.captureScreen(`sync-failures/${fileName}-test`);
    await app.pressControl('Save');
    await app.captureScreen(`sync-failures/${fileName}`);
  }
  await toggleCondition(app, 'Airplane mode');
  await app.pressControl('Sync now');
  await app.captureScreen('sync-failures/offline');
});
