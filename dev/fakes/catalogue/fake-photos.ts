import type { FileStore } from '@pos/domain';
import type { DevicePermission, ImageEncoder, JpegOptions, PickedPhoto } from '@pos/mobile/src/services';

export function createFakePhoto(width: number, height: number): PickedPhoto {
  return { uri: `${width}x${height}`, width, height };
}

/** Returns photos from the start of `photosToPick`, and is cancelled when there is none. */
export function createFakePhotoPicker(permission: DevicePermission) {
  const photosToPick: PickedPhoto[] = [];
  return {
    photosToPick,
    requestCameraPermission: () => permission.request(),
    takePhoto: async () => photosToPick.splice(0, 1),
    pickPhotos: async (maxCount: number) => photosToPick.splice(0, maxCount),
    getPendingPhotos: async () => photosToPick.splice(0),
  };
}

export function getScaledSize(source: { width: number; height: number }, size: JpegOptions['size']) {
  const scale = 'width' in size ? size.width / source.width : size.height / source.height;
  return { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
}

/** Takes the URI of a `createFakePhoto`, and writes the size and quality as JSON in place of a picture. */
export function createFakeImageEncoder(fileStore: FileStore): ImageEncoder {
  return {
    async saveJpeg(sourceUri, path, { size, quality }) {
      const [width = 1, height = 1] = sourceUri.split('x').map(Number);
      const scaledSize = getScaledSize({ width, height }, size);
      await fileStore.writeText(path, JSON.stringify({ ...scaledSize, quality }));
      return scaledSize;
    },
  };
}
