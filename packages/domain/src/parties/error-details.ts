export type PartyErrorDetails =
  | { code: 'duplicatePhone'; partyName: string }
  | { code: 'partyTypeMismatch'; partyName: string }
  | { code: 'partyHasBalance'; partyName: string }
  | { code: 'refundExceedsPaid'; maxPaise: number }
  | { code: 'writeOffExceedsBalance'; maxPaise: number }
  | { code: 'paymentRefunded' }
  | { code: 'walkInRefundRequired' };
