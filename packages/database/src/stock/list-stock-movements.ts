import { sumBy, type BusinessDate, type DocumentType, type StockAdjustment } from '@pos/domain';
import { sql } from 'kysely';
import type { Database } from '../database.ts';
import { readSummaries } from '../reports/summaries/update-summaries.ts';
import { createPage, PAGE_SIZE, type Executor, type Page } from '../sql/index.ts';

interface MovementKey {
  date: BusinessDate;
  createdAt: number;
  /** The id of the adjustment or the document. */
  sourceId: string;
  lineIndex: number;
}

export interface StockMovement extends MovementKey {
  kind: StockAdjustment['reason'] | Exclude<DocumentType, 'quotation' | 'purchaseOrder'>;
  stockDeltaMilli: number;
  /** Null for an adjustment. */
  documentNumber: string | null;
  /** The party of a document, or the note of an adjustment. */
  description: string | null;
  /** The stock after this movement. */
  stockMilli: number;
}

export interface StockMovementCursor extends MovementKey {
  /** The stock before the movement that the cursor points at. */
  stockMilli: number;
}

async function getFirstCursor(executor: Executor, productId: string): Promise<StockMovementCursor> {
  const row = await executor
    .selectFrom('productStock')
    .select('stockMilli')
    .where('productId', '=', productId)
    .executeTakeFirst();
  return { date: '9999-99-99', createdAt: 0, sourceId: '', lineIndex: 0, stockMilli: row?.stockMilli ?? 0 };
}

async function readMovementPage(executor: Executor, productId: string, cursor: StockMovementCursor | null) {
  const { date, createdAt, sourceId, lineIndex, stockMilli } = cursor ?? (await getFirstCursor(executor, productId));
  const { rows } = await sql<Omit<StockMovement, 'stockMilli'>>`
    SELECT movement.date, movement.createdAt, sourceId, lineIndex, stockDeltaMilli,
      coalesce(reason, document.type) AS kind, document.number AS documentNumber,
      coalesce(document.partyName, adjustment.data ->> 'note') AS description
    FROM (
      SELECT date, createdAt, id AS sourceId, 0 AS lineIndex, reason, stockDeltaMilli FROM stockAdjustments
      WHERE productId = ${productId} AND (date, createdAt, id) < (${date}, ${createdAt}, ${sourceId})
      UNION ALL
      SELECT date, createdAt, documentId, lineIndex, NULL, stockDeltaMilli FROM stockLines
      WHERE productId = ${productId}
        AND (date, createdAt, documentId, lineIndex) < (${date}, ${createdAt}, ${sourceId}, ${lineIndex})
      ORDER BY date DESC, createdAt DESC, sourceId DESC, lineIndex DESC LIMIT ${PAGE_SIZE}
    ) AS movement
    LEFT JOIN documents AS document ON document.id = sourceId
    LEFT JOIN stockAdjustmentRecords AS adjustment ON adjustment.id = sourceId
    ORDER BY movement.date DESC, movement.createdAt DESC, sourceId DESC, lineIndex DESC`.execute(executor);

  const movements = rows.map((row, index) => ({
    ...row,
    stockMilli: stockMilli - sumBy(rows.slice(0, index), (newerRow) => newerRow.stockDeltaMilli),
  }));
  return createPage(movements, (last) => ({ ...last, stockMilli: last.stockMilli - last.stockDeltaMilli }));
}

/** Returns a product's adjustments and document lines, newest first. A cancelled document has none. */
export function listStockMovements(
  database: Database,
  productId: string,
  cursor: StockMovementCursor | null = null,
): Promise<Page<StockMovement, StockMovementCursor>> {
  return readSummaries(database, (executor) => readMovementPage(executor, productId, cursor));
}
