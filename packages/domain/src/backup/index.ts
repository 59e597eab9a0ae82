export * from './backup-files.ts';
export * from './backup-log.ts';
export * from './drive-service.ts';
export * from './manifest.ts';
export * from './schedule.ts';
