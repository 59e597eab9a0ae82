import { Icon, type IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { RADII, TONES, type Tone } from '../theme/tokens';
import { getInitials } from './get-initials';

interface ShapeProps {
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'primary', size = 40 }: ShapeProps & { name: string }) {
  const { background, foreground } = TONES[tone];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      background={background}
      style={{ width: size, height: size, borderRadius: RADII.full }}
    >
      <Text variant={size > 48 ? 'title' : 'label'} weight="600" color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}

export function IconTile({ icon, tone = 'primary', size = 40 }: ShapeProps & { icon: IconComponent }) {
  const { background, foreground } = TONES[tone];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      background={background}
      style={{ width: size, height: size, borderRadius: RADII.control }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </Column>
  );
}
