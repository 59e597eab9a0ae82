import {
  licenseReplySchema,
  redeemVoucherReplySchema,
  signInReplySchema,
  type AccountService,
  type BackendServices,
  type LicenseService,
  type SecureStore,
} from '@pos/domain';
import { getJsonBody } from '../http/send-request.ts';
import {
  createBackendConnection,
  SESSION_TOKEN_KEY,
  type BackendOptions,
  type CallBackend,
} from './backend-connection.ts';
import { createReplicationClient } from './replication-client.ts';

function createAccountClient(callBackend: CallBackend, secureStore: SecureStore): AccountService {
  return {
    async sendSignInCode(email) {
      await callBackend('POST', '/sign-in-codes', { json: { email } });
    },
    async signIn(request) {
      const { token } = getJsonBody(await callBackend('POST', '/sessions', { json: request }), signInReplySchema);
      await secureStore.setSecret(SESSION_TOKEN_KEY, token);
    },
    async signOut() {
      if ((await secureStore.getSecret(SESSION_TOKEN_KEY)) === null) return;
      // Signing out must work offline. A session that could not be revoked is unusable without its token.
      await Promise.allSettled([callBackend('DELETE', '/sessions/current')]);
      await secureStore.deleteSecret(SESSION_TOKEN_KEY);
    },
  };
}

function createLicenseClient(callBackend: CallBackend): LicenseService {
  return {
    async redeemVoucher({ code, deviceId, trialEndDate }) {
      const reply = await callBackend('POST', '/redeem_voucher', {
        json: { code, device_id: deviceId, trial_until: trialEndDate },
      });
      return getJsonBody(reply, redeemVoucherReplySchema).valid_until;
    },
    async getLicenseStatus() {
      const license = getJsonBody(await callBackend('GET', '/license'), licenseReplySchema);
      return { validUntil: license.valid_until, today: license.today };
    },
  };
}

export function createBackendClient(options: BackendOptions): BackendServices {
  const callBackend = createBackendConnection(options);
  return {
    accountService: createAccountClient(callBackend, options.secureStore),
    licenseService: createLicenseClient(callBackend),
    replicationService: createReplicationClient(callBackend),
  };
}
