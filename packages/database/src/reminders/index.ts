export * from './overdue-customers.ts';
export * from './record-reminder.ts';
export * from './reminder-dues.ts';
