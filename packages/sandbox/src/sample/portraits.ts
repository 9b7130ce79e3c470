import type { Mark } from '@salon/core/contract/marks';
import type { Phase } from '@salon/core/contract/treatments';
import { LABEL_FONT, paintOf } from '@salon/core/treatments/paint';
import { loadSharp } from '@salon/server/files/load-sharp';

// Drawn stand-ins for photos, 720 by 960: a head from behind for hair, and a face for skin.

export interface Looks {
  skin: string;
  hair: string;
  highlight: string;
  wall: string;
}

export const looks: Looks[] = [
  { skin: '#EBC3A4', hair: '#6B3F26', highlight: '#D6A066', wall: '#DDE5E1' },
  { skin: '#C68E63', hair: '#2E1D18', highlight: '#96552F', wall: '#EADFD5' },
  { skin: '#87573A', hair: '#1D1517', highlight: '#7E3130', wall: '#E1DEE8' },
];

function fromBehind({ skin, hair, highlight }: Looks, phase: Phase): string {
  const isBefore = phase === 'before';
  const strands = Array.from({ length: 61 }, (_, index) => {
    const side = index / 30 - 1;
    const sway = isBefore ? Math.sin(index * 2.3) * 16 : 30;
    const [wide, end] = [360 + side * 178, 770 - side * side * 60 + Math.sin(index * 1.7) * 18];
    const d = `M${360 + side * 8} 150C${360 + side * 215} 140 ${wide} 330 ${wide} 440S${wide + sway} 560 ${wide} 630S${wide - sway} 720 ${wide} ${end}`;
    const opacity = (isBefore ? 0.12 : 0.3) + (index % 3) * (isBefore ? 0.08 : 0.22);
    return `<path d="${d}" fill="none" stroke="url(#strand)" stroke-width="${2 + (index % 4)}" opacity="${opacity}"/>`;
  });
  return `
    <linearGradient id="strand" gradientUnits="userSpaceOnUse" x1="0" y1="140" x2="0" y2="760">
      <stop stop-color="${isBefore ? '#FFFFFF' : hair}"/><stop offset="0.3" stop-color="${highlight}"/>
    </linearGradient>
    <radialGradient id="roots"><stop stop-color="#B9B5B2"/><stop offset="1" stop-color="#B9B5B2" stop-opacity="0"/></radialGradient>
    <path d="M40 960C50 740 130 690 300 640H420C590 690 670 740 680 960Z" fill="${skin}"/>
    <path d="M30 960C40 800 90 745 170 715H550C630 745 680 800 690 960Z" fill="#2B2B38"/>
    <path d="M360 125C200 125 168 290 172 440S160 620 178 715Q360 840 542 715C560 620 544 590 548 440S520 125 360 125Z" fill="${hair}"/>
    ${isBefore ? '<ellipse cx="360" cy="190" rx="105" ry="62" fill="url(#roots)"/>' : ''}
    ${strands.join('')}`;
}

function face({ skin, hair }: Looks, phase: Phase): string {
  const flush = phase === 'before' ? 0.5 : 0.14;
  const half = `
    <ellipse cx="192" cy="445" rx="20" ry="40" fill="${skin}"/>
    <circle cx="268" cy="505" r="68" fill="url(#flush)"/>
    <path d="M238 368Q282 340 326 364" stroke="${hair}" stroke-width="10" fill="none"/>
    <path d="M246 416Q284 444 322 416" stroke="${hair}" stroke-width="6" fill="none"/>`;
  const spots = [
    [318, 283],
    [352, 268],
    [392, 290],
    [338, 640],
    [384, 648],
    [262, 522],
  ].map(([x, y]) => `<circle cx="${x}" cy="${y}" r="5" fill="#B23B35" opacity="${flush - 0.08}"/>`);
  return `
    <radialGradient id="flush"><stop stop-color="#D8433C" stop-opacity="${flush}"/><stop offset="1" stop-color="#D8433C" stop-opacity="0"/></radialGradient>
    <ellipse cx="360" cy="340" rx="192" ry="228" fill="${hair}"/>
    <path d="M60 960C70 800 200 790 282 750V600H438V750C520 790 650 800 660 960Z" fill="${skin}"/>
    <path d="M282 620H438V690Q360 765 282 690Z" opacity="0.12"/>
    <path d="M40 960Q55 850 130 830Q360 930 590 830Q665 850 680 960Z" fill="#FAFAF7"/>
    <path d="M360 190C250 190 192 270 192 410C192 580 280 692 360 692S528 580 528 410C528 270 470 190 360 190Z" fill="${skin}"/>
    <path d="M186 345C190 90 530 90 534 345C490 185 230 185 186 345Z" fill="#FAFAF7"/>
    <g stroke-linecap="round">${half}<g transform="matrix(-1 0 0 1 720 0)">${half}</g>
      <path d="M334 518Q360 540 386 518" stroke="#000" opacity="0.22" stroke-width="5" fill="none"/></g>
    <path d="M308 584Q342 566 360 576Q378 566 412 584Q360 628 308 584Z" fill="#A5453F" opacity="0.75"/>
    ${spots.join('')}`;
}

function markSvg(mark: Mark): string {
  const { path, lines, text } = paintOf(mark);
  const strokes = lines.map(
    ({ color, width }) =>
      `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
  const words = text
    ? `<text x="${text.x}" y="${text.y}" fill="${text.color}" font-size="${text.size}" font-family="${LABEL_FONT}" font-weight="bold" text-anchor="middle">${text.value}</text>`
    : '';
  return strokes.join('') + words;
}

export async function portrait(
  subject: 'hair' | 'face',
  person: Looks,
  phase: Phase,
  marks: Mark[] = [],
): Promise<Buffer> {
  const sharp = await loadSharp();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960">
    <rect width="720" height="960" fill="${person.wall}"/>
    ${(subject === 'hair' ? fromBehind : face)(person, phase)}${marks.map(markSvg).join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
