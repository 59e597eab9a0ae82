const ROUNDING_STEPS_PAISE = [10_00, 50_00, 100_00, 200_00, 500_00, 1000_00, 2000_00];

/** Returns up to three round amounts above `totalPaise` that a customer is likely to hand over. */
export function suggestCashAmounts(totalPaise: number): number[] {
  const roundedAmounts = ROUNDING_STEPS_PAISE.map((stepPaise) => Math.ceil(totalPaise / stepPaise) * stepPaise);
  return [...new Set(roundedAmounts)]
    .filter((amountPaise) => amountPaise > totalPaise)
    .sort((a, b) => a - b)
    .slice(0, 3);
}
