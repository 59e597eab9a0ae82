import type { Archiver } from '@pos/domain';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { getDirectory, getFile, getSystemPath, nativeFileStore, prepareFile } from './native-file-store';

export const nativeArchiver: Archiver = {
  async createZip(sourceDirectory, zipPath) {
    // Android adds to an existing archive.
    await nativeFileStore.deletePath(zipPath);
    await zip(getSystemPath(getDirectory(sourceDirectory)), getSystemPath(prepareFile(zipPath)));
  },
  async listZipEntries(zipPath) {
    const entries = await listContents(getSystemPath(getFile(zipPath)));
    return entries.map(({ path, size }) => ({ name: path, byteCount: size }));
  },
  async extractZip(zipPath, outputDirectory) {
    await unzip(getSystemPath(getFile(zipPath)), getSystemPath(getDirectory(outputDirectory)));
  },
};
