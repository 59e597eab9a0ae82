/** A local stand-in for the parts of the Drive API v3 that the client uses. */
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const PAGE_SIZE = 2;
const CHUNK_GRANULARITY = 256 * 1024;
const MAX_MULTIPART_BYTE_COUNT = 5 * 1024 * 1024;

export const createErrorReply = (status, reason) => ({
  status,
  json: { error: { code: status, errors: [{ reason }] } },
});

/** Drive returns only the fields that a request names. */
function pickFields({ resource }, url) {
  const fields = (url.searchParams.get('fields') ?? 'id,name,mimeType').match(/\w+/g);
  return Object.fromEntries(Object.entries(resource).filter(([field]) => fields.includes(field)));
}

function createDriveApi(files, uploadSessions) {
  function createFile(metadata, content, url) {
    const md5Checksum = createHash('md5').update(content).digest('hex');
    const file = {
      content,
      isTrashed: false,
      resource: { ...metadata, id: randomUUID(), size: String(content.length), md5Checksum },
    };
    files.push(file);
    return { status: 200, json: pickFields(file, url) };
  }

  function uploadMultipart({ url, headers, body }) {
    const boundary = /^multipart\/related; boundary=(.+)$/.exec(headers['content-type'])?.[1];
    const parts = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
    if (parts.length !== 4 || parts[3] !== '--') return createErrorReply(400, 'badContent');
    const [metadata, content] = parts
      .slice(1, 3)
      .map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
    if (content.length > MAX_MULTIPART_BYTE_COUNT) return createErrorReply(413, 'uploadTooLarge');
    return createFile(JSON.parse(metadata), content, url);
  }

  function startResumableUpload({ url, body }) {
    const id = randomUUID();
    uploadSessions.set(id, { url, metadata: JSON.parse(body), content: Buffer.alloc(0) });
    return { status: 200, headers: { Location: `${url.origin}${url.pathname}?uploadType=resumable&upload_id=${id}` } };
  }

  function continueResumableUpload({ url, headers, body }) {
    const session = uploadSessions.get(url.searchParams.get('upload_id'));
    if (!session) return createErrorReply(404, 'notFound');
    const [, firstIndex, lastIndex, total] = /^bytes (?:\*|(\d+)-(\d+))\/(\d+)$/
      .exec(headers['content-range'])
      .map(Number);
    if (body.length > 0) {
      const isAligned = (lastIndex + 1 - firstIndex) % CHUNK_GRANULARITY === 0 || lastIndex + 1 === total;
      if (firstIndex !== session.content.length || !isAligned) return createErrorReply(400, 'badRequest');
      session.content = Buffer.concat([session.content, body]);
    }
    const { length } = session.content;
    if (length === total) return (session.finalReply ??= createFile(session.metadata, session.content, session.url));
    return { status: 308, headers: length > 0 ? { Range: `bytes=0-${length - 1}` } : {} };
  }

  function listFiles({ url }) {
    const query = url.searchParams.get('q') ?? '';
    const [, key, value] = /appProperties has \{ key='(.+)' and value='(.+)' \}/.exec(query) ?? [];
    const matches = files
      .filter((file) => !(file.isTrashed && query.includes('trashed = false')))
      .filter((file) => !key || file.resource.appProperties?.[key] === value);
    if (url.searchParams.get('orderBy') === 'createdTime desc') matches.reverse();
    const startIndex = Number(url.searchParams.get('pageToken'));
    const endIndex = startIndex + PAGE_SIZE;
    const hasToken = endIndex < matches.length && url.searchParams.get('fields').includes('nextPageToken');
    const page = matches.slice(startIndex, endIndex).map((file) => pickFields(file, url));
    return { status: 200, json: { files: page, nextPageToken: hasToken ? String(endIndex) : undefined } };
  }

  function accessFile({ method, url, headers }) {
    const file = files.find(({ resource }) => url.pathname === `/drive/v3/files/${resource.id}`);
    if (!file) return createErrorReply(404, 'notFound');
    if (method === 'DELETE') {
      files.splice(files.indexOf(file), 1);
      return { status: 204 };
    }
    if (url.searchParams.get('alt') !== 'media') return { status: 200, json: pickFields(file, url) };
    const [firstIndex, lastIndex] = headers.range.match(/\d+/g).map(Number);
    return { status: 206, body: file.content.subarray(firstIndex, lastIndex + 1) };
  }

  return (request) => {
    const { method, url } = request;
    if (url.pathname === '/drive/v3/files') return listFiles(request);
    if (url.pathname !== '/upload/drive/v3/files') return accessFile(request);
    if (method === 'PUT') return continueResumableUpload(request);
    return url.searchParams.get('uploadType') === 'multipart'
      ? uploadMultipart(request)
      : startResumableUpload(request);
  };
}

export async function startDriveServer() {
  const files = [];
  const uploadSessions = new Map();
  const requests = [];
  /** Each handles one request in turn, as `(request, handleRequest) => reply`. A null reply drops the connection. */
  const interceptors = [];
  const callApi = createDriveApi(files, uploadSessions);
  let validToken = randomUUID();
  let cachedToken = null;
  let isSignedIn = false;

  function handleRequest(request) {
    return request.headers.authorization === `Bearer ${validToken}`
      ? callApi(request)
      : createErrorReply(401, 'authError');
  }

  const server = createServer(async (message, response) => {
    const { method, headers } = message;
    const request = {
      method,
      headers,
      url: new URL(`http://${headers.host}${message.url}`),
      body: await buffer(message),
    };
    requests.push(request);
    const reply = (interceptors.shift() ?? handleRequest)(request, handleRequest);
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body ?? JSON.stringify(reply.json));
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    files,
    uploadSessions,
    requests,
    interceptors,
    /** Like Google's library, it returns its cached token until that is cleared. */
    authorizer: {
      async signIn() {
        isSignedIn = true;
        return 'owner@example.com';
      },
      signOut: async () => void (isSignedIn = false),
      getAccessToken: async () => (isSignedIn ? (cachedToken ??= validToken) : null),
      clearAccessToken: async () => void (cachedToken = null),
    },
    expireAccessToken: () => void (validToken = randomUUID()),
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
