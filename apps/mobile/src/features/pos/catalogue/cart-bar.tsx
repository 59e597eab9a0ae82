import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionBar, createStyles, RADII, SPACING, Text, Touchable } from '../../../ui';
import { useCart } from '../cart/cart-provider';
import { usePayment } from '../payment/use-payment';

export function CartBar() {
  const { t } = useTranslation(['pos', 'common']);
  const styles = useStyles();
  const lineCount = useCart((state) => state.cart.lines.length);
  const { payButton, paymentSheet } = usePayment('push');
  return (
    <>
      {lineCount > 0 && (
        <ActionBar>
          <Touchable aria-label={t('viewBill')} onPress={() => router.navigate('/cart')} style={styles.viewButton}>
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
      {paymentSheet}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  viewButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
}));
