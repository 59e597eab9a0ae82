export const PAISE_PER_RUPEE = 100;
export const MILLI_PER_UNIT = 1000;
export const BASIS_POINTS_PER_WHOLE = 10_000;

/**
 * Returns the product of `factors` divided by `divisor`, rounded half away from zero.
 * The product is a BigInt because quantity × price × rate exceeds 2^53. `divisor` must be positive.
 */
export function multiplyAndDivide(factors: readonly number[], divisor: number): number {
  const product = factors.reduce((result, factor) => result * BigInt(factor), 1n);
  const sign = product < 0n ? -1n : 1n;
  const bigDivisor = BigInt(divisor);
  return Number((sign * (2n * sign * product + bigDivisor)) / (2n * bigDivisor));
}

export function roundToRupee(amountPaise: number): number {
  return multiplyAndDivide([amountPaise], PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Splits `amount` in proportion to `weights` by largest remainder; ties go to the lowest index. */
export function allocateProportionally(amount: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(sumBy(weights, (weight) => weight));
  if (amount === 0 || totalWeight === 0n) return weights.map(() => 0);

  const shares = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, quotient: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });
  const unallocatedAmount = amount - sumBy(shares, (share) => share.quotient);
  const roundedUpShares = new Set(
    [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index).slice(0, unallocatedAmount),
  );
  return shares.map((share) => share.quotient + (roundedUpShares.has(share) ? 1 : 0));
}
