import { createNote, planBillRefund, sumAmounts } from '@pos/database';
import { documentSchema, getStockUnit, type BusinessDocument, type NoteRequest, type NoteType } from '@pos/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useDatabaseQuery, useNewId } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  ActionBar,
  AppBar,
  BottomSheet,
  Button,
  Card,
  Column,
  FormScreen,
  FormTextField,
  QueryErrorBanner,
  Row,
  RowCard,
  SectionTitle,
  useDiscardGuard,
  useZodForm,
} from '../../../ui';
import { TotalsSummary } from '../../line-items';
import { getDefaultRefundMode, RefundChoice } from '../../payments';
import { useOpenSavedDocument } from '../use-open-saved-document';
import { NoteLineRow } from './note-line-row';
import { ReasonField } from './reason-field';
import { useNoteRequest } from './use-note-request';

const formSchema = documentSchema.pick({ notes: true });

interface NoteFormProps extends Pick<NoteRequest, 'productsById'> {
  type: NoteType;
  bill: BusinessDocument;
  earlierNotes: BusinessDocument[];
}

export function NoteForm({ type, bill, earlierNotes, productsById }: NoteFormProps) {
  const { t } = useTranslation(['documentEditor', 'documents', 'common']);
  const id = useNewId();
  const { reason, valuesByLineId, note, ...request } = useNoteRequest(bill, earlierNotes, productsById);
  const { totalPaise } = note.totals;
  const hasLines = note.lines.length > 0;
  const [refundMode, setRefundMode] = useState(getDefaultRefundMode(bill));
  const refundQuery = useDatabaseQuery(
    ['documents', 'refund', bill.id, totalPaise],
    (executor) => planBillRefund(executor, bill, totalPaise),
    { keepsPreviousData: true },
  );
  const refundablePaise = sumAmounts(refundQuery.data ?? []);
  const refundSheet = useDisclosure();
  const { control, handleSubmit } = useZodForm(formSchema, { notes: '' });
  const { confirmationSheet, leaveScreen } = useDiscardGuard(useFormState({ control }).isDirty || hasLines);
  const openSavedDocument = useOpenSavedDocument();
  const save = useCommand(createNote, {
    isErrorInline: true,
    onSuccess: (savedNote) => leaveScreen(() => openSavedDocument(savedNote)),
  });
  const submitForm = handleSubmit(({ notes }) =>
    save.run({ id, type, billId: bill.id, reason, valuesByLineId, refundMode, notes }),
  );

  const header = (
    <AppBar
      title={t(`documents:types.${type}`)}
      subtitle={`${bill.number} · ${bill.party?.name ?? t('common:walkInCustomer')}`}
      navigation="close"
    />
  );
  const footer = (
    <ActionBar isStacked error={save.error}>
      <QueryErrorBanner query={refundQuery} />
      <Button
        label={t('note.save', { totalPaise })}
        isDisabled={!hasLines || !refundQuery.isSuccess || refundQuery.isPlaceholderData}
        isLoading={save.isPending}
        onPress={refundablePaise > 0 ? handleSubmit(refundSheet.open) : submitForm}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <ReasonField type={type} value={reason} onChange={request.setReason} />
      <Column>
        <Row justify="space-between">
          <SectionTitle title={t('note.items')} />
          <Button variant="text" label={t('note.all')} onPress={request.selectEverything} />
        </Row>
        <RowCard>
          {request.remainders.map((remainder) => (
            <NoteLineRow
              key={remainder.line.id}
              remainder={remainder}
              stockUnit={getStockUnit(remainder.line, productsById)}
              isAmount={request.isAmount}
              value={valuesByLineId[remainder.line.id] ?? 0}
              onChange={(value) => request.setValue(remainder.line.id, value)}
            />
          ))}
        </RowCard>
      </Column>
      {hasLines && (
        <Card>
          <TotalsSummary {...note} shopStateCode={bill.shop.stateCode} />
        </Card>
      )}
      <FormTextField control={control} name="notes" label={t('documents:detail.notes')} isLast />
      {refundSheet.isOpen && (
        <BottomSheet
          title={t('note.refundTitle')}
          footer={<Button label={t('note.save', { totalPaise })} isLoading={save.isPending} onPress={submitForm} />}
          error={save.error}
          onClose={refundSheet.close}
        >
          <RefundChoice bill={bill} amountPaise={refundablePaise} value={refundMode} onChange={setRefundMode} />
        </BottomSheet>
      )}
      {confirmationSheet}
    </FormScreen>
  );
}
