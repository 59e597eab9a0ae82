import {
  planPartyImport,
  processInChunks,
  type PartyChange,
  type PartyImportOptions,
  type PartyImportPlan,
  type PartyImportRow,
  type ProgressOptions,
} from '@pos/domain';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { appendAuditEntries } from './append-audit-entries.ts';
import { readActiveParties } from './read-existing.ts';

// Saving a party also settles its ledger, which costs several times what saving a product does.
const CHUNK_SIZE = 250;

function raisesCreditLimit({ previous, fields }: PartyChange): boolean {
  return (fields.creditLimitPaise ?? Infinity) > (previous?.creditLimitPaise ?? Infinity);
}

async function saveChanges(command: Command, changes: PartyChange[]) {
  await command.saveRecords(
    'party',
    changes.map(({ previous, fields }) => ({ ...fields, id: previous?.id ?? command.generateId(), archived: false })),
  );
  const auditEntries = changes.flatMap(({ previous, fields }) => {
    if (!previous || previous.openingBalancePaise === fields.openingBalancePaise) return [];
    const amounts = { previousPaise: previous.openingBalancePaise, currentPaise: fields.openingBalancePaise };
    return { action: 'openingBalanceChanged' as const, subject: fields.name, ...amounts };
  });
  await appendAuditEntries(command, auditEntries);
}

/** Saves all of `rows`, or nothing after a failure or a cancellation. Returns what it did. */
export function importParties(
  context: CommandContext,
  { rows, options, ...progress }: { rows: PartyImportRow[]; options: PartyImportOptions } & ProgressOptions,
): Promise<PartyImportPlan> {
  return runCommand(context, 'manageParties', async (command) => {
    const plan = await planPartyImport(rows, await readActiveParties(command.executor), options);
    if (plan.changes.some(raisesCreditLimit)) command.assertPermission('exceedCreditLimit');
    await processInChunks(plan.changes, { ...progress, chunkSize: CHUNK_SIZE }, (changes) =>
      saveChanges(command, changes),
    );
    return plan;
  });
}
