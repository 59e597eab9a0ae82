import type { DateRange, ReportLink, SalesLineFilter } from '@pos/domain';
import { router } from 'expo-router';
import { z } from 'zod';

const lineFilterSchema = z
  .object({ hsn: z.string(), productId: z.string(), gstRateBasisPoints: z.coerce.number().int() })
  .partial();

export function parseLineFilter(parameters: object): SalesLineFilter | null {
  return lineFilterSchema.safeParse(parameters).data ?? null;
}

/** Opens what a row of a report over `range` was summed from. */
export function openReportLink(link: Exclude<ReportLink, { type: 'expense' }>, range: DateRange): void {
  if (link.type === 'report') {
    const { name, category } = link;
    router.push({ pathname: `/reports/${name}`, params: { ...link.range, ...(category && { category }) } });
  } else if (link.type === 'lines') {
    router.push({ pathname: '/reports/bills', params: { ...range, ...link.filter } });
  } else {
    router.push(`/${link.type}/${link.id}`);
  }
}
