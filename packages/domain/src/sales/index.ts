export * from './cart.ts';
export * from './cash-suggestions.ts';
export * from './checkout-summary.ts';
export * from './draft-totals.ts';
export * from './line-units.ts';
export * from './payment-plan.ts';
export * from './sale-limits.ts';
export * from './sale-lines.ts';
