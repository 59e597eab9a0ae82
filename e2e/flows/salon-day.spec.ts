import { enterVoucher, signInByEmail } from '../preview-actions';
import { expect, test } from '../preview-page';

const getNewPinFields = (pin: string) => ({ 'New PIN': pin, 'New PIN again': pin });

test('a salon without GST works its first day', async ({ app }) => {
  let recoveryCode: string;

  await test.step('the owner sets up the shop', async () => {
    await app.press('Set up my shop');
    await app.fillFields({ 'Shop name': 'Meera Salon' });
    await app.press('State');
    await app.press('Madhya Pradesh (23)');
    await app.press('Not registered', 'radio');
    await app.press('Next: choose a PIN');
    await app.fillFields({ 'Your name': 'Meera', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
    await app.press('Next: recovery code');
    recoveryCode = await app.getText(/^\w{4}-\w{4}-\w{4}$/).innerText();
    await app.press('I have written it down');
  });

  await test.step('she adds a service and a cashier', async () => {
    await app.press('Add first product');
    await app.fillFields({ Name: 'Haircut', 'Sale price': '300' });
    await app.press('Save product');
    await app.openTab('More');
    await app.press(/^Staff and roles/);
    await app.press('Add staff');
    await app.fillFields({ Name: 'Pooja', ...getNewPinFields('5678') });
    await app.press('Save');
    await app.getText(/can now unlock/).waitFor();
    await app.press('Back');
  });

  await test.step('the cashier gives 20% off with her approval', async () => {
    await app.press('Switch user');
    await app.press('Pooja', 'radio');
    await app.unlock('5678');
    await app.openTab('POS');
    await app.press('Haircut, ₹300');
    await app.press('View bill');
    await app.press('Discount on bill');
    await app.pressKeys('60');
    await app.press('Apply discount');
    await app.press('Pay ₹240');
    await app.press('Complete sale');
    await expect(app.getText('Approval needed')).toBeVisible();
    await app.pressKeys('1234');
    await expect(app.getText('INV-0001')).toBeVisible();
    await expect(app.getText(/GST/)).toBeHidden();
    await app.press('New sale');
  });

  await test.step('the owner replaces her forgotten PIN', async () => {
    await app.openTab('More');
    await app.press('Switch user');
    await app.press('Meera', 'radio');
    await app.press('Forgot PIN?');
    await app.fillFields({ 'Recovery code': recoveryCode.toLowerCase(), ...getNewPinFields('2468') });
    await app.press('Save new PIN');
    await expect(app.getText('PIN changed')).toBeVisible();
  });

  await test.step('she closes the day', async () => {
    await app.press('Day close');
    await expect(app.getLabelled('Expected cash ₹240')).toBeVisible();
    await app.fillFields({ 'Counted cash': '240' });
    await app.press('Close the day');
    await expect(app.getText('The day close is saved')).toBeVisible();
    await app.press('Back');
  });

  await test.step('she backs up to Drive', async () => {
    await app.press(/^Backup/);
    await app.press('Connect Google Drive');
    await expect(app.getText(/^Google Drive · /)).toBeVisible();
    await app.press('Back');
  });

  await test.step('she adds a year to the trial', async () => {
    await app.press(/^License/);
    await enterVoucher(app, 'year year 2345');
    await signInByEmail(app);
    await expect(app.getText('395 days left')).toBeVisible();
  });
});
