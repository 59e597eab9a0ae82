import { getFileName, type FilePath, type FileStore } from '@pos/domain';
import type { PickedFile } from '@pos/mobile/src/services';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export function createPickedFile(fileStore: FileStore, { name, bytes }: NamedFile): PickedFile {
  return { name, byteCount: bytes.length, saveTo: (path) => fileStore.writeBytes(path, bytes) };
}

/** Records what is shared or saved. The picker returns the first of `filesToPick`, and is cancelled when there is none. */
export function createFakeFileExchange(fileStore: FileStore) {
  const sharedFiles: NamedFile[] = [];
  const savedFiles: NamedFile[] = [];
  const filesToPick: NamedFile[] = [];
  return {
    sharedFiles,
    savedFiles,
    filesToPick,
    async shareFile(path: FilePath) {
      sharedFiles.push({ name: getFileName(path), bytes: await fileStore.readBytes(path) });
    },
    async saveFile(path: FilePath) {
      savedFiles.push({ name: getFileName(path), bytes: await fileStore.readBytes(path) });
      return true;
    },
    async pickFile() {
      const file = filesToPick.shift();
      return file ? createPickedFile(fileStore, file) : null;
    },
  };
}
