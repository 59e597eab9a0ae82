import { z } from 'zod';
import { withIssue } from '../validation/index.ts';

export const WEB_API_BATCH_SIZE = 200;

/** Plain HTTP would expose the key and the shop's data, so it is accepted only for the same machine. */
export const webApiUrlSchema = z
  .string()
  .trim()
  .max(2000, withIssue('tooLong'))
  .regex(/^(https:\/\/[\w.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?(\/\S*)?$/i, withIssue('urlFormat'));
export const webApiKeySchema = z
  .string()
  .trim()
  .min(1, withIssue('required'))
  .max(1000, withIssue('tooLong'))
  .regex(/^[ -~]*$/, withIssue('asciiOnly'));

export interface WebApiEndpoint {
  url: string;
  apiKey: string;
}

export type WebApiRow = { id: string } & Record<string, string | number | boolean | null | string[]>;

export interface WebApiBatch {
  shopId: string;
  table: string;
  rows: WebApiRow[];
}

export const webApiReplySchema = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(z.object({ id: z.string(), reason: z.string() })),
});
export type WebApiReply = z.infer<typeof webApiReplySchema>;

/** The owner's own server. */
export interface WebApiService {
  /** Throws `apiKeyRefused`, `serverFailure`, `serverUnreachable` or `unexpectedReply`. */
  sendRows(endpoint: WebApiEndpoint, batch: WebApiBatch): Promise<WebApiReply>;
}
