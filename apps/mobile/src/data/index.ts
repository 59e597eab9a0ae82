export * from './connection';
export type { ApprovalRequest } from './session-store';
export * from './shop-state';
export * from './use-action';
export * from './use-command';
export * from './use-database-query';
export * from './use-new-id';
export * from './use-save-setting';
export * from './use-session';
