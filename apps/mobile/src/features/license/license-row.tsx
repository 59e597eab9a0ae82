import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, IconTile, ListRow, SPACING, Text } from '../../ui';
import { useLicenseSummary } from './use-license-summary';

const openLicense = () => router.navigate('/settings/license');

export function LicenseRow() {
  const { t } = useTranslation('license');
  const { tone, statusText, remainingText, validityText } = useLicenseSummary();
  return (
    <ListRow
      leading={<IconTile icon={KeyRound} tone={tone} />}
      title={`${statusText}: ${remainingText}`}
      subtitle={validityText}
      trailing={
        <Text variant="label" color="primary">
          {t('extend')}
        </Text>
      }
      onPress={openLicense}
    />
  );
}

export function LicenseSettingsRow() {
  const { t } = useTranslation('license');
  return (
    <ListRow
      icon={KeyRound}
      title={t('title')}
      valueText={useLicenseSummary().remainingText}
      hasChevron
      onPress={openLicense}
    />
  );
}

/** Renders nothing until the last week of the license. */
export function LicenseWarning() {
  const { t } = useTranslation('license');
  const { tone, warningText } = useLicenseSummary();
  if (tone === 'neutral') return null;
  return (
    <Column paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
      <Banner
        tone={tone}
        icon={KeyRound}
        message={warningText}
        trailing={<Button variant="text" label={t('extend')} onPress={openLicense} />}
      />
    </Column>
  );
}
