import { cancelDocument, planBillRefund, sumAmounts } from '@pos/database';
import { affectsBalance, isBillType, type BusinessDocument } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand, useDatabaseQuery } from '../../../data';
import { QueryErrorBanner, useSnackbar } from '../../../ui';
import { CancelSheet, getDefaultRefundMode, RefundChoice } from '../../payments';

export function CancelDocumentSheet({ document, onClose }: { document: BusinessDocument; onClose: () => void }) {
  const { t } = useTranslation('documents');
  const { showSuccess } = useSnackbar();
  const [refundMode, setRefundMode] = useState(getDefaultRefundMode(document));
  const { id, number } = document;
  const { totalPaise } = document.totals;
  const refundQuery = useDatabaseQuery(['documents', 'cancellationRefund', id], async (executor) =>
    isBillType(document.type) ? sumAmounts(await planBillRefund(executor, document, totalPaise)) : 0,
  );
  const cancel = useCommand(cancelDocument, {
    isErrorInline: true,
    onSuccess() {
      showSuccess(t('cancel.done', { number }));
      onClose();
    },
  });
  return (
    <CancelSheet
      title={t('cancel.title', { number })}
      message={affectsBalance(document) ? t('cancel.message', { totalPaise }) : t('cancel.messageWithoutBalance')}
      confirmLabel={t('cancel.action', { number })}
      command={cancel}
      isDisabled={!refundQuery.isSuccess}
      onConfirm={(reason) => cancel.run({ id, reason, refundMode: refundQuery.data ? refundMode : null })}
      onClose={onClose}
    >
      <QueryErrorBanner query={refundQuery} />
      <RefundChoice bill={document} amountPaise={refundQuery.data ?? 0} value={refundMode} onChange={setRefundMode} />
    </CancelSheet>
  );
}
