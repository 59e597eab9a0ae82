/** Runs the phone's text rasterizer on Skia's headless build, and turns printer bytes into pictures. */
import { readFile } from 'node:fs/promises';
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless/index.js';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js';
import { PNG } from 'pngjs';
import { createSkiaTextRasterizer } from '../../../../apps/mobile/src/adapters/printing/skia-text-rasterizer.ts';
import { decodeEscPos } from '../decode-esc-pos.ts';
import { drawPrintout } from '../draw-printout.ts';

const FONT_PACKAGES = { Inter: 'inter', NotoSansMono: 'noto-sans-mono', NotoSansDevanagari: 'noto-sans-devanagari' };
const WEIGHT_NAMES = { 400: '400Regular', 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };

/** Tests run from the repository's root. */
export function readFont(fontName: string) {
  const [family, weight] = fontName.split('-');
  const directory = `node_modules/@expo-google-fonts/${FONT_PACKAGES[family]}/${WEIGHT_NAMES[weight]}`;
  return readFile(`${directory}/${family}_${WEIGHT_NAMES[weight]}.ttf`, 'base64');
}

export async function loadRasterizer() {
  await LoadSkiaWeb();
  return createSkiaTextRasterizer(getSkiaExports().Skia, readFont);
}

export async function printToPng(bytes: Uint8Array, rasterizer) {
  const { width, height, data } = await drawPrintout(decodeEscPos(bytes).flat(), rasterizer);
  return PNG.sync.write({ width, height, data: Buffer.from(data) });
}
