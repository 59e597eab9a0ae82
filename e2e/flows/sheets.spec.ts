import { expect, test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl('View bill');
});

test('a double tap on Pay does not complete the sale', async ({ app, page }) => {
  const payButton = page.getByRole('button', { name: /^Pay/ }).last();
  // The page times the second tap, because a busy machine can delay one that the test sends.
  await payButton.evaluate(async (button: HTMLElement) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 300));
    (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
  });
  await app.pressControl('Card', 'radio');
  await expect(app.getText('Charge ₹265 on your card machine')).toBeVisible();
});

test('a sheet that replaces another works after a tap outside it', async ({ app, page }) => {
  await app.pressControl(/^Walk-in customer/);
  await app.pressControl('New customer');
  await app.waitUntilStable();
  await page.getByRole('dialog', { name: 'New customer' }).click({ position: { x: 180, y: 60 } });
  await app.pressControl(/^Meena Joshi/);
  await expect(app.getText(/^Owes now/)).toBeVisible();
});

test('the close button closes a sheet that has finished opening', async ({ app, page }) => {
  await app.pressControl(/^Pay/);
  await app.waitUntilStable();
  await app.pressControl('Close');
  await expect(page.getByRole('dialog')).toBeHidden();
});
