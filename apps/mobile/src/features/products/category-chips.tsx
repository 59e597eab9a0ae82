import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column } from '../../ui';
import { useCategories } from './product-queries';

interface CategoryChipsProps {
  /** Null selects all categories. */
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryChips({ categoryId, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const categories = useCategories();
  if (categories.length === 0) return <Column paddingY="xs" />;
  return (
    <ChipRow>
      <Chip label={t('all')} isSelected={categoryId === null} onPress={() => onChange(null)} />
      {categories.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === categoryId} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}
