import { DomainError, idSchema, parseInput, partyFieldsSchema, type Party } from '@pos/domain';
import type { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { findRecord } from '../records/read-records.ts';

const inputSchema = partyFieldsSchema.extend({ id: idSchema });
export type SavePartyInput = z.infer<typeof inputSchema>;

async function assertPhoneUnused({ executor }: Command, { id, type, phone }: SavePartyInput) {
  const row = await executor
    .selectFrom('parties')
    .select('id')
    .where('phone', '=', phone)
    .where('type', '=', type)
    .where('archived', '=', 0)
    .where('id', '!=', id)
    .executeTakeFirst();
  const otherParty = row && (await findRecord(executor, 'party', row.id));
  if (otherParty) throw new DomainError({ code: 'duplicatePhone', partyName: otherParty.name });
}

function assertChangePermitted(command: Command, fields: SavePartyInput, previous: Party | null) {
  const isPlainNewCustomer =
    !previous && fields.type === 'customer' && fields.openingBalancePaise === 0 && !fields.isWholesale;
  command.assertPermission(isPlainNewCustomer ? 'addCustomers' : 'manageParties');

  // Raising a limit would otherwise bypass the owner's approval of a sale above it.
  const raisesCreditLimit = (fields.creditLimitPaise ?? Infinity) > (previous?.creditLimitPaise ?? Infinity);
  if (raisesCreditLimit) command.assertPermission('exceedCreditLimit');
}

/** Creates the party `input.id`, or replaces its fields. Its `type` cannot change. */
export function saveParty(context: CommandContext, input: SavePartyInput): Promise<Party> {
  return runCommand(context, null, async (command) => {
    const fields = parseInput(inputSchema, input);
    const previous = await findRecord(command.executor, 'party', fields.id);
    assertChangePermitted(command, fields, previous);
    if (previous && previous.type !== fields.type)
      throw new DomainError({ code: 'partyTypeMismatch', partyName: previous.name });
    if (fields.phone && fields.phone !== previous?.phone) await assertPhoneUnused(command, fields);

    if (previous && previous.openingBalancePaise !== fields.openingBalancePaise) {
      await appendAuditEntry(command, {
        action: 'openingBalanceChanged',
        subject: fields.name,
        previousPaise: previous.openingBalancePaise,
        currentPaise: fields.openingBalancePaise,
      });
    }
    return command.saveRecord('party', { ...fields, archived: false });
  });
}
