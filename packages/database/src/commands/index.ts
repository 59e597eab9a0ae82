export type * from './command-context.ts';
export * from './record-writer.ts';
export * from './run-command.ts';
