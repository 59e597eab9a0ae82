import type { FilePath } from './file-store.ts';

export interface ZipEntry {
  /** As stored in the zip, so it is untrusted. */
  name: string;
  /** The size after extraction. */
  byteCount: number;
}

/** No method holds a whole file in memory. */
export interface Archiver {
  /** Includes subdirectories, and names the entries relative to `sourceDirectory`. Replaces a file at `zipPath`. */
  createZip(sourceDirectory: FilePath, zipPath: FilePath): Promise<void>;
  /** Fails when the file is not a complete zip. */
  listZipEntries(zipPath: FilePath): Promise<ZipEntry[]>;
  extractZip(zipPath: FilePath, outputDirectory: FilePath): Promise<void>;
}
