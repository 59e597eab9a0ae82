export * from './get-parties.ts';
export * from './list-parties.ts';
export * from './save-party.ts';
