import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../lib/navigate-back';
import { IconButton, type IconButtonProps } from '../input/icon-button';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useIsNarrowScreen } from '../theme/use-is-narrow-screen';
import { HeaderColorContext } from './screen';

const FOREGROUNDS = {
  surface: { title: 'onSurface', subtitle: 'onSurfaceVariant' },
  header: { title: 'onHeader', subtitle: 'onHeaderVariant' },
  success: { title: 'onSuccess', subtitle: 'onSuccess' },
} as const;

interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Use `close` on a form, and `none` on a tab's root screen. */
  navigation?: 'back' | 'close' | 'none';
  onNavigate?: () => void;
  actions?: IconButtonProps[];
  /** An `IconButton` together with its sheets, drawn after `actions`. */
  menu?: ReactNode;
  trailing?: ReactNode;
}

export function AppBar({
  title,
  subtitle,
  navigation = 'back',
  onNavigate = navigateBack,
  actions = [],
  menu,
  trailing,
}: AppBarProps) {
  const { t } = useTranslation();
  const colors = FOREGROUNDS[use(HeaderColorContext)];
  const subtitleLineCount = useIsNarrowScreen() ? 2 : 1;
  const isRoot = navigation === 'none';
  return (
    <Row padding="xs" style={{ minHeight: 56 }}>
      {!isRoot && (
        <IconButton
          icon={navigation === 'back' ? ArrowLeft : X}
          label={t(navigation)}
          color={colors.title}
          onPress={onNavigate}
        />
      )}
      <Column flex={1} paddingX={isRoot ? 'md' : 'xs'}>
        <Text role="heading" variant={isRoot ? 'titleLarge' : 'title'} color={colors.title} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={colors.subtitle} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions.map((action) => (
        <IconButton key={action.label} color={colors.title} {...action} />
      ))}
      {menu}
      {Boolean(trailing) && <Row paddingX="sm">{trailing}</Row>}
    </Row>
  );
}
