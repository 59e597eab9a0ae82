export * from './cart/cart-prompts';
export { CartProvider } from './cart/cart-provider';
export * from './cart/cart-screen';
export * from './cart/insufficient-stock-sheet';
export * from './cart/new-cart-product-screen';
export * from './cart/price-above-mrp-sheet';
export * from './catalogue/pos-screen';
export * from './scan/scan-screen';
