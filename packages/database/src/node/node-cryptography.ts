import { hash, pbkdf2Sync, randomBytes } from 'node:crypto';
import type { Cryptography } from '../cryptography.ts';

export const nodeCryptography: Cryptography = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  hashText: async (text) => hash('sha256', text),
  deriveKey: async (secret, salt, iterationCount) =>
    pbkdf2Sync(secret, salt, iterationCount, 32, 'sha256').toString('hex'),
};
