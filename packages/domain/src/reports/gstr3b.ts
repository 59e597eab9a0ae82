import { getTaxPaise, sumTaxAmounts } from '../gst/index.ts';
import { groupItems } from './group-items.ts';
import type { GstReturnData } from './gst-supplies.ts';

/** The credit is an estimate from the recorded purchases. GSTR-2B decides what can be claimed. */
export function calculateGstr3b({ supplies, purchases }: GstReturnData) {
  const taxedSupplies = supplies.filter((supply) => supply.gstRateBasisPoints > 0);
  const untaxedSupplies = supplies.filter((supply) => supply.gstRateBasisPoints === 0);
  const interStateSupplies = taxedSupplies.filter((supply) => !supply.isIntraState && supply.supplyClass !== 'b2b');
  const taxed = sumTaxAmounts(taxedSupplies);
  return {
    taxed,
    nilRatedAndExempt: sumTaxAmounts(untaxedSupplies.filter((supply) => supply.zeroRateType !== 'nonGst')),
    nonGst: sumTaxAmounts(untaxedSupplies.filter((supply) => supply.zeroRateType === 'nonGst')),
    unregisteredByState: groupItems(interStateSupplies, (supply) => supply.placeOfSupplyStateCode).map((group) => ({
      stateCode: group[0].placeOfSupplyStateCode,
      ...sumTaxAmounts(group),
    })),
    inputCredit: purchases,
    /** Negative when credit is left over. */
    payablePaise: getTaxPaise(taxed) - getTaxPaise(purchases),
  };
}
