import type { CommandContext } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { useConnection, type AppContext, type Connection } from './connection';
import { useAction, type ActionOptions } from './use-action';

/** Runs the command again each time that someone enters a PIN for a permission that it lacks. */
async function runWithApprovals<Result>(
  { deviceContext, sessionStore }: Connection,
  runCommand: (context: AppContext & CommandContext) => Promise<Result>,
): Promise<Result> {
  const { staffId, requestApproval, setLicensePromptOpen } = sessionStore.getState();
  if (staffId === null) throw new Error('A command requires a signed-in staff member');

  const approverIds: string[] = [];
  for (;;) {
    try {
      return await runCommand({ ...deviceContext, staffId, approverIds });
    } catch (error) {
      if (getErrorDetails(error, 'licenseExpired')) setLicensePromptOpen(true);
      const denial = getErrorDetails(error, 'permissionDenied');
      const approverId = denial && (await requestApproval(denial.permission));
      if (!approverId) throw error;
      approverIds.push(approverId);
    }
  }
}

/** Binds a command of `@pos/database` to the signed-in staff member, with PIN approval and the license prompt. */
export function useCommand<Result, Input = void>(
  command: (context: AppContext & CommandContext, input: Input) => Promise<Result>,
  options?: ActionOptions<Input, Result>,
) {
  const connection = useConnection();
  return useAction((input: Input) => runWithApprovals(connection, (context) => command(context, input)), options);
}
