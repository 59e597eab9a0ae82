import {
  allowBlank,
  checkGstinState,
  gstinTextSchema,
  phoneTextSchema,
  shopProfileSchema,
  upiIdSchema,
  type ShopProfile,
} from '@pos/domain';
import type { z } from 'zod';

export const shopFormSchema = shopProfileSchema
  .pick({ name: true, address: true, stateCode: true, registration: true })
  .extend({ gstin: allowBlank(gstinTextSchema), upiId: allowBlank(upiIdSchema), phone: allowBlank(phoneTextSchema) })
  .superRefine(checkGstinState);

export function getShopFormValues(profile: ShopProfile | null): z.input<typeof shopFormSchema> {
  return {
    name: profile?.name ?? '',
    address: profile?.address ?? '',
    stateCode: profile?.stateCode ?? '',
    registration: profile?.registration ?? 'regular',
    gstin: profile?.gstin ?? '',
    upiId: profile?.upiId ?? '',
    phone: profile?.phone ?? '',
  };
}
