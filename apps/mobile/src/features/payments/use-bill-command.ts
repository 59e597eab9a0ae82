import type { CommandContext } from '@pos/database';
import type { BusinessDocument } from '@pos/domain';
import { useState } from 'react';
import { useCommand } from '../../data';

interface BillCommandOptions<CheckInput, SaveInput> {
  /** Throws what `saveBill` would refuse, and writes nothing. */
  checkBill: (context: CommandContext, input: CheckInput) => Promise<void>;
  saveBill: (context: CommandContext, input: SaveInput) => Promise<BusinessDocument>;
  onSuccess: (bill: BusinessDocument) => void;
  onError?: (error: Error) => void;
}

/** `showQrCode` first checks the bill and takes its approvals, so that a customer never pays for one that is refused. */
export function useBillCommand<CheckInput, SaveInput>(options: BillCommandOptions<CheckInput, SaveInput>) {
  const { checkBill, saveBill, onSuccess, onError } = options;
  // Set while the QR code is shown.
  const [qrApproverIds, setQrApproverIds] = useState<readonly string[] | null>(null);

  async function approveBill(context: CommandContext, input: CheckInput) {
    await checkBill(context, input);
    return context.approverIds ?? [];
  }

  function saveApprovedBill(context: CommandContext, input: SaveInput) {
    return saveBill({ ...context, approverIds: [...(context.approverIds ?? []), ...(qrApproverIds ?? [])] }, input);
  }

  const approval = useCommand(approveBill, {
    isErrorInline: true,
    onSuccess: (approverIds) => setQrApproverIds(approverIds),
    onError,
  });
  const save = useCommand(saveApprovedBill, { isErrorInline: true, onSuccess, onError });

  function clearError() {
    if (save.error) save.clearError();
    if (approval.error) approval.clearError();
  }

  return {
    run: (input: SaveInput) => {
      clearError();
      save.run(input);
    },
    showQrCode: (input: CheckInput) => {
      clearError();
      approval.run(input);
    },
    hideQrCode: () => setQrApproverIds(null),
    isQrCodeShown: qrApproverIds !== null,
    isPending: save.isPending || approval.isPending,
    error: save.error ?? approval.error,
    clearError,
  };
}
