import type { FileStore } from '@pos/domain';
import type { ImageEncoder, PickedPhoto } from '@pos/mobile/src/services';
import type { Fakes } from '../../fakes';
import { getScaledSize } from '../../fakes/catalogue/fake-photos';
import { openFileDialog } from '../browser-files';

async function pickImageFile(): Promise<PickedPhoto[]> {
  const file = await openFileDialog('image/*');
  if (!file) return [];
  const { width, height } = await createImageBitmap(file);
  return [{ uri: URL.createObjectURL(file), width, height }];
}

function createCanvasImageEncoder(fileStore: FileStore): ImageEncoder {
  return {
    async saveJpeg(sourceUri, path, { size, quality }) {
      const image = Object.assign(new Image(), { src: sourceUri });
      await image.decode();
      const { width, height } = getScaledSize(image, size);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser has no 2d canvas context');
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(image, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      await fileStore.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
      return { width, height };
    },
  };
}

/** The browser's file dialog stands in for both the camera and the gallery. */
export function createBrowserCatalogueServices({ photoPicker, fileStore }: Fakes) {
  return {
    photoPicker: { ...photoPicker, takePhoto: pickImageFile, pickPhotos: pickImageFile },
    imageEncoder: createCanvasImageEncoder(fileStore),
  };
}
