/** A path in the app's private storage. The system may clear `cache`; `documents` lasts until an uninstall. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** Writes create missing directories and replace an existing file. Text is UTF-8. */
export interface FileStore {
  /** Returns the URI by which an image view or a native library reads the file. */
  getUri(path: FilePath): string;
  /** Returns null when the file does not exist. */
  getFileSize(path: FilePath): Promise<number | null>;
  /** Returns an empty list when the directory does not exist. */
  listFileNames(directory: FilePath): Promise<string[]>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  writeText(path: FilePath, text: string): Promise<void>;
  appendText(path: FilePath, text: string): Promise<void>;
  copyFile(source: FilePath, destination: FilePath): Promise<void>;
  moveFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  deletePath(path: FilePath): Promise<void>;
}
