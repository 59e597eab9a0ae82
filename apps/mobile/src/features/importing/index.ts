export * from './party-import-screen';
export * from './products/product-import-screen';
