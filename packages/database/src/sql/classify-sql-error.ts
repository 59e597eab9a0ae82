import { DomainError } from '@pos/domain';

/**
 * Gives a typed code to the failures that the user can act on, and returns any other error unchanged.
 * expo-sqlite exposes no result code, so this matches SQLite's own fixed texts.
 */
export function classifySqlError(error: unknown): unknown {
  const text = String(error);
  if (text.includes('database or disk is full')) return new DomainError({ code: 'storageFull' }, { cause: error });
  if (/disk image is malformed|file is not a database/.test(text))
    return new DomainError({ code: 'databaseCorrupt' }, { cause: error });
  return error;
}
