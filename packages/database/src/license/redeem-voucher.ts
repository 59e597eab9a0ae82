import {
  codeSchema,
  getErrorDetails,
  getTrialEndDate,
  normalizeRandomCode,
  parseInput,
  type LicenseService,
} from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { refreshLicense, storeLicense } from './refresh-license.ts';

/** Any staff member may redeem a voucher, so that billing does not wait for the owner. */
export async function redeemVoucher(
  context: CommandContext & { licenseService: LicenseService },
  input: { code: string },
): Promise<void> {
  const code = normalizeRandomCode(parseInput(codeSchema, input.code));
  const request = await runCommand(context, null, async ({ shop, device }) => ({
    code,
    deviceId: device.id,
    trialEndDate: getTrialEndDate(shop.createdAt),
  }));

  try {
    await storeLicense(context, await context.licenseService.redeemVoucher(request));
  } catch (error) {
    // After a lost reply the retry finds the voucher used, and the account already has its days.
    const wasRedeemedEarlier = getErrorDetails(error, 'voucherUsed') !== null && (await refreshLicense(context));
    if (!wasRedeemedEarlier) throw error;
  }
}
