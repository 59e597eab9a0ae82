import { createModulePath, encodeQrCode } from '@pos/formats';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { PRINT_COLORS } from '../theme/tokens';

const QUIET_ZONE_MODULE_COUNT = 4;

export function QrCode({ content, size, label }: { content: string; size: number; label: string }) {
  const modules = encodeQrCode(content);
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const extent = modules.length + 2 * QUIET_ZONE_MODULE_COUNT;
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center', backgroundColor: PRINT_COLORS.paper }}>
      <Svg width={size} height={size} viewBox={`${origin} ${origin} ${extent} ${extent}`}>
        <Path d={createModulePath(modules)} fill={PRINT_COLORS.ink} />
      </Svg>
    </View>
  );
}
