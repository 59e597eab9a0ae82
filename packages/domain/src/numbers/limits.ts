/** ₹1 crore. */
export const MAX_UNIT_PRICE_PAISE = 1_00_00_000_00;
/** ₹100 crore: a document total, payment, balance or limit. */
export const MAX_AMOUNT_PAISE = 100_00_00_000_00;
/** 10 lakh units. */
export const MAX_QUANTITY_MILLI = 10_00_000_000;
export const MAX_DOCUMENT_LINE_COUNT = 500;
