export * from './test-phone';
export * from './user-actions';
