import { MIME_TYPES } from '@pos/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../../services';
import { getFile, prepareFile } from './native-file-store';

/** The directory picker rejects with these codes, on Android and on iOS, when the user cancels. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export const nativeFileExchange: FileExchange = {
  shareFile: (path, extension) => shareAsync(getFile(path).uri, { mimeType: MIME_TYPES[extension] }),
  async saveFile(path) {
    try {
      await getFile(path).copy(await Directory.pickDirectoryAsync(), { overwrite: true });
      return true;
    } catch (error) {
      if (CANCELLATION_CODES.includes((error as { code?: string }).code)) return false;
      throw error;
    }
  },
  async pickFile() {
    // File managers disagree on the MIME types of CSV and zip files, so every file is offered.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      // `file` is already the picker's copy, and would otherwise stay in the cache.
      saveTo: (path) => file.move(prepareFile(path), { overwrite: true }),
    };
  },
};
