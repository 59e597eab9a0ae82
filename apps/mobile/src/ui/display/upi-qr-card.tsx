import { createUpiLink, formatRupees, type UpiPaymentRequest } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Awning } from '../artwork/awning';
import { FittedText } from '../primitives/fitted-text';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { ColorSchemeContext } from '../theme/theme';
import { COLORS, RADII } from '../theme/tokens';
import { useHasLargeText } from '../theme/use-has-large-text';
import { useIsShortScreen } from '../theme/use-is-short-screen';
import { QrCode } from './qr-code';

const MAX_QR_SIZE = 272;
const QR_SIZE_PER_SCREEN_HEIGHT = { regular: 0.34, compact: 0.29 };

/** The card that the customer scans. It stays light in the dark scheme. */
export function UpiQrCard(request: UpiPaymentRequest) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isCompact = useHasLargeText() || isShortScreen;
  const qrSize = Math.min(
    MAX_QR_SIZE,
    Math.round(useSafeAreaFrame().height * QR_SIZE_PER_SCREEN_HEIGHT[isCompact ? 'compact' : 'regular']),
  );

  return (
    <ColorSchemeContext value="light">
      <Column background="surface" style={styles.card}>
        <View style={{ height: isCompact ? 24 : 40 }}>
          <Awning stripeCount={9} stripeColors={[COLORS.dark.primary, COLORS.light.primaryContainer]} />
        </View>
        <Column paddingX="sm" paddingY={isCompact ? 'sm' : 'lg'}>
          <Text variant="bodyLarge" align="center" numberOfLines={2}>
            {request.payeeName}
          </Text>
          <FittedText variant={isCompact ? 'headline' : 'display'} align="center">
            {formatRupees(request.amountPaise)}
          </FittedText>
          <QrCode content={createUpiLink(request)} size={qrSize} label={t('upiQrCode')} />
          <Text variant="label" align="center">
            {t('scanWithUpiApp')}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" align="center">
            {request.upiId}
          </Text>
        </Column>
      </Column>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 312, alignSelf: 'center', borderRadius: RADII.sheet, overflow: 'hidden' },
});
