export * from './idle-summary-updates';
export * from './summary-gate';
