import { hash, randomBytes, randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { RequestError } from '../errors.ts';
import type { RouteContext } from '../route-context.ts';

const MINUTE_MS = 60_000;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MIN_RESEND_INTERVAL_MS = MINUTE_MS;
const SEND_WINDOW_MS = 24 * 60 * MINUTE_MS;
const MAX_SEND_COUNT_PER_WINDOW = 10;

const hashCode = (salt: string, code: string) => hash('sha256', salt + code);

/** Replaces any earlier code of `email`. Throws `rateLimited`. */
export async function sendSignInCode({ database, clock, sendMail }: RouteContext, email: string): Promise<void> {
  const timestamp = clock.getTimestamp();
  const now = new Date(timestamp);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16).toString('hex');
  const codeColumns = { code_hash: hashCode(salt, code), salt, attempt_count: 0, sent_at: now };
  const hasWindowEnded = sql<boolean>`sign_in_codes.window_started_at <= ${new Date(timestamp - SEND_WINDOW_MS)}`;

  const row = await database
    .insertInto('sign_in_codes')
    .values({ email, ...codeColumns, send_count: 1, window_started_at: now })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({
          ...codeColumns,
          send_count: sql`CASE WHEN ${hasWindowEnded} THEN 1 ELSE sign_in_codes.send_count + 1 END`,
          window_started_at: sql`CASE WHEN ${hasWindowEnded} THEN ${now} ELSE sign_in_codes.window_started_at END`,
        })
        .where('sign_in_codes.sent_at', '<=', new Date(timestamp - MIN_RESEND_INTERVAL_MS))
        .where(sql<boolean>`(${hasWindowEnded} OR sign_in_codes.send_count < ${MAX_SEND_COUNT_PER_WINDOW})`),
    )
    .returning('email')
    .executeTakeFirst();
  if (!row) throw new RequestError('rateLimited');

  await sendMail({
    to: email,
    subject: 'Your Shop Billing sign-in code',
    text: `Your code is ${code}. It works once, for 10 minutes. Do not share it.\n\nआपका कोड ${code} है। यह 10 मिनट तक, एक बार चलेगा। इसे किसी को न बताएँ।\n`,
  });
}

/** Throws `signInCodeWrong` or `signInCodeExpired`. Each statement is atomic, so concurrent attempts keep the limits. */
export async function consumeSignInCode({ database, clock }: RouteContext, email: string, code: string): Promise<void> {
  const row = await database
    .updateTable('sign_in_codes')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('email', '=', email)
    .where('code_hash', 'is not', null)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('sent_at', '>', new Date(clock.getTimestamp() - CODE_LIFETIME_MS))
    .returning('salt')
    .executeTakeFirst();
  if (!row) throw new RequestError('signInCodeExpired');

  const { numUpdatedRows } = await database
    .updateTable('sign_in_codes')
    .set({ code_hash: null })
    .where('email', '=', email)
    .where('code_hash', '=', hashCode(row.salt, code))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new RequestError('signInCodeWrong');
}
