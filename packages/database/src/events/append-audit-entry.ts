import type { AuditEntry } from '@pos/domain';
import type { Command } from '../commands/index.ts';

type AuditFields = Pick<AuditEntry, 'action' | 'subject'> & Partial<Pick<AuditEntry, 'previousPaise' | 'currentPaise'>>;

export async function appendAuditEntry(command: Command, fields: AuditFields): Promise<void> {
  await command.appendRecord('event', {
    id: command.generateId(),
    date: command.today,
    details: { type: 'audit', previousPaise: null, currentPaise: null, ...fields },
  });
}
