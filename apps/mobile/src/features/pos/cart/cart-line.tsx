import {
  calculateLineNetPaise,
  calculateLineTotals,
  formatPercent,
  formatQuantity,
  formatQuantityWithUnit,
  formatRupeesWithPaise,
  getQuantityStep,
  stepLineQuantity,
  type DraftLine,
  type Product,
} from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Column, MoneyText, QuantityStepper, Row, SPACING, Text, Touchable } from '../../../ui';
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
          <Row gap="sm" align="flex-start" justify="space-between">
            <ItemName item={line} />
            <MoneyText amountPaise={grossPaise} showsPaise variant="bodyStrong" />
          </Row>
          <Row gap="xs">
            <Column flex={1}>
              <Text variant="bodySmall" color="onSurfaceVariant">
                {priceText}
              </Text>
              {discountPaise > 0 && (
                <Text
                  variant="caption"
                  weight="600"
                  color="success"
                >{`${discountLabel} ${formatRupeesWithPaise(-discountPaise)}`}</Text>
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
