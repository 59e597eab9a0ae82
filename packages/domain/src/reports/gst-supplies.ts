import type { BusinessDate, DateRange } from '../dates/index.ts';
import type { DocumentType } from '../documents/index.ts';
import type { TaxAmounts } from '../gst/index.ts';
import type { ZeroRateType } from '../records/index.ts';
import type { Unit } from '../units.ts';

/** An inter-state invoice to an unregistered buyer is B2CL when its total is above this. */
export const B2CL_THRESHOLD_PAISE = 1_00_000_00;

/** A note has the class of the invoice that it cites. */
export type SupplyClass = 'b2b' | 'b2cl' | 'b2cs';

export const GSTR1_SECTIONS = ['b2b', 'b2cl', 'b2cs', 'cdnr', 'cdnur', 'nil'] as const;
export type Gstr1Section = (typeof GSTR1_SECTIONS)[number];

export interface SupplyDocument {
  id: string;
  type: DocumentType;
  number: string;
  date: BusinessDate;
  partyName: string | null;
  gstin: string | null;
  /** Not signed. */
  totalPaise: number;
}

/** The lines at one rate: of one document, or of all B2CS documents for one state. Notes count as negative. */
export interface Supply extends TaxAmounts {
  supplyClass: SupplyClass;
  /** Null for B2CS. */
  document: SupplyDocument | null;
  placeOfSupplyStateCode: string;
  isIntraState: boolean;
  gstRateBasisPoints: number;
  /** Null unless the rate is zero. */
  zeroRateType: ZeroRateType | null;
}

/** The net sales of one HSN, rate and unit. */
export interface HsnTotal extends TaxAmounts {
  hsn: string | null;
  gstRateBasisPoints: number;
  unit: Unit;
  quantityMilli: number;
  sampleItemName: string | null;
}

/** Consecutive numbers of one series. */
export interface NumberRun {
  type: DocumentType;
  firstNumber: string;
  lastNumber: string;
  documentCount: number;
  cancelledCount: number;
}

/** Everything that the returns of one month or quarter are made from. */
export interface GstReturnData {
  range: DateRange;
  supplies: Supply[];
  hsnTotals: Record<'b2b' | 'b2c', HsnTotal[]>;
  numberRuns: NumberRun[];
  /** Purchases from suppliers with a GSTIN, net of purchase returns. */
  purchases: TaxAmounts;
  expenseGstPaise: number;
}

function getGstr1Section({ supplyClass, document, gstRateBasisPoints }: Supply): Gstr1Section {
  if (gstRateBasisPoints === 0) return 'nil';
  if (document === null || document.type === 'invoice') return supplyClass;
  return supplyClass === 'b2b' ? 'cdnr' : 'cdnur';
}

export function listSectionSupplies(supplies: readonly Supply[], section: Gstr1Section): Supply[] {
  return supplies.filter((supply) => getGstr1Section(supply) === section);
}
