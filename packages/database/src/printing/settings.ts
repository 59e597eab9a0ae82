import { z } from 'zod';
import { defineSetting } from '../settings/index.ts';

/** The width of the receipt roll in millimetres. */
export const PAPER_WIDTH_SETTING = defineSetting('paperWidth', z.literal([58, 80]), 58);
