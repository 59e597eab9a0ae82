/** The rates that no longer apply from `startDate`, except to the goods under `exemptHeadings`. */
export const WITHDRAWN_RATES = [
  // Bricks and roofing tiles stay at 12%.
  { gstRateBasisPoints: 1200, startDate: '2025-09-22', exemptHeadings: ['6815', '6901', '6904', '6905'] },
  { gstRateBasisPoints: 2800, startDate: '2026-02-01', exemptHeadings: [] },
];

/** For custom items, `productId` is empty and `itemName` is null. */
interface ProblemItem {
  productId: string;
  itemName: string | null;
}

export type FilingProblem =
  | { type: 'missingGstin' }
  | ({ type: 'missingHsn' } & ProblemItem)
  | ({ type: 'withdrawnRate'; gstRateBasisPoints: number } & ProblemItem)
  | { type: 'numberGap'; number: string; missingCount: number }
  | { type: 'repeatedNumber'; number: string; documentId: string };
