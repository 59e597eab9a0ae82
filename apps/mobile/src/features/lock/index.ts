export * from './approval-prompt';
export * from './gated-row';
export * from './lock-gate';
export * from './new-pin-fields';
export * from './permission-gate';
export * from './recovery-code-card';
export * from './settings/change-pin-sheet';
export * from './settings/lock-settings-screen';
export { getFirstName, useStaffName } from './staff-names';
