import type { FilePath } from '@pos/domain';

export interface JpegOptions {
  /** In pixels. The other side keeps the aspect ratio. */
  size: { width: number } | { height: number };
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEncoder {
  /** Returns the size of the image that it wrote to `path`. Transparent pixels become white. */
  saveJpeg(sourceUri: string, path: FilePath, options: JpegOptions): Promise<{ width: number; height: number }>;
}
