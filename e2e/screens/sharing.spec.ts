import { expect, test } from '../preview-page';

test('sending a bill', async ({ app }) => {
  await app.openSampleShop();
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl(/^Pay/);
  await app.pressControl('Complete sale');
  await app.pressControl('PDF');
  await app.captureScreen('sharing/1-pdf-menu');
  await app.pressControl('Close');
  await app.pressControl('WhatsApp');
  await app.fillFields({ 'Customer’s mobile number': '98765' });
  await app.pressControl('Open WhatsApp');
  await app.captureScreen('sharing/2-walk-in');
  await app.pressControl('Close');

  await app.withDevPanel(async () => {
    await app.pressControl('WhatsApp is installed', 'checkbox');
    await app.pressControl('Phone can send SMS', 'checkbox');
  });
  await app.pressControl('WhatsApp');
  await app.fillFields({ 'Customer’s mobile number': '+91 98765 43210' });
  await app.pressControl('हिन्दी');
  await app.captureScreen('sharing/3-sms-fallback');
  await app.pressControl('Open SMS');
  await app.captureScreen('sharing/4-unavailable');
  await app.pressControl('Close');
  await app.pressControl('New sale');

  await app.pressControl(/^Chakki Atta/);
  await app.pressControl(/^Pay/);
  await app.pressControl('Credit', 'radio');
  await app.pressControl(/^Harpreet Gill/);
  await app.pressControl(/^Save/);
  await expect(app.getText('Sale saved')).toBeVisible();
  await app.captureScreen('sharing/5-no-phone');
});

test('bill design', async ({ app, page }) => {
  const logo = await page.screenshot({ clip: { x: 0, y: 40, width: 360, height: 300 } });
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl('Bill design');
  await app.captureScreen('sharing/6-bill-design');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressControl('Choose')]);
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
  await app.pressControl('Remind all overdue');
  await expect(app.getText('No overdue bills')).toBeVisible();
  await app.captureScreen('reminders/1-empty');
  await setClockOffset('10');
  await app.pressControl(/^Remind \d+ customers/);
  await expect(app.getText('Skip')).toBeInViewport();
  await app.captureScreen('reminders/2-first-customer');
  await app.pressControl('Open WhatsApp');
  await app.pressControl('हिन्दी');
  await app.captureScreen('reminders/3-next-customer');
  await app.pressControl('Close');
  await app.captureScreen('reminders/4-list');
  await app.pressControl(/^Harpreet Gill/);
  await app.captureScreen('reminders/5-no-phone');
  await app.pressControl('Close');
  await app.pressControl('Back');

  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.pressControl('सबको बकाया याद दिलाएँ');
  await app.captureScreen('reminders/6-small-dark-hindi-list');
  await app.pressControl(/^Imran Qureshi/);
  await app.captureScreen('reminders/7-small-dark-hindi-sheet');
});

test("a party's statement and invoice", async ({ app, page }) => {
  await app.openSampleShop();
  await app.openTab('Parties');
  await app.pressControl(/^Rasoi Ghar Tiffins/);
  await app.pressControl('Share statement');
  await expect(app.getText('Entries')).toBeVisible();
  await app.captureScreen('document-sharing/1-statement');
  await app.pressControl('Send');
  await app.captureScreen('document-sharing/2-send-statement');
  await app.pressControl('Open WhatsApp');
  await expect(app.getText('Send statement')).toBeHidden();

  await app.pressControl(/^INV-/);
  await app.pressControl('Share');
  await app.captureScreen('document-sharing/3-share-menu');
  await app.pressControl('Close');
  await app.pressControl('Remind');
  await expect(app.getText('Open WhatsApp')).toBeInViewport();
  await app.captureScreen('document-sharing/4-invoice-reminder');
  await app.pressControl('Close');
  await app.pressControl('Print');
  await app.captureScreen('document-sharing/5-print-menu');
  await app.pressControl('Preview receipt');
  await app.pressControl('80 mm');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.captureScreen('document-sharing/6-small-dark-receipt');
  await app.pressControl('Print');
  await app.pressControl('Set up a printer');
  await app.pressControl('Find printers');
  await app.pressControl(/^MPT-II/);
  await expect(app.getText(/sent to the printer$/)).toBeVisible();
  await app.captureScreen('document-sharing/7-small-dark-printer');
  await app.withDevPanel(async () => {
    await app.getLabelled('Last printout').scrollIntoViewIfNeeded();
    await app.captureScreen('dev-panel/printout');
  });
});
