import { TAX_INCLUSIVE_SETTING } from '@pos/database';
import { DEFAULT_PRODUCT_FIELDS, type Product } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useNewId, useSetting } from '../../../data';
import { QueryScreen } from '../../../ui';
import { PermissionGate } from '../../lock';
import { useProduct } from '../product-queries';
import { ProductEditor } from './product-editor';

interface NewProductScreenProps {
  name?: string;
  barcode?: string;
  onSaved?: (product: Product) => void;
}

/** Open to every role, so that an unknown item does not stop a sale. Saving asks for approval. */
export function NewProductScreen({ name = '', barcode, onSaved }: NewProductScreenProps) {
  const id = useNewId();
  const taxInclusive = useSetting(TAX_INCLUSIVE_SETTING);
  const product = { ...DEFAULT_PRODUCT_FIELDS, id, name, barcode: barcode ?? null, taxInclusive, stockMilli: null };
  return <ProductEditor status="new" product={product} onSaved={onSaved} />;
}

export function EditProductScreen({ productId }: { productId: string }) {
  const { t } = useTranslation('products');
  const title = t('editor.editTitle');
  const query = useProduct(productId);
  return (
    <PermissionGate permission="manageProducts" screenTitle={title}>
      <QueryScreen title={title} navigation="close" query={query}>
        {(product) => <ProductEditor status={product.archived ? 'archived' : 'active'} product={product} />}
      </QueryScreen>
    </PermissionGate>
  );
}
