import { getImagePath, type ImageReference } from '@pos/domain';
import type { ImageEncoder, PickedPhoto } from '../../../services';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

/** Writes `photo` to the image directory. A small photo is not enlarged. */
export async function savePhoto(
  imageEncoder: ImageEncoder,
  id: string,
  { uri, width, height }: PickedPhoto,
): Promise<ImageReference> {
  const longestSide = Math.min(MAX_SIDE_PIXELS, Math.max(width, height));
  const size = width >= height ? { width: longestSide } : { height: longestSide };
  return { id, ...(await imageEncoder.saveJpeg(uri, getImagePath(id), { size, quality: JPEG_QUALITY })) };
}
