import type { FilePath } from './file-store.ts';

export interface Archiver {
  /** The entries are named relative to `sourceDirectory`. Replaces an existing file at `zipPath`. */
  createZip(sourceDirectory: FilePath, zipPath: FilePath): Promise<void>;
}
