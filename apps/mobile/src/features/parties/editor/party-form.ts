import {
  allowBlank,
  amountSchema,
  checkGstinState,
  formatRupeesInput,
  getGstinStateCode,
  gstinTextSchema,
  partyFieldsSchema,
  phoneTextSchema,
  rupeesTextSchema,
  type PartyFields,
} from '@pos/domain';
import { z } from 'zod';

const optionalAmountSchema = allowBlank(rupeesTextSchema.pipe(amountSchema));

export const partyFormSchema = partyFieldsSchema
  .extend({
    phone: allowBlank(phoneTextSchema),
    gstin: allowBlank(gstinTextSchema),
    creditLimitPaise: optionalAmountSchema,
    openingBalancePaise: optionalAmountSchema,
    isAdvance: z.boolean(),
  })
  .superRefine(({ gstin, stateCode }, context) => {
    if (stateCode !== null) checkGstinState({ gstin, stateCode }, context);
  })
  .transform(({ isAdvance, openingBalancePaise: amountPaise, ...fields }) => ({
    ...fields,
    openingBalancePaise: amountPaise && isAdvance ? -amountPaise : (amountPaise ?? 0),
  }));

export function getPartyFormValues(fields: PartyFields): z.input<typeof partyFormSchema> {
  return {
    ...fields,
    phone: fields.phone ?? '',
    gstin: fields.gstin ?? '',
    stateCode: fields.stateCode ?? (fields.gstin && getGstinStateCode(fields.gstin)),
    creditLimitPaise: formatRupeesInput(fields.creditLimitPaise),
    openingBalancePaise: formatRupeesInput(Math.abs(fields.openingBalancePaise) || null),
    isAdvance: fields.openingBalancePaise < 0,
  };
}

/** Text without letters is a phone number. */
export function splitSearchText(searchText: string): { name: string; phone: string } {
  return /\p{L}/u.test(searchText) ? { name: searchText, phone: '' } : { name: '', phone: searchText };
}
