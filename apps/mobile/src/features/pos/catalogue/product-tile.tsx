import {
  formatItemName,
  formatPackSize,
  formatQuantity,
  formatQuantityWithUnit,
  formatRupees,
  getListPrice,
  getStockStatus,
  getUnitLabel,
  sumProductQuantity,
  type StockedProduct,
} from '@pos/domain';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import {
  Column,
  createStyles,
  getProductPalette,
  Icon,
  PackArtwork,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
  useColorSchemeName,
} from '../../../ui';
import { ProductPhoto } from '../../products';
import { useCart } from '../cart/cart-provider';
import { TilePrice } from './tile-price';

export function ProductTile({
  product,
  onPress,
}: {
  product: StockedProduct;
  onPress: (product: StockedProduct) => void;
}) {
  const { t } = useTranslation(['pos', 'products']);
  const language = useLanguage();
  const styles = useStyles();
  const backgroundColor = getProductPalette(product.id).container[useColorSchemeName()];
  // Each tile subscribes to its own quantity, so adding a product renders one tile.
  const quantityMilli = useCart((state) => sumProductQuantity(state.cart.lines, product.id));
  const isWholesale = useCart((state) => state.pricing.isWholesale);
  const salePricePaise = getListPrice(product, { isWholesale, isBulk: false });
  const { isLoose, packSize, stockMilli, unit } = product;
  const isInCart = quantityMilli > 0;
  const stockStatus = getStockStatus(product);
  const priceText = salePricePaise === null ? t('products:noPrice') : formatRupees(salePricePaise);
  const addedText = t('quantityAdded', { quantityText: formatQuantityWithUnit(quantityMilli, unit, language) });

  return (
    <Touchable
      aria-label={`${formatItemName(product, language)}, ${priceText}`}
      aria-valuetext={isInCart ? addedText : undefined}
      accessibilityHint={t('addHint')}
      onPress={() => onPress(product)}
      style={styles.tile}
    >
      <View style={[styles.artwork, { backgroundColor }]}>
        <PackArtwork item={product} size={66} />
        <ProductPhoto image={product.images[0]} />
      </View>
      <Column justify="space-between" style={styles.details}>
        <Column>
          <Text variant="bodySmall" weight="600" numberOfLines={3} style={styles.name}>
            {product.name}
          </Text>
          {packSize && (
            <Text variant="bodySmall" color="onSurfaceVariant" style={styles.name}>
              {formatPackSize(packSize, language)}
            </Text>
          )}
          {isLoose && (
            <Text
              variant="bodySmall"
              weight={isInCart ? '600' : '400'}
              color={isInCart ? 'primary' : 'onSurfaceVariant'}
              numberOfLines={1}
              style={styles.name}
            >
              {isInCart ? addedText : t('products:loose')}
            </Text>
          )}
        </Column>
        <Row align="baseline" justify="space-between" style={styles.priceRow}>
          <TilePrice
            text={priceText}
            suffix={isLoose && salePricePaise !== null ? `/${getUnitLabel(unit, language)}` : ''}
          />
          {(stockStatus === 'low' || stockStatus === 'outOfStock') && (
            <Text variant="caption" weight="600" color={stockStatus === 'low' ? 'warning' : 'error'}>
              {t('stockLeft', { stockMilli })}
            </Text>
          )}
        </Row>
      </Column>
      <View style={[StyleSheet.absoluteFill, styles.outline, isInCart && styles.selectedOutline]} />
      {isInCart && (
        <Row background="primary" justify="center" style={styles.quantityBadge}>
          {isLoose ? (
            <Icon icon={Check} size={16} color="onPrimary" />
          ) : (
            <Text variant="label" weight="700" color="onPrimary" isNumeric>
              {formatQuantity(quantityMilli)}
            </Text>
          )}
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 136,
    margin: SPACING.xs,
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  artwork: { height: 70, paddingTop: 6, alignItems: 'center', overflow: 'hidden' },
  details: { flexGrow: 1, paddingTop: 6, paddingBottom: SPACING.xs, paddingLeft: 9, paddingRight: SPACING.xs },
  name: { marginTop: -1 },
  outline: { borderRadius: RADII.control, borderWidth: 1, borderColor: colors.outlineVariant },
  selectedOutline: { borderWidth: 2, borderColor: colors.primary },
  priceRow: { flexWrap: 'wrap', paddingRight: SPACING.xs },
  quantityBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 28,
    minHeight: 26,
    paddingHorizontal: 7,
    borderBottomLeftRadius: RADII.control,
  },
}));
