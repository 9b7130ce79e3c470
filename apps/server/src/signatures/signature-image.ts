import type { NewSignature } from '@salon/core/contract/signatures';
import { smoothPath } from '@salon/core/drawing/stroke';
import { limits } from '@salon/core/limits';
import { brokenRule } from '@salon/core/refusal';
import type { Sharp } from 'sharp';
import { isPng } from '../files/formats';
import { loadSharp } from '../files/load-sharp';

const WIDTH = 900;
const HEIGHT = 450;
const PEN = 5;
const MARGIN = 20;
/** A short mark is not blown up to fill the picture. */
const LARGEST_ZOOM = 3;

function extent(values: number[]): { middle: number; length: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, length: most - least };
}

function svgOf(strokes: NewSignature['strokes']): Buffer {
  const across = extent(strokes.flat().map(({ x }) => x));
  const down = extent(strokes.flat().map(({ y }) => y));
  const zoom = Math.min(
    LARGEST_ZOOM,
    (WIDTH - 2 * MARGIN) / across.length,
    (HEIGHT - 2 * MARGIN) / down.length,
  );
  const centred = strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: WIDTH / 2 + (x - across.middle) * zoom,
      y: HEIGHT / 2 + (y - down.middle) * zoom,
    })),
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">` +
      `<path d="${centred.map(smoothPath).join('')}" fill="none" stroke="#1e1e2d" ` +
      `stroke-width="${PEN}" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
  );
}

function onWhite(picture: Sharp): Promise<Buffer> {
  return picture.flatten({ background: 'white' }).png().toBuffer();
}

/** The device's PNG, encoded afresh so that it holds pixels only, or one drawn from the strokes. */
export async function signatureImage({ strokes, png }: NewSignature): Promise<Buffer> {
  const sharp = await loadSharp();
  if (!png) return onWhite(sharp(svgOf(strokes)));

  const bytes = Buffer.from(png, 'base64');
  const refusal = brokenRule('not_a_picture', 'The signature could not be read. Sign again');
  if (!isPng(bytes)) throw refusal;
  try {
    return await onWhite(sharp(bytes, { limitInputPixels: limits.signaturePixels }));
  } catch (cause) {
    throw Object.assign(refusal, { cause });
  }
}
