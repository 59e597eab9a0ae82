/** What the import does about each problem: it skips the row, ignores the cell, or only asks for a look. */
export const IMPORT_PROBLEM_EFFECTS = {
  nameMissing: 'rowSkipped',
  nameTooLong: 'rowSkipped',
  duplicateRow: 'rowSkipped',
  inactive: 'rowSkipped',
  extraCells: 'rowSkipped',
  footerRow: 'rowSkipped',
  notANumber: 'cellIgnored',
  negative: 'cellIgnored',
  tooLarge: 'cellIgnored',
  tooLong: 'cellIgnored',
  notYesOrNo: 'cellIgnored',
  codeDestroyed: 'cellIgnored',
  barcodeFormat: 'cellIgnored',
  duplicateBarcode: 'cellIgnored',
  hsnFormat: 'cellIgnored',
  unknownGstRate: 'cellIgnored',
  unknownUnit: 'cellIgnored',
  unitMismatch: 'cellIgnored',
  conversionFactor: 'cellIgnored',
  stockUnitLocked: 'rowSkipped',
  phoneFormat: 'cellIgnored',
  duplicatePhone: 'cellIgnored',
  gstinFormat: 'cellIgnored',
  unknownState: 'cellIgnored',
  unknownPartyType: 'cellIgnored',
  partyTypeLocked: 'rowSkipped',
  balanceLocked: 'cellIgnored',
  hsnZeroRestored: 'imported',
  priceAboveMrp: 'imported',
  lowConvertedPrice: 'imported',
  renamed: 'imported',
  batchMerged: 'imported',
} as const;

export type ImportProblemCode = keyof typeof IMPORT_PROBLEM_EFFECTS;

export interface ImportProblem<Field extends string = string> {
  /** As a spreadsheet shows it, from 1. */
  rowNumber: number;
  field: Field;
  code: ImportProblemCode;
}
