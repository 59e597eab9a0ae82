import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without the local file, zxing-wasm would download its module. Tests run from the repository's root.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm') },
});

/** Returns the text of each QR code and barcode in a PNG image. */
export async function decodeBarcodes(pngBytes: Uint8Array): Promise<string[]> {
  const results = await readBarcodes(pngBytes, { tryHarder: true });
  return results.map((result) => result.text);
}
