import { expect, test } from '../preview-page';

test('sending a bill', async ({ app }) => {
  await app.openSampleShop();
  await app.press(/^Chakki Atta/);
  await app.press(/^Pay/);
  await app.press('Complete sale');
  await app.press('PDF');
  await app.captureScreen('sharing/1-pdf-menu');
  await app.press('Close');
  await app.press('WhatsApp');
  await app.fillFields({ 'Customer’s mobile number': '98765' });
  await app.press('Open WhatsApp');
  await app.captureScreen('sharing/2-walk-in');
  await app.press('Close');

  await app.withDevPanel(async () => {
    await app.press('WhatsApp is installed', 'checkbox');
    await app.press('Phone can send SMS', 'checkbox');
  });
  await app.press('WhatsApp');
  await app.fillFields({ 'Customer’s mobile number': '+91 98765 43210' });
  await app.press('हिन्दी');
  await app.captureScreen('sharing/3-sms-fallback');
  await app.press('Open SMS');
  await app.captureScreen('sharing/4-unavailable');
  await app.press('Close');
  await app.press('New sale');

  await app.press(/^Chakki Atta/);
  await app.press(/^Pay/);
  await app.press('Credit', 'radio');
  await app.press(/^Harpreet Gill/);
  await app.press(/^Save/);
  await expect(app.getText('Sale saved')).toBeVisible();
  await app.captureScreen('sharing/5-no-phone');
});

test('bill design', async ({ app, page }) => {
  const logo = await page.screenshot({ clip: { x: 0, y: 40, width: 360, height: 300 } });
  await app.openSampleShop();
  await app.openTab('More');
  await app.press('Bill design');
  await app.captureScreen('sharing/6-bill-design');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose')]);
  await fileChooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: logo });
  await app.fillFields({ 'Bank details (optional)': 'Example Bank, Indore\nA/c 000011112222' });
  await expect(app.getLabelled('Remove logo')).toBeVisible();
  await app.captureScreen('sharing/7-bill-design-filled');
});

test('reminders', async ({ app, page }) => {
  const setClockOffset = async (dayCount: string) =>
    app.withDevPanel(() => app.fillFields({ 'Clock offset in days': dayCount }));
  await app.openSampleShop();
  await setClockOffset('-9');
  await app.openTab('More');
  await app.press('Remind all overdue');
  await expect(app.getText('No overdue bills')).toBeVisible();
  await app.captureScreen('reminders/1-empty');
  await setClockOffset('10');
  await app.press(/^Remind \d+ customers/);
  await expect(app.getText('Skip')).toBeInViewport();
  await app.captureScreen('reminders/2-first-customer');
  await app.press('Open WhatsApp');
  await app.press('हिन्दी');
  await app.captureScreen('reminders/3-next-customer');
  await app.press('Close');
  await app.captureScreen('reminders/4-list');
  await app.press(/^Harpreet Gill/);
  await app.captureScreen('reminders/5-no-phone');
  await app.press('Close');
  await app.press('Back');

  await app.press(/^Language/);
  await app.press('हिन्दी');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.press('सबको बकाया याद दिलाएँ');
  await app.captureScreen('reminders/6-small-dark-hindi-list');
  await app.press(/^Imran Qureshi/);
  await app.captureScreen('reminders/7-small-dark-hindi-sheet');
});

test("a party's statement and invoice", async ({ app, page }) => {
  await app.openSampleShop();
  await app.openTab('Parties');
  await app.press(/^Rasoi Ghar Tiffins/);
  await app.press('Share statement');
  await expect(app.getText('Entries')).toBeVisible();
  await app.captureScreen('document-sharing/1-statement');
  await app.press('Send');
  await app.captureScreen('document-sharing/2-send-statement');
  await app.press('Open WhatsApp');
  await expect(app.getText('Send statement')).toBeHidden();

  await app.press(/^INV-/);
  await app.press('Share');
  await app.captureScreen('document-sharing/3-share-menu');
  await app.press('Close');
  await app.press('Remind');
  await expect(app.getText('Open WhatsApp')).toBeInViewport();
  await app.captureScreen('document-sharing/4-invoice-reminder');
  await app.press('Close');
  await app.press('Print');
  await app.captureScreen('document-sharing/5-print-menu');
  await app.press('Preview receipt');
  await app.press('80 mm');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.captureScreen('document-sharing/6-small-dark-receipt');
  await app.press('Print');
  await app.press('Set up a printer');
  await app.press('Find printers');
  await app.press(/^MPT-II/);
  await expect(app.getText(/sent to the printer$/)).toBeVisible();
  await app.captureScreen('document-sharing/7-small-dark-printer');
  await app.withDevPanel(async () => {
    await app.getLabelled('Last printout').scrollIntoViewIfNeeded();
    await app.captureScreen('dev-panel/printout');
  });
});
