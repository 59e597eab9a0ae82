import { DomainError, getMonth } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';

/** Locks or reopens `month` (`YYYY-MM`). The current month cannot be locked, because that would stop billing. */
export function setMonthFiled(
  context: CommandContext,
  { month, isFiled }: { month: string; isFiled: boolean },
): Promise<void> {
  return runCommand(context, 'administerShop', async (command) => {
    if (isFiled && month >= getMonth(command.today)) throw new DomainError({ code: 'monthNotEnded' });
    const otherMonths = command.shop.filedMonths.filter((filedMonth) => filedMonth !== month);
    await command.saveRecord('shop', {
      ...command.shop,
      filedMonths: isFiled ? [...otherMonths, month].sort() : otherMonths,
    });
    await appendAuditEntry(command, { action: isFiled ? 'monthFiled' : 'monthReopened', subject: month });
  });
}
