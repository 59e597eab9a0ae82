import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageEncoder } from '../../services';
import { prepareFile } from '../files/native-file-store';

export const expoImageEncoder: ImageEncoder = {
  async saveJpeg(sourceUri, path, { size, quality }) {
    const image = await ImageManipulator.manipulate(sourceUri).resize(size).renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    await new File(uri).move(prepareFile(path), { overwrite: true });
    return { width, height };
  },
};
