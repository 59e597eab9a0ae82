import type { ShopEvent } from '@pos/domain';
import { insertRows, type Executor } from '../sql/index.ts';

export function projectEvents(executor: Executor, events: ShopEvent[]): Promise<void> {
  return insertRows(
    executor,
    'events',
    events.map(({ id, date, createdAt, deviceId, details }) => ({
      id,
      date,
      createdAt,
      deviceId,
      type: details.type,
      partyId: details.type === 'reminder' ? details.partyId : null,
      closeNumber: details.type === 'dayClose' ? details.closeNumber : null,
    })),
  );
}
