export * from './documents-screen';
