import { z } from 'zod';
import { PERMISSIONS } from '../access/index.ts';
import { idSchema, timestampSchema } from '../validation/index.ts';

export const RECORD_FORMAT_VERSION = 1;

const recordSchema = z.object({
  id: idSchema,
  formatVersion: z.literal(RECORD_FORMAT_VERSION),
  createdAt: timestampSchema,
});

/** A last-write-wins record. Each write sets `updatedAt` to max(now, previous `updatedAt` + 1). */
export const mutableRecordSchema = recordSchema.extend({ updatedAt: timestampSchema });

/** An append-only record. The first version that reaches a database stays. */
export const immutableRecordSchema = recordSchema.extend({
  deviceId: idSchema,
  staffId: idSchema,
  /** The permissions that `staffId` lacked, each with the staff member who entered a PIN for it. */
  approvals: z.array(z.object({ permission: z.enum(PERMISSIONS), staffId: idSchema })),
});

export type ImmutableRecordBase = z.infer<typeof immutableRecordSchema>;
export type Approval = ImmutableRecordBase['approvals'][number];
