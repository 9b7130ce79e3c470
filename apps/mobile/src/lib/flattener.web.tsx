import { useEffect, useEffectEvent } from 'react';
import { sizeWithin } from '@salon/core/drawing/viewport';
import { limits } from '@salon/core/limits';
import { LABEL_FONT, paintOf, type Paint } from '@salon/core/treatments/paint';
import type { FlattenerProps } from './flattener';

function draw(context: OffscreenCanvasRenderingContext2D, { path, lines, text }: Paint): void {
  const shape = new Path2D(path);
  for (const { color, width } of lines) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(shape);
  }
  if (!text) return;
  context.font = `bold ${text.size}px ${LABEL_FONT}`;
  context.fillStyle = text.color;
  context.fillText(text.value, text.x, text.y);
}

async function flatten(uri: string, photo: FlattenerProps['photo']): Promise<Uint8Array> {
  const { width, height } = sizeWithin(photo, limits.annotatedEdge);
  const picture = await createImageBitmap(await (await fetch(uri)).blob(), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw on a photo');
  context.drawImage(picture, 0, 0);
  picture.close();
  context.scale(width / photo.width, height / photo.height);
  Object.assign(context, { lineCap: 'round', lineJoin: 'round', textAlign: 'center' });
  for (const mark of photo.marks) draw(context, paintOf(mark));
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** On a canvas, which decodes and encodes off the main thread. Exporting an Svg would block it. */
export function Flattener({ uri, photo, onDone, onError }: FlattenerProps): null {
  const start = useEffectEvent(() => flatten(uri, photo).then(onDone, onError));
  useEffect(() => void start(), []);
  return null;
}
