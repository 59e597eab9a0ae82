export * from './use-backup-sources';
export * from './use-backup-text';
