import { findRepeatedPurchase } from '@pos/database';
import {
  affectsBalance,
  BUYER_DETAILS_THRESHOLD_PAISE,
  getDraftDates,
  isBillType,
  isMonthFiled,
  isSaleType,
  lacksBuyerDetails,
  MAX_CODE_LENGTH,
  MAX_NOTE_LENGTH,
} from '@pos/domain';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useShop, useToday } from '../../../data';
import { Banner, Button, DateField, Row, SelectField, TextField, type TextFieldProps } from '../../../ui';
import { useStateOptions } from '../../shop';
import type { DraftEditor } from './use-draft';

const MAX_LENGTHS = {
  supplierBillNumber: MAX_CODE_LENGTH,
  vehicleNumber: MAX_CODE_LENGTH,
  deliveryAddress: MAX_NOTE_LENGTH,
  notes: MAX_NOTE_LENGTH,
};

interface DraftTextFieldProps extends Pick<TextFieldProps, 'label' | 'kind' | 'flex'> {
  editor: DraftEditor;
  name: keyof typeof MAX_LENGTHS;
}

function DraftTextField({ editor: { draft, changeDraft }, name, ...props }: DraftTextFieldProps) {
  const { t } = useTranslation('validation');
  const errorMessage = draft[name].trim().length > MAX_LENGTHS[name] ? t('tooLong') : undefined;
  return (
    <TextField
      value={draft[name]}
      onChangeText={(text) => changeDraft({ [name]: text })}
      errorMessage={errorMessage}
      {...props}
    />
  );
}

export function BuyerDetailsWarning({ editor: { draft, resolved } }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const shop = useShop();
  if (!lacksBuyerDetails({ ...draft, ...resolved, shop })) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('buyerDetails', { thresholdPaise: BUYER_DETAILS_THRESHOLD_PAISE })}
    />
  );
}

export function DateFields({ editor: { draft, changeDraft } }: { editor: DraftEditor }) {
  const { t } = useTranslation(['documentEditor', 'errors']);
  const today = useToday();
  const { date, dueDate } = getDraftDates(draft, today);
  const isFiled = isMonthFiled(useShop(), date) && affectsBalance(draft);
  return (
    <>
      <Row gap="sm" align="flex-start">
        <DateField
          flex={1}
          label={t('date')}
          value={date}
          maxDate={today}
          onChange={(value) => changeDraft({ date: value })}
        />
        {isBillType(draft.type) && (
          <DateField
            flex={1}
            label={t('dueDate')}
            value={dueDate}
            minDate={date}
            errorMessage={dueDate < date ? t('errors:dueDateBeforeDate') : undefined}
            onChange={(value) => changeDraft({ dueDate: value })}
          />
        )}
      </Row>
      {isFiled && <Banner tone="warning" icon={TriangleAlert} message={t('errors:monthFiled', { date })} />}
    </>
  );
}

export function SupplierBillFields({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const today = useToday();
  const { draft, changeDraft } = editor;
  const { data: repeatedPurchase } = useDatabaseQuery(
    ['documents', 'repeatedPurchase', draft.id, draft.partyId, draft.supplierBillNumber],
    (executor) => findRepeatedPurchase(executor, draft),
  );
  return (
    <>
      <Row gap="sm" align="flex-start">
        <DraftTextField
          editor={editor}
          name="supplierBillNumber"
          label={t('supplierBillNumber')}
          kind="code"
          flex={1}
        />
        {draft.supplierBillNumber.trim() !== '' && (
          <DateField
            flex={1}
            label={t('supplierBillDate')}
            value={draft.supplierBillDate ?? getDraftDates(draft, today).date}
            maxDate={today}
            onChange={(supplierBillDate) => changeDraft({ supplierBillDate })}
          />
        )}
      </Row>
      {repeatedPurchase && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('repeatedBill', { number: repeatedPurchase.number, date: repeatedPurchase.date })}
        />
      )}
    </>
  );
}

export function OptionalFields({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation(['documentEditor', 'documents', 'labels']);
  const { draft, resolved, changeDraft } = editor;
  const stateOptions = useStateOptions();
  const [isExpanded, setIsExpanded] = useState(draft.deliveryAddress !== '' || draft.vehicleNumber !== '');
  return (
    <>
      <DraftTextField editor={editor} name="notes" label={t('documents:detail.notes')} />
      {isExpanded ? (
        <>
          <SelectField
            label={t(isSaleType(draft.type) ? 'labels:placeOfSupply' : 'supplierState')}
            options={stateOptions}
            value={resolved.partyStateCode}
            onChange={(partyStateCode) => changeDraft({ partyStateCode })}
          />
          <DraftTextField
            editor={editor}
            name="deliveryAddress"
            label={t('documents:detail.deliveryAddress')}
            kind="name"
          />
          <DraftTextField
            editor={editor}
            name="vehicleNumber"
            label={t('documents:detail.vehicleNumber')}
            kind="code"
          />
        </>
      ) : (
        <Row>
          <Button variant="text" icon={Plus} label={t('moreDetails')} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
    </>
  );
}
