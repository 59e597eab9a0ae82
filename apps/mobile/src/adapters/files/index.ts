import type { FileServices } from '../../services';
import { nativeArchiver } from './native-archiver';
import { nativeFileExchange } from './native-file-exchange';
import { nativeFileStore } from './native-file-store';

export const nativeFileServices: FileServices = {
  fileStore: nativeFileStore,
  archiver: nativeArchiver,
  fileExchange: nativeFileExchange,
};
