import { formatItemName, getUnitLabel, sumTaxAmounts, type Language, type Product, type ReportRow } from '@pos/domain';
import { sql } from 'kysely';
import { getProductsById } from '../../products/get-products.ts';
import { SALES_BY_PRODUCT } from '../summaries/line-summaries.ts';
import { selectSummaryRows } from '../summaries/line-summary.ts';
import { calculateProfit, profitSource, type CostedSales } from './profit.ts';
import { getNextCursor, selectSums, type ReportSource } from './report-source.ts';
import { listRateTotals } from './tax-collected.ts';

interface ProductSales extends CostedSales {
  productId: string;
  quantityMilli: number;
  totalPaise: number;
  rankPaise: number;
}

/** `product` is undefined for the row of all custom items, whose quantities have no common unit. */
function createRow(sales: ProductSales, product: Product | undefined, language: Language): ReportRow {
  const { productId, quantityMilli, totalPaise } = sales;
  const itemCells = product
    ? {
        itemName: formatItemName(product, language),
        quantityMilli,
        unit: getUnitLabel(product.unit, language, quantityMilli),
      }
    : { itemName: null };
  return {
    key: productId,
    cells: { ...itemCells, netSalesPaise: totalPaise, ...calculateProfit(sales) },
    link: { type: 'lines', filter: { productId } },
  };
}

/** Lists products from the highest sum of the SQL expression `rankExpression`. */
function createPageLoader(rankExpression: string): ReportSource['loadPage'] {
  return async (executor, { range, language }, { cursor, limit }) => {
    const [rankPaise, productId] = cursor ?? [Number.MAX_SAFE_INTEGER, ''];
    const summaryRows = selectSummaryRows(SALES_BY_PRODUCT, range);
    const { rows } = await sql<ProductSales>`
      SELECT productId, sum(${sql.raw(rankExpression)}) AS rankPaise,
        ${selectSums(['quantityMilli', 'taxablePaise', 'totalPaise', 'costPaise', 'uncostedPaise'])}
      FROM ${summaryRows} GROUP BY productId HAVING (rankPaise, productId) < (${rankPaise}, ${productId})
      ORDER BY rankPaise DESC, productId DESC LIMIT ${limit}`.execute(executor);
    const productsById = await getProductsById(
      executor,
      rows.map((row) => row.productId),
    );
    return {
      items: rows.map((row) => createRow(row, productsById.get(row.productId), language)),
      nextCursor: getNextCursor(rows, limit, (row) => [row.rankPaise, row.productId]),
    };
  };
}

export const bestSellersSource: ReportSource = {
  async loadOverview(executor, { range }) {
    return { totals: { netSalesPaise: sumTaxAmounts(await listRateTotals(executor, range)).totalPaise } };
  },
  loadPage: createPageLoader('totalPaise'),
};

export const profitByProductSource: ReportSource = {
  loadOverview: async (executor, request) => ({ totals: (await profitSource.loadOverview(executor, request)).totals }),
  loadPage: createPageLoader('taxablePaise - uncostedPaise - costPaise'),
};
