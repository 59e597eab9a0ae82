export * from './phone.ts';
export * from './upi.ts';
