import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSkiaExports, ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless/index.js';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js';
import { PNG } from 'pngjs';
import { encodeOpaqueJpeg } from '../../../apps/mobile/src/adapters/catalogue/encode-opaque-jpeg.ts';

test('a transparent pixel becomes white', async () => {
  await LoadSkiaWeb();
  const { Skia } = getSkiaExports();
  const transparentPng = PNG.sync.write({ width: 1, height: 1, data: Buffer.alloc(4) });

  const jpegBytes = encodeOpaqueJpeg({ Skia, ImageFormat }, transparentPng, 0.8);

  const pixels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpegBytes)).readPixels();
  assert.deepEqual([...pixels], [255, 255, 255, 255]);
});
