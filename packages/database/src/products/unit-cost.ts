import { sql } from 'kysely';

/** Selects the cost of one stock unit in the latest purchase of the product in `productIdColumn`, or null. */
export function getLatestCostSql(productIdColumn: string): string {
  return `(
    SELECT CAST(round(costPaise * 1000.0 / stockQuantityMilli) AS INTEGER) FROM documentLines
    WHERE productId = ${productIdColumn} AND documentType = 'purchase'
    ORDER BY date DESC, createdAt DESC, documentId DESC, lineIndex DESC LIMIT 1
  )`;
}

export function selectLatestCost(productIdColumn: string) {
  return sql.raw<number | null>(getLatestCostSql(productIdColumn));
}
