import rateLimit from '@fastify/rate-limit';
import type { Clock } from '@pos/domain';
import fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import nodemailer from 'nodemailer';
import { addSignInRoutes, addSignOutRoute } from './accounts/routes.ts';
import { getSession } from './accounts/sessions.ts';
import { openDatabase } from './database/open-database.ts';
import { handleError, RequestError } from './errors.ts';
import { addLicenseRoutes } from './licenses/routes.ts';
import { MAX_BODY_BYTE_COUNT, SESSION_RATE_LIMIT } from './limits.ts';
import { RequestLogController } from './request-log-controller.ts';
import type { RouteContext } from './route-context.ts';
import type { ServerSettings } from './settings.ts';
import { addJoinRoutes, addShopRoutes } from './shops/routes.ts';

const REQUEST_TIMEOUT_MS = 120_000;

/** Closing the app waits for the requests in progress, and then closes the database pool. */
export async function createApp(settings: ServerSettings, clock: Clock) {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL },
    logController: new RequestLogController(),
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  const { database, pool } = await openDatabase(settings.DATABASE_URL, (error) =>
    app.log.warn(`Idle PostgreSQL connection failed: ${error.message}`),
  );
  const mailer = nodemailer.createTransport(settings.SMTP_URL);
  const context: RouteContext = {
    database,
    pool,
    clock,
    sendMail: (message) => mailer.sendMail({ ...message, from: settings.MAIL_FROM }),
  };

  app.addHook('onClose', () => database.destroy());
  // iOS would otherwise keep replies, which hold records and PIN hashes, in its URL cache.
  app.addHook('onRequest', async (_request, reply) => void reply.header('Cache-Control', 'no-store'));
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  await app.register(rateLimit, { ...SESSION_RATE_LIMIT, errorResponseBuilder: () => new RequestError('rateLimited') });

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await sql`SELECT 1`.execute(database);
    return { status: 'ok' };
  });
  await app.register(addSignInRoutes, context);
  await app.register(async (sessionApp) => {
    sessionApp.addHook('onRequest', async (request) => {
      request.session = await getSession(database, request);
    });
    for (const addRoutes of [addSignOutRoute, addLicenseRoutes, addJoinRoutes])
      await sessionApp.register(addRoutes, context);
  });
  await app.register(addShopRoutes, context);
  return app;
}
