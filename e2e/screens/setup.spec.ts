import { test } from '../preview-page';

test('first run and empty tabs', async ({ app }) => {
  await app.captureScreen('setup/1-welcome');
  await app.press('Set up my shop');
  await app.fillFields({
    'Shop name': 'Tulsi Kirana Store',
    'GSTIN (optional)': '23ABCPT1234K1',
    Address: '14 Sarafa Lane, Indore 452002',
  });
  await app.captureScreen('setup/2-shop-error');
  await app.press('State');
  await app.captureScreen('setup/3-states');
  await app.press('Madhya Pradesh (23)');
  await app.press('Back');
  await app.captureScreen('setup/4-discard');
  await app.press('Keep editing');
  await app.fillFields({ 'GSTIN (optional)': '' });
  await app.press('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh Tiwari', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.captureScreen('setup/5-owner');
  await app.press('Next: recovery code');
  await app.captureScreen('setup/6-recovery-code');
  await app.press('I have written it down');

  for (const tab of ['Documents', 'Products', 'Parties', 'More', 'POS']) {
    await app.openTab(tab);
    await app.captureScreen(`empty/${tab.toLowerCase()}`);
  }
  await app.press(/^Sales today/);
  await app.captureScreen('empty/today');
});
