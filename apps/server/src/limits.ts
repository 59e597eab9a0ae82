import type { FastifyRequest } from 'fastify';

export const MAX_BODY_BYTE_COUNT = 16 * 1024;
export const MAX_TRANSFER_BYTE_COUNT = 4 * 1024 * 1024;

// Each process counts for itself. Many phones share one address behind a mobile carrier, so sessions count separately.
export const SIGN_IN_RATE_LIMIT = {
  max: 60,
  timeWindow: '1 minute',
  keyGenerator: (request: FastifyRequest) => request.ip,
};
export const SESSION_RATE_LIMIT = {
  max: 1200,
  timeWindow: '1 minute',
  keyGenerator: (request: FastifyRequest) => request.session.token_hash,
};
export const VOUCHER_RATE_LIMIT = { ...SESSION_RATE_LIMIT, max: 30 };
