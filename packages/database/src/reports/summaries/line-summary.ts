import { getMonth, isWholePeriod, splitRange, type DateRange } from '@pos/domain';
import { sql } from 'kysely';
import type { TableDefinition } from '../../schema/table-definition.ts';

/** The `period` of a line: "2027-01-09", "2027-01", or "2026" for the financial year that starts in it. */
const PERIOD_EXPRESSIONS = {
  day: 'line.date',
  month: 'substr(line.date, 1, 7)',
  year: "strftime('%Y', line.date, 'start of month', '-3 months')",
};

/** Sums of `documentLines` by period. Each value is an SQL expression in which `line` is a row of that table. */
export interface LineSummary {
  name: string;
  periodUnits: (keyof typeof PERIOD_EXPRESSIONS)[];
  condition: string;
  /** The values must not be null. */
  keys: Record<string, string>;
  sums: Record<string, string>;
  /** Columns that keep the value of any one line of the group. */
  samples?: Record<string, string>;
}

/** A cancellation deletes its document's lines, and the trigger subtracts those that were already added. */
export function defineSummaryTable({
  name,
  periodUnits,
  condition,
  keys,
  sums,
  samples = {},
}: LineSummary): TableDefinition {
  const columnDefinitions = [
    ...Object.keys(keys).map((key) => `${key} ANY NOT NULL`),
    ...Object.keys(sums).map((sum) => `${sum} INTEGER NOT NULL`),
    ...Object.keys(samples).map((sample) => `${sample} ANY`),
  ];
  const subtractions = Object.entries(sums).map(([sum, value]) => `${sum} = ${sum} - (${value})`);
  const subtractLine = periodUnits.map((unit) => {
    const keyMatch = Object.entries({ period: PERIOD_EXPRESSIONS[unit], ...keys })
      .map(([key, value]) => `${key} = ${value}`)
      .join(' AND ');
    return `UPDATE ${name} SET ${subtractions.join()}, lineCount = lineCount - 1 WHERE ${keyMatch};
      DELETE FROM ${name} WHERE ${keyMatch} AND lineCount = 0;`;
  });
  return {
    name,
    statements: [
      `CREATE TABLE ${name} (
        period TEXT NOT NULL, ${columnDefinitions.join()}, lineCount INTEGER NOT NULL,
        PRIMARY KEY (period, ${Object.keys(keys).join()})
      ) STRICT, WITHOUT ROWID`,
      `CREATE TRIGGER ${name}_delete AFTER DELETE ON documentLines
        WHEN (${condition}) AND EXISTS (SELECT 1 FROM reportDocuments WHERE date = line.date AND id = line.documentId)
        BEGIN ${subtractLine.join('')} END`.replaceAll('line.', 'OLD.'),
    ],
  };
}

/** Returns the statements that add lines to `summary`. Each takes a JSON array of document ids. */
export function createAddStatements({ name, periodUnits, condition, keys, sums, samples = {} }: LineSummary): string[] {
  const aggregates = [
    ...Object.values(sums).map((value) => `sum(${value})`),
    ...Object.values(samples).map((value) => `min(${value})`),
  ];
  const assignments = [
    ...[...Object.keys(sums), 'lineCount'].map((sum) => `${sum} = ${sum} + excluded.${sum}`),
    ...Object.keys(samples).map((sample) => `${sample} = coalesce(excluded.${sample}, ${sample})`),
  ];
  return periodUnits.map((unit) => {
    const groupKeys = [PERIOD_EXPRESSIONS[unit], ...Object.values(keys)].join();
    return `INSERT INTO ${name} SELECT ${groupKeys}, ${aggregates.join()}, count(*) FROM documentLines AS line
      WHERE line.documentId IN (SELECT value FROM json_each(?)) AND (${condition}) GROUP BY ${groupKeys}
      ON CONFLICT DO UPDATE SET ${assignments.join()}`;
  });
}

/** Selects the columns of `summary` from one row of `documentLines` named `line`. */
export function selectLineColumns({ keys, sums, samples }: LineSummary) {
  const columns = Object.entries({ ...keys, ...sums, ...samples });
  return sql.raw(columns.map(([column, value]) => `${value} AS ${column}`).join());
}

/** For a summary by month and year: periods that it holds come from its table, and the other days from the lines. */
export function splitSummaryRows(summary: LineSummary, range: DateRange) {
  const years = splitRange(range, 'year');
  const months = years.filter((year) => !isWholePeriod(year, 'year')).flatMap((year) => splitRange(year, 'month'));
  const partialMonths = months.filter((month) => !isWholePeriod(month, 'month'));
  const hasDays = summary.periodUnits.includes('day');
  const lineRanges = hasDays ? [] : partialMonths;
  const periods = [
    ...(hasDays ? partialMonths.flatMap((month) => splitRange(month, 'day')).map((day) => day.startDate) : []),
    ...years.filter((year) => isWholePeriod(year, 'year')).map((year) => year.startDate.slice(0, 4)),
    ...months.filter((month) => isWholePeriod(month, 'month')).map((month) => getMonth(month.startDate)),
  ];
  return {
    periods,
    lineRows: sql`
      SELECT ${selectLineColumns(summary)} FROM json_each(${JSON.stringify(lineRanges)}) AS days
      CROSS JOIN documents ON documents.date BETWEEN days.value ->> 'startDate' AND days.value ->> 'endDate'
      CROSS JOIN documentLines AS line ON line.documentId = documents.id
      WHERE ${sql.raw(summary.condition)}`,
    hasLineRows: lineRanges.length > 0,
  };
}

/** Returns a subquery with the columns of `summary` whose rows add up to `range`. */
export function selectSummaryRows(summary: LineSummary, range: DateRange) {
  const { periods, lineRows, hasLineRows } = splitSummaryRows(summary, range);
  const { name, keys, sums, samples } = summary;
  const columns = Object.keys({ ...keys, ...sums, ...samples });
  const periodRows = sql`SELECT ${sql.raw(columns.join())} FROM ${sql.id(name)} WHERE period IN (${sql.join(periods)})`;
  return hasLineRows ? sql`(${periodRows} UNION ALL ${lineRows})` : sql`(${periodRows})`;
}
