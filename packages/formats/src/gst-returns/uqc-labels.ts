/** The offline tool's spelling of the codes in packages/domain/src/units.ts. */
const UQC_LABELS = [
  'BAG-BAGS',
  'BDL-BUNDLES',
  'BOX-BOX',
  'BTL-BOTTLES',
  'CAN-CANS',
  'CTN-CARTONS',
  'DOZ-DOZENS',
  'GMS-GRAMMES',
  'KGS-KILOGRAMS',
  'LTR-LITRES',
  'MLT-MILILITRE',
  'MTR-METERS',
  'NOS-NUMBERS',
  'PAC-PACKS',
  'PCS-PIECES',
  'PRS-PAIRS',
  'QTL-QUINTAL',
  'ROL-ROLLS',
  'SET-SETS',
  'SQF-SQUARE FEET',
  'TBS-TABLETS',
  'TON-TONNES',
  'UNT-UNITS',
  'OTH-OTHERS',
];

/** The code of services, NA, has no longer form. */
export function getUqcLabel(uqc: string): string {
  return UQC_LABELS.find((label) => label.split('-')[0] === uqc) ?? uqc;
}
