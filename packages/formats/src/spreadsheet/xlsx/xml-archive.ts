import { sumBy, yieldProgress, type ProgressOptions } from '@pos/domain';
import { DecodeUTF8, Inflate } from 'fflate';
import { assertUnpackedSize } from '../limits.ts';
import { createXmlParser, removePrefix, type XmlAttributes, type XmlListener } from './xml-parser.ts';
import { listZipEntries, type ZipEntry } from './zip-entries.ts';

const UNCOMPRESSED_METHOD = 0;
// Deflate expands its input up to 1,032 times.
const INFLATE_CHUNK_BYTE_COUNT = 4 * 1024;
const PARSE_CHUNK_BYTE_COUNT = 32 * 1024;
const CHUNKS_PER_YIELD = 6;
// saxen scans an unfinished text again for each chunk. A cell holds at most 32,767 characters.
const MAX_TEXT_LENGTH = 1024 * 1024;

/** Empty `bytes` give one empty chunk, so that input which inflates to nothing still counts toward a yield. */
function* splitBytes(bytes: Uint8Array, chunkByteCount: number) {
  for (let offset = 0; offset === 0 || offset < bytes.length; offset += chunkByteCount) {
    yield bytes.subarray(offset, offset + chunkByteCount);
  }
}

function* inflateEntry({ compression, compressedBytes }: ZipEntry) {
  if (compression === UNCOMPRESSED_METHOD) return yield* splitBytes(compressedBytes, PARSE_CHUNK_BYTE_COUNT);
  const outputs: Uint8Array[] = [];
  const inflate = new Inflate((output) => outputs.push(output));
  for (const input of splitBytes(compressedBytes, INFLATE_CHUNK_BYTE_COUNT)) {
    inflate.push(input);
    for (const output of outputs.splice(0)) yield* splitBytes(output, PARSE_CHUNK_BYTE_COUNT);
  }
}

/** Opens a ZIP file of XML parts. A part is inflated and parsed in chunks, with yields between them. */
export function openXmlArchive(bytes: Uint8Array, progress: ProgressOptions) {
  const entries = listZipEntries(bytes);
  const xmlEntries = [...entries.values()].filter(({ name }) => /\.(xml|rels)$/i.test(name));
  const declaredByteCount = sumBy(xmlEntries, (entry) => entry.originalSize);
  assertUnpackedSize(declaredByteCount);
  let parsedByteCount = 0;
  let chunkCount = 0;

  async function parsePart(path: string, listener: XmlListener): Promise<void> {
    const entry = entries.get(path);
    if (!entry) throw new Error(`The archive has no entry "${path}"`);
    const parser = createXmlParser(listener);
    let textLength = 0;
    const decoder = new DecodeUTF8((xml) => {
      textLength = xml.includes('<') ? 0 : textLength + xml.length;
      if (textLength > MAX_TEXT_LENGTH) throw new Error(`"${path}" has a text longer than ${MAX_TEXT_LENGTH}`);
      parser.write(xml);
    });
    for (const chunk of inflateEntry(entry)) {
      parsedByteCount += chunk.length;
      if (parsedByteCount > declaredByteCount) throw new Error(`"${path}" exceeds the archive's declared size`);
      decoder.push(chunk);
      if (++chunkCount % CHUNKS_PER_YIELD === 0) await yieldProgress(progress, parsedByteCount / declaredByteCount);
    }
    parser.end();
  }

  /** Returns the elements called `names` in document order, with decoded attributes and no namespace prefixes. */
  async function listElements(path: string, names: string[]) {
    const elements: { name: string; attributes: XmlAttributes }[] = [];
    await parsePart(path, {
      onOpenTag(name, getAttributes, decodeEntities) {
        if (!names.includes(name)) return;
        const pairs = Object.entries(getAttributes()).map(([key, value = '']): [string, string] => [
          removePrefix(key),
          decodeEntities(value),
        ]);
        elements.push({ name, attributes: Object.fromEntries(pairs) });
      },
    });
    return elements;
  }

  return { hasPart: (path: string) => entries.has(path), parsePart, listElements };
}

export type XmlArchive = ReturnType<typeof openXmlArchive>;
