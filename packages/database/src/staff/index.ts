export * from './change-credentials.ts';
export * from './lock-settings.ts';
export * from './queries.ts';
export * from './recover-owner-pin.ts';
export * from './verify-pin.ts';
export * from './write-staff.ts';
