import { parseArgs } from 'node:util';
import { z } from 'zod';
import { openDatabase } from '../database/open-database.ts';
import { issueVouchers } from '../licenses/issue-vouchers.ts';
import { databaseSettingsSchema, readSettings } from '../settings.ts';

const optionsSchema = z.object({
  days: z.coerce.number().int().min(1).max(3660),
  count: z.coerce.number().int().min(1).max(10_000).default(1),
});

const { values } = parseArgs({ options: { days: { type: 'string' }, count: { type: 'string' } } });
const options = optionsSchema.safeParse(values);
if (!options.success) {
  console.error('Usage: npm run vouchers -- --days <1 to 3660> [--count <1 to 10000>]');
  process.exit(1);
}

const { database } = await openDatabase(readSettings(databaseSettingsSchema).DATABASE_URL, console.error);
console.log((await issueVouchers(database, options.data)).join('\n'));
await database.destroy();
