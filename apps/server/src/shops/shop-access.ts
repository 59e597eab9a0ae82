import type { ShopStatus } from '@pos/domain';
import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';
import { getTokenHash, type Session } from '../accounts/sessions.ts';
import { RequestError } from '../errors.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes below /shops/:shopId. */
    shop: { id: string; status: ShopStatus };
  }
}

export const shopParametersSchema = z.object({ shopId: z.uuid() });

// Every sync request runs this. A named statement is planned once for each connection, and Kysely cannot name one.
const SELECT_ACCESS = {
  name: 'select_access',
  text: `
    SELECT token_hash, sessions.account_id, device_id, device_name, shops.id AS shop_id, format_version, type_sequences
    FROM sessions LEFT JOIN shops ON shops.id = $2 AND shops.account_id = sessions.account_id
    WHERE token_hash = $1`,
};

type AccessRow = Session & { shop_id: string | null; format_version: number; type_sequences: Record<string, number> };

/** Throws `unauthorized` or `shopNotFound`. Another account's shop is reported like one that does not exist. */
export async function getShopAccess(pool: Pool, request: FastifyRequest) {
  const shopId = shopParametersSchema.safeParse(request.params).data?.shopId ?? null;
  const { rows } = await pool.query<AccessRow>({ ...SELECT_ACCESS, values: [getTokenHash(request), shopId] });
  if (!rows[0]) throw new RequestError('unauthorized');
  const { shop_id: id, format_version: formatVersion, type_sequences: sequences, ...session } = rows[0];
  if (id === null) throw new RequestError('shopNotFound');
  return { session, shop: { id, status: { formatVersion, sequences } } };
}
