export * from './approval-prompt';
export * from './lock-gate';
export * from './permission-gate';
export * from './recovery-code-card';
