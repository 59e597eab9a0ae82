import type { Shop } from '@pos/domain';
import { listAllRecords } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

/** Returns null before the first run is complete. */
export async function findShop(executor: Executor): Promise<Shop | null> {
  const [shop] = await listAllRecords(executor, 'shop');
  return shop ?? null;
}

export async function getShop(executor: Executor): Promise<Shop> {
  const shop = await findShop(executor);
  if (!shop) throw new Error('getShop cannot run before setUpShop');
  return shop;
}
