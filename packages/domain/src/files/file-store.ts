/** A path in the app's private storage. The system may clear `cache`; `documents` lasts until an uninstall. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** Writes create missing directories and replace an existing file. Text is UTF-8. */
export interface FileStore {
  /** Returns the URI by which an image view or a native library reads the file. */
  getUri(path: FilePath): string;
  /** Returns the path by which SQLite opens the file. */
  getSystemPath(path: FilePath): string;
  /** Returns null when the file does not exist. */
  getFileSize(path: FilePath): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Returns the digest in lowercase hexadecimal, without holding the file in memory. */
  getDigest(path: FilePath, algorithm: 'MD5' | 'SHA-256'): Promise<string>;
  /** Returns an empty list when the directory does not exist. */
  listFileNames(directory: FilePath): Promise<string[]>;
  listDirectoryNames(directory: FilePath): Promise<string[]>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange(path: FilePath, offset: number, byteCount: number): Promise<Uint8Array>;
  createDirectory(directory: FilePath): Promise<void>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  writeText(path: FilePath, text: string): Promise<void>;
  appendBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  appendText(path: FilePath, text: string): Promise<void>;
  copyFile(source: FilePath, destination: FilePath): Promise<void>;
  moveFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  deletePath(path: FilePath): Promise<void>;
}
