import { getFileName, MIME_TYPES, type FileStore } from '@pos/domain';
import type { FileExchange } from '@pos/mobile/src/services';
import { createPickedFile } from '../fakes/files/fake-file-exchange';
import { createFakeFileStore } from '../fakes/files/fake-file-store';

/** Returns a file store that is mirrored to the browser's cache storage `name`, so that it survives a reload. */
export async function openBrowserFileStore(name: string) {
  const cache = await caches.open(name);
  const files = new Map<string, Uint8Array>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) files.set(decodeURIComponent(new URL(request.url).pathname.slice(1)), await response.bytes());
  }

  function mirrorFile(path: string, bytes: Uint8Array | null) {
    const url = `/${encodeURIComponent(path)}`;
    return bytes ? cache.put(url, new Response(bytes.slice())) : cache.delete(url);
  }

  async function deleteAllFiles() {
    await Promise.all([...files.keys()].map((path) => mirrorFile(path, null)));
    files.clear();
  }

  return { ...createFakeFileStore(files, mirrorFile), deleteAllFiles };
}

/** Returns undefined when the dialog is cancelled. */
export function openFileDialog(acceptedTypes = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: acceptedTypes });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A shared file downloads, and the picker is the browser's file dialog. */
export function createBrowserFileExchange(fileStore: FileStore): FileExchange {
  return {
    async shareFile(path, extension) {
      const bytes = await fileStore.readBytes(path);
      const href = URL.createObjectURL(new Blob([bytes.slice()], { type: MIME_TYPES[extension] }));
      Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
    },
    async pickFile() {
      const file = await openFileDialog();
      return file
        ? createPickedFile(fileStore, { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })
        : null;
    },
  };
}
