import { test } from '../preview-page';

test('first run and empty tabs', async ({ app }) => {
  await app.captureScreen('setup/1-welcome');
  await app.pressControl('Set up my shop');
  await app.fillFields({
    'Shop name': 'Tulsi Kirana Store',
    'GSTIN (optional)': '23ABCPT1234K1',
    Address: '14 Sarafa Lane, Indore 452002',
  });
  await app.captureScreen('setup/2-shop-error');
  await app.pressControl('State');
  await app.captureScreen('setup/3-states');
  await app.pressControl('Madhya Pradesh (23)');
  await app.pressControl('Back');
  await app.captureScreen('setup/4-discard');
  await app.pressControl('Keep editing');
  await app.fillFields({ 'GSTIN (optional)': '' });
  await app.pressControl('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh Tiwari', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.captureScreen('setup/5-owner');
  await app.pressControl('Next: recovery code');
  await app.captureScreen('setup/6-recovery-code');
  await app.pressControl('I have written it down');

  for (const tab of ['Documents', 'Products', 'Parties', 'More', 'POS']) {
    await app.openTab(tab);
    await app.captureScreen(`empty/${tab.toLowerCase()}`);
  }
  await app.pressControl(/^Sales today/);
  await app.captureScreen('empty/today');
});
