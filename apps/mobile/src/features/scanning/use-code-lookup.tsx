import { findProductsByCode } from '@pos/database';
import { formatItemName, formatRupees, type StockedProduct } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceContext } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { OptionSheet, useSnackbar } from '../../ui';

export interface CodeLookupOptions {
  onProduct: (product: StockedProduct) => void;
  onUnknownCode: (code: string) => void;
}

/** Finds the product of a barcode or SKU. Render `choiceSheet`, which asks when several products have the code. */
export function useCodeLookup({ onProduct, onUnknownCode }: CodeLookupOptions) {
  const { t } = useTranslation('scanning');
  const language = useLanguage();
  const { executor } = useDeviceContext().database;
  const { showError } = useSnackbar();
  const [candidates, setCandidates] = useState<StockedProduct[] | null>(null);

  function handleMatches(code: string, products: StockedProduct[]) {
    const [firstProduct] = products;
    if (!firstProduct) onUnknownCode(code);
    else if (products.length === 1) onProduct(firstProduct);
    else setCandidates(products);
  }

  function lookUpCode(code: string) {
    findProductsByCode(executor, code).then((products) => handleMatches(code, products), showError);
  }

  const choiceSheet = candidates && (
    <OptionSheet
      title={t('chooseProduct')}
      options={candidates.map((product) => ({
        value: product,
        label: formatItemName(product, language),
        description: product.salePricePaise === null ? undefined : formatRupees(product.salePricePaise),
      }))}
      onSelect={onProduct}
      onClose={() => setCandidates(null)}
    />
  );
  return { lookUpCode, handleMatches, choiceSheet };
}
