export * from './remind-button';
export * from './reminders-screen';
