import { emailSchema, signInRequestSchema } from '@pos/domain';
import { z } from 'zod';
import { SIGN_IN_RATE_LIMIT } from '../limits.ts';
import type { RoutePlugin } from '../route-context.ts';
import { createSession, revokeSession } from './sessions.ts';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes.ts';

export const addSignInRoutes: RoutePlugin = async (app, context) => {
  const config = { rateLimit: SIGN_IN_RATE_LIMIT };

  app.post('/sign-in-codes', { config, schema: { body: z.object({ email: emailSchema }) } }, async ({ body }) => {
    await sendSignInCode(context, body.email);
    return {};
  });

  app.post('/sessions', { config, schema: { body: signInRequestSchema } }, async ({ body }) => {
    await consumeSignInCode(context, body.email, body.code);
    return { token: await createSession(context.database, body) };
  });
};

export const addSignOutRoute: RoutePlugin = async (app, { database }) => {
  app.delete('/sessions/current', async ({ session }) => {
    await revokeSession(database, session.account_id, session.device_id);
    return {};
  });
};
