import { COUNTED_RECORD_TYPES, type RestoreComparison, type StagedBackup } from '@pos/database';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useRequiredContext } from '../../lib/use-required-context';
import { Banner, Button, Column, ConfirmationSheet, MessageSheet, useColorSchemeName } from '../../ui';
import { ContentsTable } from './contents-table';
import { StartRestoreContext } from './restore-request';
import type { CurrentShop } from './use-current-shop';

function LossBanner({ comparison: { lostCounts } }: { comparison: RestoreComparison }) {
  const { t } = useTranslation('restore');
  const lostItems = COUNTED_RECORD_TYPES.filter((type) => lostCounts[type] > 0).map((type) =>
    t(`lost.${type}`, { count: lostCounts[type] }),
  );
  if (lostItems.length === 0) return null;
  return <Banner tone="error" icon={TriangleAlert} message={t('confirm.lost', { lostItems: lostItems.join(', ') })} />;
}

interface RestoreConfirmationProps {
  backup: StagedBackup;
  comparison: RestoreComparison | null;
  currentShop: CurrentShop | null;
  onClose: () => void;
}

export function RestoreConfirmation({ backup, comparison, currentShop, onClose }: RestoreConfirmationProps) {
  const { t } = useTranslation('restore');
  const startRestore = useRequiredContext(StartRestoreContext, 'DatabaseProvider');
  const theme = useColorSchemeName();
  const language = useLanguage();
  const confirmRestore = () => startRestore({ backup, staffId: currentShop?.staffId ?? null, theme, language });

  if (!currentShop) {
    return (
      <MessageSheet
        icon={RotateCcwClock}
        tone="primary"
        title={t('confirm.restoreTitle')}
        message={t('confirm.restoreMessage')}
        footer={<Button label={t('confirm.restore')} onPress={confirmRestore} />}
        onClose={onClose}
      >
        <ContentsTable backup={backup} comparison={null} />
      </MessageSheet>
    );
  }
  return (
    <ConfirmationSheet
      icon={RotateCcwClock}
      title={t('confirm.replaceTitle')}
      message={t('confirm.replaceMessage')}
      confirmLabel={t('confirm.replace')}
      cancelLabel={t('confirm.keep')}
      onConfirm={confirmRestore}
      onClose={onClose}
    >
      {/* The warnings come first, so that a small screen shows them without scrolling. */}
      <Column gap="sm">
        {comparison && <LossBanner comparison={comparison} />}
        {backup.shopId !== currentShop.id && (
          <Banner tone="warning" icon={Store} message={t('confirm.otherShop', { shopName: currentShop.name })} />
        )}
        {currentShop.isSyncing && <Banner tone="warning" icon={CloudOff} message={t('confirm.syncOff')} />}
        <ContentsTable backup={backup} comparison={comparison} />
      </Column>
    </ConfirmationSheet>
  );
}
