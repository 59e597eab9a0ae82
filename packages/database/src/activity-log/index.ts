export * from './list-activities.ts';
export { ACTIVITY_KINDS, type ActivityKind } from './tables.ts';
