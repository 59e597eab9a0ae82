import type { BusinessDate } from '@pos/domain';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  accounts: { id: Generated<string>; email: string };
  sign_in_codes: {
    email: string;
    /** Null once the code is used. */
    code_hash: string | null;
    salt: string;
    attempt_count: number;
    sent_at: Date;
    /** The number of codes sent since `window_started_at`. */
    send_count: number;
    window_started_at: Date;
  };
  sessions: {
    token_hash: string;
    account_id: string;
    device_id: string;
    device_name: string;
    created_at: Generated<Date>;
  };
  licenses: {
    id: Generated<string>;
    account_id: string;
    device_id: string;
    valid_until: BusinessDate;
    status: 'active' | 'expired';
  };
  vouchers: {
    code: string;
    days: number;
    redeemed_by: string | null;
    redeemed_at: Date | null;
    license_id: string | null;
  };
  shops: {
    id: string;
    account_id: string;
    /** Counts the shop's writes. A push locks this row, so sequences are committed in order. */
    last_sequence: Generated<number>;
    /** `last_sequence` after the latest push of each record type. */
    type_sequences: Generated<Record<string, number>>;
    format_version: Generated<number>;
    /** Every series letter that has been in use, including those of removed phones. */
    series_letters: string[];
  };
  devices: {
    shop_id: string;
    id: string;
    name: string;
    series_letter: string;
    joined_at: Generated<Date>;
    is_removed: Generated<boolean>;
  };
  records: { shop_id: string; type: string; id: string; sequence: number; updated_at: number; data: string };
  images: { shop_id: string; id: string; bytes: Buffer };
}

export type Database = Kysely<Tables>;
