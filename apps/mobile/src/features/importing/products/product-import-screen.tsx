import { exportCatalogue, importProducts, readCatalogue, TAX_INCLUSIVE_SETTING } from '@pos/database';
import { planProductImport, type ProductChange, type ProductImportOptions, type ProductImportRow } from '@pos/domain';
import { createProductExportRows, PRODUCT_IMPORT_FORMAT, type ProductImportField } from '@pos/formats';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useShop } from '../../../data';
import { Column, SwitchRow } from '../../../ui';
import type { ImportKind } from '../import-kind';
import { ImportScreen } from '../import-screen';
import { ProductChangeRow } from './product-change-row';
import { ProductNextSteps } from './product-next-steps';

type ProductImportKind = ImportKind<{
  field: ProductImportField;
  row: ProductImportRow;
  options: ProductImportOptions;
  change: ProductChange;
}>;

/** Each option appears only when it changes the result. */
function ProductOptions({ rows, plan, options, onChange }: ComponentProps<ProductImportKind['Options']>) {
  const { t } = useTranslation(['importing', 'products']);
  const chargesGst = useShop().registration === 'regular';
  const isTaxUndecided = rows.some(
    ({ fields }) => fields.gstRateBasisPoints && !fields.mrpPaise && fields.taxInclusive === undefined,
  );
  const hasNewProducts = plan.changes.some(({ previous }) => !previous);
  const changesStock = plan.changes.some(({ previous, stockMilli }) => previous && previous.stockMilli !== stockMilli);
  return (
    <Column gap="sm" paddingX="lg">
      {chargesGst && isTaxUndecided && hasNewProducts && (
        <SwitchRow
          label={t('products.taxInclusive')}
          description={t(options.taxInclusive ? 'products.inclusiveHint' : 'products:gstRates.exclusiveHint')}
          value={options.taxInclusive}
          onChange={(taxInclusive) => onChange({ ...options, taxInclusive })}
        />
      )}
      {rows.some((row) => row.hasLowUnitPrice) && (
        <SwitchRow
          label={t('products.keepsLowUnitPrices')}
          description={t('products.keepsLowUnitPricesHint')}
          value={options.keepsLowUnitPrices ?? false}
          onChange={(keepsLowUnitPrices) => onChange({ ...options, keepsLowUnitPrices })}
        />
      )}
      {(changesStock || !options.updatesStock) && (
        <SwitchRow
          label={t('products.updatesStock')}
          description={t('products.updatesStockHint')}
          value={options.updatesStock}
          onChange={(updatesStock) => onChange({ ...options, updatesStock })}
        />
      )}
    </Column>
  );
}

export function ProductImportScreen() {
  const kind: ProductImportKind = {
    name: 'products',
    permission: 'manageProducts',
    format: PRODUCT_IMPORT_FORMAT,
    rareFields: [
      'secondaryUnit',
      'purchaseTaxInclusive',
      'tracksStock',
      'status',
      'batch',
      'variantGroup',
      'option2',
      'option3',
      'exportedStock',
      'id',
    ],
    defaultOptions: { taxInclusive: useSetting(TAX_INCLUSIVE_SETTING), updatesStock: true },
    planImport: async (executor, rows, options) => planProductImport(rows, await readCatalogue(executor), options),
    importRows: importProducts,
    async exportRows(context) {
      const { products, categories } = await exportCatalogue(context);
      return createProductExportRows(products, categories);
    },
    Options: ProductOptions,
    ChangeRow: ProductChangeRow,
    NextSteps: ProductNextSteps,
  };
  return <ImportScreen kind={kind} />;
}
