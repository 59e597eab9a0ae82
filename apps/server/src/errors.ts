import type { BackendError } from '@pos/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const HTTP_STATUSES: Record<BackendError, number> = {
  signInCodeWrong: 400,
  signInCodeExpired: 400,
  unauthorized: 401,
  invalid: 404,
  shopNotFound: 404,
  used: 409,
  seriesExhausted: 409,
  rateLimited: 429,
};

/** A refusal that the client is told about, as `{ error: code }`. */
export class RequestError extends Error {
  readonly code: BackendError;

  constructor(code: BackendError) {
    super(code);
    this.code = code;
  }
}

export function handleError(error: FastifyError | RequestError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof RequestError) return reply.status(HTTP_STATUSES[error.code]).send({ error: error.code });
  if (error.statusCode && error.statusCode < 500)
    return reply.status(error.statusCode).send({ error: 'badRequest', message: error.message });

  // A driver's error can carry row values in its other fields.
  request.log.error({ code: error.code, stack: error.stack }, 'Request failed');
  return reply.status(500).send({ error: 'internal' });
}
