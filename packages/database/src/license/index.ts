export * from './license-cache.ts';
export * from './redeem-voucher.ts';
export { refreshLicense } from './refresh-license.ts';
