export * from './queries.ts';
export * from './set-negative-stock-allowed.ts';
export * from './set-up-shop.ts';
export * from './update-shop-profile.ts';
