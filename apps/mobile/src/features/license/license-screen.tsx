import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppBar,
  Card,
  Column,
  FormScreen,
  Icon,
  IconTile,
  Row,
  SectionTitle,
  SPACING,
  Text,
} from '../../ui';
import { useLicenseSummary } from './use-license-summary';
import { useVoucherForm } from './use-voucher-form';

const UNLICENSED_FEATURES = ['viewing', 'collections', 'exports'] as const;

export function LicenseScreen() {
  const { t } = useTranslation('license');
  const { isTrial, statusText, remainingText, validityText } = useLicenseSummary();
  const { fields, redeemButton, signInSheet } = useVoucherForm();

  const header = (
    <>
      <AppBar title={t('title')} />
      <Row gap="md" paddingX="lg" style={{ paddingBottom: SPACING.lg }}>
        <IconTile icon={KeyRound} size={56} />
        <Column accessible flex={1}>
          <Text variant="headline" color="onHeader">
            {remainingText}
          </Text>
          <Text color="onHeaderVariant">{isTrial ? `${statusText} · ${validityText}` : validityText}</Text>
        </Column>
      </Row>
    </>
  );
  return (
    <FormScreen
      header={header}
      headerColor="header"
      background="background"
      footer={<ActionBar isStacked>{redeemButton}</ActionBar>}
    >
      <SectionTitle title={t('addDays')} />
      <Card padding="lg" gap="md">
        {fields}
      </Card>
      <SectionTitle title={t('unlicensed.title')} />
      <Card padding="lg" gap="sm">
        {UNLICENSED_FEATURES.map((feature) => (
          <Row key={feature} gap="sm">
            <Icon icon={CircleCheck} color="success" />
            <Text>{t(`unlicensed.${feature}`)}</Text>
          </Row>
        ))}
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('unlicensed.hint')}
        </Text>
      </Card>
      {signInSheet}
    </FormScreen>
  );
}
