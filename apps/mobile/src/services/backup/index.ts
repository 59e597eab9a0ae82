import type { DriveService } from '@pos/domain';

export interface BackupServices {
  driveService: DriveService;
}
