/** The slabs in force since 22 September 2025, in basis points. */
export const MAIN_GST_RATES = [0, 500, 1800, 4000];
export const OTHER_GST_RATES = [25, 150, 300, 1200, 2800];

export function isValidGstRate(basisPoints: number): boolean {
  return MAIN_GST_RATES.includes(basisPoints) || OTHER_GST_RATES.includes(basisPoints);
}

export function isValidHsn(text: string): boolean {
  return /^(\d{4}|\d{6}|\d{8})$/.test(text);
}

/** Only a `regular` shop charges GST. */
export const GST_REGISTRATIONS = ['regular', 'composition', 'unregistered'] as const;
export type GstRegistration = (typeof GST_REGISTRATIONS)[number];
