import { LANGUAGES } from '@pos/domain';
import { z } from 'zod';
import { defineSetting } from '../settings/index.ts';

/** The width of the receipt roll in millimetres. */
export const PAPER_WIDTH_SETTING = defineSetting('paperWidth', z.literal([58, 80]), 58);

const printerSchema = z.object({ transport: z.enum(['classic', 'ble']), address: z.string(), name: z.string() });
export type Printer = z.infer<typeof printerSchema>;

export const PRINTER_SETTING = defineSetting('printer', printerSchema.nullable(), null);
export const AUTO_PRINT_SETTING = defineSetting('autoPrint', z.boolean(), false);

/** The language of receipts, PDFs, labels and messages. Null follows the app's language. */
export const BILL_LANGUAGE_SETTING = defineSetting('billLanguage', z.enum(LANGUAGES).nullable(), null);

/** The number of labels on an A4 sheet, or the thermal printer's roll. */
export const LABEL_PAPER_SETTING = defineSetting('labelPaper', z.literal([65, 24, 'roll']), 65);

export const MAX_LABEL_OFFSET_MM = 4;
const labelOffsetSchema = z.number().min(-MAX_LABEL_OFFSET_MM).max(MAX_LABEL_OFFSET_MM);
/** Moves the labels on an A4 sheet right and down, in millimetres. */
export const LABEL_OFFSET_SETTING = defineSetting(
  'labelOffset',
  z.object({ x: labelOffsetSchema, y: labelOffsetSchema }),
  { x: 0, y: 0 },
);

/** A backup must not restore these: a printer's address is valid only on the phone that paired it. */
export const PRINTER_SETTING_KEYS = [PRINTER_SETTING.key];
