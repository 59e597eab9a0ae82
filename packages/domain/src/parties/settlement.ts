/**
 * Returns the outstanding amount of each debit. `amountPaise` is a debit's amount net of the credits that cite it.
 *
 * Uncited credits settle the oldest debits first, so what a party owes is always its newest debits. Spreading
 * `balancePaise` from the newest backward therefore gives the same result without reading the settled history.
 */
export function allocateBalance<Debit extends { amountPaise: number }>(
  balancePaise: number,
  debitsNewestFirst: readonly Debit[],
): { debit: Debit; outstandingPaise: number }[] {
  let remainingPaise = Math.max(0, balancePaise);
  return debitsNewestFirst.map((debit) => {
    const outstandingPaise = Math.min(remainingPaise, debit.amountPaise);
    remainingPaise -= outstandingPaise;
    return { debit, outstandingPaise };
  });
}
