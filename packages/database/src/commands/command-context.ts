import type { Clock } from '@pos/domain';
import type { Cryptography } from '../cryptography.ts';
import type { Database } from '../database.ts';

/** What an action needs when nobody is signed in. */
export interface DeviceContext {
  database: Database;
  clock: Clock;
  cryptography: Cryptography;
  generateId: () => string;
}

export interface CommandContext extends DeviceContext {
  staffId: string;
  /** Staff members who have entered their PIN for this one action. */
  approverIds?: readonly string[];
}
