import { createDriveClient } from '@pos/api-clients';
import type { BackupServices } from '../../services';
import { nativeFileStore } from '../files/native-file-store';
import { googleAuthorizer } from './google-authorizer';

export const nativeBackupServices: BackupServices = {
  driveService: createDriveClient({ authorizer: googleAuthorizer, fileStore: nativeFileStore }),
};
