export * from './sign-in-error';
export * from './sign-in-form';
export * from './sign-in-sheet';
