import type { PictureRef } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { Size } from '@salon/core/drawing/geometry';

/** Writes an upright JPEG without EXIF to the cache folder. The caller must remove it. */
export async function encodeJpeg(source: string | PictureRef, size?: Size): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    return await saving.finally(() => image.release());
  } finally {
    // A bitmap takes 4 bytes a pixel, too much to leave to the garbage collector.
    context.release();
  }
}
