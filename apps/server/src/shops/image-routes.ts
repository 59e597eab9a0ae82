import { imageIdListSchema } from '@pos/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { MAX_TRANSFER_BYTE_COUNT } from '../limits.ts';
import type { RoutePlugin } from '../route-context.ts';

const params = z.object({ imageId: z.uuid() });

export const addImageRoutes: RoutePlugin = async (app, { database }) => {
  const bodyLimit = MAX_TRANSFER_BYTE_COUNT;
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post('/missing-images', { bodyLimit, schema: { body: imageIdListSchema } }, async ({ shop, body }) => {
    const rows = await database
      .selectFrom('images')
      .select('id')
      .where('shop_id', '=', shop.id)
      .where('id', '=', sql<string>`ANY(${body.imageIds})`)
      .execute();
    const storedIds = new Set(rows.map((row) => row.id));
    return { imageIds: body.imageIds.filter((id) => !storedIds.has(id)) };
  });

  app.put('/images/:imageId', { bodyLimit, schema: { params, body: z.instanceof(Buffer) } }, async (request) => {
    await database
      .insertInto('images')
      .values({ shop_id: request.shop.id, id: request.params.imageId, bytes: request.body })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return {};
  });

  app.get('/images/:imageId', { schema: { params } }, async (request, reply) => {
    const image = await database
      .selectFrom('images')
      .select('bytes')
      .where('shop_id', '=', request.shop.id)
      .where('id', '=', request.params.imageId)
      .executeTakeFirst();
    return image ? reply.type('image/jpeg').send(image.bytes) : reply.status(204).send();
  });
};
