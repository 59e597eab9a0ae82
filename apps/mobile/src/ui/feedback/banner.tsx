import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useErrorMessage } from '../../i18n/use-error-message';
import { Icon, type IconComponent } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { MIN_TOUCH_SIZE, RADII, TONES, type Tone } from '../theme/tokens';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  message: string;
  title?: string;
  trailing?: ReactNode;
}

export function Banner({ tone, icon, title, message, trailing }: BannerProps) {
  const { background, foreground } = TONES[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      background={background}
      paddingX="md"
      style={{ gap: 10, minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.control }}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <Column flex={1} style={{ paddingVertical: 6 }}>
        {title !== undefined && (
          <Text variant="bodySmall" weight="700" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="bodySmall" weight="500" color={foreground}>
          {message}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

/** Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: Error | null | undefined }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="error" icon={CircleAlert} message={getErrorMessage(error)} /> : null;
}
