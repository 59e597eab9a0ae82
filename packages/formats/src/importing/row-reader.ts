import { MAX_NAME_LENGTH, type ImportProblem, type ImportProblemCode } from '@pos/domain';
import { CellProblem, normalizeLabel, type CellParser } from './cell-parsers.ts';

const EMPTY_MARK_PATTERN = /^(-+|–|—|#?n\/?a|n\.a\.?|null|nan)$/i;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;

/** Reads the cells of one row by field, and adds what is wrong with them to `problems`. */
export function createRowReader<Field extends string>(
  { headings, columns }: { headings: string[]; columns: Partial<Record<Field | 'name', number>> },
  { rowNumber, cells }: { rowNumber: number; cells: string[] },
  problems: ImportProblem<Field | 'name'>[],
) {
  const getText = (field: Field | 'name') => cells[columns[field] ?? cells.length] ?? '';

  function reportProblem(field: Field | 'name', code: ImportProblemCode): undefined {
    problems.push({ rowNumber, field, code });
  }

  /** Returns undefined for an unmapped column, an empty cell or a problem. */
  function readCell<Value>(field: Field, parseCell: CellParser<Value>): Value | undefined {
    const text = getText(field).replace(FULL_WIDTH_PATTERN, (characters) => characters.normalize('NFKC'));
    if (text === '' || EMPTY_MARK_PATTERN.test(text)) return undefined;
    const result = parseCell(text);
    return result instanceof CellProblem ? reportProblem(field, result.code) : result;
  }

  /** Returns undefined when the row must be skipped. */
  function readName(fallbackName = ''): string | undefined {
    const name = normalizeLabel(getText('name')) || fallbackName;
    if (name === '') return reportProblem('name', 'nameMissing');
    return name.length > MAX_NAME_LENGTH ? reportProblem('name', 'nameTooLong') : name;
  }

  const getHeading = (field: Field) => headings[columns[field] ?? headings.length] ?? '';
  return { rowNumber, getText, getHeading, readCell, readName, reportProblem };
}

export type RowReader<Field extends string> = ReturnType<typeof createRowReader<Field>>;
