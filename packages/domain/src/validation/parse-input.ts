import { z } from 'zod';
import { DomainError } from '../domain-error.ts';

/** Throws `invalidInput` unless `input` matches `schema`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new DomainError({ code: 'invalidInput', description: z.prettifyError(result.error) });
}
