import { hasPermission, processInChunks, type Catalogue, type PartyWithBalance } from '@pos/domain';
import { listCategories } from '../categories/queries.ts';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { findParties } from '../parties/get-parties.ts';
import { findProducts } from '../products/get-products.ts';
import { getShop } from '../shop/queries.ts';
import type { Executor } from '../sql/index.ts';

async function findInChunks<Item>(rows: { id: string }[], findItems: (ids: string[]) => Promise<Item[]>) {
  const items: Item[] = [];
  await processInChunks(rows, {}, async (chunk) => {
    items.push(...(await findItems(chunk.map((row) => row.id))));
  });
  return items;
}

/** Reads every product that is not archived, by name. Only import and export need them all. */
export async function readCatalogue(executor: Executor): Promise<Catalogue> {
  const rows = await executor.selectFrom('products').select('id').orderBy('sortKey').orderBy('id').execute();
  return {
    products: await findInChunks(rows, (ids) => findProducts(executor, ids)),
    categories: await listCategories(executor),
    registration: (await getShop(executor)).registration,
  };
}

/** Reads every party that is not archived, by type and name. */
export async function readActiveParties(executor: Executor): Promise<PartyWithBalance[]> {
  const rows = await executor
    .selectFrom('parties')
    .select('id')
    .where('archived', '=', 0)
    .orderBy('type')
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  return findInChunks(rows, (ids) => findParties(executor, ids));
}

/** Like `readCatalogue`, but without the costs for a staff member who may not see them. */
export async function exportCatalogue(context: CommandContext): Promise<Catalogue> {
  const mayViewCosts = await runCommand(context, 'manageProducts', async ({ staff }) =>
    hasPermission(staff, 'viewCosts'),
  );
  const catalogue = await readCatalogue(context.database.executor);
  if (mayViewCosts) return catalogue;
  const products = catalogue.products.map((product) => ({ ...product, purchasePricePaise: null, unitCostPaise: null }));
  return { ...catalogue, products };
}

export function exportParties(context: CommandContext): Promise<PartyWithBalance[]> {
  return runCommand(context, 'manageParties', ({ executor }) => readActiveParties(executor));
}
