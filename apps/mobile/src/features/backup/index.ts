export * from './automatic-backup';
export * from './restore/numbering-prompt';
export * from './restore/restore-request';
export * from './restore/restore-screen';
export * from './restore/restore-status-screen';
export * from './settings/backup-rows';
export * from './settings/backup-screen';
