import type { Archiver, FilePath, FileStore } from '@pos/domain';
import { Inflate, Zip, ZipDeflate } from 'fflate';
import { readZipDirectory, type StoredZipEntry } from './read-zip-directory.ts';

const CHUNK_BYTE_COUNT = 256 * 1024;

/** Streams real zip files in JavaScript, which would be too slow on a phone. */
export function createFakeArchiver(fileStore: FileStore): Archiver {
  async function listEntryNames(directory: FilePath): Promise<string[]> {
    const names = await fileStore.listFileNames(directory);
    for (const subdirectory of await fileStore.listDirectoryNames(directory)) {
      for (const name of await listEntryNames(`${directory}/${subdirectory}`)) names.push(`${subdirectory}/${name}`);
    }
    return names;
  }

  async function* readChunks(path: FilePath, startOffset: number, byteCount: number) {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT)
      yield await fileStore.readRange(path, startOffset + offset, Math.min(CHUNK_BYTE_COUNT, byteCount - offset));
  }

  /** Collects the output of a synchronous fflate stream until `flushChunks` appends it to a new file at `path`. */
  async function createOutput(path: FilePath) {
    const chunks: Uint8Array[] = [];
    await fileStore.writeBytes(path, new Uint8Array());
    return {
      addChunk: (chunk: Uint8Array) => void chunks.push(chunk),
      async flushChunks() {
        for (const chunk of chunks.splice(0)) await fileStore.appendBytes(path, chunk);
      },
    };
  }

  async function extractEntry(zipPath: FilePath, entry: StoredZipEntry, destination: FilePath) {
    // The preview's SQLite accepts only a complete database file.
    const partialPath: FilePath = `${destination}.part`;
    const output = await createOutput(partialPath);
    const inflate = new Inflate(output.addChunk);
    for await (const chunk of readChunks(zipPath, entry.dataOffset, entry.storedByteCount)) {
      if (entry.isCompressed) inflate.push(chunk);
      else output.addChunk(chunk);
      await output.flushChunks();
    }
    await fileStore.moveFile(partialPath, destination);
  }

  return {
    async createZip(sourceDirectory, zipPath) {
      const entryNames = await listEntryNames(sourceDirectory);
      const output = await createOutput(zipPath);
      const zip = new Zip((error, chunk) => {
        if (error) throw error;
        output.addChunk(chunk);
      });
      for (const name of entryNames) {
        const path: FilePath = `${sourceDirectory}/${name}`;
        const entry = new ZipDeflate(name, { level: 1 });
        zip.add(entry);
        for await (const chunk of readChunks(path, 0, (await fileStore.getFileSize(path)) ?? 0)) {
          entry.push(chunk);
          await output.flushChunks();
        }
        entry.push(new Uint8Array(), true);
      }
      zip.end();
      await output.flushChunks();
    },
    listZipEntries: (zipPath) => readZipDirectory(fileStore, zipPath),
    async extractZip(zipPath, outputDirectory) {
      for (const entry of await readZipDirectory(fileStore, zipPath)) {
        if (!entry.name.endsWith('/')) await extractEntry(zipPath, entry, `${outputDirectory}/${entry.name}`);
      }
    },
  };
}
