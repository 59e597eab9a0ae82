import { z } from 'zod';
import { defineSetting } from '../settings/index.ts';

export const LOW_STOCK_NOTIFICATION_SETTING = defineSetting(
  'lowStockNotification',
  z.object({ isEnabled: z.boolean(), hour: z.int().min(0).max(23) }),
  { isEnabled: true, hour: 10 },
);
