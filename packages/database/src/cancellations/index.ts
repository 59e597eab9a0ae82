export * from './cancel-document.ts';
export * from './cancel-payment.ts';
