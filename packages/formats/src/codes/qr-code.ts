import { encode } from 'uqr';

/** Returns the rows of a QR code without its quiet zone; true is a dark module. */
export function encodeQrCode(content: string): boolean[][] {
  return encode(content, { ecc: 'M', border: 0 }).data;
}

/** Returns SVG path data that draws each dark module of `modules` as a unit square. */
export function createModulePath(modules: readonly (readonly boolean[])[]): string {
  let path = '';
  for (const [y, row] of modules.entries()) {
    // Adjacent modules share one rectangle, because a PDF viewer draws a seam between two.
    for (const run of row.map(Number).join('').matchAll(/1+/g)) {
      const width = run[0].length;
      path += `M${run.index} ${y}h${width}v1h-${width}z`;
    }
  }
  return path;
}
