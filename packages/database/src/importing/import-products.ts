import {
  getSortKey,
  planProductImport,
  processInChunks,
  type Category,
  type ProductChange,
  type ProductImportOptions,
  type ProductImportPlan,
  type ProductImportRow,
  type ProgressOptions,
} from '@pos/domain';
import { runCommand, type Command, type CommandContext, type RecordFields } from '../commands/index.ts';
import { appendAuditEntries } from './append-audit-entries.ts';
import { readCatalogue } from './read-existing.ts';

/** Returns the id of the category for each `newCategoryName`. Names that differ only in letter case share one. */
async function createCategories(command: Command, changes: ProductChange[], existingCategories: Category[]) {
  const firstSortOrder = (existingCategories.at(-1)?.sortOrder ?? 0) + 1;
  const categoriesByKey = new Map<string, RecordFields<'category'>>();
  const idsByName = new Map<string | null, string>();
  for (const name of new Set(changes.flatMap((change) => change.newCategoryName ?? []))) {
    const sortOrder = firstSortOrder + categoriesByKey.size;
    const category = categoriesByKey.get(getSortKey(name)) ?? {
      id: command.generateId(),
      name,
      sortOrder,
      archived: false,
    };
    categoriesByKey.set(getSortKey(name), category);
    idsByName.set(name, category.id);
  }
  await command.saveRecords('category', [...categoriesByKey.values()]);
  return idsByName;
}

async function saveChanges(command: Command, changes: ProductChange[], categoryIds: Map<string | null, string>) {
  const products: RecordFields<'product'>[] = [];
  const adjustments: RecordFields<'stockAdjustment'>[] = [];
  const auditEntries = [];

  for (const { previous, fields, newCategoryName, stockMilli } of changes) {
    const productId = previous?.id ?? command.generateId();
    const categoryId = categoryIds.get(newCategoryName) ?? fields.categoryId;
    const previousStockMilli = previous?.stockMilli ?? null;
    products.push({ ...fields, id: productId, categoryId, archived: false });
    if (stockMilli !== null && stockMilli !== previousStockMilli) {
      adjustments.push({
        id: command.generateId(),
        productId,
        date: command.today,
        stockDeltaMilli: stockMilli - (previousStockMilli ?? 0),
        reason: previousStockMilli === null ? 'opening' : 'correction',
        note: '',
      });
    }
    if (previous && previous.salePricePaise !== fields.salePricePaise) {
      const prices = { previousPaise: previous.salePricePaise, currentPaise: fields.salePricePaise };
      auditEntries.push({ action: 'priceChanged' as const, subject: fields.name, ...prices });
    }
  }
  await command.appendRecords('stockAdjustment', adjustments);
  await command.saveRecords('product', products);
  await appendAuditEntries(command, auditEntries);
}

/** Saves all of `rows`, or nothing after a failure or a cancellation. Returns what it did. */
export function importProducts(
  context: CommandContext,
  { rows, options, ...progress }: { rows: ProductImportRow[]; options: ProductImportOptions } & ProgressOptions,
): Promise<ProductImportPlan> {
  return runCommand(context, 'manageProducts', async (command) => {
    const catalogue = await readCatalogue(command.executor);
    const plan = await planProductImport(rows, catalogue, options);
    const correctsStock = plan.changes.some(
      ({ previous, stockMilli }) => (previous?.stockMilli ?? stockMilli) !== stockMilli,
    );
    if (correctsStock) command.assertPermission('manageStock');

    const categoryIds = await createCategories(command, plan.changes, catalogue.categories);
    await processInChunks(plan.changes, progress, (changes) => saveChanges(command, changes, categoryIds));
    return plan;
  });
}
