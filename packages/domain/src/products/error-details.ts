import type { Unit } from '../units.ts';

export type ProductErrorDetails =
  | {
      code: 'insufficientStock';
      productId: string;
      productName: string;
      stockMilli: number;
      requiredMilli: number;
      unit: Unit;
    }
  /** Both amounts include tax and are per stock unit. */
  | { code: 'priceAboveMrp'; productId: string; productName: string; mrpPaise: number; pricePaise: number }
  | { code: 'duplicateBarcode'; productName: string }
  | { code: 'stockUnitLocked' }
  | { code: 'serviceHasNoStock' }
  | { code: 'duplicateCategory'; categoryName: string }
  | { code: 'importFileTooLarge'; maxMegabyteCount: number }
  | { code: 'importTooManyRows'; maxRowCount: number }
  | { code: 'importDistantCell'; cellReference: string }
  | { code: 'importFileUnreadable' }
  | { code: 'importUnclosedQuote'; rowNumber: number }
  | { code: 'importFileEmpty' }
  | { code: 'importCancelled' };
