import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { SPACING, type ColorName, type SpacingName } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  paddingX?: SpacingName;
  paddingY?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  background?: ColorName;
}

export function Column({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  flex,
  background,
  style,
  ...props
}: LayoutProps) {
  const colors = useColors();
  const layoutStyle: ViewStyle = {
    gap: gap && SPACING[gap],
    paddingHorizontal: paddingX && SPACING[paddingX],
    paddingVertical: paddingY && SPACING[paddingY],
    alignItems: align,
    justifyContent: justify,
    flex,
    backgroundColor: background && colors[background],
  };
  return <View style={[layoutStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

export function Divider({
  color = 'outlineVariant',
  inset = 'none',
  isVertical,
}: {
  color?: ColorName;
  inset?: SpacingName;
  isVertical?: boolean;
}) {
  const size: ViewStyle = isVertical
    ? { width: 1, marginVertical: SPACING[inset] }
    : { height: 1, marginLeft: SPACING[inset] };
  return <View style={[size, { alignSelf: 'stretch', backgroundColor: useColors()[color] }]} />;
}
