import { DomainError, type DriveService, type FileStore } from '@pos/domain';
import { createMetadata, deleteFile, downloadChunk, getContentInfo, listBackupFiles } from './drive-files.ts';
import { createDriveSession, type GoogleAuthorizer, type SessionOptions } from './drive-session.ts';
import { uploadFile } from './upload-file.ts';

interface DriveClientOptions extends Partial<SessionOptions> {
  authorizer: GoogleAuthorizer;
  fileStore: FileStore;
}

/** A client of the Drive API v3. It compares every transfer with Drive's MD5 checksum. */
export function createDriveClient({
  authorizer,
  fileStore,
  baseUrl = 'https://www.googleapis.com',
  retryDelayMs = 1000,
}: DriveClientOptions): DriveService {
  const startSession = (signal?: AbortSignal) => createDriveSession({ authorizer, baseUrl, retryDelayMs }, signal);

  return {
    async signIn() {
      try {
        return await authorizer.signIn();
      } catch (cause) {
        throw new DomainError({ code: 'driveSignInFailed' }, { cause });
      }
    },
    signOut: () => authorizer.signOut(),
    listBackups: (signal) => listBackupFiles(startSession(signal)),
    deleteBackup: (id, signal) => deleteFile(startSession(signal), id),

    async uploadBackup(source, backup, { signal, onProgress } = {}) {
      const session = startSession(signal);
      const md5Checksum = await fileStore.getDigest(source, 'MD5');
      const uploadedFile = await uploadFile(session, {
        metadata: createMetadata(backup),
        byteCount: backup.byteCount,
        md5Checksum,
        readRange: (offset, byteCount) => fileStore.readRange(source, offset, byteCount),
        onProgress,
      });
      if (uploadedFile.md5Checksum === md5Checksum) return;
      await deleteFile(session, uploadedFile.id);
      throw new DomainError({ code: 'driveFailure' });
    },

    async downloadBackup(id, destination, { signal, onProgress } = {}) {
      const session = startSession(signal);
      const { size, md5Checksum } = await getContentInfo(session, id);
      await fileStore.writeBytes(destination, new Uint8Array());
      let offset = 0;
      while (offset < size) {
        const chunk = await downloadChunk(session, id, offset);
        await fileStore.appendBytes(destination, chunk);
        offset += chunk.length;
        onProgress?.(offset);
      }
      if ((await fileStore.getDigest(destination, 'MD5')) !== md5Checksum)
        throw new DomainError({ code: 'driveFailure' });
    },
  };
}
