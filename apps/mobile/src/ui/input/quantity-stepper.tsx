import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../primitives/icon';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';

interface QuantityStepperProps {
  itemName: string;
  quantityText: string;
  /** Whether decreasing removes the item. */
  isAtMinimum: boolean;
  onStep: (direction: -1 | 1) => void;
  onPressQuantity: () => void;
}

export function QuantityStepper({
  itemName,
  quantityText,
  isAtMinimum,
  onStep,
  onPressQuantity,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.background} />
      <Touchable
        aria-label={t(isAtMinimum ? 'removeItem' : 'decreaseItem', { itemName })}
        hapticEffect="selection"
        feedback="fade"
        onPress={() => onStep(-1)}
        style={styles.target}
      >
        <Icon icon={isAtMinimum ? Trash : Minus} color="primary" />
      </Touchable>
      <Touchable
        aria-label={t('quantityOfItem', { itemName, quantityText })}
        feedback="fade"
        onPress={onPressQuantity}
        style={styles.target}
      >
        <Text variant="bodyLarge" isNumeric>
          {quantityText}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('increaseItem', { itemName })}
        hapticEffect="selection"
        feedback="fade"
        onPress={() => onStep(1)}
        style={styles.target}
      >
        <Icon icon={Plus} color="primary" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  target: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
