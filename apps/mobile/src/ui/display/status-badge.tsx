import { Icon, type IconComponent } from '../primitives/icon';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { RADII, TONES, type Tone } from '../theme/tokens';

export function StatusBadge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconComponent }) {
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" background={background} style={{ minHeight: 22, paddingHorizontal: 7, borderRadius: RADII.badge }}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="600" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}
