import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { createNodeStorage } from '@pos/database/node';
import { createDriveClient } from './drive-client.ts';
import { createErrorReply, startDriveServer } from './test/drive-server.ts';

const SMALL_CONTENT = randomBytes(1000);
const LARGE_CONTENT = randomBytes(5_500_000);
const BACKUP = { fileName: 'backup.zip', createdAt: 1_800_000_000_000, shopName: 'तुलसी किराना', deviceId: 'phone' };

let server, directory, fileStore, client;
beforeEach(async () => {
  server = await startDriveServer();
  directory = mkdtempSync(join(tmpdir(), 'drive-client-'));
  fileStore = createNodeStorage(directory).fileStore;
  client = createDriveClient({ authorizer: server.authorizer, baseUrl: server.baseUrl, fileStore, retryDelayMs: 1 });
  await client.signIn();
});
afterEach(() => {
  server.stopServer();
  rmSync(directory, { recursive: true });
});

async function uploadContent(content, { fileName = BACKUP.fileName, ...options } = {}) {
  await fileStore.writeBytes('cache/source.zip', content);
  await client.uploadBackup('cache/source.zip', { ...BACKUP, fileName, byteCount: content.length }, options);
}

async function downloadContent() {
  await client.downloadBackup(server.files[0].resource.id, 'cache/download.zip');
  return fileStore.readBytes('cache/download.zip');
}

function assertStoredOnce(content) {
  assert.deepEqual(
    server.files.map((file) => file.content.equals(content)),
    [true],
  );
}

const passRequest = (request, handleRequest) => handleRequest(request);
const listContentRanges = () => server.requests.flatMap(({ headers }) => headers['content-range'] ?? []);

test('a small file is uploaded in one multipart request', async () => {
  await uploadContent(SMALL_CONTENT);
  assertStoredOnce(SMALL_CONTENT);
  assert.deepEqual(
    server.requests.map(({ url }) => url.searchParams.get('uploadType')),
    ['multipart'],
  );
});

test('a file above 5 MB is uploaded in chunks, with progress', async () => {
  const sentByteCounts = [];
  await uploadContent(LARGE_CONTENT, { onProgress: (byteCount) => sentByteCounts.push(byteCount) });
  assertStoredOnce(LARGE_CONTENT);
  assert.deepEqual(sentByteCounts, [2_097_152, 4_194_304]);
});

test('an interrupted upload continues after the last byte that Drive received', async () => {
  server.interceptors.push(passRequest, passRequest, (request, handleRequest) => {
    handleRequest({ ...request, body: request.body.subarray(0, 262_144) });
    return null;
  });
  await uploadContent(LARGE_CONTENT);
  assertStoredOnce(LARGE_CONTENT);
  assert.deepEqual(listContentRanges().slice(2, 4), ['bytes */5500000', 'bytes 2359296-4456447/5500000']);
});

test('a lost reply to the last chunk does not upload the file twice', async () => {
  server.interceptors.push(passRequest, passRequest, passRequest, (request, handleRequest) => {
    handleRequest(request);
    return null;
  });
  await uploadContent(LARGE_CONTENT);
  assertStoredOnce(LARGE_CONTENT);
});

test('an expired upload session starts again', async () => {
  server.interceptors.push(passRequest, passRequest, (request, handleRequest) => {
    server.uploadSessions.clear();
    return handleRequest(request);
  });
  await uploadContent(LARGE_CONTENT);
  assertStoredOnce(LARGE_CONTENT);
});

test('an upload that arrives altered is deleted', async () => {
  server.interceptors.push(passRequest, (request, handleRequest) =>
    handleRequest({ ...request, body: request.body.fill(0) }),
  );
  await assert.rejects(uploadContent(LARGE_CONTENT), { code: 'driveFailure' });
  assert.equal(server.files.length, 0);
});

test('a stopped upload sends no further chunk', async () => {
  const controller = new AbortController();
  await assert.rejects(
    uploadContent(LARGE_CONTENT, { signal: controller.signal, onProgress: () => controller.abort() }),
    { code: 'backupStopped' },
  );
  assert.equal(listContentRanges().length, 1);
});

test('an expired token is refreshed', async () => {
  await uploadContent(LARGE_CONTENT, { onProgress: server.expireAccessToken });
  assertStoredOnce(LARGE_CONTENT);
});

for (const [status, reason] of [
  [429, 'rateLimitExceeded'],
  [403, 'userRateLimitExceeded'],
  [503, 'backendError'],
]) {
  test(`${status} ${reason} is retried`, async () => {
    server.interceptors.push(...Array(2).fill(() => createErrorReply(status, reason)));
    await uploadContent(SMALL_CONTENT);
    assertStoredOnce(SMALL_CONTENT);
  });
}

for (const [status, reason, code, requestCount] of [
  [403, 'storageQuotaExceeded', 'driveFull', 1],
  [403, 'insufficientPermissions', 'driveSignInRequired', 1],
  [401, 'authError', 'driveSignInRequired', 2],
  [500, 'internalError', 'driveFailure', 6],
]) {
  test(`a lasting ${status} ${reason} is ${code} after request ${requestCount}`, async () => {
    server.interceptors.push(...Array(10).fill(() => createErrorReply(status, reason)));
    await assert.rejects(uploadContent(SMALL_CONTENT), { code });
    assert.equal(server.requests.length, requestCount);
  });
}

test('a phone without a connection fails without a retry', async () => {
  server.interceptors.push(() => null);
  await assert.rejects(client.listBackups(), { code: 'driveUnreachable' });
});

test('a signed-out account needs a new sign-in', async () => {
  await client.signOut();
  await assert.rejects(client.listBackups(), { code: 'driveSignInRequired' });
});

test('the listing omits a file in the trash', async () => {
  await uploadContent(SMALL_CONTENT);
  server.files[0].isTrashed = true;
  assert.deepEqual(await client.listBackups(), []);
});

test('the listing joins its pages, from the newest file', async () => {
  for (const fileName of ['a', 'b', 'c', 'd', 'e', 'f']) await uploadContent(SMALL_CONTENT, { fileName });
  assert.deepEqual(
    (await client.listBackups()).map((backup) => backup.fileName),
    ['f', 'e', 'd', 'c', 'b', 'a'],
  );
});

test('the listing returns the details of the upload', async () => {
  await uploadContent(SMALL_CONTENT);
  assert.deepEqual(await client.listBackups(), [{ ...BACKUP, id: server.files[0].resource.id, byteCount: 1000 }]);
});

test('a download survives a dropped connection', async () => {
  await uploadContent(LARGE_CONTENT);
  server.interceptors.push(passRequest, passRequest, () => null);
  assert.ok(LARGE_CONTENT.equals(await downloadContent()));
});

test('a download that does not match its checksum fails', async () => {
  await uploadContent(SMALL_CONTENT);
  server.files[0].content.fill(0);
  await assert.rejects(downloadContent(), { code: 'driveFailure' });
});
