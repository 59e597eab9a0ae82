import {
  calculateLineNetPaise,
  calculateLineTotals,
  formatPercent,
  formatQuantity,
  formatQuantityWithUnit,
  getQuantityStep,
  stepLineQuantity,
  type DraftLine,
  type Product,
} from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { Column, MoneyText, QuantityStepper, Row, SPACING, Text, Touchable, useHasLargeText } from '../../../ui';
import { LineThumbnail, useUnitPriceText } from '../../line-items';
import { ItemName } from '../../products';
import { useCartActions } from './use-cart-actions';

export function CartLine({
  line,
  product,
  onEdit,
}: {
  line: DraftLine;
  product: Product | undefined;
  onEdit: () => void;
}) {
  const { t } = useTranslation('lineItems');
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { changeLines } = useCartActions();
  const priceText = useUnitPriceText(line);
  const { grossPaise } = calculateLineTotals(line, true);
  const discountPaise = grossPaise - calculateLineNetPaise(line);
  const discountLabel =
    line.discountBasisPoints > 0
      ? t('percentOff', { percentText: formatPercent(line.discountBasisPoints) })
      : t('discount');

  return (
    <Touchable accessible={false} role="none" feedback="fade" onPress={onEdit}>
      <Row gap="md" paddingX="lg" background="surface" style={{ paddingTop: SPACING.md, paddingBottom: SPACING.sm }}>
        <LineThumbnail line={line} product={product} />
        <Column flex={1}>
          <Row align="flex-start" justify="flex-end" style={styles.wrappingRow}>
            <Column style={styles.name}>
              <ItemName item={line} />
            </Column>
            <MoneyText amountPaise={grossPaise} showsPaise variant="bodyStrong" />
          </Row>
          <Row justify="flex-end" style={styles.wrappingRow}>
            <Column style={[styles.price, hasLargeText && styles.largePrice]}>
              <Text variant="bodySmall" color="onSurfaceVariant">
                {priceText}
              </Text>
              {discountPaise > 0 && (
                <Row style={styles.wrappingRow}>
                  <Text variant="caption" weight="600" color="success">
                    {discountLabel}
                  </Text>
                  <MoneyText
                    amountPaise={-discountPaise}
                    showsPaise
                    variant="caption"
                    weight="600"
                    color="success"
                    isNumeric={false}
                  />
                </Row>
              )}
            </Column>
            <QuantityStepper
              itemName={line.name}
              quantityText={
                line.isLoose
                  ? formatQuantityWithUnit(line.quantityMilli, line.unit, language)
                  : formatQuantity(line.quantityMilli)
              }
              isAtMinimum={line.quantityMilli <= getQuantityStep(line)}
              onStep={(direction) => changeLines((lines) => stepLineQuantity(lines, line.id, direction))}
              onPressQuantity={onEdit}
            />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

// An amount or a stepper that would squeeze the text beside it below `flexBasis` moves to its own line.
const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap', columnGap: SPACING.xs },
  name: { flexGrow: 1, flexBasis: 120 },
  price: { flexGrow: 1, flexBasis: 56 },
  largePrice: { flexBasis: 96 },
});
