export * from './sync-loop.ts';
export * from './sync-state.ts';
