import { Column, getProductPalette, PackArtwork, RADII, useColorSchemeName, type PackItem } from '../../ui';

export function ProductThumbnail({ product, size = 48 }: { product: PackItem; size?: number }) {
  const backgroundColor = getProductPalette(product.id).container[useColorSchemeName()];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADII.control, backgroundColor }}
    >
      <PackArtwork item={product} size={size * 0.84} />
    </Column>
  );
}
