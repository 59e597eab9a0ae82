import { getImagePath, type ImageReference } from '@pos/domain';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services';

/** Covers its parent. When the file is not on this phone, the artwork below it shows. */
export function ProductPhoto({
  image,
  fit = 'cover',
}: {
  image: ImageReference | undefined;
  fit?: 'cover' | 'contain';
}) {
  const { fileStore } = useServices();
  if (!image) return null;
  return (
    <Image
      source={{ uri: fileStore.getUri(getImagePath(image.id)) }}
      recyclingKey={image.id}
      contentFit={fit}
      cachePolicy="memory"
      accessible={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
