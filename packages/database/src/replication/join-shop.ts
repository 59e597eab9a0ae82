import { DomainError, emailSchema, parseInput, type BackendServices, type ShopListing } from '@pos/domain';
import { ACCOUNT_SETTING, assertSameAccount, type SignInInput } from '../account/account.ts';
import type { DeviceContext } from '../commands/index.ts';
import { refreshLicense } from '../license/refresh-license.ts';
import { DEVICE_SETTING, readSetting, saveSetting } from '../settings/index.ts';
import { findOwner } from '../staff/find-owner.ts';
import { runReplicationCycle, type CycleOptions, type ReplicationContext } from './run-replication-cycle.ts';
import { REPLICATION_SETTING } from './settings.ts';

type JoinContext = DeviceContext & BackendServices & ReplicationContext;

async function assertNoShop({ database }: DeviceContext): Promise<void> {
  if (await readSetting(database.executor, DEVICE_SETTING)) throw new DomainError({ code: 'shopAlreadyExists' });
}

/** Signs in on a phone that has no shop, and returns the shops that it can join. */
export async function signInToJoin(context: JoinContext, input: SignInInput): Promise<ShopListing[]> {
  const { database, accountService, replicationService } = context;
  await assertNoShop(context);
  const email = parseInput(emailSchema, input.email);
  await assertSameAccount(database.executor, email);
  // A repeated attempt keeps its device id, and with it the series letter that it was given.
  const deviceId = (await readSetting(database.executor, ACCOUNT_SETTING))?.deviceId ?? context.generateId();
  await accountService.signIn({ ...input, email, deviceId });
  await saveSetting(database, ACCOUNT_SETTING, { email, deviceId });
  return replicationService.listShops();
}

/** Pulls the whole shop. The phone can bill only once that has finished; calling again continues an interrupted pull. */
export async function joinShop(context: JoinContext, shopId: string, options?: CycleOptions): Promise<void> {
  const { database, replicationService } = context;
  await assertNoShop(context);
  const account = await readSetting(database.executor, ACCOUNT_SETTING);
  if (!account) throw new DomainError({ code: 'unauthorized' });
  const interruptedJoin = await readSetting(database.executor, REPLICATION_SETTING);
  if (interruptedJoin && interruptedJoin.shopId !== shopId) throw new DomainError({ code: 'shopAlreadyExists' });

  const seriesLetter = await replicationService.registerDevice(shopId, { seriesLetter: '', usedSeriesLetters: [] });
  await saveSetting(database, REPLICATION_SETTING, { shopId });
  await runReplicationCycle(context, options);
  // Later cycles run only in an open shop, and a shop without its owner cannot open.
  if (!(await findOwner(database.executor))) throw new DomainError({ code: 'shopIncomplete' });
  await refreshLicense(context);
  await saveSetting(database, DEVICE_SETTING, { id: account.deviceId, seriesLetter });
}
