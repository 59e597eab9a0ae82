import { redeemVoucherRequestSchema } from '@pos/domain';
import { VOUCHER_RATE_LIMIT } from '../limits.ts';
import type { RoutePlugin } from '../route-context.ts';
import { getLicenseStatus, redeemVoucher } from './licenses.ts';

export const addLicenseRoutes: RoutePlugin = async (app, context) => {
  app.get('/license', ({ session }) => getLicenseStatus(context, session.account_id));

  app.post(
    '/redeem_voucher',
    { config: { rateLimit: VOUCHER_RATE_LIMIT }, schema: { body: redeemVoucherRequestSchema } },
    async ({ session, body }) => ({
      valid_until: await redeemVoucher(context, session.account_id, body),
    }),
  );
};
