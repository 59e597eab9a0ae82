/** Prints what the product import reads from a CSV or XLSX file, as JSON. A refused file exits with status 1. */
import { readFile, stat } from 'node:fs/promises';
import { DomainError, mergeProductRow, type ProductImportRow } from '@pos/domain';
import {
  assertSpreadsheetSize,
  getColumnName,
  PRODUCT_IMPORT_FORMAT,
  readImportRows,
  readImportTables,
} from '@pos/formats';

function describeProduct(row: ProductImportRow) {
  const { name, categoryId, images, ...fields } = mergeProductRow(row, null, 'regular', {
    taxInclusive: false,
    updatesStock: true,
    keepsLowUnitPrices: true,
  });
  return {
    name: row.name,
    variant: row.variant ?? null,
    categoryName: row.categoryName ?? null,
    ...fields,
    stockMilli: fields.isService ? null : (row.stockMilli ?? null),
  };
}

async function parseFile(path: string) {
  assertSpreadsheetSize((await stat(path)).size);
  const [table] = await readImportTables(await readFile(path), PRODUCT_IMPORT_FORMAT);
  const { rows, problems } = await readImportRows(table, PRODUCT_IMPORT_FORMAT);
  const validationErrors = problems.map(({ rowNumber, field, code }) => {
    const columnIndex = table.columns[field];
    return { rowNumber, column: columnIndex === undefined ? field : getColumnName(table.headings, columnIndex), code };
  });
  return { products: rows.map(describeProduct), validationErrors };
}

const [, , filePath] = process.argv;
try {
  if (!filePath) throw new Error('Usage: node dev/scripts/parse-import.ts FILE');
  console.log(JSON.stringify(await parseFile(filePath), null, 2));
} catch (error) {
  if (error instanceof DomainError) {
    console.log(
      JSON.stringify({ products: [], validationErrors: [{ rowNumber: null, column: null, ...error.details }] }),
    );
  }
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
