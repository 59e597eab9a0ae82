import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { DatabaseStorage } from '../backup/index.ts';
import { createNodeFileStore } from './node-file-store.ts';
import { createNodeSqlDriver } from './node-sql-driver.ts';

/** A phone's private storage, in `rootDirectory`. */
export function createNodeStorage(rootDirectory: string): DatabaseStorage {
  const fileStore = createNodeFileStore(rootDirectory);
  return {
    fileStore,
    async openSqlDriver(path) {
      const systemPath = fileStore.getSystemPath(path);
      mkdirSync(dirname(systemPath), { recursive: true });
      return createNodeSqlDriver(systemPath);
    },
  };
}
