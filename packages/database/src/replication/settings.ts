import { idSchema } from '@pos/domain';
import { z } from 'zod';
import { defineSetting } from '../settings/index.ts';
import { defineCursorSetting } from '../sync/record-sequences.ts';

/** Null while this phone does not replicate. A joining phone has it before it has the shop record. */
export const REPLICATION_SETTING = defineSetting('replication', z.object({ shopId: idSchema }).nullable(), null);

// RxDB keeps its own checkpoints. These two tell, without starting it, whether a collection has anything to do.
export const PUSHED_SEQUENCES_SETTING = defineCursorSetting('pushedSequences');
export const PULLED_SEQUENCES_SETTING = defineCursorSetting('pulledSequences');
