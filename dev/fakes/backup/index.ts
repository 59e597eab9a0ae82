import type { FakeDevice } from '../conditions';
import { createFakeDrive } from './fake-drive';

export function createFakeBackupServices(device: FakeDevice) {
  return { driveService: createFakeDrive(device) };
}
