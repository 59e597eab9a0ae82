const ROUNDING_STEPS_PAISE = [10_00, 100_00, 500_00];

/** Returns up to three round amounts above `totalPaise` that a customer is likely to hand over. */
export function suggestCashAmounts(totalPaise: number): number[] {
  const roundedAmounts = ROUNDING_STEPS_PAISE.map((stepPaise) => Math.ceil(totalPaise / stepPaise) * stepPaise);
  return [...new Set(roundedAmounts)].filter((amountPaise) => amountPaise > totalPaise);
}
