import { toByteArray } from 'base64-js';
import type { CameraView } from 'expo-camera';
import type { Shot } from './capture';

const ATTEMPTS = 30;
const PAUSE_MS = 100;

/** A browser reports its camera ready a moment before there is a frame to take. */
export async function capture(camera: CameraView, attempt = 1): Promise<Shot> {
  try {
    const { uri } = await camera.takePictureAsync({ imageType: 'jpg', quality: 0.92 });
    const bytes = toByteArray(uri.slice(uri.indexOf(',') + 1));
    // The size that comes with the picture is the track's, which lags when a device is turned.
    const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    const { width, height } = bitmap;
    bitmap.close();
    return { bytes, width, height };
  } catch (error) {
    const isEarly = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || attempt === ATTEMPTS) throw error;
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    return capture(camera, attempt + 1);
  }
}
