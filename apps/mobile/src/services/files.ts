import type { Archiver, FileExtension, FilePath, FileStore } from '@pos/domain';

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Can be called once. */
  saveTo(path: FilePath): Promise<void>;
}

/** Moves files between the app and the rest of the phone. */
export interface FileExchange {
  /** Opens the system's share sheet. */
  shareFile(path: FilePath, extension: FileExtension): Promise<void>;
  /** Copies the file into a directory that the user chooses. Returns false when the user cancels. */
  saveFile(path: FilePath): Promise<boolean>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface FileServices {
  fileStore: FileStore;
  archiver: Archiver;
  fileExchange: FileExchange;
}
