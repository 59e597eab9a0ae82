import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import type { ColorName } from '../theme/tokens';

export interface ListRowProps {
  /** Text, or nested `Text` elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Muted text before `trailing`, such as a setting's value. */
  valueText?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  icon,
  leading,
  valueText,
  trailing,
  hasChevron,
  isSelected,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap="md" paddingX="lg" paddingY="sm" style={{ minHeight: subtitle ? 64 : 50 }}>
      {icon && <Icon icon={icon} color="onSurfaceVariant" />}
      {leading}
      <Column flex={1} gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="xs" style={{ maxWidth: '60%' }}>
        {valueText !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant" align="right" numberOfLines={2}>
            {valueText}
          </Text>
        )}
        {Boolean(trailing) && (
          <Column align="flex-end" gap="xxs">
            {trailing}
          </Column>
        )}
        {hasChevron && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
      </Row>
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-selected={isSelected} feedback="fade" onPress={onPress}>
      {content}
    </Touchable>
  );
}
