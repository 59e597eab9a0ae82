import type { AuditEntry } from '@pos/domain';
import type { Command } from '../commands/index.ts';

export async function appendAuditEntries(command: Command, entries: Omit<AuditEntry, 'type'>[]): Promise<void> {
  await command.appendRecords(
    'event',
    entries.map((entry) => ({ id: command.generateId(), date: command.today, details: { type: 'audit', ...entry } })),
  );
}
