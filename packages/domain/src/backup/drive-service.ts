import { DomainError } from '../domain-error.ts';
import type { FilePath } from '../files/index.ts';
import type { BackupFile } from './backup-files.ts';

export interface DriveBackup extends BackupFile {
  /** Drive's file id. Names are not unique there. */
  id: string;
  shopName: string;
  /** The phone that uploaded it. */
  deviceId: string;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (transferredByteCount: number) => void;
}

/** The backups in the user's Google Drive. A failure is a `DomainError`. */
export interface DriveService {
  /** Returns the account's email address, or null when the user cancels. */
  signIn(): Promise<string | null>;
  signOut(): Promise<void>;
  /** Lists the backups of every shop and phone, from the last uploaded. */
  listBackups(signal?: AbortSignal): Promise<DriveBackup[]>;
  uploadBackup(source: FilePath, backup: Omit<DriveBackup, 'id'>, options?: TransferOptions): Promise<void>;
  downloadBackup(id: string, destination: FilePath, options?: TransferOptions): Promise<void>;
  deleteBackup(id: string, signal?: AbortSignal): Promise<void>;
}

/** Throws `backupStopped`. */
export function assertNotStopped(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new DomainError({ code: 'backupStopped' });
}
