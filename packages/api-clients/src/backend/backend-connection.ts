import { BACKEND_ERRORS, DomainError, type SecureStore } from '@pos/domain';
import { z } from 'zod';
import { findJsonBody, sendRequest, type HttpReply, type HttpRequest } from '../http/send-request.ts';

export const SESSION_TOKEN_KEY = 'sessionToken';
const DEFAULT_TIMEOUT_MS = 10_000;
const errorReplySchema = z.object({ error: z.enum(BACKEND_ERRORS) });

export interface BackendOptions {
  /** Undefined in a build that has no backend, where every call is `serverUnreachable`. */
  baseUrl: string | undefined;
  secureStore: SecureStore;
}

type RequestOptions = Partial<Pick<HttpRequest, 'json' | 'bytes' | 'headers' | 'timeoutMs'>>;
export type CallBackend = (method: HttpRequest['method'], path: string, options?: RequestOptions) => Promise<HttpReply>;

function createReplyError(reply: HttpReply): DomainError {
  const error = findJsonBody(reply, errorReplySchema)?.error;
  if (error === undefined) return new DomainError({ code: 'serverFailure', httpStatus: reply.status });
  if (error === 'used') return new DomainError({ code: 'voucherUsed' });
  if (error === 'invalid') return new DomainError({ code: 'voucherInvalid' });
  return new DomainError({ code: error });
}

/** Returns a function that sends the session token, and throws for every status outside 2xx. */
export function createBackendConnection({ baseUrl, secureStore }: BackendOptions): CallBackend {
  return async (method, path, options = {}) => {
    if (!baseUrl) throw new DomainError({ code: 'serverUnreachable' });
    const token = await secureStore.getSecret(SESSION_TOKEN_KEY);
    const reply = await sendRequest({
      method,
      url: baseUrl.replace(/\/$/, '') + path,
      timeoutMs: DEFAULT_TIMEOUT_MS,
      ...options,
      headers: token === null ? options.headers : { ...options.headers, Authorization: `Bearer ${token}` },
    });
    if (!reply.isSuccess) throw createReplyError(reply);
    return reply;
  };
}
