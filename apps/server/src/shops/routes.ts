import { deviceRegistrationSchema, type Shop } from '@pos/domain';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Session } from '../accounts/sessions.ts';
import type { Database, Tables } from '../database/tables.ts';
import { RequestError } from '../errors.ts';
import type { RoutePlugin } from '../route-context.ts';
import { addDeviceRoutes } from './device-routes.ts';
import { addImageRoutes } from './image-routes.ts';
import { addRecordRoutes } from './record-routes.ts';
import { registerDevice } from './register-device.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes below /shops/:shopId. */
    shop: Selectable<Tables['shops']>;
  }
}

const shopParametersSchema = z.object({ shopId: z.uuid() });

/** Another account's shop is reported like one that does not exist. */
async function getOwnShop(database: Database, session: Session, parameters: unknown) {
  const shopId = shopParametersSchema.safeParse(parameters).data?.shopId;
  const shop =
    shopId &&
    (await database
      .selectFrom('shops')
      .selectAll()
      .where('id', '=', shopId)
      .where('account_id', '=', session.account_id)
      .executeTakeFirst());
  if (!shop) throw new RequestError('shopNotFound');
  return shop;
}

export const addShopRoutes: RoutePlugin = async (app, context) => {
  const { database } = context;

  app.get('/shops', async ({ session }) => {
    const rows = await database
      .selectFrom('shops')
      .innerJoin('records', 'records.shop_id', 'shops.id')
      .select('records.data')
      .where('account_id', '=', session.account_id)
      .where('records.type', '=', 'shop')
      .orderBy('shops.id')
      .execute();
    return { shops: rows.map((row) => JSON.parse(row.data) as Shop).map(({ id, name }) => ({ id, name })) };
  });

  app.post(
    '/shops/:shopId/devices',
    { schema: { params: shopParametersSchema, body: deviceRegistrationSchema } },
    async ({ session, params, body }) => ({
      seriesLetter: await registerDevice(database, session, params.shopId, body),
    }),
  );

  await app.register(
    async (shopApp) => {
      shopApp.addHook('onRequest', async (request) => {
        request.shop = await getOwnShop(database, request.session, request.params);
      });
      for (const addRoutes of [addDeviceRoutes, addRecordRoutes, addImageRoutes])
        await shopApp.register(addRoutes, context);
    },
    { prefix: '/shops/:shopId' },
  );
};
