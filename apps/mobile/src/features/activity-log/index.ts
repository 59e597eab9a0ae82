export * from './activity-log-screen';
