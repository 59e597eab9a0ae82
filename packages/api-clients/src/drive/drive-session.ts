import { assertNotStopped, DomainError } from '@pos/domain';
import { z } from 'zod';
import { findJsonBody, sendRequest, type HttpReply, type HttpRequest } from '../http/send-request.ts';

const MAX_RETRY_COUNT = 5;
const REQUEST_TIMEOUT_MS = 30_000;
/** For a request or a reply that carries megabytes over a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 300_000;
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

/** Google sign-in with the `drive.file` scope. */
export interface GoogleAuthorizer {
  /** Returns the account's email address, or null when the user cancels. */
  signIn(): Promise<string | null>;
  signOut(): Promise<void>;
  /** Returns null when no account is signed in. The token may come from a cache and have expired. */
  getAccessToken(): Promise<string | null>;
  clearAccessToken(accessToken: string): Promise<void>;
}

export interface SessionOptions {
  authorizer: GoogleAuthorizer;
  baseUrl: string;
  /** The delay before the first retry. Each further retry doubles it. */
  retryDelayMs: number;
}

type DriveRequest = Omit<HttpRequest, 'timeoutMs'> & { timeoutMs?: number };

/** A failure that a later attempt may not have. */
export class TransientDriveError extends DomainError {}

const errorReplySchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

function createReplyError(reply: HttpReply): DomainError {
  const { status } = reply;
  const reason = findJsonBody(reply, errorReplySchema)?.error.errors[0]?.reason ?? '';
  const options = { cause: { status, reason } };
  if (status === 401 || reason === 'insufficientPermissions')
    return new DomainError({ code: 'driveSignInRequired' }, options);
  if (reason === 'storageQuotaExceeded') return new DomainError({ code: 'driveFull' }, options);
  if (status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason))
    return new TransientDriveError({ code: 'driveFailure' }, options);
  return new DomainError({ code: 'driveFailure' }, options);
}

/** Throws `driveFailure`. */
export function parseReply<Body>(reply: HttpReply, schema: z.ZodType<Body>): Body {
  const body = findJsonBody(reply, schema);
  if (body === undefined) throw new DomainError({ code: 'driveFailure' });
  return body;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(stopWaiting, delayMs);
    signal?.addEventListener('abort', stopWaiting);
    function stopWaiting() {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

/** Authorizes and retries the requests of one job, such as an upload. */
export function createDriveSession({ authorizer, baseUrl, retryDelayMs }: SessionOptions, signal?: AbortSignal) {
  let accessToken: string | null = null;
  let hasReceivedReply = false;

  async function sendWithToken({ headers, timeoutMs = REQUEST_TIMEOUT_MS, ...request }: DriveRequest) {
    assertNotStopped(signal);
    try {
      accessToken ??= await authorizer.getAccessToken();
      if (accessToken === null) return null;
      const reply = await sendRequest({
        ...request,
        headers: { ...headers, Authorization: `Bearer ${accessToken}` },
        timeoutMs,
        signal,
      });
      hasReceivedReply = true;
      return reply;
    } catch (cause) {
      assertNotStopped(signal);
      // A phone that is offline is told so at once. Only a connection that drops during the job is retried.
      const ErrorClass = hasReceivedReply ? TransientDriveError : DomainError;
      throw new ErrorClass({ code: 'driveUnreachable' }, { cause });
    }
  }

  /** Makes one attempt, with one token refresh. Throws unless the status is 2xx or in `acceptedStatuses`. */
  async function sendOnce(request: DriveRequest, acceptedStatuses: number[] = []): Promise<HttpReply> {
    let reply = await sendWithToken(request);
    if (reply?.status === 401 && accessToken !== null) {
      await authorizer.clearAccessToken(accessToken);
      accessToken = null;
      reply = await sendWithToken(request);
    }
    if (reply === null) throw new DomainError({ code: 'driveSignInRequired' });
    if (!reply.isSuccess && !acceptedStatuses.includes(reply.status)) throw createReplyError(reply);
    return reply;
  }

  /** Repeats `runAttempt` after a `TransientDriveError`, with exponential backoff and jitter. */
  async function runWithRetries<Result>(runAttempt: (isRetry: boolean) => Promise<Result>): Promise<Result> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await runAttempt(retryCount > 0);
      } catch (error) {
        if (!(error instanceof TransientDriveError) || retryCount === MAX_RETRY_COUNT) throw error;
        await waitForDelay(retryDelayMs * (2 ** retryCount + Math.random()), signal);
      }
    }
  }

  return {
    sendOnce,
    runWithRetries,
    sendWithRetries: (request: DriveRequest, acceptedStatuses?: number[]) =>
      runWithRetries(() => sendOnce(request, acceptedStatuses)),
    createUrl: (path: string, parameters: Record<string, string> = {}) =>
      `${baseUrl}${path}?${new URLSearchParams(parameters).toString()}`,
  };
}

export type DriveSession = ReturnType<typeof createDriveSession>;
