import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { useIsShortScreen } from '../theme/use-is-short-screen';

export const BACKSPACE_KEY = 'backspace';
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface KeyProps {
  label: string;
  /** Drawn in place of `label`. */
  icon?: IconComponent;
  onPress: () => void;
}

interface KeypadProps {
  /** Receives a digit, "." or `BACKSPACE_KEY`. */
  onKeyPress: (key: string) => void;
  /** Replaces the decimal point; null leaves its position empty. */
  cornerKey?: KeyProps | null;
  keyHeight?: number;
}

function Key({ label, icon, onPress }: KeyProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      hapticEffect="selection"
      hitSlop={3}
      onPress={onPress}
      style={[styles.cell, styles.key]}
    >
      {icon ? (
        <Icon icon={icon} size={24} />
      ) : (
        <Text variant="titleLarge" weight="600">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function Keypad({ onKeyPress, cornerKey, keyHeight }: KeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const defaultKeyHeight = useIsShortScreen() ? 44 : MIN_TOUCH_SIZE;
  const rowStyle = [styles.row, { height: keyHeight ?? defaultKeyHeight }];
  const renderKey = (key: string) => <Key key={key} label={key} onPress={() => onKeyPress(key)} />;
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {cornerKey === undefined && renderKey('.')}
        {cornerKey === null && <View style={styles.cell} />}
        {cornerKey && <Key {...cornerKey} />}
        {renderKey('0')}
        <Key label={t('deleteDigit')} icon={Delete} onPress={() => onKeyPress(BACKSPACE_KEY)} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  keypad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));
