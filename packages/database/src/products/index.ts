export * from './count-products.ts';
export * from './get-products.ts';
export * from './list-products.ts';
export * from './save-product.ts';
export * from './set-gst-rates.ts';
export * from './update-mrp.ts';
