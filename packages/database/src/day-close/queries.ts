import { convertToIndiaTime, DomainError, type DayCloseEvent, type DayCloseTotal, type ShopEvent } from '@pos/domain';
import { sql } from 'kysely';
import { getRecord, parseRecord } from '../records/read-records.ts';
import { DEVICE_SETTING, readSetting } from '../settings/index.ts';
import { createPage, PAGE_SIZE, type Executor, type Page } from '../sql/index.ts';
import { sumPeriod } from './sum-period.ts';

/** A first close before this hour also covers the day that has just ended. */
const LATE_CLOSE_HOUR = 4;

export type DayCloseCursor = Pick<DayCloseEvent, 'createdAt' | 'id'>;

/** What this phone's next close will cover. */
export interface OpenPeriod {
  previousClose: DayCloseEvent | null;
  startedAt: number;
  totals: DayCloseTotal[];
}

function isDayClose(event: ShopEvent): event is DayCloseEvent {
  return event.details.type === 'dayClose';
}

/** Throws `recordNotFound`. */
export async function getDayClose(executor: Executor, id: string): Promise<DayCloseEvent> {
  const event = await getRecord(executor, 'event', id);
  if (!isDayClose(event)) throw new DomainError({ code: 'recordNotFound', recordType: 'event', id });
  return event;
}

async function findLastClose(executor: Executor, deviceId: string): Promise<DayCloseEvent | null> {
  const row = await executor
    .selectFrom('events')
    .select('id')
    .where('deviceId', '=', deviceId)
    .where('closeNumber', 'is not', null)
    .orderBy('closeNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? getDayClose(executor, row.id) : null;
}

/** Returns the start of a phone's first period: the trading day of `timestamp` and `earlierDayCount` days before it. */
export function getFirstPeriodStart(timestamp: number, earlierDayCount = 0): number {
  return convertToIndiaTime(timestamp)
    .minus({ days: earlierDayCount, hours: LATE_CLOSE_HOUR })
    .startOf('day')
    .toMillis();
}

/** `firstStartedAt` applies only before the phone's first close. */
export async function getOpenPeriod(executor: Executor, firstStartedAt: number): Promise<OpenPeriod> {
  const device = await readSetting(executor, DEVICE_SETTING);
  if (!device) throw new Error('getOpenPeriod cannot run before setUpShop');

  const previousClose = await findLastClose(executor, device.id);
  const startedAt = previousClose?.createdAt ?? firstStartedAt;
  const previousRecordIds = previousClose?.details.lastRecordIds ?? null;
  const totals = await sumPeriod(executor, { deviceId: device.id, startedAt, previousRecordIds });
  return { previousClose, startedAt, totals };
}

/** Lists the closes of every phone, newest first. */
export async function listDayCloses(
  executor: Executor,
  cursor: DayCloseCursor | null,
): Promise<Page<DayCloseEvent, DayCloseCursor>> {
  let query = executor
    .selectFrom('events')
    .innerJoin('eventRecords', 'eventRecords.id', 'events.id')
    .select('data')
    .where('type', '=', 'dayClose');
  if (cursor) query = query.where(sql<boolean>`(createdAt, events.id) < (${cursor.createdAt}, ${cursor.id})`);
  const rows = await query.orderBy('createdAt', 'desc').orderBy('events.id', 'desc').limit(PAGE_SIZE).execute();
  const closes = rows.map((row) => parseRecord<'event'>(row.data)).filter(isDayClose);
  return createPage(closes, ({ createdAt, id }) => ({ createdAt, id }));
}
