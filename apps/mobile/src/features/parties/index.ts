export * from './editor/party-screens';
export * from './ledger/ledger-screen';
export * from './list/collect-screen';
export * from './list/parties-screen';
export * from './party-picker-sheet';
