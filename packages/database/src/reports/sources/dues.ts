import { addToDate, type PartyType, type ReportRequest, type ReportTotals } from '@pos/domain';
import { sql, type RawBuilder } from 'kysely';
import { getNextCursor, type ReportSource } from './report-source.ts';

interface PartyDues extends Omit<ReportTotals, 'partyName' | 'phone'> {
  partyId: string;
  partyName: string | null;
  phone: string | null;
  outstandingPaise: number;
}

/** Selects the outstanding amounts by the number of days from their due date to `today`. */
function selectAgeSums({ today }: ReportRequest) {
  const subtractDays = (dayCount: number) => addToDate(today, { days: -dayCount });
  const sumWhere = (condition: RawBuilder<unknown>) =>
    sql`coalesce(sum(outstandingPaise) FILTER (WHERE ${condition}), 0)`;
  const sumOverdue = (minDayCount: number, maxDayCount: number) =>
    sumWhere(sql`dueDate BETWEEN ${subtractDays(maxDayCount)} AND ${subtractDays(minDayCount)}`);
  return sql`
    ${sumWhere(sql`dueDate >= ${today}`)} AS notDuePaise,
    ${sumOverdue(1, 30)} AS overdue30Paise,
    ${sumOverdue(31, 60)} AS overdue60Paise,
    ${sumOverdue(61, 90)} AS overdue90Paise,
    ${sumWhere(sql`dueDate < ${subtractDays(90)}`)} AS overdueLongerPaise,
    ${sumWhere(sql`dueDate IS NULL`)} AS undatedPaise,
    ${sumWhere(sql`dueDate < ${today}`)} AS overduePaise,
    coalesce(sum(outstandingPaise), 0) AS outstandingPaise`;
}

/** Reports what is unpaid today of the debits dated in the range, from the party that owes or is owed the most. */
export function createDuesSource(partyType: PartyType): ReportSource {
  // The partial index skips the settled history.
  const filterOpenDebits = ({ range }: ReportRequest) => sql`
    debits INDEXED BY debits_open
    WHERE outstandingPaise > 0 AND partyType = ${partyType} AND date BETWEEN ${range.startDate} AND ${range.endDate}`;

  return {
    async loadOverview(executor, request) {
      const { rows } =
        await sql<ReportTotals>`SELECT ${selectAgeSums(request)} FROM ${filterOpenDebits(request)}`.execute(executor);
      return { totals: { ...rows[0] } };
    },

    async loadPage(executor, request, { cursor, limit }) {
      const [outstandingPaise, partyId] = cursor ?? [Number.MAX_SAFE_INTEGER, ''];
      const { rows } = await sql<PartyDues>`
        WITH page AS (
          SELECT partyId AS id FROM ${filterOpenDebits(request)} GROUP BY partyId
          HAVING (sum(outstandingPaise), coalesce(partyId, '')) < (${outstandingPaise}, ${partyId})
          ORDER BY sum(outstandingPaise) DESC, partyId DESC LIMIT ${limit}
        )
        SELECT coalesce(page.id, '') AS partyId, data ->> 'name' AS partyName, data ->> 'phone' AS phone, ${selectAgeSums(request)}
        FROM page LEFT JOIN partyRecords USING (id) CROSS JOIN ${filterOpenDebits(request)} AND debits.partyId IS page.id
        GROUP BY page.id
        ORDER BY outstandingPaise DESC, partyId DESC`.execute(executor);
      return {
        items: rows.map((row) => ({
          key: row.partyId,
          cells: row,
          link: row.partyId === '' ? null : { type: 'party', id: row.partyId },
        })),
        nextCursor: getNextCursor(rows, limit, (row) => [row.outstandingPaise, row.partyId]),
      };
    },
  };
}
