import type { Photo } from '@salon/core/contract/treatments';
import { limits } from '@salon/core/limits';
import { brokenRule, Refusal } from '@salon/core/refusal';
import type { Sharp } from 'sharp';
import type { SaveFile } from '../files/file-store';
import { isPicture, isPng } from '../files/formats';
import { loadSharp } from '../files/load-sharp';
import { oneAtATime } from '../one-at-a-time';

// sharp writes no metadata unless asked, so every picture made here is free of EXIF.

export type StoredOriginal = Pick<Photo, 'originalPath' | 'thumbnailPath' | 'width' | 'height'>;

const THUMBNAIL_EDGE = 480;

/** The best coding would hold the whole picture in memory, for a somewhat smaller file. */
const FULL_SIZE_JPEG = { quality: 92, optimiseCoding: false };

const inTurn = oneAtATime();

async function decoded<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await inTurn(work);
  } catch (cause) {
    const refusal = brokenRule('not_a_picture', 'This picture is damaged. Take it again');
    throw Object.assign(refusal, { cause });
  }
}

/** Refuses from the header alone, before any pixel is decoded. */
async function openUpright(bytes: Buffer): Promise<Sharp> {
  if (!isPicture(bytes))
    throw brokenRule('not_a_picture', 'This is not a picture. Send a JPEG, PNG or WebP');
  const sharp = await loadSharp();
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await decoded(() => picture.metadata());
  if (width * height > limits.photoPixels) {
    const message = `A photo can be at most ${limits.photoPixels / 1e6} megapixels`;
    throw new Refusal(413, 'too_large', message);
  }
  return picture.autoOrient();
}

function jpegWithin(picture: Sharp, edge: number, quality: number): Promise<Buffer> {
  const fitted = picture.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  return decoded(() => fitted.flatten({ background: 'white' }).jpeg({ quality }).toBuffer());
}

export async function storeOriginal(bytes: Buffer, save: SaveFile): Promise<StoredOriginal> {
  const picture = await openUpright(bytes);
  const kind = isPng(bytes) ? 'png' : 'jpg';
  const full = kind === 'png' ? picture.clone().png() : picture.clone().jpeg(FULL_SIZE_JPEG);
  const [{ data, info }, thumbnail] = await Promise.all([
    decoded(() => full.toBuffer({ resolveWithObject: true })),
    jpegWithin(picture, THUMBNAIL_EDGE, 75),
  ]);
  const [originalPath, thumbnailPath] = await Promise.all([
    save(data, kind),
    save(thumbnail, 'jpg'),
  ]);
  return { originalPath, thumbnailPath, width: info.width, height: info.height };
}

export async function storeAnnotated(
  bytes: Buffer | undefined,
  save: SaveFile,
): Promise<string | null> {
  if (!bytes) return null;
  return save(await jpegWithin(await openUpright(bytes), limits.annotatedEdge, 90), 'jpg');
}
