import {
  formatNumericDate,
  groupItems,
  listSectionSupplies,
  parseBusinessDate,
  type Gstr1Section,
  type GstReturnData,
  type NumberRun,
  type Supply,
} from '@pos/domain';
import { convertToRupees, createHsnEntries, createNilEntries, createTaxValues } from './gstr1-values.ts';

const REGULAR_SUPPLY = { rchrg: 'N', inv_typ: 'R' };
const INVOICE_NATURE = 1;
const CREDIT_NOTE_NATURE = 5;

function createItem(supply: Supply, index: number) {
  const values = createTaxValues(supply.gstRateBasisPoints, supply, supply.document?.type === 'invoice' ? 1 : -1);
  const { camt, samt, ...interStateValues } = values;
  return { num: index + 1, itm_det: supply.supplyClass === 'b2b' ? values : interStateValues };
}

/** Returns the documents of `section`, each with one item for each of its rates. */
function listDocuments(supplies: readonly Supply[], section: Gstr1Section) {
  return groupItems(listSectionSupplies(supplies, section), (supply) => supply.document?.id).flatMap((group) => {
    const [{ document: bill, placeOfSupplyStateCode: pos }] = group;
    if (bill === null) return [];
    const dateText = formatNumericDate(bill.date).replaceAll('/', '-');
    const identity =
      bill.type === 'invoice'
        ? { inum: bill.number, idt: dateText }
        : { ntty: 'C', nt_num: bill.number, nt_dt: dateText };
    return {
      ctin: bill.gstin,
      pos,
      fields: { ...identity, val: convertToRupees(bill.totalPaise), itms: group.map(createItem) },
    };
  });
}

function groupByBuyer(documents: ReturnType<typeof listDocuments>, listKey: 'inv' | 'nt') {
  return groupItems(documents, ({ ctin }) => ctin).map((group) => ({
    ctin: group[0].ctin,
    [listKey]: group.map(({ fields, pos }) => ({ ...fields, pos, ...REGULAR_SUPPLY })),
  }));
}

function createNumberRanges(runs: readonly NumberRun[]) {
  const getNature = (run: NumberRun) => (run.type === 'invoice' ? INVOICE_NATURE : CREDIT_NOTE_NATURE);
  return groupItems(runs, getNature)
    .map((group) => ({
      doc_num: getNature(group[0]),
      docs: group.map((run, index) => ({
        num: index + 1,
        from: run.firstNumber,
        to: run.lastNumber,
        totnum: run.documentCount,
        cancel: run.cancelledCount,
        net_issue: run.documentCount - run.cancelledCount,
      })),
    }))
    .sort((first, second) => first.doc_num - second.doc_num);
}

/** Drops the empty lists of `sections`, and returns undefined when none remains. */
function omitEmptyLists(sections: Record<string, unknown[]>) {
  const entries = Object.entries(sections).filter(([, list]) => list.length > 0);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Returns the file for the GST portal. A quarter is filed under its last month. */
export function createGstr1Json(gstin: string, { range, supplies, hsnTotals, numberRuns }: GstReturnData): string {
  return JSON.stringify({
    gstin,
    fp: parseBusinessDate(range.endDate).toFormat('MMyyyy'),
    ...omitEmptyLists({
      b2b: groupByBuyer(listDocuments(supplies, 'b2b'), 'inv'),
      b2cl: groupItems(listDocuments(supplies, 'b2cl'), ({ pos }) => pos).map((group) => ({
        pos: group[0].pos,
        inv: group.map(({ fields }) => fields),
      })),
      b2cs: listSectionSupplies(supplies, 'b2cs').map((supply) => ({
        sply_ty: supply.isIntraState ? 'INTRA' : 'INTER',
        typ: 'OE',
        pos: supply.placeOfSupplyStateCode,
        ...createTaxValues(supply.gstRateBasisPoints, supply),
      })),
      cdnr: groupByBuyer(listDocuments(supplies, 'cdnr'), 'nt'),
      cdnur: listDocuments(supplies, 'cdnur').map(({ fields, pos }) => ({ typ: 'B2CL', pos, ...fields })),
    }),
    nil: omitEmptyLists({ inv: createNilEntries(supplies) }),
    hsn: omitEmptyLists({
      hsn_b2b: createHsnEntries(hsnTotals.b2b).map(({ entry }) => entry),
      hsn_b2c: createHsnEntries(hsnTotals.b2c).map(({ entry }) => entry),
    }),
    doc_issue: omitEmptyLists({ doc_det: createNumberRanges(numberRuns) }),
  });
}
