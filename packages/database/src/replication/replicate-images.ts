import { getImagePath, type FileStore, type ImageReference, type ReplicationService } from '@pos/domain';

export interface ReplicationLink {
  shopId: string;
  replicationService: ReplicationService;
  fileStore: FileStore;
}

interface RecordWithImages {
  id: string;
  images?: ImageReference[];
  logo?: ImageReference | null;
  shop?: { logo: ImageReference | null };
}

function listImageIds(records: RecordWithImages[]): string[] {
  const images = records.flatMap((record) => [...(record.images ?? []), record.logo, record.shop?.logo]);
  return [...new Set(images.flatMap((image) => image?.id ?? []))];
}

async function hasImageFile(fileStore: FileStore, imageId: string): Promise<boolean> {
  return (await fileStore.getFileSize(getImagePath(imageId))) !== null;
}

/** Runs before `records` are pushed, so that no phone can pull a record whose image is not there yet. */
export async function uploadImages(
  { shopId, replicationService, fileStore }: ReplicationLink,
  records: RecordWithImages[],
): Promise<void> {
  const imageIds = listImageIds(records);
  if (imageIds.length === 0) return;
  for (const imageId of await replicationService.findMissingImages(shopId, imageIds)) {
    if (!(await hasImageFile(fileStore, imageId))) continue;
    await replicationService.uploadImage(shopId, imageId, await fileStore.readBytes(getImagePath(imageId)));
  }
}

/** Runs before pulled `records` are written, so that an interrupted download is repeated with them. */
export async function downloadImages(
  { shopId, replicationService, fileStore }: ReplicationLink,
  records: RecordWithImages[],
): Promise<void> {
  for (const imageId of listImageIds(records)) {
    if (await hasImageFile(fileStore, imageId)) continue;
    const bytes = await replicationService.downloadImage(shopId, imageId);
    if (!bytes) continue;
    // The move keeps a partly written file from passing for the image.
    const temporaryPath = `cache/downloads/${imageId}.jpg` as const;
    await fileStore.writeBytes(temporaryPath, bytes);
    await fileStore.moveFile(temporaryPath, getImagePath(imageId));
  }
}
