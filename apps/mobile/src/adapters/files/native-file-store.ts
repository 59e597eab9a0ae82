import type { FilePath, FileStore } from '@pos/domain';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

function splitPath(path: FilePath) {
  const [root, ...segments] = path.split('/');
  return [root === 'cache' ? Paths.cache : Paths.document, ...segments];
}

export function getFile(path: FilePath): File {
  return new File(...splitPath(path));
}

export function getDirectory(path: FilePath): Directory {
  return new Directory(...splitPath(path));
}

/** Returns the file at `path` after creating its directory. */
export function prepareFile(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** For the libraries that take a plain path and do not decode a URI. */
export function getSystemPath(entry: File | Directory): string {
  return decodeURIComponent(entry.uri.replace('file://', ''));
}

function listEntries(path: FilePath): (File | Directory)[] {
  const directory = getDirectory(path);
  return directory.exists ? directory.list() : [];
}

export const nativeFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  getSystemPath: (path) => getSystemPath(getFile(path)),
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  getFreeByteCount: async () => Paths.availableDiskSpace,
  getDigest: (path, algorithm) => getFile(path).digest(algorithm),
  listFileNames: async (path) => listEntries(path).flatMap((entry) => (entry instanceof File ? entry.name : [])),
  listDirectoryNames: async (path) =>
    listEntries(path).flatMap((entry) => (entry instanceof Directory ? entry.name : [])),
  readBytes: (path) => getFile(path).bytes(),
  async readRange(path, offset, byteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  createDirectory: async (path) => getDirectory(path).create({ intermediates: true, idempotent: true }),
  writeBytes: (path, bytes) => prepareFile(path).write(bytes),
  writeText: (path, text) => BlobUtil.fs.writeFile(getSystemPath(prepareFile(path)), text, 'utf8'),
  appendBytes: (path, bytes) => prepareFile(path).write(bytes, { append: true }),
  async appendText(path, text) {
    await BlobUtil.fs.appendFile(getSystemPath(prepareFile(path)), text, 'utf8');
  },
  copyFile: (source, destination) => getFile(source).copy(prepareFile(destination), { overwrite: true }),
  moveFile: (source, destination) => getFile(source).move(prepareFile(destination), { overwrite: true }),
  async deletePath(path) {
    [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
  },
};
