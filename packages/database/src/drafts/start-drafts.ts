import {
  createConversionDraft,
  createCorrectionDraft,
  createEmptyDraft,
  createPurchaseLine,
  DomainError,
  getBillType,
  getDraftPermission,
  getReorderQuantity,
  MAX_DOCUMENT_LINE_COUNT,
  type DocumentDraft,
} from '@pos/domain';
import { sql } from 'kysely';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { assertCancellable } from '../documents/document-checks.ts';
import { getActiveDocument } from '../documents/get-document.ts';
import { findProducts } from '../products/get-products.ts';
import { getShop } from '../shop/queries.ts';
import type { Executor } from '../sql/index.ts';
import { listDrafts } from './queries.ts';
import { refreshSource, writeDraft } from './write-drafts.ts';

async function startDraft(command: Command, draft: DocumentDraft): Promise<DocumentDraft> {
  command.assertPermission(getDraftPermission(draft.type));
  command.assertLicense();
  await writeDraft(command, draft);
  await refreshSource(command, draft);
  return draft;
}

/** Saves a draft invoice from a quotation, or a draft purchase from a purchase order, and marks that as converted. */
export function convertDocument(context: CommandContext, sourceId: string): Promise<DocumentDraft> {
  return runCommand(context, null, async (command) => {
    const { document, summary } = await getActiveDocument(command.executor, sourceId, ['quotation', 'purchaseOrder']);
    if (summary.isConverted) throw new DomainError({ code: 'documentConverted', number: document.number });
    return startDraft(command, createConversionDraft(command.generateId(), getBillType(document.type), document));
  });
}

/** Saves a draft copy of a bill, or returns the one that exists. The bill stands until the copy is finalized. */
export function startCorrection(context: CommandContext, billId: string): Promise<DocumentDraft> {
  return runCommand(context, null, async (command) => {
    const { executor } = command;
    const { document, summary } = await getActiveDocument(executor, billId, ['invoice', 'purchase']);
    await assertCancellable(executor, command.shop, summary);
    const existingDraft = (await listDrafts(executor)).find((draft) => draft.replacesDocumentId === billId);
    return startDraft(
      command,
      existingDraft ?? createCorrectionDraft(command.generateId(), getBillType(document.type), document),
    );
  });
}

/** Returns an unsaved purchase order with a line for each low-stock product, up to a document's limit. */
export async function createLowStockDraft(executor: Executor, generateId: () => string): Promise<DocumentDraft> {
  const { registration } = await getShop(executor);
  const rows = await executor
    .selectFrom('products')
    .select('id')
    .where('isLowStock', '=', sql.lit(1))
    .orderBy('sortKey')
    .limit(MAX_DOCUMENT_LINE_COUNT)
    .execute();
  const products = await findProducts(
    executor,
    rows.map((row) => row.id),
  );
  const lines = products.map((product) => ({
    ...createPurchaseLine(generateId(), product, registration),
    quantityMilli: getReorderQuantity(product),
  }));
  return { ...createEmptyDraft(generateId(), 'purchaseOrder'), lines };
}
