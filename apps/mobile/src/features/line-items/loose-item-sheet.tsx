import {
  calculateLineTotals,
  formatQuantityWithUnit,
  formatRupees,
  getUnitLabel,
  setLineAmount,
  setLineQuantity,
  type DraftLine,
  type StockedProduct,
} from '@pos/domain';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import {
  BottomSheet,
  Button,
  Column,
  FittedText,
  Keypad,
  OptionTile,
  Row,
  SegmentedControl,
  Text,
  useKeypadFields,
} from '../../ui';
import { LineThumbnail, useUnitPriceText } from './line-display';

const AMOUNT_PRESETS_PAISE = [20_00, 50_00, 100_00, 200_00];
const LARGE_UNIT_PRESETS_MILLI = [250, 500, 1000, 2000];
const SMALL_UNIT_PRESETS_MILLI = [10_000, 50_000, 100_000, 250_000];

interface LooseItemSheetProps {
  line: DraftLine;
  product: StockedProduct;
  onSave: (line: DraftLine) => void;
  onClose: () => void;
}

/** Takes the quantity of a loose product, or the rupee amount that the customer asked for. */
export function LooseItemSheet({ line, product, onSave, onClose }: LooseItemSheetProps) {
  const { t } = useTranslation('lineItems');
  const language = useLanguage();
  const priceText = useUnitPriceText(line);
  const keypad = useKeypadFields({ quantity: { kind: 'quantity' }, amount: { kind: 'price' } }, 'quantity');
  const { activeField } = keypad;
  const isByAmount = activeField === 'amount';
  const enteredValue = keypad.getValue(activeField);

  const editedLine =
    isByAmount && enteredValue > 0 ? setLineAmount(line, enteredValue) : setLineQuantity(line, enteredValue);
  const { totalPaise } = calculateLineTotals(editedLine, true);
  const formatLineQuantity = (quantityMilli: number) => formatQuantityWithUnit(quantityMilli, line.unit, language);
  const quantityText = formatLineQuantity(editedLine.quantityMilli);
  const isWeighed = line.unit === 'kilogram' || line.unit === 'gram';
  const quantityPresets =
    line.unit === 'gram' || line.unit === 'millilitre' ? SMALL_UNIT_PRESETS_MILLI : LARGE_UNIT_PRESETS_MILLI;
  const stockText =
    product.stockMilli === null
      ? ''
      : ` · ${t('inStock', { quantityText: formatQuantityWithUnit(product.stockMilli, product.unit, language) })}`;

  return (
    <BottomSheet
      title={line.name}
      subtitle={priceText + stockText}
      leading={<LineThumbnail line={line} product={product} />}
      onClose={onClose}
      footer={
        <Button
          label={t('addLine', { quantityText, totalPaise })}
          isDisabled={enteredValue === 0}
          onPress={() => onSave(editedLine)}
        />
      }
    >
      <SegmentedControl
        label={t('quantity')}
        options={[
          { value: 'quantity', label: t(isWeighed ? 'byWeight' : 'byQuantity'), icon: Weight },
          { value: 'amount', label: t('byAmount'), icon: IndianRupee },
        ]}
        value={activeField}
        onChange={keypad.selectField}
      />
      <Row aria-live="polite" gap="md" paddingX="xs" paddingY="sm">
        <Column flex={1}>
          <FittedText variant="display">
            {isByAmount
              ? keypad.getText('amount')
              : `${keypad.getText('quantity')} ${getUnitLabel(line.unit, language)}`}
          </FittedText>
        </Column>
        <Text variant="titleLarge" isNumeric>{`= ${isByAmount ? quantityText : formatRupees(totalPaise)}`}</Text>
      </Row>
      <Row gap="sm">
        {(isByAmount ? AMOUNT_PRESETS_PAISE : quantityPresets).map((preset) => (
          <OptionTile
            key={preset}
            label={isByAmount ? formatRupees(preset) : formatLineQuantity(preset)}
            isSelected={preset === enteredValue}
            onPress={() => keypad.setValue(activeField, preset)}
          />
        ))}
      </Row>
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}
