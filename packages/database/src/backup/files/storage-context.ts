import type { Archiver, Clock, FilePath, FileStore } from '@pos/domain';
import type { Cryptography } from '../../cryptography.ts';
import type { SqlDriver } from '../../sql/index.ts';

export interface DatabaseStorage {
  fileStore: FileStore;
  /** Opens a new connection to the SQLite file at `path`, and creates the file when it is absent. */
  openSqlDriver: (path: FilePath) => Promise<SqlDriver>;
}

/** What writing or restoring an archive needs. It has no open database, because a restore must work without one. */
export interface StorageContext extends DatabaseStorage {
  archiver: Archiver;
  clock: Clock;
  cryptography: Cryptography;
}
