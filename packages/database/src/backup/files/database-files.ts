/**
 * The shop's database is the file `shop-<generation>.db` with the highest generation. A restore takes effect by one
 * rename to the next generation, so it overwrites nothing and cannot be paired with another file's write-ahead log.
 */
import type { FilePath, FileStore } from '@pos/domain';
import type { SqlDriver } from '../../sql/index.ts';
import type { DatabaseStorage } from './storage-context.ts';

const DATABASE_DIRECTORY = 'documents/databases';
const DAMAGED_MARKER_SUFFIX = '-damaged';

const getFileName = (generation: number) => `shop-${generation}.db`;
const getPath = (generation: number): FilePath => `${DATABASE_DIRECTORY}/${getFileName(generation)}`;

export const INITIAL_DATABASE_PATH = getPath(1);

/** Returns the generations from the highest. */
function parseGenerations(fileNames: string[]): number[] {
  const generations = fileNames.flatMap((name) => /^shop-(\d+)\.db$/.exec(name)?.[1] ?? []).map(Number);
  return generations.sort((left, right) => right - left);
}

async function getCurrentGeneration(fileStore: FileStore): Promise<number> {
  return parseGenerations(await fileStore.listFileNames(DATABASE_DIRECTORY))[0] ?? 1;
}

export async function getDatabasePath(fileStore: FileStore): Promise<FilePath> {
  return getPath(await getCurrentGeneration(fileStore));
}

export async function openShopDriver({ fileStore, openSqlDriver }: DatabaseStorage): Promise<SqlDriver> {
  return openSqlDriver(await getDatabasePath(fileStore));
}

/** Atomically makes `source` the shop's database. It must be closed and have no write-ahead log. */
export async function activateDatabase(fileStore: FileStore, source: FilePath): Promise<void> {
  await fileStore.moveFile(source, getPath((await getCurrentGeneration(fileStore)) + 1));
}

/** Exempts the current database from `deleteReplacedDatabases`, so that its records can still be salvaged. */
export async function markDatabaseDamaged(fileStore: FileStore): Promise<void> {
  await fileStore.writeText(`${await getDatabasePath(fileStore)}${DAMAGED_MARKER_SUFFIX}`, '');
}

export async function deleteReplacedDatabases(fileStore: FileStore): Promise<void> {
  const fileNames = await fileStore.listFileNames(DATABASE_DIRECTORY);
  for (const generation of parseGenerations(fileNames).slice(1)) {
    if (fileNames.includes(getFileName(generation) + DAMAGED_MARKER_SUFFIX)) continue;
    for (const suffix of ['-wal', '-shm', '']) await fileStore.deletePath(`${getPath(generation)}${suffix}`);
  }
}
