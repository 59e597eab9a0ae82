import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORY = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
const ADMIN_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost/postgres?host=${SOCKET_DIRECTORY}`;

async function runStatement(connectionString: string, statement: string, parameters?: unknown[]) {
  const client = new pg.Client({ connectionString });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      'These tests need PostgreSQL. Start the local server, or set DATABASE_URL to a role that can create databases.',
      { cause: error },
    );
  }
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createTestDatabase() {
  const name = `shop_billing_test_${randomBytes(6).toString('hex')}`;
  await runStatement(ADMIN_URL, `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    runQuery: (statement: string, parameters?: unknown[]) => runStatement(url.href, statement, parameters),
    drop: () => runStatement(ADMIN_URL, `DROP DATABASE ${name}`),
  };
}
