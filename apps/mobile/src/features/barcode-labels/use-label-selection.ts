import { findProducts, LABEL_PAPER_SETTING, PAPER_WIDTH_SETTING } from '@pos/database';
import type { StockedProduct } from '@pos/domain';
import { createProductLabel, doesBarcodeFitRoll, doesBarcodeFitSheet, type ProductLabel } from '@pos/formats';
import { useState } from 'react';
import { useDatabaseQuery, useSetting, useShop } from '../../data';
import { useBillLanguage } from '../sharing';

export const MAX_LABEL_COUNT = 2000;

export interface LabelItem {
  product: StockedProduct;
  copyCount: number;
  /** Null until the product has a barcode. */
  label: ProductLabel | null;
  isTooLong: boolean;
}

/** Holds the chosen products and their label counts. */
export function useLabelSelection(initialProductId: string | undefined) {
  const { registration } = useShop();
  const language = useBillLanguage();
  const paper = useSetting(LABEL_PAPER_SETTING);
  const paperWidth = useSetting(PAPER_WIDTH_SETTING);
  const [copyCounts, setCopyCounts] = useState(new Map(initialProductId ? [[initialProductId, 1]] : []));
  const productIds = [...copyCounts.keys()];
  const query = useDatabaseQuery(['products', 'labels', productIds], (executor) => findProducts(executor, productIds), {
    keepsPreviousData: true,
  });

  function createItem(product: StockedProduct): LabelItem {
    const { id, barcode } = product;
    const copyCount = copyCounts.get(id) ?? 0;
    if (!barcode) return { product, copyCount, label: null, isTooLong: false };
    const label = createProductLabel({ ...product, barcode }, registration, language);
    const doesFit = paper === 'roll' ? doesBarcodeFitRoll(barcode, paperWidth) : doesBarcodeFitSheet(barcode, paper);
    return { product, copyCount, label, isTooLong: !doesFit };
  }

  /** Zero removes the product. */
  function setCopyCount(productId: string, copyCount: number) {
    setCopyCounts((counts) => new Map([...new Map(counts).set(productId, copyCount)].filter(([, count]) => count > 0)));
  }

  const items = (query.data ?? []).filter((product) => copyCounts.has(product.id)).map(createItem);
  return { query, productIds, items, setCopyCount };
}
