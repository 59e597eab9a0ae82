export const ISSUE_CODES = [
  'required',
  'tooLong',
  'notANumber',
  'tooManyMoneyDecimals',
  'tooManyQuantityDecimals',
  'negative',
  'notPositive',
  'priceTooLarge',
  'amountTooLarge',
  'quantityTooLarge',
  'percentTooLarge',
  'gstinLength',
  'gstinFormat',
  'gstinChecksum',
  'gstinStateMismatch',
  'upiIdFormat',
  'phoneFormat',
  'hsnFormat',
  'asciiOnly',
  'conversionFactor',
  'sameUnit',
  'emailFormat',
  'signInCodeFormat',
  'urlFormat',
  'prefixFormat',
  'pinFormat',
  'pinMismatch',
] as const;

/** The `message` of a zod issue that a user can cause. The app translates it. */
export type IssueCode = (typeof ISSUE_CODES)[number];

/** Returns zod's error option for `issueCode`. */
export function withIssue(issueCode: IssueCode) {
  return { error: issueCode };
}
