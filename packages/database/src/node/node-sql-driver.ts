import { DatabaseSync } from 'node:sqlite';
import { createCachingDriver, type SqlDriver } from '../sql/index.ts';

/** `path` is a file path or ":memory:". */
export function createNodeSqlDriver(path: string): SqlDriver {
  const connection = new DatabaseSync(path);
  return createCachingDriver({
    async prepare(sql) {
      const statement = connection.prepare(sql);
      // node:sqlite finalizes a statement when it is garbage collected.
      return { execute: async (parameters) => statement.all(...parameters), finalize: async () => {} };
    },
    close: async () => connection.close(),
  });
}
