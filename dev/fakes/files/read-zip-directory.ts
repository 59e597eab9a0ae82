import type { FilePath, FileStore, ZipEntry } from '@pos/domain';
import { strFromU8 } from 'fflate';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const LOCAL_HEADER_BYTE_COUNT = 30;

export interface StoredZipEntry extends ZipEntry {
  isCompressed: boolean;
  dataOffset: number;
  storedByteCount: number;
}

/**
 * Reads the central directory of a zip below 4 GB that has no comment. fflate's streaming reader ignores the
 * directory: it accepts a truncated file, and ends an entry at any data that resembles a header.
 */
export async function readZipDirectory(fileStore: FileStore, zipPath: FilePath): Promise<StoredZipEntry[]> {
  async function readFields(offset: number, byteCount: number) {
    const bytes = await fileStore.readRange(zipPath, offset, byteCount);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    return {
      getUint16: (index: number) => view.getUint16(index, true),
      getUint32: (index: number) => view.getUint32(index, true),
      getText: (index: number, length: number) => strFromU8(bytes.subarray(index, index + length)),
    };
  }

  const fileSize = (await fileStore.getFileSize(zipPath)) ?? 0;
  const endRecord = await readFields(Math.max(0, fileSize - END_RECORD_BYTE_COUNT), END_RECORD_BYTE_COUNT);
  if (endRecord.getUint32(0) !== END_RECORD_SIGNATURE)
    throw new Error(`${zipPath} has no end of central directory record`);
  const directory = await readFields(endRecord.getUint32(16), endRecord.getUint32(12));
  const entryCount = endRecord.getUint16(10);

  const entries: StoredZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameLength = directory.getUint16(offset + 28);
    const headerOffset = directory.getUint32(offset + 42);
    const header = await readFields(headerOffset, LOCAL_HEADER_BYTE_COUNT);
    entries.push({
      name: directory.getText(offset + DIRECTORY_HEADER_BYTE_COUNT, nameLength),
      isCompressed: directory.getUint16(offset + 10) !== 0,
      storedByteCount: directory.getUint32(offset + 20),
      byteCount: directory.getUint32(offset + 24),
      dataOffset: headerOffset + LOCAL_HEADER_BYTE_COUNT + header.getUint16(26) + header.getUint16(28),
    });
    offset +=
      DIRECTORY_HEADER_BYTE_COUNT + nameLength + directory.getUint16(offset + 30) + directory.getUint16(offset + 32);
  }
  return entries;
}
