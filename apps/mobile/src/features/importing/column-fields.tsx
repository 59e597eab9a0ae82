import { getColumnLetters, getColumnName, type ImportTable } from '@pos/formats';
import { useTranslation } from 'react-i18next';
import { ScrollContent, SelectField, type Option } from '../../ui';
import type { ImportKind, ImportTypes } from './import-kind';

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 100;
const MAX_SAMPLE_LENGTH = 40;

function getSamples({ rows }: ImportTable<string>, columnIndex: number): string | undefined {
  const values = rows.slice(0, SAMPLED_ROW_COUNT).map(({ cells }) => cells[columnIndex]?.slice(0, MAX_SAMPLE_LENGTH));
  return [...new Set(values)].filter(Boolean).slice(0, SAMPLE_COUNT).join(' · ') || undefined;
}

interface ColumnFieldsProps<Types extends ImportTypes> {
  kind: ImportKind<Types>;
  /** One for each sheet, as they were recognized. */
  tables: ImportTable<Types['field']>[];
  table: ImportTable<Types['field']>;
  onChange: (table: ImportTable<Types['field']>) => void;
}

/** Lets the user choose the sheet, and the column of each field. */
export function ColumnFields<Types extends ImportTypes>({ kind, tables, table, onChange }: ColumnFieldsProps<Types>) {
  const { t } = useTranslation('importing');
  const recognizedTable = tables.find(({ sheetName }) => sheetName === table.sheetName) ?? table;
  const allFields = Object.keys(kind.format.headingsByField) as Types['field'][];
  const isRecognized = (field: Types['field']) => field === 'name' || recognizedTable.columns[field] !== undefined;
  const fields = [
    ...allFields.filter(isRecognized),
    ...allFields.filter((field) => !isRecognized(field) && !kind.rareFields.includes(field)),
  ];
  const columnOptions: Option<number | undefined>[] = [
    { value: undefined, label: t('review.notInFile') },
    ...table.headings.map((heading, index) => ({
      value: index,
      label: heading ? getColumnName(table.headings, index) : t('review.column', { letters: getColumnLetters(index) }),
      description: getSamples(table, index),
    })),
  ];
  const getFieldLabel = (field: ImportTypes['field']) => t(`fields.${field}`);

  return (
    <ScrollContent>
      {tables.length > 1 && (
        <SelectField
          label={t('review.sheet')}
          options={tables.map((value) => ({ value, label: value.sheetName }))}
          value={recognizedTable}
          onChange={onChange}
        />
      )}
      {fields.map((field) => (
        <SelectField
          key={field}
          label={getFieldLabel(field)}
          options={columnOptions}
          value={table.columns[field]}
          errorMessage={field === 'name' && table.columns.name === undefined ? t('review.chooseNameColumn') : undefined}
          onChange={(columnIndex) => onChange({ ...table, columns: { ...table.columns, [field]: columnIndex } })}
        />
      ))}
    </ScrollContent>
  );
}
