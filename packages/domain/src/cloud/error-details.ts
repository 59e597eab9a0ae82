/** The `error` of a backend reply. `used` and `invalid` refer to a voucher. */
export const BACKEND_ERRORS = [
  'unauthorized',
  'rateLimited',
  'signInCodeWrong',
  'signInCodeExpired',
  'used',
  'invalid',
  'shopNotFound',
  'seriesExhausted',
] as const;
export type BackendError = (typeof BACKEND_ERRORS)[number];

export type CloudErrorDetails =
  | { code: 'unauthorized' }
  | { code: 'rateLimited' }
  | { code: 'signInCodeWrong' }
  | { code: 'signInCodeExpired' }
  | { code: 'voucherUsed' }
  | { code: 'voucherInvalid' }
  | { code: 'shopNotFound' }
  | { code: 'shopIncomplete' }
  | { code: 'seriesExhausted' }
  | { code: 'serverUnreachable' }
  | { code: 'serverFailure'; httpStatus: number }
  | { code: 'unexpectedReply' }
  | { code: 'apiKeyRefused' }
  | { code: 'updateRequired' }
  | { code: 'accountMismatch'; email: string };
