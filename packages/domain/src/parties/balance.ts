import type { Party, PartyType, PaymentKind } from '../records/index.ts';

export const DEFAULT_CREDIT_DAY_COUNT = 7;

/** A party record with its projected balance. */
export interface PartyWithBalance extends Party {
  /** Positive when a customer owes the shop or the shop owes a supplier; negative for an advance. */
  balancePaise: number;
}

export const PAYMENT_BALANCE_SIGNS: Record<PaymentKind, -1 | 1> = { payment: -1, writeOff: -1, refund: 1, charge: 1 };

export function getPaymentDirection(kind: PaymentKind, partyType: PartyType): 'in' | 'out' {
  const lowersBalance = PAYMENT_BALANCE_SIGNS[kind] < 0;
  return lowersBalance === (partyType === 'customer') ? 'in' : 'out';
}

/** Returns how far `creditPaise` of new credit would take the party above its limit, or 0. */
export function getCreditLimitExcess(party: PartyWithBalance, creditPaise: number): number {
  if (party.creditLimitPaise === null || creditPaise <= 0) return 0;
  return Math.max(0, party.balancePaise + creditPaise - party.creditLimitPaise);
}
