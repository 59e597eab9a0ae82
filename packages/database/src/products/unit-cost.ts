import { sql } from 'kysely';

/** Selects the cost of one stock unit in the latest purchase of the product in `productIdColumn`, or null. */
export function selectLatestCost(productIdColumn: string) {
  return sql<number | null>`(
    SELECT CAST(round(costPaise * 1000.0 / stockQuantityMilli) AS INTEGER) FROM documentLines
    WHERE productId = ${sql.ref(productIdColumn)} AND documentType = 'purchase'
    ORDER BY date DESC, createdAt DESC, documentId DESC, lineIndex DESC LIMIT 1
  )`;
}
