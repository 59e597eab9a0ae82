import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../data';
import { useServices } from '../../services';
import { Banner } from '../../ui';

/** Vibrates when it appears. `message` replaces the line that says who can allow the bill. */
export function CreditLimitWarning({ excessPaise, message }: { excessPaise: number; message?: string }) {
  const { t } = useTranslation('payments');
  const { haptics } = useServices();
  const canExceedLimit = usePermission('exceedCreditLimit');
  useEffect(() => haptics.playEffect('warning'), [haptics]);
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('overLimit.title', { excessPaise })}
      message={message ?? t(canExceedLimit ? 'overLimit.allowed' : 'overLimit.needsOwner')}
    />
  );
}
