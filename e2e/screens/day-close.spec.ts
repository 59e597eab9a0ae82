import { test } from '../preview-page';

test('day close', async ({ app, page }) => {
  await app.loadSampleShop();
  await app.openPath('/expense/new');
  await app.fillFields({ Amount: '350' });
  await app.pressControl('Repairs');
  await app.pressControl('Save expense');
  await app.openTab('More');
  await app.pressControl('Day close');
  await app.getText('Expected cash').waitFor();
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await app.captureScreen('day-close/1-open');
  await app.pressControl('Earlier closes');
  await app.captureScreen('day-close/2-history-empty');
  await app.pressControl('Back');
  await app.fillFields({ 'Opening cash': '2000', 'Counted cash': '4500', 'Note (optional)': 'Tea for the porter' });
  await app.getText('Arjun Yadav').scrollIntoViewIfNeeded();
  await app.captureScreen('day-close/3-counted');
  await app.pressControl('Close the day');
  await app.captureScreen('day-close/4-saved');
  await app.openPath('/day-close');
  await app.captureScreen('day-close/5-next');
  await app.pressControl('Earlier closes');
  await app.captureScreen('day-close/6-history');
});

test('day close in Hindi on a small dark screen, with crore amounts', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await app.pressControl('किसने क्या किया');
  await app.captureScreen('activity-log/4-dark-hindi');
  await page.goBack();
  await app.pressControl(/^स्टाफ़ और रोल/);
  await app.pressControl(/^Arjun/);
  await app.captureScreen('staff/8-dark-hindi');
  await page.goto('/day-close');
  await app.pressKeys('1234');
  await app.fillFields({ 'शुरू का नकद': '12345678.50', 'गिना हुआ नकद': '98765432' });
  await app.captureScreen('day-close/7-dark-hindi');
  await app.pressControl('दिन बंद करें');
  await app.captureScreen('day-close/8-dark-hindi-saved');
});
