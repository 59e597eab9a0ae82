import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoPicker } from '../../services';

export const expoPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => (await launchCameraAsync()).assets ?? [],
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return assets ?? [];
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []) : [];
  },
};
