import type { ImageFormat, Skia } from '@shopify/react-native-skia';

interface SkiaExports {
  Skia: typeof Skia;
  ImageFormat: typeof ImageFormat;
}

/**
 * Draws the image in `imageBytes` on white, because Android encodes a transparent pixel as black.
 * Skia is a parameter so that tests can pass its headless build. `quality` is from 0 to 1.
 */
export function encodeOpaqueJpeg({ Skia, ImageFormat }: SkiaExports, imageBytes: Uint8Array, quality: number) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(imageBytes));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!image || !surface) throw new Error(`Skia cannot decode an image of ${imageBytes.length} bytes`);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawImage(image, 0, 0);
  const opaqueImage = surface.makeImageSnapshot();
  const jpegBytes = opaqueImage.encodeToBytes(ImageFormat.JPEG, quality * 100);
  for (const resource of [opaqueImage, surface, image]) resource.dispose();
  return jpegBytes;
}
