import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FilePath, FileStore } from '@pos/domain';

const DIGEST_CHUNK_BYTE_COUNT = 256 * 1024;

function withOpenFile<Result>(systemPath: string, readFile: (descriptor: number) => Result): Result {
  const descriptor = fs.openSync(systemPath, 'r');
  try {
    return readFile(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Keeps `documents` and `cache` in `rootDirectory`. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const getSystemPath = (path: FilePath) => join(rootDirectory, path);

  function prepareFile(path: FilePath): string {
    fs.mkdirSync(dirname(getSystemPath(path)), { recursive: true });
    return getSystemPath(path);
  }

  function listEntries(directory: FilePath) {
    const systemPath = getSystemPath(directory);
    return fs.existsSync(systemPath) ? fs.readdirSync(systemPath, { withFileTypes: true }) : [];
  }

  return {
    getSystemPath,
    getUri: (path) => pathToFileURL(getSystemPath(path)).href,
    getFileSize: async (path) => fs.statSync(getSystemPath(path), { throwIfNoEntry: false })?.size ?? null,
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    getDigest: async (path, algorithm) =>
      withOpenFile(getSystemPath(path), (descriptor) => {
        const hash = createHash(algorithm);
        const chunk = new Uint8Array(DIGEST_CHUNK_BYTE_COUNT);
        for (;;) {
          const byteCount = fs.readSync(descriptor, chunk);
          if (byteCount === 0) return hash.digest('hex');
          hash.update(chunk.subarray(0, byteCount));
        }
      }),
    listFileNames: async (directory) => listEntries(directory).flatMap((entry) => (entry.isFile() ? entry.name : [])),
    listDirectoryNames: async (directory) =>
      listEntries(directory).flatMap((entry) => (entry.isDirectory() ? entry.name : [])),
    readBytes: async (path) => new Uint8Array(fs.readFileSync(getSystemPath(path))),
    readRange: async (path, offset, byteCount) =>
      withOpenFile(getSystemPath(path), (descriptor) => {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
      }),
    createDirectory: async (directory) => void fs.mkdirSync(getSystemPath(directory), { recursive: true }),
    writeBytes: async (path, bytes) => fs.writeFileSync(prepareFile(path), bytes),
    writeText: async (path, text) => fs.writeFileSync(prepareFile(path), text),
    appendBytes: async (path, bytes) => fs.appendFileSync(prepareFile(path), bytes),
    appendText: async (path, text) => fs.appendFileSync(prepareFile(path), text),
    copyFile: async (source, destination) => fs.copyFileSync(getSystemPath(source), prepareFile(destination)),
    moveFile: async (source, destination) => fs.renameSync(getSystemPath(source), prepareFile(destination)),
    deletePath: async (path) => fs.rmSync(getSystemPath(path), { recursive: true, force: true }),
  };
}
