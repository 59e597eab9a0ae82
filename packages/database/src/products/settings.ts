import { idSchema } from '@pos/domain';
import { z } from 'zod';
import { defineSetting } from '../settings/index.ts';

/** The value of "Price includes GST" on the product that was created last. */
export const TAX_INCLUSIVE_SETTING = defineSetting('taxInclusive', z.boolean(), false);

/** Whether the POS keeps its search box focused, for a scanner that types like a keyboard. */
export const HARDWARE_SCANNER_SETTING = defineSetting('hardwareScanner', z.boolean(), false);

/** The product editor's unsaved input while the camera is open, when Android may end the app. */
export const PRODUCT_DRAFT_SETTING = defineSetting(
  'productDraft',
  z.object({ productId: idSchema, values: z.record(z.string(), z.unknown()) }).nullable(),
  null,
);
