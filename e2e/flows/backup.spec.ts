import { expect, test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('More');
  await app.press(/^Backup/);
});

async function reinstallAndOpenRestore(app) {
  await app.withDevPanel(() => app.press('Reinstall'));
  await app.press('Restore from a backup');
}

async function finishRestore(app) {
  await app.press('Restore this shop');
  await app.press('Open my shop');
  await app.unlock();
  await app.press('Start billing');
}

test('a Drive backup restores the shop after a reinstall, and it survives a reload', async ({ app, page }) => {
  await app.press('Connect Google Drive');
  await app.press('Back up now');
  await expect(app.getText(/^Google Drive · /)).toBeVisible();

  await reinstallAndOpenRestore(app);
  await app.press('Connect Google Drive');
  await app.press(/Tulsi Kirana Store/);
  await finishRestore(app);
  await expect(app.getText('Check your bill numbers')).toBeHidden();

  await page.reload();
  await app.unlock();
  await expect(page.getByRole('button', { name: /^Chakki Atta/ })).toBeVisible();
});

test('a saved copy restores the shop after a reinstall', async ({ app, page }) => {
  await app.press('Back up now');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Save a copy')]);

  await reinstallAndOpenRestore(app);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose a backup file')]);
  await fileChooser.setFiles(await download.path());
  await finishRestore(app);
  await expect(page.getByRole('button', { name: /^Chakki Atta/ })).toBeVisible();
});
