import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from '../device';
import { deleteIfExists, getPhotoDirectory, moveFile } from './file-storage';

const MAXIMUM_PHOTO_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Replaces the image at `sourceUri` with a downscaled JPEG. The server cannot decode HEIC. */
export async function storePhoto(sourceUri: string, name = 'photo.jpg'): Promise<LocalFile> {
  // Limits passed here apply while decoding, so the full-size bitmap is never in memory.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAXIMUM_PHOTO_EDGE_PIXELS,
    maxHeight: MAXIMUM_PHOTO_EDGE_PIXELS,
  });
  try {
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return await moveFile({ uri, name, mimeType: 'image/jpeg' }, getPhotoDirectory());
  } finally {
    context.release();
    deleteIfExists(new File(sourceUri));
  }
}
