export * from './numbering-prompt';
export * from './restore-request';
export * from './restore-screen';
export * from './restore-status-screen';
export { useCurrentShop } from './use-current-shop';
export * from './use-restore-flow';
