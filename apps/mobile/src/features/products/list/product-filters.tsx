import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SelectChip } from '../../../ui';
import { useCategories } from '../product-queries';

export interface ListFilter {
  isLowStock: boolean;
  isService: boolean;
  categoryId: string | null;
}

export const NO_FILTER: ListFilter = { isLowStock: false, isService: false, categoryId: null };

export function isFiltered({ isLowStock, isService, categoryId }: ListFilter): boolean {
  return isLowStock || isService || categoryId !== null;
}

interface ProductFiltersProps {
  filter: ListFilter;
  lowStockCount: number;
  onChange: (filter: ListFilter) => void;
}

export function ProductFilters({ filter, lowStockCount, onChange }: ProductFiltersProps) {
  const { t } = useTranslation(['products', 'common']);
  const categoryOptions = useCategories().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChipRow>
      <Chip label={t('common:all')} isSelected={!isFiltered(filter)} onPress={() => onChange(NO_FILTER)} />
      <Chip
        icon={TriangleAlert}
        color="warning"
        label={t('lowStockFilter', { lowStockCount })}
        isSelected={filter.isLowStock}
        onPress={() => onChange({ ...filter, isLowStock: !filter.isLowStock, isService: false })}
      />
      {categoryOptions.length > 0 && (
        <SelectChip
          label={t('category.label')}
          options={[{ value: null, label: t('allCategories') }, ...categoryOptions]}
          value={filter.categoryId}
          onChange={(categoryId) => onChange({ ...filter, categoryId })}
        />
      )}
      <Chip
        label={t('servicesFilter')}
        isSelected={filter.isService}
        onPress={() => onChange({ ...filter, isService: !filter.isService, isLowStock: false })}
      />
    </ChipRow>
  );
}
