import { z } from 'zod';

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a PostgreSQL URL, such as postgres://user:password@host/database',
  }),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an SMTP URL, such as smtps://user:password@host' }),
  MAIL_FROM: z.string().default('Shop Billing <no-reply@localhost>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header gives the client's address. */
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Ends the process, naming each missing or wrong environment variable but not its value. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  for (const issue of result.error.issues) console.error(`${issue.path.join('.')}: ${issue.message}`);
  process.exit(1);
}
