export * from './close-history-screen';
export * from './day-close-screen';
export * from './saved-close-screen';
