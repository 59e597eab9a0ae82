import type { DescribedEntry } from '@pos/database';
import { getPaymentDirection } from '@pos/domain';
import { useTranslation } from 'react-i18next';

/** Returns "Cash received", "Opening balance" or a document's number. */
export function useEntryTitle({ kind, mode, partyType, documentNumber }: DescribedEntry): string {
  const { t } = useTranslation(['payments', 'labels']);
  const modeText = mode === null ? '' : t(`labels:paymentModes.${mode}`);
  switch (kind) {
    case 'payment':
      return t(`entries.${getPaymentDirection(kind, partyType)}`, { modeText });
    case 'refund':
      return t('entries.refund', { modeText });
    case 'writeOff':
    case 'charge':
    case 'opening':
      return t(`entries.${kind}`);
    default:
      return documentNumber ?? t(`labels:titles.${kind}`);
  }
}
