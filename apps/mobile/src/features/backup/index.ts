export * from './automatic-backup';
export * from './backup-rows';
export * from './backup-screen';
