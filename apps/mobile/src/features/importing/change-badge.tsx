import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../ui';

export function ChangeBadge({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation('importing');
  return <StatusBadge label={t(isNew ? 'counts.new' : 'counts.updated')} tone={isNew ? 'success' : 'primary'} />;
}
