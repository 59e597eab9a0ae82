export type PrintedItem =
  | { type: 'text'; text: string; isBold: boolean; heightScale: number }
  | { type: 'image'; bytesPerRow: number; bits: Uint8Array };

const [NUL, LF, CR, ESC, FS, GS] = [0x00, 0x0a, 0x0d, 0x1b, 0x1c, 0x1d];
const PREFIX_NAMES = new Map([
  [ESC, 'ESC'],
  [FS, 'FS'],
  [GS, 'GS'],
]);
const RASTER_HEADER_SIZE = 5;

/**
 * Interprets `bytes` as an ESC/POS printer does, and returns what is on each piece of paper between cuts.
 * Throws on a command that it does not know, and on text outside printable ASCII.
 */
export function decodeEscPos(bytes: Uint8Array): PrintedItem[][] {
  let printout: PrintedItem[] = [];
  const printouts = [printout];
  let style = { isBold: false, heightScale: 1 };
  let line = { text: '', ...style };
  let offset = 0;

  const readByte = () => bytes[offset++] ?? NUL;
  const readBytes = (byteCount: number) => bytes.slice(offset, (offset += byteCount));

  const commands: Record<string, (() => void) | undefined> = {
    'ESC @': () => {
      style = { isBold: false, heightScale: 1 };
      line = { text: '', ...style };
    },
    'ESC E': () => (style.isBold = readByte() === 1),
    'GS !': () => (style.heightScale = (readByte() & 0x0f) + 1),
    // The font, the code page and single-byte mode do not change ASCII text.
    'ESC M': readByte,
    'ESC t': readByte,
    'FS .': () => {},
    'GS V': () => {
      readByte();
      printout = [];
      printouts.push(printout);
    },
    'GS v': () => {
      readByte();
      const [, widthLow = 0, widthHigh = 0, heightLow = 0, heightHigh = 0] = readBytes(RASTER_HEADER_SIZE);
      const bytesPerRow = widthLow + 256 * widthHigh;
      printout.push({ type: 'image', bytesPerRow, bits: readBytes(bytesPerRow * (heightLow + 256 * heightHigh)) });
    },
  };

  while (offset < bytes.length) {
    const byte = readByte();
    if (PREFIX_NAMES.has(byte)) {
      const name = `${PREFIX_NAMES.get(byte)} ${String.fromCharCode(readByte())}`;
      if (!commands[name] && offset <= bytes.length) throw new Error(`Unknown command ${name} at offset ${offset}`);
      commands[name]?.();
    } else if (byte === LF) {
      if (line.text !== '') printout.push({ type: 'text', ...line });
      line = { text: '', ...style };
    } else if (byte >= 0x20 && byte <= 0x7e) {
      line = { text: line.text + String.fromCharCode(byte), ...style };
    } else if (byte !== NUL && byte !== CR) {
      throw new Error(`Unprintable byte ${byte} at offset ${offset}`);
    }
  }
  return printouts.filter((items) => items.length > 0);
}

export function getPrintedText(printout: PrintedItem[]): string {
  return printout.flatMap((item) => (item.type === 'text' ? item.text.trimEnd() : [])).join('\n');
}
