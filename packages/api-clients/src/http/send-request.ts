import { DomainError } from '@pos/domain';
import type { z } from 'zod';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  json?: unknown;
  bytes?: Uint8Array;
  /** Covers the reply's body too. Android's HTTP client has no timeout of its own. */
  timeoutMs: number;
  /** Aborts the request like a timeout. */
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  isSuccess: boolean;
  headers: Headers;
  body: Uint8Array;
}

/** Returns the reply whatever its status. Throws `serverUnreachable` after a network failure or the timeout. */
export async function sendRequest({
  method,
  url,
  headers,
  json,
  bytes,
  timeoutMs,
  signal,
}: HttpRequest): Promise<HttpReply> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeout = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method,
      headers: json === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
      body: json === undefined ? bytes?.slice() : JSON.stringify(json),
      signal: controller.signal,
    });
    return {
      status: response.status,
      isSuccess: response.ok,
      headers: response.headers,
      body: new Uint8Array(await response.arrayBuffer()),
    };
  } catch (error) {
    throw new DomainError({ code: 'serverUnreachable' }, { cause: error });
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns undefined when the body is not JSON of the shape of `schema`. */
export function findJsonBody<Body>(reply: HttpReply, schema: z.ZodType<Body>): Body | undefined {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(reply.body)));
  } catch {
    return undefined;
  }
}

/** Throws `unexpectedReply`. */
export function getJsonBody<Body>(reply: HttpReply, schema: z.ZodType<Body>): Body {
  const body = findJsonBody(reply, schema);
  if (body === undefined) throw new DomainError({ code: 'unexpectedReply' });
  return body;
}
