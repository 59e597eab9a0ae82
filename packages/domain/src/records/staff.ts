import { z } from 'zod';
import { ASSIGNABLE_PERMISSIONS, ROLES } from '../access/index.ts';
import { nameSchema } from '../validation/index.ts';
import { mutableRecordSchema } from './base.ts';

export const staffSchema = mutableRecordSchema.extend({
  name: nameSchema,
  role: z.enum(ROLES),
  /** Applies only when `role` is `custom`. */
  customPermissions: z.array(z.enum(ASSIGNABLE_PERMISSIONS)),
  isActive: z.boolean(),
});

export const RECOVERY_CREDENTIAL_ID = 'recovery-code';

/**
 * A PBKDF2-SHA256 hash. Its `id` is the staff id for a PIN, or `RECOVERY_CREDENTIAL_ID`.
 * It is separate from the staff record so that a PIN change cannot revert a role change from another phone.
 */
export const credentialSchema = mutableRecordSchema.extend({
  hash: z.hex(),
  salt: z.hex(),
  iterationCount: z.int().positive(),
  /** Lets the keypad submit after the last digit. */
  secretLength: z.int().positive(),
});

export type Staff = z.infer<typeof staffSchema>;
export type Credential = z.infer<typeof credentialSchema>;
