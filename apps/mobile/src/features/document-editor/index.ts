export { LowStockOrderScreen, SavedDraftScreen } from './draft/draft-screens';
export * from './new-document-screen';
