import { PRODUCT_DRAFT_SETTING, saveSetting } from '@pos/database';
import { getImagePath, MAX_PRODUCT_IMAGE_COUNT, type ImageReference } from '@pos/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAction, useDeviceContext } from '../../../data';
import { useServices } from '../../../services';
import type { ProductForm } from './product-form';
import { savePhoto } from './save-photo';

export type PhotoSource = 'camera' | 'gallery' | 'pending';

/** Adds photos to `form`. When the editor closes, it deletes the files that the saved product does not refer to. */
export function useProductPhotos(form: ProductForm, product: { id: string; images: ImageReference[] }) {
  const { photoPicker, imageEncoder, fileStore } = useServices();
  const { database, generateId } = useDeviceContext();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const savedImagesRef = useRef(product.images);
  const knownImagesRef = useRef([...product.images, ...form.getValues('images')]);

  /** Android can end the app while the camera or gallery is open, so the form is stored for that time. */
  async function pickPhotos(source: PhotoSource, maxCount: number) {
    await saveSetting(database, PRODUCT_DRAFT_SETTING, { productId: product.id, values: form.getValues() });
    try {
      if (source === 'pending') return await photoPicker.getPendingPhotos();
      return await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickPhotos(maxCount));
    } finally {
      await saveSetting(database, PRODUCT_DRAFT_SETTING, null);
    }
  }

  const addition = useAction(async (source: PhotoSource) => {
    const isDenied = source === 'camera' && !(await photoPicker.requestCameraPermission());
    setIsCameraDenied(isDenied);
    if (isDenied) return;

    const maxCount = MAX_PRODUCT_IMAGE_COUNT - form.getValues('images').length;
    for (const photo of (await pickPhotos(source, maxCount)).slice(0, maxCount)) {
      const image = await savePhoto(imageEncoder, generateId(), photo);
      knownImagesRef.current.push(image);
      form.setValue('images', [...form.getValues('images'), image], { shouldDirty: true });
    }
  });

  const deleteUnusedFiles = useEffectEvent(() => {
    // The stored form still refers to its photos.
    if (addition.isPending) return;
    const unusedImages = knownImagesRef.current.filter(
      ({ id }) => !savedImagesRef.current.some((saved) => saved.id === id),
    );
    for (const { id } of unusedImages) fileStore.deletePath(getImagePath(id)).catch(console.warn);
  });
  useEffect(() => () => deleteUnusedFiles(), []);

  function markSaved(images: ImageReference[]) {
    savedImagesRef.current = images;
  }

  return { addPhotos: addition.run, isAdding: addition.isPending, isCameraDenied, markSaved };
}

export type ProductPhotos = ReturnType<typeof useProductPhotos>;
