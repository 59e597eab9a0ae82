import { RECORD_SCHEMAS, RECORD_TYPES, REPLICATION_BATCH_SIZE, type RecordType } from '@pos/domain';
import { z } from 'zod';
import { RequestError } from '../errors.ts';
import { MAX_TRANSFER_BYTE_COUNT } from '../limits.ts';
import type { RoutePlugin } from '../route-context.ts';
import { pullRecords, pushRecords } from './records.ts';

const pullQuerySchema = z.object({ after: z.coerce.number().int().nonnegative() });

function createPushSchema(recordType: RecordType) {
  const recordsSchema = z.array(RECORD_SCHEMAS[recordType]).min(1).max(REPLICATION_BATCH_SIZE);
  return z.object({
    records: recordsSchema.refine(
      (records) => new Set(records.map((record) => record.id)).size === records.length,
      'ids must be unique',
    ),
  });
}

/** Replies are joined from the stored JSON, which saves parsing and serializing each record. */
export const addRecordRoutes: RoutePlugin = async (app, context) => {
  app.get('/status', async ({ shop }) => shop.status);

  for (const recordType of RECORD_TYPES) {
    const path = `/records/${recordType}`;

    app.post(
      path,
      { bodyLimit: MAX_TRANSFER_BYTE_COUNT, schema: { body: createPushSchema(recordType) } },
      async ({ shop, body }, reply) => {
        if (recordType === 'shop' && body.records.some((record) => record.id !== shop.id))
          throw new RequestError('shopNotFound');
        const conflicts = await pushRecords(context, shop.id, recordType, body.records);
        return reply.type('application/json').send(`{"conflicts":[${conflicts.join()}]}`);
      },
    );

    app.get(path, { schema: { querystring: pullQuerySchema } }, async ({ shop, query }, reply) => {
      const rows = await pullRecords(context.database, shop.id, recordType, query.after);
      const lastSequence = rows.at(-1)?.sequence ?? query.after;
      return reply
        .type('application/json')
        .send(`{"lastSequence":${lastSequence},"records":[${rows.map((row) => row.data).join()}]}`);
    });
  }
};
