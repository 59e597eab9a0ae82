/** The bodies of the backend's requests and replies. */
import { z } from 'zod';
import { RECORD_TYPES, seriesLetterSchema } from '../records/index.ts';
import {
  businessDateSchema,
  codeSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  withIssue,
} from '../validation/index.ts';

export const REPLICATION_BATCH_SIZE = 200;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, withIssue('tooLong'))
  .pipe(z.email(withIssue('emailFormat')));
export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, withIssue('signInCodeFormat'));

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  deviceId: z.uuid(),
  deviceName: nameSchema,
});
export const signInReplySchema = z.object({ token: z.string() });

export const redeemVoucherRequestSchema = z.object({
  code: codeSchema,
  device_id: idSchema,
  /** Lets the first voucher start where the trial ends. */
  trial_until: businessDateSchema.optional(),
});
export const redeemVoucherReplySchema = z.object({ valid_until: businessDateSchema });
export const licenseReplySchema = z.object({ valid_until: businessDateSchema.nullable(), today: businessDateSchema });

export const shopListReplySchema = z.object({
  shops: z.array(z.object({ id: idSchema, name: z.string(), creationDate: businessDateSchema })),
});

/** The phone keeps `seriesLetter` only when the shop is new to the server. `usedSeriesLetters` are never issued. */
export const deviceRegistrationSchema = z.object({
  seriesLetter: seriesLetterSchema,
  usedSeriesLetters: z.array(seriesLetterSchema).max(26),
});
export const deviceRegistrationReplySchema = z.object({ seriesLetter: seriesLetterSchema });

export const deviceListReplySchema = z.object({
  devices: z.array(
    z.object({ id: idSchema, name: z.string(), seriesLetter: seriesLetterSchema, joinedAt: timestampSchema }),
  ),
});

export const shopStatusSchema = z.object({
  /** The highest `formatVersion` among the shop's records. */
  formatVersion: z.int(),
  /** Changes whenever a record of the type is written. */
  sequences: z.partialRecord(z.enum(RECORD_TYPES).or(z.string()), z.int()),
});

export const pushReplySchema = z.object({ conflicts: z.array(z.unknown()) });
export const pullReplySchema = z.object({ records: z.array(z.unknown()), lastSequence: z.int() });
export const imageIdListSchema = z.object({ imageIds: z.array(z.uuid()).max(1000) });

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type ShopListing = z.infer<typeof shopListReplySchema>['shops'][number];
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
export type ShopDevice = z.infer<typeof deviceListReplySchema>['devices'][number];
export type ShopStatus = z.infer<typeof shopStatusSchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
