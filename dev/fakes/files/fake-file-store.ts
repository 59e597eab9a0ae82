import { formatHex } from '@pos/database';
import type { FilePath, FileStore } from '@pos/domain';
import { encodeBase64 } from '@pos/formats';

/** Whole files by path, without directories. */
export interface ByteStorage {
  listPaths(): Promise<string[]>;
  findBytes(path: string): Promise<Uint8Array | undefined>;
  /** Null deletes the file. */
  setBytes(path: string, bytes: Uint8Array | null): Promise<unknown>;
}

export function createMemoryStorage(files: Map<string, Uint8Array>): ByteStorage {
  return {
    listPaths: async () => [...files.keys()],
    findBytes: async (path) => files.get(path),
    setBytes: async (path, bytes) => (bytes ? files.set(path, bytes) : files.delete(path)),
  };
}

/** `storage` must keep images in `files`, because `getUri` is synchronous. */
export function createFakeFileStore(
  files = new Map<string, Uint8Array>(),
  storage = createMemoryStorage(files),
): FileStore {
  const encodeText = (text: string) => new TextEncoder().encode(text);

  async function listRelativePaths(directory: FilePath) {
    const paths = (await storage.listPaths()).filter((path) => path.startsWith(`${directory}/`));
    return paths.map((path) => path.slice(directory.length + 1));
  }

  async function readBytes(path: FilePath) {
    const bytes = await storage.findBytes(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  async function writeBytes(path: FilePath, bytes: Uint8Array) {
    await storage.setBytes(path, bytes);
  }

  async function appendBytes(path: FilePath, tail: Uint8Array) {
    const head = (await storage.findBytes(path)) ?? new Uint8Array();
    const bytes = new Uint8Array(head.length + tail.length);
    bytes.set(head);
    bytes.set(tail, head.length);
    await writeBytes(path, bytes);
  }

  async function deletePath(path: FilePath) {
    await storage.setBytes(path, null);
    for (const relativePath of await listRelativePaths(path)) await storage.setBytes(`${path}/${relativePath}`, null);
  }

  return {
    getUri: (path) => `data:image/jpeg;base64,${encodeBase64(files.get(path) ?? new Uint8Array())}`,
    getSystemPath: (path) => `/${path}`,
    getFileSize: async (path) => (await storage.findBytes(path))?.length ?? null,
    getFreeByteCount: async () => Infinity,
    // Web Crypto has no MD5, which only the real Drive client asks for.
    getDigest: async (path, algorithm) =>
      formatHex(new Uint8Array(await crypto.subtle.digest(algorithm, (await readBytes(path)).slice()))),
    listFileNames: async (directory) => (await listRelativePaths(directory)).filter((path) => !path.includes('/')),
    async listDirectoryNames(directory) {
      const nestedPaths = (await listRelativePaths(directory)).filter((path) => path.includes('/'));
      return [...new Set(nestedPaths.map((path) => path.slice(0, path.indexOf('/'))))];
    },
    readBytes,
    readRange: async (path, offset, byteCount) => (await readBytes(path)).slice(offset, offset + byteCount),
    createDirectory: async () => {},
    writeBytes,
    writeText: (path, text) => writeBytes(path, encodeText(text)),
    appendBytes,
    appendText: (path, text) => appendBytes(path, encodeText(text)),
    copyFile: async (source, destination) => writeBytes(destination, await readBytes(source)),
    async moveFile(source, destination) {
      await writeBytes(destination, await readBytes(source));
      await deletePath(source);
    },
    deletePath,
  };
}
