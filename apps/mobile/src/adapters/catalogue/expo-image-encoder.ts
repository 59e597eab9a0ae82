import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageEncoder } from '../../services';
import { prepareFile } from '../files/native-file-store';
import { encodeOpaqueJpeg } from './encode-opaque-jpeg';

export const expoImageEncoder: ImageEncoder = {
  async saveJpeg(sourceUri, path, { size, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const image = await context.resize(size).renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.PNG });
    // Their native bitmaps would otherwise stay until the garbage collector runs.
    context.release();
    image.release();
    const resizedFile = new File(uri);
    await prepareFile(path).write(encodeOpaqueJpeg({ Skia, ImageFormat }, await resizedFile.bytes(), quality));
    resizedFile.delete();
    return { width, height };
  },
};
