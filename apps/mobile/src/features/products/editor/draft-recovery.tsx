import { findProducts, PRODUCT_DRAFT_SETTING } from '@pos/database';
import { DEFAULT_PRODUCT_FIELDS } from '@pos/domain';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useSetting } from '../../../data';
import { QueryScreen } from '../../../ui';
import { PermissionGate } from '../../lock';
import { ProductEditor } from './product-editor';

/** Reopens the product editor when Android ended the app while its camera was open. Mount it once, at start. */
export function ProductDraftRecovery() {
  const [hadDraftAtStart] = useState(useSetting(PRODUCT_DRAFT_SETTING) !== null);
  useEffect(() => {
    if (hadDraftAtStart) router.navigate('/product/recovered');
  }, [hadDraftAtStart]);
  return null;
}

export function RecoveredProductScreen() {
  const { t } = useTranslation('products');
  // The editor clears the setting once it has the photo.
  const [draft] = useState(useSetting(PRODUCT_DRAFT_SETTING));
  const productIds = draft ? [draft.productId] : [];
  const query = useDatabaseQuery(['products', 'recovered', productIds], (executor) =>
    findProducts(executor, productIds),
  );
  if (!draft) return <Redirect href="/" />;

  const newProduct = { ...DEFAULT_PRODUCT_FIELDS, id: draft.productId, name: '', stockMilli: null };
  return (
    <QueryScreen title={t('editor.editTitle')} query={query}>
      {([product]) =>
        product ? (
          <PermissionGate permission="manageProducts" screenTitle={t('editor.editTitle')}>
            <ProductEditor status="active" product={product} recoveredValues={draft.values} />
          </PermissionGate>
        ) : (
          <ProductEditor status="new" product={newProduct} recoveredValues={draft.values} />
        )
      }
    </QueryScreen>
  );
}
