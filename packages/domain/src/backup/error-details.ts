export type BackupErrorDetails =
  | { code: 'notABackup' }
  | { code: 'backupDamaged' }
  | { code: 'backupUnsafe' }
  | { code: 'backupTooNew' }
  | { code: 'backupStopped' }
  | { code: 'driveSignInFailed' }
  | { code: 'driveSignInRequired' }
  | { code: 'driveUnreachable' }
  | { code: 'driveFull' }
  | { code: 'driveFailure' };
