import { signInByEmail } from '../preview-actions';
import { expect, test } from '../preview-page';

const NEW_PIN_FIELDS = { 'New PIN': '2468', 'New PIN again': '2468' };

test('staff and roles', async ({ app }) => {
  await app.loadSampleShop();
  await app.openPath('/settings/staff');
  await app.pressControl('Add staff');
  await app.fillFields({
    Name: 'Venkatanarasimha Raghavendra Subramaniam',
    ...NEW_PIN_FIELDS,
    'New PIN again': '2469',
  });
  await app.pressControl('Save');
  await app.captureScreen('staff/1-new');
  await app.fillFields(NEW_PIN_FIELDS);
  await app.pressControl('Save');
  await app.getText(/can now unlock/).waitFor();
  await app.page.goto('/settings/staff');
  await app.getText('Forgot PIN?').waitFor();
  await app.captureScreen('lock/9-four-people');
  await app.unlockApp();
  await app.pressControl(/^Venkata/);
  await app.pressControl('Can unlock the app', 'switch');
  await app.pressControl('Back');
  await app.captureScreen('staff/2-list');
  await app.pressControl(/^Arjun Yadav/);
  await app.pressControl('Take returns', 'switch');
  await app.captureScreen('staff/3-permissions');
  await app.pressControl('Change PIN');
  await app.captureScreen('staff/4-reset-pin');
  await app.pressControl('Close');
  await app.pressControl('Back');
  await app.pressControl(/^Ramesh Tiwari/);
  await app.pressControl('Change name');
  await app.captureScreen('staff/5-owner');
});

test('app lock', async ({ app, page }) => {
  await app.loadSampleShop();
  await app.openPath('/settings/lock');
  await app.captureScreen('lock/1-settings');
  await app.pressControl(/^Lock when away/);
  await app.captureScreen('lock/10-timeout');
  await app.pressControl('Close');
  await app.pressControl('Change PIN');
  await app.fillFields({ 'Current PIN': '0000', ...NEW_PIN_FIELDS });
  await app.pressControl('Save new PIN');
  await expect(app.getText(/^Wrong PIN/)).toBeVisible();
  await app.captureScreen('lock/2-change-pin');
  await app.pressControl('Close');
  await app.captureScreen('lock/11-discard');
  await app.pressControl('Leave without saving');
  await app.pressControl(/^New recovery code/);
  await app.captureScreen('lock/3-recovery-code');
  await app.pressControl('Close');
  await app.pressControl('Leave without saving');
  await app.pressControl('Fingerprint or face', 'switch');
  await app.fillFields({ 'Current PIN': '1234' });
  await app.captureScreen('lock/4-biometrics');
  await app.pressControl('Turn on');
  await app.pressControl('Lock now');
  await app.captureScreen('lock/5-lock');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.captureScreen('lock/6-lock-small');
  await app.pressControl('Arjun Yadav', 'radio');
  await app.pressControl('Forgot PIN?');
  await app.captureScreen('lock/7-forgot-staff');
  await app.pressControl('OK');
  await app.unlockApp('5678');
  await expect(app.getText('Changing these needs Ramesh’s PIN.')).toBeVisible();
  await app.captureScreen('lock/8-settings-cashier');
  await app.pressControl('Hide in recent apps', 'switch');
  await app.captureScreen('access/1-approval');
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await app.pressKeys('0000');
    await expect(app.getLabelled('0 of 4 digits entered')).toBeVisible();
  }
  await app.captureScreen('access/2-lockout');
});

test('the locks that a cashier sees', async ({ app }) => {
  await app.loadSampleShop();
  await app.pressControl('Arjun Yadav', 'radio');
  await app.unlockApp('5678');
  await app.openTab('Products');
  await app.pressControl('More options');
  await app.captureScreen('access/5-products-cashier');
  await app.pressControl('Close');
  await app.pressControl('Add');
  await app.fillFields({ Name: 'Poha' });
  await app.pressControl('Save product');
  await app.captureScreen('access/6-two-approvers');
  await app.pressKeys('1234');
  await app.openTab('More');
  await app.getText('Poha saved').waitFor({ state: 'hidden' });
  await app.captureScreen('access/3-more-cashier');
  await app.pressControl('Reports');
  await app.captureScreen('access/4-denied');
  await app.pressControl('Back');
  await app.pressControl(/^Staff and roles/);
  await app.captureScreen('access/7-owner-only');
});

test('forgotten owner PIN', async ({ app, page }) => {
  await app.loadSampleShop();
  await app.openPath('/settings/sync');
  await app.pressControl('Back up to the cloud', 'switch');
  await signInByEmail(app);
  await expect(page.getByRole('switch', { name: 'Back up to the cloud' })).toBeChecked();
  await page.goto('/');
  await app.pressControl('Forgot PIN?');
  await app.captureScreen('staff/6-forgot-owner');
  await app.pressControl(/^Email a code/);
  await app.captureScreen('staff/7-forgot-email');
});

test('activity log', async ({ app }) => {
  await app.loadSampleShop();
  await app.openPath('/settings/activity');
  await app.getText(/^Stock changed/).waitFor();
  await app.captureScreen('activity-log/1-list');
  await app.pressControl('All activity');
  await app.captureScreen('activity-log/2-filter');
  await app.pressControl('Returns');
  await app.captureScreen('activity-log/3-no-results');
});
