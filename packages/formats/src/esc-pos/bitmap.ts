/** Some printers have a buffer of 4 KB, which must hold one band of 576 dots' width. */
const BAND_HEIGHT = 48;
const MAX_BYTES_PER_ROW = 72;
const PRINT_RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00];

/**
 * A printer that was interrupted in a band reads the start of the next job as the rest of that band.
 * These zeros complete any band, and an idle printer ignores them.
 */
export const BAND_PADDING = new Uint8Array(BAND_HEIGHT * MAX_BYTES_PER_ROW);

/** A black and white image in the printer's format: eight dots to a byte, with the high bit leftmost. */
export class Bitmap {
  private readonly bytesPerRow: number;
  private readonly bytes: Uint8Array;

  constructor(width: number, height: number) {
    this.bytesPerRow = Math.ceil(width / 8);
    this.bytes = new Uint8Array(this.bytesPerRow * height);
  }

  setDot(x: number, y: number): void {
    const index = y * this.bytesPerRow + (x >> 3);
    this.bytes[index] = (this.bytes[index] ?? 0) | (0x80 >> (x & 7));
  }

  /** Draws `modules` side by side, each `width` × `height` dots, in rows that are otherwise empty. */
  drawModules(modules: readonly boolean[], left: number, top: number, width: number, height: number): void {
    for (let x = 0; x < modules.length * width; x++) {
      if (modules[Math.floor(x / width)]) this.setDot(left + x, top);
    }
    const firstRow = this.bytes.slice(top * this.bytesPerRow, (top + 1) * this.bytesPerRow);
    for (let y = top + 1; y < top + height; y++) this.bytes.set(firstRow, y * this.bytesPerRow);
  }

  /** Returns the parts of one `GS v 0` command for each band. */
  encodeBands(): Uint8Array[] {
    const bandSize = BAND_HEIGHT * this.bytesPerRow;
    const parts: Uint8Array[] = [];
    for (let offset = 0; offset < this.bytes.length; offset += bandSize) {
      const band = this.bytes.subarray(offset, offset + bandSize);
      parts.push(Uint8Array.of(...PRINT_RASTER_COMMAND, this.bytesPerRow, 0, band.length / this.bytesPerRow, 0), band);
    }
    return parts;
  }
}
