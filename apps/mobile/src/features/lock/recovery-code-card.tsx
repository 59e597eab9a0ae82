import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner, Column, RADII, Text } from '../../ui';

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }) {
  const { t } = useTranslation('lock');
  return (
    <>
      <Column background="primaryContainer" paddingX="md" paddingY="xxl" gap="xs" style={{ borderRadius: RADII.card }}>
        <Text variant="caption" color="onPrimaryContainer" align="center">
          {t('recoveryCode')}
        </Text>
        <Text
          selectable
          maxFontSizeMultiplier={1}
          variant="headline"
          color="onPrimaryContainer"
          align="center"
          style={{ fontFamily: 'NotoSansMono-700', letterSpacing: 0 }}
        >
          {recoveryCode}
        </Text>
      </Column>
      <Banner tone="warning" icon={TriangleAlert} message={t('recoveryWarning')} />
    </>
  );
}
