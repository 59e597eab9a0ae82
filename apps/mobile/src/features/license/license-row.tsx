import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useLicense } from '../../data';
import { IconTile, ListRow } from '../../ui';

export function LicenseRow() {
  const { t } = useTranslation('license');
  const { status, validUntil, remainingDayCount } = useLicense();
  const isExpired = status === 'expired';
  return (
    <ListRow
      leading={<IconTile icon={KeyRound} tone={isExpired ? 'error' : 'neutral'} />}
      title={
        isExpired ? t('expiredTitle') : t('daysLeft', { status: t(`statuses.${status}`), count: remainingDayCount })
      }
      subtitle={t('validUntil', { validUntil })}
    />
  );
}
