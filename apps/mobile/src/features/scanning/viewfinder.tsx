import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, createStyles, RADII, Text } from '../../ui';

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function Viewfinder() {
  const { t } = useTranslation('scanning');
  const styles = useStyles();
  return (
    <>
      <Column background="scrim" paddingX="md" paddingY="xs" style={styles.hint}>
        <Text align="center">{t('hint')}</Text>
      </Column>
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  hint: { alignSelf: 'center', borderRadius: RADII.full },
  frame: { flex: 1, maxHeight: 164 },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.card,
    borderColor: colors.success,
  },
}));
