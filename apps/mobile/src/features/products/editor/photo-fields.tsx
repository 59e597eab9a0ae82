import { MAX_PRODUCT_IMAGE_COUNT, type ImageReference } from '@pos/domain';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../../data';
import { useServices } from '../../../services';
import {
  Banner,
  BottomSheet,
  Button,
  OptionTile,
  Row,
  Text,
  Touchable,
  useFormField,
  type PackItem,
} from '../../../ui';
import { ProductPhoto } from '../product-photo';
import { ProductThumbnail } from '../product-thumbnail';
import type { ProductForm } from './product-form';
import type { ProductPhotos } from './use-product-photos';

const THUMBNAIL_SIZE = 64;
// Five fit in one row on a 320 dp screen.
const SMALL_THUMBNAIL_SIZE = 51;
const MIN_BUTTONS_WIDTH = 144;

interface PhotoSheetProps {
  image: ImageReference;
  images: ImageReference[];
  onChange: (images: ImageReference[]) => void;
  onClose: () => void;
}

function PhotoSheet({ image, images, onChange, onClose }: PhotoSheetProps) {
  const { t } = useTranslation(['products', 'common']);
  const photoNumber = images.findIndex(({ id }) => id === image.id) + 1;
  const otherImages = images.filter(({ id }) => id !== image.id);

  function saveImages(changedImages: ImageReference[]) {
    onClose();
    onChange(changedImages);
  }

  const footer = (
    <>
      {photoNumber > 1 && (
        <Button variant="tonal" label={t('photos.showFirst')} onPress={() => saveImages([image, ...otherImages])} />
      )}
      <Button
        variant="destructiveTonal"
        icon={Trash}
        label={t('common:remove')}
        onPress={() => saveImages(otherImages)}
      />
    </>
  );
  return (
    <BottomSheet title={t('photos.photo', { photoNumber })} onClose={onClose} footer={footer}>
      <View style={{ height: 280 }}>
        <ProductPhoto image={image} fit="contain" />
      </View>
    </BottomSheet>
  );
}

export function PhotoFields({
  form: { control },
  product,
  photos,
}: {
  form: ProductForm;
  product: PackItem;
  photos: ProductPhotos;
}) {
  const { t } = useTranslation(['products', 'scanning']);
  const { value: images, onChange } = useFormField({ control, name: 'images' });
  const [name, unit, isLoose, isService] = useWatch({ control, name: ['name', 'unit', 'isLoose', 'isService'] });
  const [openImage, setOpenImage] = useState<ImageReference | null>(null);
  const openSettings = useAction(useServices().openAppSettings);
  const item = { ...product, name, unit, isLoose, isService };
  const isFull = images.length >= MAX_PRODUCT_IMAGE_COUNT;
  const tileProps = { layout: 'stacked', isDisabled: photos.isAdding } as const;

  return (
    <>
      <Row gap="sm" style={{ flexWrap: 'wrap' }}>
        {images.length === 0 && <ProductThumbnail product={{ ...item, images }} size={THUMBNAIL_SIZE} />}
        {images.map((image, index) => (
          <Touchable
            key={image.id}
            aria-label={t('photos.photo', { photoNumber: index + 1 })}
            onPress={() => setOpenImage(image)}
          >
            <ProductThumbnail
              product={{ ...item, images: [image] }}
              size={isFull ? SMALL_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
            />
          </Touchable>
        ))}
        {!isFull && (
          <Row gap="sm" style={{ flexGrow: 1, flexBasis: MIN_BUTTONS_WIDTH }}>
            <OptionTile
              {...tileProps}
              icon={Camera}
              label={t('photos.camera')}
              onPress={() => photos.addPhotos('camera')}
            />
            <OptionTile
              {...tileProps}
              icon={ImageIcon}
              label={t('photos.gallery')}
              onPress={() => photos.addPhotos('gallery')}
            />
          </Row>
        )}
      </Row>
      {isFull && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('photos.limit', { maxCount: MAX_PRODUCT_IMAGE_COUNT })}
        </Text>
      )}
      {photos.isCameraDenied && (
        <Banner
          tone="warning"
          icon={CameraOff}
          message={t('scanning:deniedTitle')}
          trailing={<Button variant="text" label={t('scanning:openSettings')} onPress={() => openSettings.run()} />}
        />
      )}
      {openImage && (
        <PhotoSheet image={openImage} images={images} onChange={onChange} onClose={() => setOpenImage(null)} />
      )}
    </>
  );
}
