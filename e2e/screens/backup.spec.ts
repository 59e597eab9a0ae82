import { failNextStatement, toggleCondition } from '../preview-actions';
import { expect, test, type PreviewPage } from '../preview-page';
import { setUpWholesaleShop } from '../wholesale-shop';

async function openBackupScreen(app: PreviewPage) {
  await app.openTab('More');
  await app.pressControl(/^Backup/);
}

test('backing up', async ({ app }) => {
  await app.openSampleShop();
  await openBackupScreen(app);
  await app.captureScreen('backup/01-empty');
  await app.pressControl('Off', 'radio');
  await failNextStatement(app, 'VACUUM', 'database or disk is full');
  await app.pressControl('Back up now');
  await expect(app.getText('The last backup did not finish')).toBeVisible();
  await app.captureScreen('backup/02-failed');
  await app.page.waitForTimeout(1000);
  await app.pressControl('Back up now');
  await expect(app.getText('Last backup')).toBeVisible();
  await app.captureScreen('backup/03-phone-only');
  await app.getText('Backup finished').waitFor({ state: 'hidden' });

  await toggleCondition(app, 'Drive is full');
  await app.pressControl('Connect Google Drive');
  await app.pressControl('Back up now');
  await expect(app.getText('Not uploaded to Google Drive')).toBeVisible();
  await app.captureScreen('backup/04-drive-failed');
  await toggleCondition(app, 'Drive is full');
  await app.pressControl(/Drive failed/);
  await app.captureScreen('backup/05-menu');
  await toggleCondition(app, 'Slow transfers');
  await app.pressControl('Upload to Google Drive');
  await expect(app.getText(/^[56]\d%$/)).toBeVisible();
  await app.captureScreen('backup/06-progress');
  await app.pressControl('Change');
  await app.captureScreen('backup/07-account');
});

test('restoring over the shop', async ({ app, page }) => {
  await app.openSampleShop();
  await openBackupScreen(app);
  await app.pressControl('Connect Google Drive');
  await expect(app.getText(/^Google Drive · /)).toBeVisible();
  await app.pressControl('Back');
  await app.openTab('POS');
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl(/^Pay/);
  await app.pressControl('Complete sale');
  await app.pressControl('New sale');
  await openBackupScreen(app);
  await app.pressControl(/^Restore from a backup/);
  await app.captureScreen('restore/01-sources');

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressControl('Choose a backup file')]);
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from('PK, truncated') });
  await expect(app.getText('The backup did not open')).toBeVisible();
  await app.captureScreen('restore/02-refused');
  await app.pressControl('Choose again');

  await toggleCondition(app, 'Slow transfers');
  await app.pressControl(/Tulsi Kirana Store · /);
  await page.waitForTimeout(2500);
  await app.captureScreen('restore/03-downloading');
  await app.pressControl('Cancel');
  await app.pressControl(/Backup · /);
  await expect(app.getText('Replace all data?')).toBeVisible();
  await app.captureScreen('restore/04-confirmation');
  await failNextStatement(app, 'VACUUM', 'database or disk is full');
  await app.pressControl('Replace and restore');
  await app.captureScreen('restore/05-running');
  await expect(app.getText('The restore did not finish')).toBeVisible();
  await app.captureScreen('restore/06-failed');

  await failNextStatement(app, 'user_version', 'file is not a database');
  await app.pressControl('Back');
  await expect(app.getText('Your shop’s data did not open')).toBeVisible();
  await app.captureScreen('restore/07-damaged-database');
  await toggleCondition(app, 'Airplane mode');
  await app.pressControl('Restore from a backup');
  await app.captureScreen('restore/08-offline');
});

test('restoring on a new phone', async ({ app }) => {
  await app.pressControl('Restore from a backup');
  await app.captureScreen('restore-new-phone/02-sources');
  await app.pressControl('Connect Google Drive');
  await app.captureScreen('restore-new-phone/03-empty-drive');

  await app.openSampleShop();
  await openBackupScreen(app);
  await app.pressControl('Connect Google Drive');
  await expect(app.getText(/^Google Drive · /)).toBeVisible();
  await app.withDevPanel(() => app.pressControl('Reinstall'));
  await expect(app.getText('Set up my shop')).toBeVisible();
  await app.captureScreen('restore-new-phone/01-welcome');
  await app.pressControl('Restore from a backup');
  await app.pressControl('Connect Google Drive');
  await app.pressControl(/Tulsi Kirana Store/);
  await expect(app.getText('Restore this shop?')).toBeVisible();
  await app.captureScreen('restore-new-phone/04-confirmation');
  await app.pressControl('Restore this shop');
  await expect(app.getText('Your shop is back')).toBeVisible();
  await app.captureScreen('restore-new-phone/05-done');
  await app.pressControl('Open my shop');
  await app.unlockApp();
  await app.captureScreen('restore-new-phone/06-numbering');
  await app.pressControl('Yes, it does', 'radio');
  await app.captureScreen('restore-new-phone/07-new-series');
  await app.pressControl('Start billing');
  await app.pressControl(/^Sales today/);
  await app.getText(/Keep a backup|backed up|Backing up/).scrollIntoViewIfNeeded();
  await app.captureScreen('restore-new-phone/08-today');
});

test('restoring over another shop', async ({ app }) => {
  await app.openSampleShop();
  await openBackupScreen(app);
  await app.pressControl('Connect Google Drive');
  await expect(app.getText(/^Google Drive · /)).toBeVisible();
  await app.withDevPanel(() => app.pressControl('Reinstall'));
  await setUpWholesaleShop(app, 'Bath Soap');
  await openBackupScreen(app);
  await app.pressControl('Off', 'radio');
  await app.pressControl(/^Restore from a backup/);
  await app.getText('Choose a backup file').waitFor();
  await app.pressControl('Connect Google Drive');
  await app.pressControl(/Tulsi Kirana Store/);
  await expect(app.getText(/^This backup is of another shop/)).toBeVisible();
  await app.captureScreen('restore/09-other-shop');
});

test('in Hindi and dark on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await app.getText('बैकअप').scrollIntoViewIfNeeded();
  await app.captureScreen('backup-variants/01-more');
  await app.pressControl(/^बैकअप/);
  await toggleCondition(app, 'Slow transfers');
  await app.pressControl('Google Drive जोड़ें');
  await expect(app.getText('कॉपी इस फ़ोन में सेव हो गई')).toBeVisible();
  await app.captureScreen('backup-variants/02-progress');
  await app.pressControl('रोकें');
  await expect(app.getText('पिछला बैकअप')).toBeVisible();
  await app.captureScreen('backup-variants/03-stopped');
  await app.pressControl(/अपलोड रोका गया/);
  await app.pressControl('वापस लाएँ');
  await expect(app.getText('पूरा डेटा बदलें?')).toBeVisible();
  await app.captureScreen('backup-variants/04-confirmation');
  await app.pressControl('बदलें और वापस लाएँ');
  await expect(app.getText('आपकी दुकान वापस आ गई')).toBeVisible();
  await app.captureScreen('backup-variants/05-done');
  await app.pressControl('मेरी दुकान खोलें');
  await app.unlockApp();
  await expect(app.getText('बिल नंबर जाँच लें')).toBeVisible();
  await app.captureScreen('backup-variants/06-numbering');
});
