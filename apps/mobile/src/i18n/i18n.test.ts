import { i18n } from './i18n';

test('a plural count has Indian digit grouping', () => {
  expect(i18n.t('products:productCount', { count: 120_000 })).toBe('1,20,000 products');
});

test('a value whose name ends in "Count" has Indian digit grouping', () => {
  expect(i18n.t('products:lowStockFilter', { lowStockCount: 1200 })).toBe('Low stock · 1,200');
});

test('a number that identifies something is not grouped', () => {
  expect(i18n.t('importing:review.location', { rowNumber: 12_000, columnName: 'MRP' })).toBe('Row 12000 · MRP');
});
