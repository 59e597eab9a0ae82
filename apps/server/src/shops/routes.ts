import { deviceRegistrationSchema, getBusinessDate, type Shop } from '@pos/domain';
import type { RoutePlugin } from '../route-context.ts';
import { addDeviceRoutes } from './device-routes.ts';
import { addImageRoutes } from './image-routes.ts';
import { addRecordRoutes } from './record-routes.ts';
import { registerDevice } from './register-device.ts';
import { getShopAccess, shopParametersSchema } from './shop-access.ts';

/** The routes by which a phone finds and joins a shop. They need a session. */
export const addJoinRoutes: RoutePlugin = async (app, { database }) => {
  app.get('/shops', async ({ session }) => {
    const rows = await database
      .selectFrom('shops')
      .innerJoin('records', 'records.shop_id', 'shops.id')
      .select('records.data')
      .where('account_id', '=', session.account_id)
      .where('records.type', '=', 'shop')
      .orderBy('shops.id')
      .execute();
    const shops = rows.map((row) => JSON.parse(row.data) as Shop);
    return { shops: shops.map(({ id, name, createdAt }) => ({ id, name, creationDate: getBusinessDate(createdAt) })) };
  });

  app.post(
    '/shops/:shopId/devices',
    { schema: { params: shopParametersSchema, body: deviceRegistrationSchema } },
    async ({ session, params, body }) => ({
      seriesLetter: await registerDevice(database, session, params.shopId, body),
    }),
  );
};

/** The routes of one shop, for a session of the account that owns it. */
export const addShopRoutes: RoutePlugin = async (app, context) => {
  app.addHook('onRequest', async (request) => {
    const { session, shop } = await getShopAccess(context.pool, request);
    request.session = session;
    request.shop = shop;
  });
  for (const addRoutes of [addDeviceRoutes, addRecordRoutes, addImageRoutes])
    await app.register(addRoutes, { ...context, prefix: '/shops/:shopId' });
};
