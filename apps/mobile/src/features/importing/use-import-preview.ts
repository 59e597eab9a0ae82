import { readImportRows, type ImportTable } from '@pos/formats';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDeviceContext, useNewId } from '../../data';
import type { ImportKind, ImportTypes } from './import-kind';

// Comparing thousands of rows with the previous result would only cost time.
const QUERY_OPTIONS = { placeholderData: keepPreviousData, structuralSharing: false };

/** Works out what importing `table` would do. The last result stays while a new mapping or option is applied. */
export function useImportPreview<Types extends ImportTypes>(
  kind: ImportKind<Types>,
  table: ImportTable<Types['field']>,
  options: Types['options'],
) {
  const { executor } = useDeviceContext().database;
  const [fraction, setFraction] = useState(0);
  const tableKey = ['importPreview', useNewId(), table.sheetName, table.columns];

  const rowsQuery = useQuery({
    queryKey: tableKey,
    queryFn: ({ signal }) => readImportRows(table, kind.format, { signal, onProgress: setFraction }),
    ...QUERY_OPTIONS,
  });
  const parsedFile = rowsQuery.isPlaceholderData ? undefined : rowsQuery.data;

  async function createPreview({ rows, problems }: NonNullable<typeof parsedFile>) {
    const plan = await kind.planImport(executor, rows, options);
    return { rows, plan, problems: [...problems, ...plan.problems].sort((a, b) => a.rowNumber - b.rowNumber) };
  }

  const planQuery = useQuery({
    queryKey: [...tableKey, options],
    queryFn: parsedFile ? () => createPreview(parsedFile) : skipToken,
    ...QUERY_OPTIONS,
  });
  return {
    preview: planQuery.data,
    isCurrent: planQuery.isSuccess && !planQuery.isPlaceholderData,
    fraction,
    error: rowsQuery.error ?? planQuery.error,
  };
}
