export { planAdvanceRefund, planBillRefund, sumAmounts } from './plan-refund.ts';
export * from './record-payment.ts';
