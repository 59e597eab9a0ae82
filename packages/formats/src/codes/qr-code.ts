import { encode } from 'uqr';

/** Returns the rows of a QR code without its quiet zone; true is a dark module. */
export function encodeQrCode(content: string): boolean[][] {
  return encode(content, { ecc: 'M', border: 0 }).data;
}

/** Returns SVG path data that draws each dark module of `modules` as a unit square. */
export function createModulePath(modules: readonly (readonly boolean[])[]): string {
  return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}
