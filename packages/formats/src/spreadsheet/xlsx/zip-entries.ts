import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';

// The layout of a local file header: section 4.3.7 of the ZIP specification.
const HEADER_SIGNATURE = 0x04034b50;
const HEADER_OFFSETS = { flags: 6, nameLength: 26, extraFieldLength: 28, name: 30 };
const UTF8_NAME_FLAG = 0x800;

export interface ZipEntry extends UnzipFileInfo {
  compressedBytes: Uint8Array;
}

function readCentralDirectory(bytes: Uint8Array): Map<string, UnzipFileInfo> {
  const filesByName = new Map<string, UnzipFileInfo>();
  unzipSync(bytes, {
    filter(file) {
      filesByName.set(file.name, file);
      return false;
    },
  });
  return filesByName;
}

/**
 * Returns the entries by name, without inflating them. fflate has no call for this: `unzipSync` inflates an entry in
 * one step, and `Unzip` ends an entry early when its compressed bytes happen to contain a signature.
 */
export function listZipEntries(bytes: Uint8Array): Map<string, ZipEntry> {
  const filesByName = readCentralDirectory(bytes);
  const entries = new Map<string, ZipEntry>();
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  const readField = (field: keyof typeof HEADER_OFFSETS) => view.getUint16(offset + HEADER_OFFSETS[field], true);

  while (entries.size < filesByName.size) {
    // A data descriptor of variable length can follow the previous entry.
    while (view.getUint32(offset, true) !== HEADER_SIGNATURE) offset++;
    const nameStart = offset + HEADER_OFFSETS.name;
    const nameEnd = nameStart + readField('nameLength');
    const isLatin1 = (readField('flags') & UTF8_NAME_FLAG) === 0;
    const file = filesByName.get(strFromU8(bytes.subarray(nameStart, nameEnd), isLatin1));
    const dataStart = nameEnd + readField('extraFieldLength');
    offset = dataStart + (file?.size ?? 0);
    if (file) entries.set(file.name, { ...file, compressedBytes: bytes.subarray(dataStart, offset) });
  }
  return entries;
}
