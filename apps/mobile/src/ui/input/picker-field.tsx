import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Icon, type IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { useHasLargeText } from '../theme/use-has-large-text';
import { FIELD_LABEL_COLORS, FieldFrame, useFieldBoxStyle, type FieldProps } from './field-frame';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  onPress: () => void;
  icon?: IconComponent | null;
  isDisabled?: boolean;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  label,
  valueText,
  onPress,
  icon = ChevronDown,
  isDisabled,
  ...frameProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const state = frameProps.errorMessage === undefined ? 'normal' : 'invalid';
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={onPress}
        disabled={isDisabled}
        feedback="fade"
        style={useFieldBoxStyle(state)}
      >
        <Column flex={1} style={{ paddingVertical: 6 }}>
          <Text variant="caption" color={FIELD_LABEL_COLORS[state]} numberOfLines={1}>
            {label}
          </Text>
          <Text
            variant="bodyLarge"
            weight={valueText ? '500' : '400'}
            color={valueText ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={useHasLargeText() ? 2 : 1}
          >
            {valueText ?? t('choose')}
          </Text>
        </Column>
        {icon && <Icon icon={icon} color="onSurfaceVariant" />}
      </Touchable>
    </FieldFrame>
  );
}
