import { getDraftDates, isBillType, isMonthFiled } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useShop, useToday } from '../../../data';
import { DateField, Row } from '../../../ui';
import type { DraftEditor } from './use-draft';

export function DateFields({ editor: { draft, changeDraft } }: { editor: DraftEditor }) {
  const { t } = useTranslation(['documentEditor', 'documents', 'errors']);
  const today = useToday();
  const { date, dueDate } = getDraftDates(draft, today);
  const isFiled = isMonthFiled(useShop(), date) && isBillType(draft.type);
  return (
    <Row gap="sm" align="flex-start">
      <DateField
        flex={1}
        label={t('date')}
        value={date}
        maxDate={today}
        errorMessage={isFiled ? t('documents:cancel.filedTitle') : undefined}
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
  );
}
