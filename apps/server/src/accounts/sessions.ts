import { hash, randomBytes } from 'node:crypto';
import type { SignInRequest } from '@pos/domain';
import type { FastifyRequest } from 'fastify';
import type { Database, Tables } from '../database/tables.ts';
import { RequestError } from '../errors.ts';

export type Session = Pick<Tables['sessions'], 'token_hash' | 'account_id' | 'device_id' | 'device_name'>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a session. */
    session: Session;
  }
}

const hashToken = (token: string) => hash('sha256', token);

/** Creates the account when it is new, replaces the device's earlier session, and returns the token. */
export async function createSession(
  database: Database,
  { email, deviceId, deviceName }: Omit<SignInRequest, 'code'>,
): Promise<string> {
  const account = await database
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();

  // The new session gives a removed phone its access back, so the owner must be able to see and remove it again.
  await database
    .updateTable('devices')
    .set({ is_removed: false })
    .where('id', '=', deviceId)
    .where('shop_id', 'in', database.selectFrom('shops').select('id').where('account_id', '=', account.id))
    .execute();

  const token = randomBytes(32).toString('base64url');
  const columns = { token_hash: hashToken(token), device_name: deviceName.replace(/\p{Cc}/gu, ' ') };
  await database
    .insertInto('sessions')
    .values({ ...columns, account_id: account.id, device_id: deviceId })
    .onConflict((conflict) => conflict.columns(['account_id', 'device_id']).doUpdateSet(columns))
    .execute();
  return token;
}

/** Throws `unauthorized` when the request has no token. */
export function getTokenHash(request: FastifyRequest): string {
  const token = request.headers.authorization?.replace(/^Bearer /, '');
  if (!token) throw new RequestError('unauthorized');
  return hashToken(token);
}

/** Throws `unauthorized`. */
export async function getSession(database: Database, request: FastifyRequest): Promise<Session> {
  const session = await database
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', getTokenHash(request))
    .executeTakeFirst();
  if (!session) throw new RequestError('unauthorized');
  return session;
}

export async function revokeSession(database: Database, accountId: string, deviceId: string): Promise<void> {
  await database.deleteFrom('sessions').where('account_id', '=', accountId).where('device_id', '=', deviceId).execute();
}
