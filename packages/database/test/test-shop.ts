import { createIdGenerator, type Permission, type Role, type ShopProfile } from '@pos/domain';
import { buildShopProfile, TEST_TIMESTAMP } from '@pos/domain/testing';
import { runCommand } from '../src/commands/index.ts';
import { openDatabase, setUpShop, type CommandContext, type DeviceContext, type SqlDriver } from '../src/index.ts';
import { createNodeSqlDriver, nodeCryptography } from '../src/node/index.ts';
import { createCredential } from '../src/staff/credentials.ts';

export const OWNER_PIN = '1234';
export const STAFF_PIN = '5678';
export const RECOVERY_CODE = 'K7QM-42XD-9PLA';

const derivedKeys = new Map();

/** Makes real hashes with one fixed salt, so that the slow derivation runs once for each secret and not for each test. */
export const fixtureCryptography = {
  ...nodeCryptography,
  getRandomBytes: (byteCount) => new Uint8Array(byteCount),
  deriveKey(secret, salt, iterationCount) {
    if (!derivedKeys.has(secret)) derivedKeys.set(secret, nodeCryptography.deriveKey(secret, salt, iterationCount));
    return derivedKeys.get(secret);
  },
};

/** A clock that starts at `TEST_TIMESTAMP` and moves only when it is told to. */
export function createTestClock() {
  let timestamp = TEST_TIMESTAMP;
  return {
    getTimestamp: () => timestamp,
    setTime(isoText: string) {
      timestamp = Date.parse(isoText);
    },
    advanceTime({ days = 0, seconds = 0 }) {
      timestamp += (days * 86_400 + seconds) * 1000;
    },
  };
}

interface TestDeviceOptions {
  driver?: SqlDriver;
  clock?: ReturnType<typeof createTestClock>;
}

/** Opens a database, in memory by default. RxDB allows one per process, so close it before opening another. */
export async function openTestDevice({
  driver = createNodeSqlDriver(':memory:'),
  clock = createTestClock(),
}: TestDeviceOptions = {}) {
  const database = await openDatabase(driver, nodeCryptography);
  const generateId = createIdGenerator(clock, nodeCryptography.getRandomBytes);
  return { database, executor: database.executor, clock, cryptography: nodeCryptography, generateId };
}

export function setUpTestShop(device: DeviceContext, profile: Partial<ShopProfile> = {}) {
  return setUpShop(
    { ...device, cryptography: fixtureCryptography },
    {
      profile: buildShopProfile(profile),
      ownerName: 'Ramesh Tiwari',
      pin: OWNER_PIN,
      recoveryCode: RECOVERY_CODE,
    },
  );
}

/** Returns the owner's command context in a new shop. */
export async function openTestShop({
  profile,
  ...options
}: TestDeviceOptions & { profile?: Partial<ShopProfile> } = {}) {
  const device = await openTestDevice(options);
  const owner = await setUpTestShop(device, profile);
  return { ...device, staffId: owner.id };
}

export type TestShop = Awaited<ReturnType<typeof openTestShop>>;

/** Returns the command context of a new staff member whose PIN is `STAFF_PIN`. */
export async function addStaff<Context extends CommandContext>(
  context: Context,
  role: Role,
  { name = 'Arjun Yadav', customPermissions = [] as Permission[] } = {},
): Promise<Context> {
  const id = context.generateId();
  const credential = await createCredential(fixtureCryptography, id, STAFF_PIN);
  await runCommand(context, null, async (command) => {
    await command.saveRecord('staff', { id, name, role, customPermissions, isActive: true });
    await command.saveRecord('credential', credential);
  });
  return { ...context, staffId: id };
}
