import { z } from 'zod';
import { defineSetting } from '../settings/index.ts';
import { defineCursorSetting } from '../sync/record-sequences.ts';

export const API_KEY_SECRET_KEY = 'webApiKey';

/** Null while Web API sync is off. The API key is in secure storage. */
export const WEB_API_SETTING = defineSetting('webApi', z.object({ url: z.string() }).nullable(), null);

/** How far each record table has been copied into the outbox. */
export const QUEUED_SEQUENCES_SETTING = defineCursorSetting('webApiQueuedSequences');
