import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Column, Icon } from '../../ui';

/** Marks a control that the signed-in staff member lacks the permission for. */
export function LockIcon() {
  const { t } = useTranslation('lock');
  return (
    <Column accessible role="img" aria-label={t('denied.locked')}>
      <Icon icon={LockKeyhole} size={16} color="onSurfaceVariant" />
    </Column>
  );
}
