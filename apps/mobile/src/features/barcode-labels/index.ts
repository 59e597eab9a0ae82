export * from './labels-screen';
