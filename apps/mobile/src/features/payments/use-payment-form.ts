import { recordPayment } from '@pos/database';
import {
  allowBlank,
  businessDateSchema,
  codeSchema,
  getDraftDates,
  noteSchema,
  type PartyType,
  type PaymentKind,
  type PaymentMode,
} from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand, useNewId, useToday } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { useServices } from '../../services';
import { useKeypadFields, useSnackbar, useZodForm } from '../../ui';

const detailsSchema = z.object({
  date: businessDateSchema,
  dueDate: businessDateSchema,
  reference: allowBlank(codeSchema),
  note: noteSchema,
});

/** The account or bill that an entry is recorded for. */
export interface PaymentTarget {
  partyType: PartyType;
  /** Null for a walk-in. */
  party: { id: string; name: string } | null;
  bill?: { id: string; number: string };
  /** The bill's outstanding amount, else the party's balance. */
  duePaise: number;
  oldDuesPaise?: number;
  refundablePaise?: number;
}

export function usePaymentForm(
  kind: PaymentKind,
  target: PaymentTarget,
  initialMode: PaymentMode,
  onSaved: () => void,
) {
  const { t } = useTranslation('payments');
  const { showSuccess } = useSnackbar();
  const { haptics } = useServices();
  const id = useNewId();
  const today = useToday();
  const [selectedMode, setMode] = useState(initialMode);
  const mode = kind === 'payment' || kind === 'refund' ? selectedMode : null;
  const fullPaise =
    kind === 'charge' ? 0 : Math.max(0, kind === 'refund' ? (target.refundablePaise ?? 0) : target.duePaise);
  const keypad = useKeypadFields({ amount: { kind: 'amount', initialValue: fullPaise } }, 'amount');
  const amountPaise = keypad.getValue('amount');
  const detailFields = useDisclosure();
  const { control, handleSubmit } = useZodForm(detailsSchema, {
    ...getDraftDates({ date: null, dueDate: null }, today),
    reference: '',
    note: '',
  });

  const command = useCommand(recordPayment, {
    isErrorInline: true,
    onSuccess() {
      haptics.playEffect('success');
      showSuccess(t('saved', { amountPaise }));
      onSaved();
    },
  });
  /** `defaultReference` applies when the user has typed none. */
  function savePayment(defaultReference: string | null) {
    const entry = {
      id,
      kind,
      mode,
      amountPaise,
      partyId: target.party?.id ?? null,
      documentId: target.bill?.id ?? null,
    };
    void handleSubmit(
      (details) => command.run({ ...entry, ...details, reference: details.reference ?? defaultReference }),
      detailFields.open,
    )();
  }
  return { mode, setMode, keypad, amountPaise, fullPaise, control, detailFields, savePayment, command };
}

export type PaymentForm = ReturnType<typeof usePaymentForm>;
