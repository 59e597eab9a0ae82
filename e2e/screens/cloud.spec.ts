import { expect, test, type PreviewPage } from '../preview-page';

async function requestCode(app: PreviewPage) {
  await app.fillFields({ 'Email address': 'tulsi.kirana@example.com' });
  await app.press('Email me a code');
}

async function enterCode(app: PreviewPage) {
  await app.fillFields({ 'Code from the email': '123456' });
  await app.press('Sign in');
}

test('cloud sync and a second phone', async ({ app }) => {
  await app.withDevPanel(() => app.press('reject', 'radio'));
  await app.openSampleShop();
  await app.openTab('More');
  await app.press(/^Cloud sync/);
  await app.press('Back up to the cloud', 'switch');
  await app.withDevPanel(() => app.press('Airplane mode', 'checkbox'));
  await requestCode(app);
  await app.captureScreen('cloud/1-sign-in-unavailable');
  await app.withDevPanel(() => app.press('Airplane mode', 'checkbox'));
  await requestCode(app);
  await app.captureScreen('cloud/2-code');
  await enterCode(app);
  await expect(app.getText('Up to date')).toBeVisible();
  await app.captureScreen('cloud/3-sync');

  for (const [name, fileName] of [
    [/^Phones in this shop/, '4-phones'],
    [/^Web API sync/, '5-web-api'],
    [/^Refused/, '6-rejected'],
  ]) {
    await app.press(name);
    await app.captureScreen(`cloud/${fileName}`);
    await app.press(/^(Back|Close)$/);
  }

  await app.withDevPanel(() => app.press('Reinstall'));
  await app.press('Join my shop');
  await app.captureScreen('cloud/7-join');
  await requestCode(app);
  await enterCode(app);
  await expect(app.getText('Who is at the counter?')).toBeVisible();
});

test('license', async ({ app }) => {
  await app.openSampleShop();
  await app.press(/^Chakki Atta/);
  await app.withDevPanel(() => app.fillFields({ 'Clock offset in days': '15' }));
  await expect(app.getText(/^Your license ends/)).toBeVisible();
  await app.captureScreen('license/1-warning');
  await app.press('Extend');
  await app.captureScreen('license/2-screen');
  await app.press('Back');
  await app.withDevPanel(() => app.fillFields({ 'Clock offset in days': '40' }));
  await expect(app.getText('Your license has ended')).toBeVisible();
  await app.press(/^Pay/);
  await app.captureScreen('license/3-expired');
});
