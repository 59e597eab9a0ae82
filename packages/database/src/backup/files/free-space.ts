import { DomainError, type FileStore } from '@pos/domain';

/** Stays free, so that a backup cannot make a sale fail. */
const RESERVED_BYTE_COUNT = 20_000_000;

/** Throws `storageFull` unless `byteCount` more bytes fit. */
export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  if ((await fileStore.getFreeByteCount()) < byteCount + RESERVED_BYTE_COUNT)
    throw new DomainError({ code: 'storageFull' });
}

/** Types a write that failed on a full disk. The file libraries pass on only the text of Android and iOS. */
export function classifyFileError(error: unknown): unknown {
  const isStorageFull = /ENOSPC|No space left|enough space/i.test(String(error));
  return isStorageFull ? new DomainError({ code: 'storageFull' }, { cause: error }) : error;
}
