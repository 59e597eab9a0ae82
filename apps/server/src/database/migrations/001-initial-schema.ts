import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // records.data is text because jsonb refuses the character U+0000, which a user's text can contain.
  await sql`
    CREATE TABLE accounts (id uuid PRIMARY KEY DEFAULT gen_random_uuid(), email text NOT NULL UNIQUE);

    CREATE TABLE sign_in_codes (
      email text PRIMARY KEY,
      code_hash text,
      salt text NOT NULL,
      attempt_count integer NOT NULL,
      sent_at timestamptz NOT NULL,
      send_count integer NOT NULL,
      window_started_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES accounts,
      device_id uuid NOT NULL,
      device_name text NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now(),
      UNIQUE (account_id, device_id)
    );

    CREATE TABLE licenses (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      account_id uuid NOT NULL REFERENCES accounts,
      device_id text NOT NULL,
      valid_until date NOT NULL,
      status text NOT NULL CHECK (status IN ('active', 'expired')),
      UNIQUE (account_id, device_id)
    );

    CREATE TABLE vouchers (
      code text PRIMARY KEY,
      days integer NOT NULL CHECK (days > 0),
      redeemed_by uuid REFERENCES accounts,
      redeemed_at timestamptz,
      license_id uuid REFERENCES licenses
    );

    CREATE TABLE shops (
      id uuid PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES accounts,
      last_sequence bigint NOT NULL DEFAULT 0,
      type_sequences jsonb NOT NULL DEFAULT '{}',
      format_version integer NOT NULL DEFAULT 1,
      series_letters text[] NOT NULL
    );
    CREATE INDEX ON shops (account_id);

    CREATE TABLE devices (
      shop_id uuid NOT NULL REFERENCES shops,
      id uuid NOT NULL,
      name text NOT NULL,
      series_letter text NOT NULL,
      joined_at timestamptz NOT NULL DEFAULT now(),
      is_removed boolean NOT NULL DEFAULT false,
      PRIMARY KEY (shop_id, id),
      UNIQUE (shop_id, series_letter)
    );

    CREATE TABLE records (
      shop_id uuid NOT NULL REFERENCES shops,
      type text NOT NULL,
      id text NOT NULL,
      sequence bigint NOT NULL,
      updated_at bigint NOT NULL,
      data text NOT NULL,
      PRIMARY KEY (shop_id, type, id),
      UNIQUE (shop_id, type, sequence)
    );

    CREATE TABLE images (
      shop_id uuid NOT NULL REFERENCES shops,
      id uuid NOT NULL,
      bytes bytea NOT NULL,
      PRIMARY KEY (shop_id, id)
    );
  `.execute(database);
}
