import type { Language } from '@pos/domain';
import { en } from './en.ts';
import { hi } from './hi.ts';

export type DocumentLabels = typeof en;

/** The words on a bill. The app also loads them as the i18next namespace `labels`, so screen and paper agree. */
export const DOCUMENT_LABELS: Record<Language, DocumentLabels> = { en, hi };
