import { DomainError, webApiReplySchema, type WebApiService } from '@pos/domain';
import { getJsonBody, sendRequest } from '../http/send-request.ts';

const TIMEOUT_MS = 30_000;
const UNAUTHORIZED_STATUS = 401;

export const webApiClient: WebApiService = {
  async sendRows({ url, apiKey }, batch) {
    const reply = await sendRequest({
      method: 'POST',
      url,
      headers: { Authorization: `Bearer ${apiKey}` },
      json: batch,
      timeoutMs: TIMEOUT_MS,
    });
    if (reply.status === UNAUTHORIZED_STATUS) throw new DomainError({ code: 'apiKeyRefused' });
    if (!reply.isSuccess) throw new DomainError({ code: 'serverFailure', httpStatus: reply.status });
    return getJsonBody(reply, webApiReplySchema);
  },
};
