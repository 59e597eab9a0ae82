export * from './finalize-draft.ts';
export * from './plan-settlement.ts';
export * from './queries.ts';
export * from './resolve-draft.ts';
export * from './start-drafts.ts';
export { deleteDraft, saveDraft } from './write-drafts.ts';
