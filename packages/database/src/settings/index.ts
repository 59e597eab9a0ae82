export * from './device-settings.ts';
export * from './setting.ts';
