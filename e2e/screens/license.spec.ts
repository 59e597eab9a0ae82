import { enterVoucher, signInByEmail, toggleCondition } from '../preview-actions';
import { expect, test, type PreviewPage } from '../preview-page';

const setClockOffset = (app: PreviewPage, dayCount: number) =>
  app.withDevPanel(() => app.fillFields({ 'Clock offset in days': String(dayCount) }));

test('a trial that ends, and a voucher', async ({ app }) => {
  await app.openSampleShop();
  await app.pressControl(/^Chakki Atta/);
  await setClockOffset(app, 15);
  await expect(app.getText(/^Your license ends/)).toBeVisible();
  await app.captureScreen('license/1-warning');
  await app.pressControl('Extend');
  await app.captureScreen('license/2-screen');
  await app.pressControl('Back');
  await setClockOffset(app, 40);
  await expect(app.getText('Your license has ended')).toBeVisible();
  await app.pressControl('Extend');
  await app.pressControl('Redeem voucher');
  await app.captureScreen('license/10-ended');
  await app.pressControl('Back');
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
  await app.openTab('More');
  await app.pressControl(/^License/);
  await app.captureScreen('license/9-active');
});

test('a clock that has gone back', async ({ app }) => {
  await app.openSampleShop();
  await setClockOffset(app, -3);
  await expect(app.getText(/^Is today/)).toBeVisible();
  await app.captureScreen('license/8-clock-warning');
});
