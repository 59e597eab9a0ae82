import { DomainError, type Party } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { getParty } from './get-parties.ts';

/** Hides a party from lists and pickers, or restores it. Its documents and ledger stay. */
export function setPartyArchived(
  context: CommandContext,
  { id, archived }: Pick<Party, 'id' | 'archived'>,
): Promise<Party> {
  return runCommand(context, archived ? 'deleteRecords' : 'manageParties', async (command) => {
    const { balancePaise, ...party } = await getParty(command.executor, id);
    if (archived && balancePaise !== 0) throw new DomainError({ code: 'partyHasBalance', partyName: party.name });
    if (archived) await appendAuditEntry(command, { action: 'partyArchived', subject: party.name });
    return command.saveRecord('party', { ...party, archived });
  });
}
