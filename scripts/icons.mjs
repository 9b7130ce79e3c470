import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { mobileDir } from './lib/run.mjs';

// Draws apps/mobile/assets from the brand mark. Run it after changing the mark or its colours.

/** @type {(name: string) => any} */
const constant = (name) =>
  JSON.parse(readFileSync(path.join(mobileDir, 'src/constants', name), 'utf8'));
/** @type {Record<string, string>} */
const colors = constant('colors.json');
/** @type {{ petals: { d: string, color: string }[] }} */
const mark = constant('brand-mark.json');

/**
 * @param {string} name
 * @param {{ pixels?: number, scale: number, ground?: string, fill?: string }} look
 *   `scale` is the mark's share of the width; `fill` makes it one colour.
 * @returns {Promise<void>}
 */
async function draw(name, { pixels = 1024, scale, ground, fill }) {
  const margin = 50 * (1 - scale);
  const petals = mark.petals.map(
    ({ d, color }) => `<path d="${d}" fill="${fill ?? colors[color]}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <g transform="translate(${margin} ${margin}) scale(${scale})">${petals.join('')}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (ground) image.flatten({ background: ground });
  await image.png({ compressionLevel: 9 }).toFile(path.join(mobileDir, 'assets', name));
}

mkdirSync(path.join(mobileDir, 'assets'), { recursive: true });
await draw('icon.png', { scale: 0.76, ground: colors.ink });
// Android crops an adaptive icon to its middle two thirds.
await draw('android-foreground.png', { scale: 0.54 });
await draw('android-monochrome.png', { scale: 0.54, fill: colors.card });
await draw('splash.png', { scale: 0.7 });
await draw('favicon.png', { pixels: 96, scale: 1 });
