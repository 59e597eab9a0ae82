import type { Archiver } from '@pos/domain';
import { zip } from 'react-native-zip-archive';
import { getDirectory, getSystemPath, nativeFileStore, prepareFile } from './native-file-store';

export const nativeArchiver: Archiver = {
  async createZip(sourceDirectory, zipPath) {
    // Android adds to an existing archive.
    await nativeFileStore.deletePath(zipPath);
    await zip(getSystemPath(getDirectory(sourceDirectory)), getSystemPath(prepareFile(zipPath)));
  },
};
