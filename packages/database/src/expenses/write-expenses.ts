import { assertMonthOpen, assertNotInFuture, DomainError, type Expense } from '@pos/domain';
import { appendCancellation, assertNotCancelled, type CancelInput } from '../cancellations/append-cancellation.ts';
import { runCommand, type Command, type CommandContext, type RecordFields } from '../commands/index.ts';
import { findRecord, getRecord } from '../records/read-records.ts';

export type RecordExpenseInput = RecordFields<'expense'>;

/** Only an expense with GST is part of a filed return. */
function assertGstUnfiled({ shop }: Command, { gstPaise, date }: RecordExpenseInput) {
  if (gstPaise > 0) assertMonthOpen(shop, date);
}

/** A second call with the same `id` returns the first expense. */
export function recordExpense(context: CommandContext, input: RecordExpenseInput): Promise<Expense> {
  return runCommand(context, 'manageExpenses', async (command) => {
    if (input.gstPaise > input.amountPaise) throw new DomainError({ code: 'gstExceedsAmount' });
    assertNotInFuture(input.date, command.today);
    assertGstUnfiled(command, input);
    return (await findRecord(command.executor, 'expense', input.id)) ?? command.appendRecord('expense', input);
  });
}

export function cancelExpense(context: CommandContext, input: CancelInput): Promise<void> {
  return runCommand(context, 'cancelRecords', async (command) => {
    await assertNotCancelled(command, input.id);
    assertGstUnfiled(command, await getRecord(command.executor, 'expense', input.id));
    await appendCancellation(command, 'expense', input);
  });
}
