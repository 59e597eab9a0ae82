import type { Language } from '@pos/domain';
import { en } from './en.ts';
import { hi } from './hi.ts';

/** The words that a report's screen and its files share. */
export const REPORT_LABELS: Record<Language, typeof en> = { en, hi };
