export * from './daily-summary-bar';
export * from './today-screen';
