import { getFileName, MIME_TYPES, type FilePath, type FileStore } from '@pos/domain';
import type { FileExchange } from '@pos/mobile/src/services';
import { createPickedFile } from '../fakes/files/fake-file-exchange';
import { createFakeFileStore, createMemoryStorage, type ByteStorage } from '../fakes/files/fake-file-store';
import { sqliteStorage } from './sqlite-worker-client';

/** Returns files in memory that are mirrored to the browser's cache storage `name`, so that they survive a reload. */
export async function openCacheStorage(name: string) {
  const cache = await caches.open(name);
  const files = new Map<string, Uint8Array>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) files.set(decodeURIComponent(new URL(request.url).pathname.slice(1)), await response.bytes());
  }

  const memoryStorage = createMemoryStorage(files);
  const storage: ByteStorage = {
    ...memoryStorage,
    async setBytes(path, bytes) {
      await memoryStorage.setBytes(path, bytes);
      const url = `/${encodeURIComponent(path)}`;
      return bytes ? cache.put(url, new Response(bytes.slice())) : cache.delete(url);
    },
  };
  return { files, storage };
}

/** Presents SQLite's files and all others as one file system, as on a phone. */
export async function openBrowserFileStore() {
  const { files, storage: cacheStorage } = await openCacheStorage('files');
  const selectStorage = (path: string) => (/\.db(-journal|-wal)?$/.test(path) ? sqliteStorage : cacheStorage);
  const storage: ByteStorage = {
    listPaths: async () => [...(await cacheStorage.listPaths()), ...(await sqliteStorage.listPaths())],
    findBytes: (path) => selectStorage(path).findBytes(path),
    setBytes: (path, bytes) => selectStorage(path).setBytes(path, bytes),
  };

  /** Every database connection must be closed first. */
  async function deleteAllFiles() {
    for (const path of await storage.listPaths()) await storage.setBytes(path, null);
  }

  return { ...createFakeFileStore(files, storage), deleteAllFiles };
}

/** Returns undefined when the dialog is cancelled. */
export function openFileDialog(acceptedTypes = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: acceptedTypes });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A shared or saved file downloads, and the picker is the browser's file dialog. */
export function createBrowserFileExchange(fileStore: FileStore): FileExchange {
  async function downloadFile(path: FilePath, mimeType?: string) {
    const bytes = await fileStore.readBytes(path);
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
  }

  return {
    shareFile: (path, extension) => downloadFile(path, MIME_TYPES[extension]),
    async saveFile(path) {
      await downloadFile(path);
      return true;
    },
    async pickFile() {
      const file = await openFileDialog();
      return file
        ? createPickedFile(fileStore, { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })
        : null;
    },
  };
}
