import sharp from 'sharp';

export interface Size {
  width: number;
  height: number;
}

const GAP = 24;
const RADIUS = 28;
const EDGE = '#C4C4D0';

function outline({ width, height }: Size, paint: string): Buffer {
  const rect = `<rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${RADIUS}" ${paint}/>`;
  return Buffer.from(`<svg width="${width}" height="${height}">${rect}</svg>`);
}

function framed(shot: Buffer, size: Size): Promise<Buffer> {
  return sharp(shot)
    .composite([
      { input: outline(size, ''), blend: 'dest-in' },
      { input: outline(size, `fill="none" stroke="${EDGE}" stroke-width="2"`) },
    ])
    .png()
    .toBuffer();
}

/** Screens of one size, side by side on a clear ground, so that they suit a light or a dark page. */
export async function saveStrip(file: string, shots: Buffer[], size: Size): Promise<void> {
  const step = size.width + GAP;
  const screens = await Promise.all(
    shots.map(async (shot, index) => ({
      input: await framed(shot, size),
      left: index * step,
      top: 0,
    })),
  );
  const width = shots.length * step - GAP;
  await sharp({ create: { width, height: size.height, channels: 4, background: '#0000' } })
    .composite(screens)
    .png({ palette: true, dither: 0.5 })
    .toFile(file);
}
