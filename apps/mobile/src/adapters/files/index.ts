import type { FileServices } from '../../services';
import { nativeFileExchange } from './native-file-exchange';
import { nativeFileStore } from './native-file-store';

export const nativeFileServices: FileServices = { fileStore: nativeFileStore, fileExchange: nativeFileExchange };
