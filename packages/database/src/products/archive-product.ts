import type { Product } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { getRecord } from '../records/read-records.ts';

/** Hides a product from lists, search and scanning. Its documents and stock remain, and `saveProduct` restores it. */
export function archiveProduct(context: CommandContext, productId: string): Promise<Product> {
  return runCommand(context, 'deleteRecords', async (command) => {
    const product = await getRecord(command.executor, 'product', productId);
    await appendAuditEntry(command, { action: 'productArchived', subject: product.name });
    return command.saveRecord('product', { ...product, archived: true });
  });
}
