import type { Archiver, FileStore } from '@pos/domain';
import { zipSync } from 'fflate';

/** Makes real zip files in JavaScript, which would be too slow on a phone. */
export function createFakeArchiver(fileStore: FileStore): Archiver {
  return {
    async createZip(sourceDirectory, zipPath) {
      const entries: Record<string, Uint8Array> = {};
      for (const name of await fileStore.listFileNames(sourceDirectory))
        entries[name] = await fileStore.readBytes(`${sourceDirectory}/${name}`);
      await fileStore.writeBytes(zipPath, zipSync(entries));
    },
  };
}
