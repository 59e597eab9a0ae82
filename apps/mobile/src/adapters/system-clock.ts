import type { Clock } from '@pos/domain';

export const systemClock: Clock = { getTimestamp: () => Date.now() };
