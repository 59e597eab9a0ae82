import type { Credential } from '@pos/domain';
import type { RecordFields } from '../commands/index.ts';
import { formatHex, type Cryptography } from '../cryptography.ts';

const ITERATION_COUNT = 200_000;
const SALT_BYTE_COUNT = 16;

/** Slow by design: call it outside a transaction. */
export async function createCredential(
  cryptography: Cryptography,
  id: string,
  secret: string,
): Promise<RecordFields<'credential'>> {
  const salt = formatHex(cryptography.getRandomBytes(SALT_BYTE_COUNT));
  const hash = await cryptography.deriveKey(secret, salt, ITERATION_COUNT);
  return { id, hash, salt, iterationCount: ITERATION_COUNT, secretLength: secret.length };
}

export async function matchesCredential(
  cryptography: Cryptography,
  credential: Credential,
  secret: string,
): Promise<boolean> {
  return (await cryptography.deriveKey(secret, credential.salt, credential.iterationCount)) === credential.hash;
}
