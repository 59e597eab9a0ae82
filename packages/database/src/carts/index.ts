export { findActiveCart, listSuspendedCarts, type SuspendedCart } from './queries.ts';
export * from './resolve-cart.ts';
export { deleteSuspendedCart, resumeCart, saveActiveCart, suspendCart } from './write-carts.ts';
