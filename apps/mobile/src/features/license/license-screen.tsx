import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { ActionBar, AppBar, Banner, Column, FormScreen, IconTile, Text } from '../../ui';
import { useLicenseSummary } from './use-license-summary';
import { useVoucherForm } from './use-voucher-form';

export function LicenseScreen() {
  const { t } = useTranslation('license');
  const { isExpired, tone, statusText, remainingText, validityText } = useLicenseSummary();
  const { fields, redeemButton, signInSheet } = useVoucherForm();
  return (
    <FormScreen header={<AppBar title={t('title')} />} footer={<ActionBar isStacked>{redeemButton}</ActionBar>}>
      <Column align="center" gap="sm" paddingY="xl">
        <IconTile icon={KeyRound} tone={tone} size={64} />
        <Text variant="label" color="onSurfaceVariant">
          {statusText}
        </Text>
        <Text variant="headline">{remainingText}</Text>
        <Text color="onSurfaceVariant">{validityText}</Text>
      </Column>
      {fields}
      {isExpired && <Banner tone="success" icon={CircleCheck} message={t('dataIsSafe')} />}
      {signInSheet}
    </FormScreen>
  );
}
