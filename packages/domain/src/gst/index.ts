export * from './calculate-document-totals.ts';
export * from './gstin.ts';
export * from './place-of-supply.ts';
export * from './rates.ts';
export * from './states.ts';
