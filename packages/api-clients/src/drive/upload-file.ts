import { MIME_TYPES } from '@pos/domain';
import { z } from 'zod';
import type { HttpReply } from '../http/send-request.ts';
import { parseReply, TRANSFER_TIMEOUT_MS, TransientDriveError, type DriveSession } from './drive-session.ts';

const UPLOAD_PATH = '/upload/drive/v3/files';
const MAX_MULTIPART_BYTE_COUNT = 5_000_000;
/** Drive requires a multiple of 256 KiB. */
const CHUNK_BYTE_COUNT = 8 * 256 * 1024;
const INCOMPLETE_STATUS = 308;
const SESSION_EXPIRED_STATUS = 404;

const UPLOADED_FIELDS = 'id,md5Checksum';
const uploadedFileSchema = z.object({ id: z.string(), md5Checksum: z.string() });

interface Upload {
  metadata: object;
  byteCount: number;
  md5Checksum: string;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
  onProgress?: (sentByteCount: number) => void;
}

async function uploadMultipart(session: DriveSession, { metadata, byteCount, md5Checksum, readRange }: Upload) {
  // A file does not contain its own checksum, so the boundary cannot occur in the content.
  const boundary = `part-${md5Checksum}`;
  const head = new TextEncoder().encode(
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${JSON.stringify(metadata)}\r\n` +
      `--${boundary}\r\nContent-Type: ${MIME_TYPES.zip}\r\n\r\n`,
  );
  const tail = new TextEncoder().encode(`\r\n--${boundary}--`);
  const bytes = new Uint8Array(head.length + byteCount + tail.length);
  bytes.set(head);
  bytes.set(await readRange(0, byteCount), head.length);
  bytes.set(tail, head.length + byteCount);
  return session.sendWithRetries({
    method: 'POST',
    url: session.createUrl(UPLOAD_PATH, { uploadType: 'multipart', fields: UPLOADED_FIELDS }),
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    bytes,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

async function requestUploadUrl(session: DriveSession, { metadata, byteCount }: Upload): Promise<string> {
  const reply = await session.sendOnce({
    method: 'POST',
    url: session.createUrl(UPLOAD_PATH, { uploadType: 'resumable', fields: UPLOADED_FIELDS }),
    headers: { 'X-Upload-Content-Type': MIME_TYPES.zip, 'X-Upload-Content-Length': String(byteCount) },
    json: metadata,
  });
  const uploadUrl = reply.headers.get('Location');
  if (uploadUrl === null) throw new TransientDriveError({ code: 'driveFailure' });
  return uploadUrl;
}

/** The `Range` header is "bytes=0-<last byte>", and is absent while Drive has nothing. */
function getReceivedByteCount(reply: HttpReply): number {
  const lastByteIndex = reply.headers.get('Range')?.split('-')[1];
  return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
}

async function uploadResumable(session: DriveSession, upload: Upload): Promise<HttpReply> {
  const { byteCount, readRange, onProgress } = upload;
  let uploadUrl: string | null = null;
  let offset = 0;

  /** Moves `offset` to the first byte that Drive lacks. */
  async function putRange(range: string, bytes: Uint8Array): Promise<HttpReply> {
    uploadUrl ??= await requestUploadUrl(session, upload);
    const headers = { 'Content-Range': `bytes ${range}/${byteCount}` };
    const reply = await session.sendOnce(
      { method: 'PUT', url: uploadUrl, headers, bytes, timeoutMs: TRANSFER_TIMEOUT_MS },
      [INCOMPLETE_STATUS, SESSION_EXPIRED_STATUS],
    );
    if (reply.status === SESSION_EXPIRED_STATUS) {
      uploadUrl = null;
      throw new TransientDriveError({ code: 'driveFailure' });
    }
    offset = getReceivedByteCount(reply);
    return reply;
  }

  async function sendNextChunk(isRetry: boolean): Promise<HttpReply> {
    if (isRetry) {
      const statusReply = await putRange('*', new Uint8Array());
      if (statusReply.isSuccess) return statusReply;
    }
    const startOffset = offset;
    const chunk = await readRange(startOffset, CHUNK_BYTE_COUNT);
    const reply = await putRange(`${startOffset}-${startOffset + chunk.length - 1}`, chunk);
    if (!reply.isSuccess && offset <= startOffset) throw new TransientDriveError({ code: 'driveFailure' });
    return reply;
  }

  for (;;) {
    const reply = await session.runWithRetries(sendNextChunk);
    if (reply.isSuccess) return reply;
    onProgress?.(offset);
  }
}

/** Holds at most 5 MB of the file in memory. */
export async function uploadFile(session: DriveSession, upload: Upload) {
  const sendFile = upload.byteCount > MAX_MULTIPART_BYTE_COUNT ? uploadResumable : uploadMultipart;
  return parseReply(await sendFile(session, upload), uploadedFileSchema);
}
