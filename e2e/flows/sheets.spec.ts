import { expect, test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.press(/^Chakki Atta/);
  await app.press('View bill');
});

test('a double tap on Pay does not complete the sale', async ({ app, page }) => {
  await page.getByRole('button', { name: /^Pay/ }).last().dblclick({ delay: 100 });
  await app.press('Card', 'radio');
  await expect(app.getText('Charge ₹265 on your card machine')).toBeVisible();
});

test('a sheet that replaces another works after a tap outside it', async ({ app, page }) => {
  await app.press(/^Walk-in customer/);
  await app.press('New customer');
  await page.getByRole('dialog', { name: 'New customer' }).click({ position: { x: 180, y: 60 } });
  await app.press(/^Meena Joshi/);
  await expect(app.getText(/^Owes now/)).toBeVisible();
});
