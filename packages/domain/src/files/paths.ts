import type { FilePath } from './file-store.ts';

export const IMAGE_DIRECTORY = 'documents/images';
const MAX_FILE_STEM_LENGTH = 60;

export const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};
export type FileExtension = keyof typeof MIME_TYPES;

export function getImagePath(imageId: string): FilePath {
  return `${IMAGE_DIRECTORY}/${imageId}.jpg`;
}

/** Returns the path of a file to share. `title` may be user text: only its letters and digits reach the name. */
export function getExportPath(title: string, extension: FileExtension): FilePath {
  const words = title.slice(0, MAX_FILE_STEM_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['export'];
  return `cache/exports/${words.join('-')}.${extension}`;
}

export function getFileName(path: FilePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
