/** The values that the portal's JSON and the offline tool's workbook share. Amounts are in rupees. */
import {
  getUnitQuantityCode,
  groupItems,
  listSectionSupplies,
  multiplyAndDivide,
  PAISE_PER_RUPEE,
  sumBy,
  sumTaxAmounts,
  type HsnTotal,
  type Supply,
  type TaxAmounts,
  type ZeroRateType,
} from '@pos/domain';
import { REPORT_LABELS } from '../reports/labels/index.ts';

const MAX_DESCRIPTION_LENGTH = 30;
const SERVICE_CHAPTER = '99';
const SERVICE_UQC = 'NA';

export function convertToRupees(amountPaise: number): number {
  return amountPaise / PAISE_PER_RUPEE;
}

export function convertToPercent(basisPoints: number): number {
  return basisPoints / 100;
}

/** `sign` is -1 for a note, whose amounts the portal takes without a sign. */
export function createTaxValues(gstRateBasisPoints: number, amounts: TaxAmounts, sign = 1) {
  return {
    rt: convertToPercent(gstRateBasisPoints),
    txval: convertToRupees(sign * amounts.taxablePaise),
    iamt: convertToRupees(sign * amounts.igstPaise),
    camt: convertToRupees(sign * amounts.cgstPaise),
    samt: convertToRupees(sign * amounts.sgstPaise),
    csamt: 0,
  };
}

function getNilSupplyType({ isIntraState, supplyClass }: Supply) {
  return `${isIntraState ? 'INTRA' : 'INTR'}${supplyClass === 'b2b' ? 'B2B' : 'B2C'}` as const;
}

export function createNilEntries(supplies: readonly Supply[]) {
  return groupItems(listSectionSupplies(supplies, 'nil'), getNilSupplyType).map((group) => {
    const sumType = (type: ZeroRateType) =>
      convertToRupees(sumBy(group, (supply) => (supply.zeroRateType === type ? supply.taxablePaise : 0)));
    return {
      sply_ty: getNilSupplyType(group[0]),
      nil_amt: sumType('nilRated'),
      expt_amt: sumType('exempt'),
      ngsup_amt: sumType('nonGst'),
    };
  });
}

function getUqc({ hsn, unit }: HsnTotal): string {
  return hsn?.startsWith(SERVICE_CHAPTER) ? SERVICE_UQC : getUnitQuantityCode(unit);
}

/** Sales without an HSN keep an entry with an empty code, so that the table adds up to the return. */
export function createHsnEntries(totals: readonly HsnTotal[]) {
  return groupItems(totals, (total) => [total.hsn, total.gstRateBasisPoints, getUqc(total)].join()).map(
    (group, index) => {
      const [{ hsn, gstRateBasisPoints, sampleItemName }] = group;
      const uqc = getUqc(group[0]);
      const amounts = sumTaxAmounts(group);
      const description = hsn === null ? REPORT_LABELS.en.nullCells.hsn : (sampleItemName ?? '');
      const quantityMilli = uqc === SERVICE_UQC ? 0 : sumBy(group, (total) => total.quantityMilli);
      const entry = {
        num: index + 1,
        hsn_sc: hsn ?? '',
        desc: [...description].slice(0, MAX_DESCRIPTION_LENGTH).join(''),
        uqc,
        qty: multiplyAndDivide([quantityMilli], 10) / 100,
        ...createTaxValues(gstRateBasisPoints, amounts),
      };
      return { entry, totalRupees: convertToRupees(amounts.totalPaise) };
    },
  );
}
