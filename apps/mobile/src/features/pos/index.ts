export * from './cart/cart-prompts';
export { CartProvider } from './cart/cart-provider';
export * from './cart/cart-screen';
export * from './cart/new-cart-product-screen';
export * from './cart/problem-sheets';
export * from './catalogue/pos-screen';
export * from './scan/scan-screen';
