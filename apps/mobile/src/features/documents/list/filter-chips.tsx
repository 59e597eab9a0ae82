import { DOCUMENT_TYPES, isSaleType } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { ChipRow, SelectChip } from '../../../ui';
import { DateRangeChip } from '../../date-range';
import { LIST_STATUSES, setListFilter, type ListFilter } from './list-filter';

export function FilterChips({ filter, isSalesOnly }: { filter: ListFilter; isSalesOnly: boolean }) {
  const { t } = useTranslation('documents');
  const changeFilter = (changes: Partial<ListFilter>) => setListFilter({ ...filter, ...changes });
  const types = isSalesOnly ? DOCUMENT_TYPES.filter(isSaleType) : DOCUMENT_TYPES;
  const typeOptions = [
    { value: null, label: t('filters.allTypes') },
    ...types.map((value) => ({ value, label: t(`types.${value}`) })),
  ];
  const statusOptions = [
    { value: null, label: t('filters.allStatuses') },
    ...LIST_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
  ];
  return (
    <ChipRow>
      <DateRangeChip
        value={filter.range}
        onChange={(range) => changeFilter({ range })}
        onClear={() => changeFilter({ range: null })}
      />
      <SelectChip
        label={t('filters.type')}
        options={typeOptions}
        value={filter.type}
        onChange={(type) => changeFilter({ type })}
      />
      <SelectChip
        label={t('filters.status')}
        options={statusOptions}
        value={filter.status}
        onChange={(status) => changeFilter({ status })}
      />
    </ChipRow>
  );
}
