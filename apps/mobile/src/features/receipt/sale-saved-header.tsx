import { summarizeCheckout, type BusinessDocument } from '@pos/domain';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Column, createStyles, DURATION_MS, Icon, MoneyText, RADII, Row, Text } from '../../ui';

const EMPTY_SUMMARY = { payments: [], creditPaise: 0, advanceUsedPaise: 0, changePaise: 0 };

/** `invoice` is undefined until it has loaded. */
export function SaleSavedHeader({ invoice }: { invoice: BusinessDocument | undefined }) {
  const { t } = useTranslation('receipt');
  const styles = useStyles();
  const { payments, creditPaise, advanceUsedPaise, changePaise } = invoice ? summarizeCheckout(invoice) : EMPTY_SUMMARY;
  const descriptions: string[] = payments.map(({ mode, amountPaise }) => t(`paid.${mode}`, { amountPaise }));
  if (advanceUsedPaise > 0) descriptions.push(t('fromAdvance', { amountPaise: advanceUsedPaise }));
  if (creditPaise > 0) descriptions.push(t('onCredit', { amountPaise: creditPaise }));

  return (
    <Row role="alert" gap="md" paddingX="lg" paddingY="sm" style={styles.header}>
      <Animated.View entering={ZoomIn.duration(DURATION_MS.success)} style={styles.checkCircle}>
        <Icon icon={Check} size={24} color="success" />
      </Animated.View>
      <Column flex={1}>
        <Text role="heading" variant="title" color="onSuccess">
          {t('saleSaved')}
        </Text>
        <Text variant="bodySmall" color="onSuccess">
          {descriptions.join(' · ')}
        </Text>
      </Column>
      {changePaise > 0 && (
        <Column accessible align="flex-end">
          <Text variant="caption" color="onSuccess">
            {t('changeToReturn')}
          </Text>
          <MoneyText amountPaise={changePaise} variant="headline" color="onSuccess" />
        </Column>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: { minHeight: 72 },
  checkCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.successContainer,
  },
}));
