import { getMonth, type BusinessDate } from '../dates/index.ts';
import { DomainError } from '../domain-error.ts';
import type { Shop } from '../records/index.ts';

export function isMonthFiled(shop: Pick<Shop, 'filedMonths'>, date: BusinessDate): boolean {
  return shop.filedMonths.includes(getMonth(date));
}

/** Throws `monthFiled`. */
export function assertMonthOpen(shop: Pick<Shop, 'filedMonths'>, date: BusinessDate): void {
  if (isMonthFiled(shop, date)) throw new DomainError({ code: 'monthFiled', date });
}

/** Throws `dateInFuture`. */
export function assertNotInFuture(date: BusinessDate, today: BusinessDate): void {
  if (date > today) throw new DomainError({ code: 'dateInFuture' });
}

export function isOverdue(bill: { outstandingPaise: number; dueDate: BusinessDate }, today: BusinessDate): boolean {
  return bill.outstandingPaise > 0 && bill.dueDate < today;
}
