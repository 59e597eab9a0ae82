import type { FilePath, FileStore } from '@pos/domain';
import { encodeBase64 } from '@pos/formats';

/** Keeps files in `files`, by path. `onChange` receives null for a deleted file. */
export function createFakeFileStore(
  files = new Map<string, Uint8Array>(),
  onChange?: (path: string, bytes: Uint8Array | null) => Promise<unknown>,
): FileStore {
  const encodeText = (text: string) => new TextEncoder().encode(text);
  const listPathsBelow = (directory: FilePath) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  async function readBytes(path: FilePath) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  async function writeBytes(path: FilePath, bytes: Uint8Array) {
    files.set(path, bytes);
    await onChange?.(path, bytes);
  }

  async function deletePath(rootPath: FilePath) {
    for (const path of [rootPath, ...listPathsBelow(rootPath)]) {
      if (files.delete(path)) await onChange?.(path, null);
    }
  }

  return {
    getUri: (path) => `data:image/jpeg;base64,${encodeBase64(files.get(path) ?? new Uint8Array())}`,
    getFileSize: async (path) => files.get(path)?.length ?? null,
    listFileNames: async (directory) => listPathsBelow(directory).map((path) => path.slice(directory.length + 1)).filter((name) => !name.includes('/')),
    readBytes,
    writeBytes,
    writeText: (path, text) => writeBytes(path, encodeText(text)),
    async appendText(path, text) {
      const [head, tail] = [files.get(path) ?? new Uint8Array(), encodeText(text)];
      const bytes = new Uint8Array(head.length + tail.length);
      bytes.set(head);
      bytes.set(tail, head.length);
      await writeBytes(path, bytes);
    },
    copyFile: async (source, destination) => writeBytes(destination, await readBytes(source)),
    async moveFile(source, destination) {
      await writeBytes(destination, await readBytes(source));
      await deletePath(source);
    },
    deletePath,
  };
}
