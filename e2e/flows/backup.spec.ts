import { expect, test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Backup/);
});

async function reinstallAndOpenRestore(app) {
  await app.withDevPanel(() => app.pressControl('Reinstall'));
  await app.pressControl('Restore from a backup');
}

async function finishRestore(app) {
  await app.pressControl('Restore this shop');
  await app.pressControl('Open my shop');
  await app.unlockApp();
  await app.pressControl('Start billing');
}

test('a Drive backup restores the shop after a reinstall, and it survives a reload', async ({ app, page }) => {
  await app.pressControl('Connect Google Drive');
  await app.pressControl('Back up now');
  await expect(app.getText(/^Google Drive · /)).toBeVisible();

  await reinstallAndOpenRestore(app);
  await app.pressControl('Connect Google Drive');
  await app.pressControl(/Tulsi Kirana Store/);
  await finishRestore(app);
  await expect(app.getText('Check your bill numbers')).toBeHidden();

  await page.reload();
  await app.unlockApp();
  await expect(page.getByRole('button', { name: /^Chakki Atta/ })).toBeVisible();
});

test('a saved copy restores the shop after a reinstall', async ({ app, page }) => {
  await app.pressControl('Off', 'radio');
  await app.pressControl('Back up now');
  await expect(app.getText('Backup finished')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressControl('Save a copy')]);

  await reinstallAndOpenRestore(app);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressControl('Choose a backup file')]);
  await fileChooser.setFiles(await download.path());
  await finishRestore(app);
  await expect(page.getByRole('button', { name: /^Chakki Atta/ })).toBeVisible();
});

test('a tap meant for Back up now does not press the button that has just replaced it', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Back up now' }).evaluate((button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[aria-label="Continue billing"]')) return;
      observer.disconnect();
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
      document.body.dataset.hasTapped = 'true';
    }).observe(document.body, { childList: true, subtree: true });
  });
  await app.pressControl('Connect Google Drive');
  await expect(page.locator('body')).toHaveAttribute('data-has-tapped');
  await expect(app.getText(/^Google Drive · /)).toBeVisible();
});
