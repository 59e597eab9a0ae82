import type { Reminder } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { getParty } from '../parties/get-parties.ts';

/** Throws `permissionDenied`. Call it before the message opens, because `recordReminder` runs only afterwards. */
export function authorizeReminder(context: CommandContext): Promise<void> {
  return runCommand(context, 'sendReminders', async () => {});
}

/** Records that a reminder was opened in WhatsApp or the SMS app. Neither reports whether it was sent. */
export function recordReminder(context: CommandContext, reminder: Omit<Reminder, 'type'>): Promise<void> {
  return runCommand(context, 'sendReminders', async (command) => {
    await getParty(command.executor, reminder.partyId, 'customer');
    await command.appendRecord('event', {
      id: command.generateId(),
      date: command.today,
      details: { type: 'reminder', ...reminder },
    });
  });
}
