import type { Clock } from '@pos/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { Database } from './database/tables.ts';

export interface RouteContext {
  database: Database;
  /** The connections of `database`, for the statements that are prepared. */
  pool: Pool;
  clock: Clock;
  sendMail: (message: { to: string; subject: string; text: string }) => Promise<unknown>;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteContext>;
