export * from './setup-screen';
export * from './welcome-screen';
