export * from './exceeded-limits.ts';
export * from './sync-loop.ts';
export * from './sync-state.ts';
