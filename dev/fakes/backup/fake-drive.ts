import {
  assertNotStopped,
  DomainError,
  type DriveBackup,
  type DriveService,
  type FilePath,
  type TransferOptions,
} from '@pos/domain';
import { createStore } from 'zustand';
import type { FakeDevice } from '../conditions.ts';
import { createFakeFileStore } from '../files/fake-file-store.ts';

export const FAKE_DRIVE_EMAIL = 'tulsi.kirana@example.com';

const INDEX_PATH = 'documents/index.json';
const SLOW_STEP_COUNT = 20;
const SLOW_STEP_DELAY_MS = 400;

const getContentPath = (id: string): FilePath => `documents/${id}`;

/** Keeps the uploads in `remoteFiles`, which a reinstall does not erase. */
export function createFakeDrive(
  { conditions, fileStore }: Pick<FakeDevice, 'conditions' | 'fileStore'>,
  remoteFiles = createFakeFileStore(),
) {
  const state = createStore(() => ({ isFull: false, isSlow: false }));

  function assertOnline() {
    if (conditions.getState().isOffline) throw new DomainError({ code: 'driveUnreachable' });
  }

  async function simulateTransfer(byteCount: number, { signal, onProgress }: TransferOptions = {}) {
    for (let step = 1; step <= SLOW_STEP_COUNT && state.getState().isSlow; step++) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_STEP_DELAY_MS));
      assertNotStopped(signal);
      onProgress?.(Math.round((byteCount * step) / SLOW_STEP_COUNT));
    }
    assertOnline();
  }

  async function listBackups(): Promise<DriveBackup[]> {
    assertOnline();
    if ((await remoteFiles.getFileSize(INDEX_PATH)) === null) return [];
    return JSON.parse(new TextDecoder().decode(await remoteFiles.readBytes(INDEX_PATH))) as DriveBackup[];
  }

  const listOtherBackups = async (id: string) => (await listBackups()).filter((backup) => backup.id !== id);

  const driveService: DriveService = {
    async signIn() {
      if (conditions.getState().isOffline) throw new DomainError({ code: 'driveSignInFailed' });
      return conditions.getState().arePermissionsDenied ? null : FAKE_DRIVE_EMAIL;
    },
    signOut: async () => {},
    listBackups,
    async uploadBackup(source, backup, options) {
      await simulateTransfer(backup.byteCount, options);
      if (state.getState().isFull) throw new DomainError({ code: 'driveFull' });
      const id = `${backup.deviceId}-${backup.fileName}`;
      await remoteFiles.writeBytes(getContentPath(id), await fileStore.readBytes(source));
      await remoteFiles.writeText(INDEX_PATH, JSON.stringify([{ ...backup, id }, ...(await listOtherBackups(id))]));
    },
    async downloadBackup(id, destination, options) {
      const bytes = await remoteFiles.readBytes(getContentPath(id));
      await simulateTransfer(bytes.length, options);
      await fileStore.writeBytes(destination, bytes);
    },
    async deleteBackup(id) {
      await remoteFiles.writeText(INDEX_PATH, JSON.stringify(await listOtherBackups(id)));
      await remoteFiles.deletePath(getContentPath(id));
    },
  };
  return { ...driveService, state };
}
