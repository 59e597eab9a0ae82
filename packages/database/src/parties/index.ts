export * from './get-parties.ts';
export * from './last-payments.ts';
export * from './list-accounts.ts';
export * from './list-parties.ts';
export * from './party-totals.ts';
export * from './save-party.ts';
export * from './set-party-archived.ts';
export * from './sort-accounts.ts';
