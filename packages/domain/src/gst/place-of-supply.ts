import { getGstinStateCode } from './gstin.ts';

interface PartyLocation {
  stateCode: string | null;
  gstin: string | null;
}

/** Returns the party's state, else its GSTIN's state, else the shop's. `party` is null for a walk-in. */
export function getPlaceOfSupply(shopStateCode: string, party: PartyLocation | null): string {
  if (party?.stateCode) return party.stateCode;
  return party?.gstin ? getGstinStateCode(party.gstin) : shopStateCode;
}
