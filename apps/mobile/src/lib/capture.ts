import type { CameraView } from 'expo-camera';
import type { Size } from '@salon/core/drawing/geometry';
import { limits } from '@salon/core/limits';
import { encodeJpeg } from './encode-jpeg';
import { takeTemporary } from './temporary-files';

/** An upright JPEG, in memory only. */
export type Shot = Size & { bytes: Uint8Array };

function withinLimit({ width, height }: Size): Size | undefined {
  const scale = Math.sqrt(limits.photoPixels / (width * height));
  if (scale >= 1) return undefined;
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}

/**
 * With `pictureRef` the camera writes no file. On iOS its picture lies on its side with an
 * orientation tag, so the size is taken from the encoder, which has turned it upright.
 */
export async function capture(camera: CameraView): Promise<Shot> {
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  try {
    const { uri, width, height } = await encodeJpeg(picture, withinLimit(picture));
    return { bytes: await takeTemporary(uri), width, height };
  } finally {
    picture.release();
  }
}
