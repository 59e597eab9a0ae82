import { BACKUP_FORMAT, DomainError, MIME_TYPES, type DriveBackup } from '@pos/domain';
import { z } from 'zod';
import { parseReply, TRANSFER_TIMEOUT_MS, type DriveSession } from './drive-session.ts';

const FILES_PATH = '/drive/v3/files';
const DOWNLOAD_CHUNK_BYTE_COUNT = 2 * 1024 * 1024;
const NOT_FOUND_STATUS = 404;

const getFilePath = (id: string) => `${FILES_PATH}/${encodeURIComponent(id)}`;

// Drive sends 64-bit numbers, and every property value, as strings.
const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      size: z.coerce.number(),
      description: z.string().default(''),
      appProperties: z.object({ deviceId: z.string(), createdAt: z.coerce.number() }),
    }),
  ),
});
const contentInfoSchema = z.object({ size: z.coerce.number(), md5Checksum: z.string() });

/** The shop's name is the description, because a property holds at most 124 bytes. */
export function createMetadata({ fileName, shopName, deviceId, createdAt }: Omit<DriveBackup, 'id'>) {
  return {
    name: fileName,
    mimeType: MIME_TYPES.zip,
    description: shopName,
    appProperties: { format: BACKUP_FORMAT, deviceId, createdAt: String(createdAt) },
  };
}

export async function listBackupFiles(session: DriveSession): Promise<DriveBackup[]> {
  const backups: DriveBackup[] = [];
  let pageToken: string | undefined;
  do {
    const url = session.createUrl(FILES_PATH, {
      q: `trashed = false and appProperties has { key='format' and value='${BACKUP_FORMAT}' }`,
      orderBy: 'createdTime desc',
      fields: 'nextPageToken,files(id,name,size,description,appProperties)',
      ...(pageToken && { pageToken }),
    });
    const page = parseReply(await session.sendWithRetries({ method: 'GET', url }), pageSchema);
    for (const { id, name, size, description, appProperties } of page.files)
      backups.push({ id, fileName: name, byteCount: size, shopName: description, ...appProperties });
    pageToken = page.nextPageToken;
  } while (pageToken);
  return backups;
}

export async function getContentInfo(session: DriveSession, id: string) {
  const url = session.createUrl(getFilePath(id), { fields: 'size,md5Checksum' });
  return parseReply(await session.sendWithRetries({ method: 'GET', url }), contentInfoSchema);
}

/** Returns at least one byte, starting at `offset`. */
export async function downloadChunk(session: DriveSession, id: string, offset: number): Promise<Uint8Array> {
  const { body } = await session.sendWithRetries({
    method: 'GET',
    url: session.createUrl(getFilePath(id), { alt: 'media' }),
    headers: { Range: `bytes=${offset}-${offset + DOWNLOAD_CHUNK_BYTE_COUNT - 1}` },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  if (body.length === 0) throw new DomainError({ code: 'driveFailure' });
  return body;
}

export async function deleteFile(session: DriveSession, id: string): Promise<void> {
  await session.sendWithRetries({ method: 'DELETE', url: session.createUrl(getFilePath(id)) }, [NOT_FOUND_STATUS]);
}
