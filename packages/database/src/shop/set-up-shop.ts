import {
  checkGstinState,
  DEFAULT_NUMBER_PREFIXES,
  DomainError,
  nameSchema,
  normalizeRandomCode,
  parseInput,
  pinSchema,
  RECOVERY_CREDENTIAL_ID,
  shopProfileSchema,
  type Staff,
} from '@pos/domain';
import { z } from 'zod';
import { ACCOUNT_SETTING } from '../account/account.ts';
import { createRecordWriter, type DeviceContext } from '../commands/index.ts';
import { DEVICE_SETTING, readSetting, writeSetting } from '../settings/index.ts';
import { createCredential } from '../staff/credentials.ts';
import { findShop } from './queries.ts';

const inputSchema = z.object({
  profile: shopProfileSchema.omit({ logo: true, bankDetails: true, terms: true }).superRefine(checkGstinState),
  ownerName: nameSchema,
  pin: pinSchema,
  /** From `generateRandomCode`. The caller shows it first, so that no shop has a code that nobody saw. */
  recoveryCode: z.string().min(1).transform(normalizeRandomCode),
});
export type SetUpShopInput = z.input<typeof inputSchema>;

/** Creates the shop with its owner, and returns the owner. */
export async function setUpShop(context: DeviceContext, input: SetUpShopInput): Promise<Staff> {
  const { database, clock, cryptography, generateId } = context;
  const { profile, ownerName, pin, recoveryCode } = parseInput(inputSchema, input);
  const ownerId = generateId();
  const credentials = await Promise.all([
    createCredential(cryptography, ownerId, pin),
    createCredential(cryptography, RECOVERY_CREDENTIAL_ID, recoveryCode),
  ]);

  return database.runTransaction(async (transaction) => {
    if (await findShop(transaction.executor)) throw new DomainError({ code: 'shopAlreadyExists' });

    // A sign-in that found no shop to join has already given this phone its id.
    const deviceId = (await readSetting(transaction.executor, ACCOUNT_SETTING))?.deviceId ?? generateId();
    await writeSetting(transaction, DEVICE_SETTING, { id: deviceId, seriesLetter: '' });
    const writer = createRecordWriter(transaction, clock.getTimestamp(), { deviceId, staffId: ownerId, approvals: [] });
    await writer.saveRecord('shop', {
      ...profile,
      id: generateId(),
      logo: null,
      bankDetails: '',
      terms: '',
      numberPrefixes: DEFAULT_NUMBER_PREFIXES,
      allowsNegativeStock: false,
      filedMonths: [],
    });
    await writer.saveRecords('credential', credentials);
    return writer.saveRecord('staff', {
      id: ownerId,
      name: ownerName,
      role: 'owner',
      customPermissions: [],
      isActive: true,
    });
  });
}
