// Renders the app's icons to apps/mobile/assets. Run with `node dev/render-app-icons.js`.
import { Buffer } from 'node:buffer';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');
const MEMBER_COUNT = 10;
/** The logo is centred on the origin and fits a circle of this diameter. */
const LOGO_DIAMETER = 200;

function drawMembers(colors) {
  return Array.from({ length: MEMBER_COUNT }, (_, index) => {
    const angleDegrees = (index * 360) / MEMBER_COUNT;
    const color = colors[index % colors.length];
    return `<circle cy="-85" r="15" fill="${color}" transform="rotate(${angleDegrees})"/>`;
  }).join('');
}

function drawRupeeSign(color) {
  return `<path d="M-18-27h37M-18-11h37M-18-27h8c23 0 23 33 0 33h-7L9 29" fill="none"
    stroke="${color}" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const COLOR_LOGO = `${drawMembers(['#F7F5F0', '#6FDDB0'])}
  <circle r="57" fill="#F4BE4F"/>
  <circle r="48" fill="none" stroke="#2B1D00" stroke-opacity="0.2" stroke-width="2"/>
  ${drawRupeeSign('#2B1D00')}`;

// Android uses only the alpha channel of notification and themed icons.
const MONOCHROME_LOGO = `${drawMembers(['#FFFFFF'])}
  <mask id="coin"><circle r="57" fill="#FFFFFF"/>${drawRupeeSign('#000000')}</mask>
  <circle r="57" fill="#FFFFFF" mask="url(#coin)"/>`;

const BACKGROUND = `<linearGradient id="green" x2="1" y2="1">
    <stop stop-color="#0D5B4B"/><stop offset="1" stop-color="#083A31"/>
  </linearGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#green)"/>`;

// A launcher may crop an adaptive icon to the central 61% of its width.
const ICONS = [
  { name: 'icon', shapes: BACKGROUND + COLOR_LOGO, sizePixels: 1024, logoScale: 0.8 },
  { name: 'adaptive-icon', shapes: COLOR_LOGO, sizePixels: 1024, logoScale: 0.54 },
  { name: 'monochrome-icon', shapes: MONOCHROME_LOGO, sizePixels: 1024, logoScale: 0.54 },
  { name: 'notification-icon', shapes: MONOCHROME_LOGO, sizePixels: 96, logoScale: 0.92 },
  { name: 'splash-icon', shapes: COLOR_LOGO, sizePixels: 1024, logoScale: 0.96 },
];

for (const { name, shapes, sizePixels, logoScale } of ICONS) {
  const extent = LOGO_DIAMETER / logoScale;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
