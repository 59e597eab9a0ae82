import { idSchema, LANGUAGES, seriesLetterSchema } from '@pos/domain';
import { z } from 'zod';
import { defineSetting } from './setting.ts';

const deviceSchema = z.object({ id: idSchema, seriesLetter: seriesLetterSchema });
export type Device = z.infer<typeof deviceSchema>;

/** Null until this phone has a shop. */
export const DEVICE_SETTING = defineSetting('device', deviceSchema.nullable(), null);
/** Null follows the phone's language. */
export const LANGUAGE_SETTING = defineSetting('language', z.enum(LANGUAGES).nullable(), null);
export const THEME_SETTING = defineSetting('theme', z.enum(['system', 'light', 'dark']), 'system');
