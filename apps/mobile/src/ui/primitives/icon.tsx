import type { LucideIcon } from 'lucide-react-native';
import { useColors } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'onSurface' }: IconProps) {
  return <Glyph size={size} color={useColors()[color]} style={{ flexShrink: 0 }} aria-hidden />;
}
