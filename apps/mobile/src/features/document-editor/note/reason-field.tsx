import type { NoteType, ReturnReason } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../ui';

interface ReasonFieldProps {
  type: NoteType;
  value: ReturnReason;
  onChange: (reason: ReturnReason) => void;
}

/** Chooses the reason of a note, and says what it does to the stock. */
export function ReasonField({ type, value, onChange }: ReasonFieldProps) {
  const { t } = useTranslation(['documentEditor', 'documents']);
  const isPurchaseReturn = type === 'purchaseReturn';
  const reasons: ReturnReason[] = isPurchaseReturn
    ? ['returned', 'priceAdjustment']
    : ['returned', 'damaged', 'priceAdjustment'];
  const returnedHintKey = isPurchaseReturn ? 'sentBack' : 'restocked';
  const getHint = (reason: ReturnReason) => t(`note.reasonHints.${reason === 'returned' ? returnedHintKey : reason}`);
  const options = reasons.map((reason) => ({
    value: reason,
    label: t(`documents:reasons.${reason}`),
    description: getHint(reason),
  }));
  return (
    <SelectField
      label={t('documents:detail.reason')}
      hint={getHint(value)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
