import type { ImageReference } from '@pos/domain';
import { Column, getProductPalette, PackArtwork, RADII, useColorSchemeName, type PackItem } from '../../ui';
import { ProductPhoto } from './product-photo';

export function ProductThumbnail({
  product,
  size = 48,
}: {
  product: PackItem & { images?: ImageReference[] };
  size?: number;
}) {
  const backgroundColor = getProductPalette(product.id).container[useColorSchemeName()];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADII.control, overflow: 'hidden', backgroundColor }}
    >
      <PackArtwork item={product} size={size * 0.84} />
      <ProductPhoto image={product.images?.[0]} />
    </Column>
  );
}
