import { addToDate, DOCUMENT_TYPE_RULES, sumBy, type BusinessDate, type PaymentMode } from '@pos/domain';
import { sql } from 'kysely';
import { sumColumn, type Executor } from '../sql/index.ts';

export interface DailySales {
  date: BusinessDate;
  /** Invoices minus returns and credit notes. */
  salesPaise: number;
  invoiceCount: number;
}

/** Returns one item for each of the `dayCount` days that end on `endDate`, from the earliest. */
export async function listDailySales(
  executor: Executor,
  endDate: BusinessDate,
  dayCount: number,
): Promise<DailySales[]> {
  const dates = Array.from({ length: dayCount }, (_, index) => addToDate(endDate, { days: index + 1 - dayCount }));
  const rows = await executor
    .selectFrom('dailyDocumentTotals')
    .selectAll()
    .where('date', 'in', dates)
    .where('type', 'in', ['invoice', 'return', 'creditNote'])
    .execute();
  return dates.map((date) => {
    const dayRows = rows.filter((row) => row.date === date);
    return {
      date,
      salesPaise: sumBy(dayRows, (row) => DOCUMENT_TYPE_RULES[row.type].balanceSign * row.totalPaise),
      invoiceCount: dayRows.find((row) => row.type === 'invoice')?.rowCount ?? 0,
    };
  });
}

/** Returns the money that customers paid on `date`, net of refunds, by mode. */
export function listDailyReceipts(
  executor: Executor,
  date: BusinessDate,
): Promise<{ mode: PaymentMode; amountPaise: number }[]> {
  return executor.selectFrom('dailyReceiptTotals').select(['mode', 'amountPaise']).where('date', '=', date).execute();
}

/** Returns what is still unpaid on the invoices of `date`. */
export async function sumDailyCredit(executor: Executor, date: BusinessDate): Promise<number> {
  const row = await executor
    .selectFrom('documents')
    .select(sumColumn('outstandingPaise'))
    .where('date', '=', date)
    .where('outstandingPaise', '>', sql.lit(0))
    // The unary plus keeps SQLite on `documents_open`.
    .where(sql`+type`, '=', 'invoice')
    .executeTakeFirstOrThrow();
  return row.outstandingPaise;
}
