import { z } from 'zod';
import { revokeSession } from '../accounts/sessions.ts';
import type { RoutePlugin } from '../route-context.ts';

export const addDeviceRoutes: RoutePlugin = async (app, { database }) => {
  app.get('/devices', async ({ shop }) => {
    const rows = await database
      .selectFrom('devices')
      .selectAll()
      .where('shop_id', '=', shop.id)
      .where('is_removed', '=', false)
      .orderBy('joined_at')
      .execute();
    return {
      devices: rows.map((row) => ({
        id: row.id,
        name: row.name,
        seriesLetter: row.series_letter,
        joinedAt: row.joined_at.getTime(),
      })),
    };
  });

  app.delete(
    '/devices/:deviceId',
    { schema: { params: z.object({ deviceId: z.uuid() }) } },
    async ({ session, shop, params }) => {
      await database.transaction().execute(async (transaction) => {
        await transaction
          .updateTable('devices')
          .set({ is_removed: true })
          .where('shop_id', '=', shop.id)
          .where('id', '=', params.deviceId)
          .execute();
        await revokeSession(transaction, session.account_id, params.deviceId);
      });
      return {};
    },
  );
};
