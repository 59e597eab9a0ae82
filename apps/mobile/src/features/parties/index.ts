export * from './parties-screen';
export * from './party-picker-sheet';
