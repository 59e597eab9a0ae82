import { DomainError, getSortKey, nameSchema, parseInput, type Category } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { findRecords, getRecord } from '../records/read-records.ts';
import { listCategories } from './queries.ts';

export function renameCategory(context: CommandContext, input: { id: string; name: string }): Promise<Category> {
  return runCommand(context, 'manageProducts', async (command) => {
    const name = parseInput(nameSchema, input.name);
    const categories = await listCategories(command.executor);
    const duplicate = categories.find((other) => other.id !== input.id && getSortKey(other.name) === getSortKey(name));
    if (duplicate) throw new DomainError({ code: 'duplicateCategory', categoryName: duplicate.name });
    return command.saveRecord('category', { ...(await getRecord(command.executor, 'category', input.id)), name });
  });
}

/** Swaps a category with the one before it. */
export function moveCategoryUp(context: CommandContext, categoryId: string): Promise<void> {
  return runCommand(context, 'manageProducts', async (command) => {
    const categories = await listCategories(command.executor);
    const index = categories.findIndex((category) => category.id === categoryId);
    if (index < 1) return;
    categories.splice(index - 1, 0, ...categories.splice(index, 1));
    // Two phones can give categories the same sortOrder, so swapping the two values would not be enough.
    const changedCategories = categories.flatMap((category, position) =>
      category.sortOrder === position + 1 ? [] : { ...category, sortOrder: position + 1 },
    );
    await command.saveRecords('category', changedCategories);
  });
}

/** The category's products stay, without a category. */
export function archiveCategory(context: CommandContext, categoryId: string): Promise<void> {
  return runCommand(context, 'deleteRecords', async ({ executor, ...command }) => {
    const rows = await executor.selectFrom('products').select('id').where('categoryId', '=', categoryId).execute();
    const productIds = rows.map((row) => row.id);
    const products = await findRecords(executor, 'product', productIds);
    await command.saveRecords(
      'product',
      products.map((product) => ({ ...product, categoryId: null })),
    );
    await command.saveRecord('category', { ...(await getRecord(executor, 'category', categoryId)), archived: true });
  });
}
