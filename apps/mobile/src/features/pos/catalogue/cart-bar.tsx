import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, createStyles, Icon, RADII, SPACING, Text, Touchable } from '../../../ui';
import { useCart } from '../cart/cart-provider';
import { usePayment } from '../payment/use-payment';

const openScanner = () => router.navigate('/scan');

/** An empty catalogue has its own buttons, so the bar then appears only with a bill. */
export function CartBar({ isCatalogueEmpty }: { isCatalogueEmpty: boolean }) {
  const { t } = useTranslation(['pos', 'common', 'scanning']);
  const styles = useStyles();
  const lineCount = useCart((state) => state.cart.lines.length);
  const { payButton, checkoutSheet } = usePayment('push');
  return (
    <>
      {lineCount === 0 && !isCatalogueEmpty && (
        <ActionBar>
          <Button flex={1} variant="tonal" icon={ScanBarcode} label={t('scanning:scan')} onPress={openScanner} />
        </ActionBar>
      )}
      {lineCount > 0 && (
        <ActionBar>
          <Touchable
            aria-label={t('scanning:scan')}
            onPress={openScanner}
            style={[styles.tonalButton, styles.scanButton]}
          >
            <Icon icon={ScanBarcode} size={22} color="onPrimaryContainer" />
            <Text variant="caption" weight="600" color="onPrimaryContainer">
              {t('scanning:scan')}
            </Text>
          </Touchable>
          <Touchable aria-label={t('viewBill')} onPress={() => router.navigate('/cart')} style={styles.tonalButton}>
            <Text variant="caption" color="onPrimaryContainer">
              {t('common:itemCount', { count: lineCount })}
            </Text>
            <Text variant="bodyLarge" color="onPrimaryContainer">
              {t('viewBill')}
            </Text>
          </Touchable>
          {payButton}
        </ActionBar>
      )}
      {checkoutSheet}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tonalButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  scanButton: { minWidth: 56, alignItems: 'center' },
}));
