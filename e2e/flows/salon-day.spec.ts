import { enterVoucher, signInByEmail } from '../preview-actions';
import { expect, test } from '../preview-page';

const getNewPinFields = (pin: string) => ({ 'New PIN': pin, 'New PIN again': pin });

test('a salon without GST works its first day', async ({ app }) => {
  let recoveryCode: string;

  await test.step('the owner sets up the shop', async () => {
    await app.pressControl('Set up my shop');
    await app.fillFields({ 'Shop name': 'Meera Salon' });
    await app.pressControl('State');
    await app.pressControl('Madhya Pradesh (23)');
    await app.pressControl('Not registered', 'radio');
    await app.pressControl('Next: choose a PIN');
    await app.fillFields({ 'Your name': 'Meera', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
    await app.pressControl('Next: recovery code');
    recoveryCode = await app.getText(/^\w{4}-\w{4}-\w{4}$/).innerText();
    await app.pressControl('I have written it down');
  });

  await test.step('she adds a service and a cashier', async () => {
    await app.pressControl('Add first product');
    await app.fillFields({ Name: 'Haircut', 'Sale price': '300' });
    await app.pressControl('Save product');
    await app.openTab('More');
    await app.pressControl(/^Staff and roles/);
    await app.pressControl('Add staff');
    await app.fillFields({ Name: 'Pooja', ...getNewPinFields('5678') });
    await app.pressControl('Save');
    await app.getText(/can now unlock/).waitFor();
    await app.pressControl('Back');
  });

  await test.step('the cashier gives 20% off with her approval', async () => {
    await app.pressControl('Switch user');
    await app.pressControl('Pooja', 'radio');
    await app.unlockApp('5678');
    await app.openTab('POS');
    await app.pressControl('Haircut, ₹300');
    await app.pressControl('View bill');
    await app.pressControl('Discount on bill');
    await app.pressKeys('60');
    await app.pressControl('Apply discount');
    await app.pressControl('Pay ₹240');
    await app.pressControl('Complete sale');
    await expect(app.getText('Approval needed')).toBeVisible();
    await app.pressKeys('1234');
    await expect(app.getText('INV-0001')).toBeVisible();
    await expect(app.getText(/GST/)).toBeHidden();
    await app.pressControl('New sale');
  });

  await test.step('the owner replaces her forgotten PIN', async () => {
    await app.openTab('More');
    await app.pressControl('Switch user');
    await app.pressControl('Meera', 'radio');
    await app.pressControl('Forgot PIN?');
    await app.fillFields({ 'Recovery code': recoveryCode.toLowerCase(), ...getNewPinFields('2468') });
    await app.pressControl('Save new PIN');
    await expect(app.getText('PIN changed')).toBeVisible();
  });

  await test.step('she closes the day', async () => {
    await app.pressControl('Day close');
    await expect(app.getLabelled('Expected cash ₹240')).toBeVisible();
    await app.fillFields({ 'Counted cash': '240' });
    await app.pressControl('Close the day');
    await expect(app.getText('The day close is saved')).toBeVisible();
    await app.pressControl('Back');
  });

  await test.step('she backs up to Drive', async () => {
    await app.pressControl(/^Backup/);
    await app.pressControl('Connect Google Drive');
    await expect(app.getText(/^Google Drive · /)).toBeVisible();
    await app.pressControl('Back');
  });

  await test.step('she adds a year to the trial', async () => {
    await app.pressControl(/^License/);
    await enterVoucher(app, 'year year 2345');
    await signInByEmail(app);
    await expect(app.getText('395 days left')).toBeVisible();
  });
});
