import type { PartyFields } from '../records/index.ts';

export const DEFAULT_PARTY_FIELDS: Omit<PartyFields, 'name' | 'type'> = {
  phone: null,
  address: '',
  gstin: null,
  stateCode: null,
  isWholesale: false,
  creditLimitPaise: null,
  openingBalancePaise: 0,
};
