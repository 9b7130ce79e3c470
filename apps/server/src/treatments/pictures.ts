import type { Photo } from '@salon/core/contract/treatments';
import { limits } from '@salon/core/limits';
import { brokenRule, Refusal } from '@salon/core/refusal';
import type { Sharp } from 'sharp';
import type { SaveFile } from '../files/file-store';
import { loadSharp } from '../files/load-sharp';

// sharp writes no metadata unless asked, so every picture made here is free of EXIF.

export type StoredOriginal = Pick<Photo, 'originalPath' | 'thumbnailPath' | 'width' | 'height'>;

const THUMBNAIL_EDGE = 480;

const isPng = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === '\x89PNG';

/** Checked before sharp looks, which would also take SVG and other formats that no camera makes. */
function isPicture(bytes: Buffer): boolean {
  const head = bytes.toString('latin1', 0, 12);
  const isWebp = head.startsWith('RIFF') && head.endsWith('WEBP');
  return head.startsWith('\xff\xd8\xff') || isPng(bytes) || isWebp;
}

async function decoded<T>(work: Promise<T>): Promise<T> {
  try {
    return await work;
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
  const { width, height } = await decoded(picture.metadata());
  if (width * height > limits.photoPixels) {
    const message = `A photo can be at most ${limits.photoPixels / 1e6} megapixels`;
    throw new Refusal(413, 'too_large', message);
  }
  return picture.autoOrient();
}

function jpegWithin(picture: Sharp, edge: number, quality: number): Promise<Buffer> {
  const fitted = picture.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  return decoded(fitted.flatten({ background: 'white' }).jpeg({ quality }).toBuffer());
}

export async function storeOriginal(bytes: Buffer, save: SaveFile): Promise<StoredOriginal> {
  const picture = await openUpright(bytes);
  const kind = isPng(bytes) ? 'png' : 'jpg';
  const full = kind === 'png' ? picture.clone().png() : picture.clone().jpeg({ quality: 92 });
  const [{ data, info }, thumbnail] = await Promise.all([
    decoded(full.toBuffer({ resolveWithObject: true })),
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
