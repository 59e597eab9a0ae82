export * from './cloud-actions';
export * from './test-phone';
export * from './user-actions';
