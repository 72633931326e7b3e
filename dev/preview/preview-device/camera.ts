import type { Camera, LocalFile, PhotoSubject } from '@chit/mobile/src/device';

import { readSimulation } from './simulation';

const PORTRAIT_SHAPES = `
  <rect width="300" height="400" fill="#CFDDE3"/>
  <ellipse cx="150" cy="168" rx="82" ry="98" fill="#231A17"/>
  <rect x="124" y="230" width="52" height="80" rx="22" fill="#A06C47"/>
  <path d="M14 400c4-74 50-108 108-118q28 34 56 0c58 10 104 44 108 118z" fill="#8E2F45"/>
  <path d="M182 283l34 9-86 108H84z" fill="#E0AE4A"/>
  <ellipse cx="150" cy="180" rx="62" ry="78" fill="#B98059"/>
  <path d="M84 176c-2-62 30-84 66-84s68 22 66 84c-16-24-46-36-66-60-20 24-50 36-66 60z" fill="#231A17"/>
  <g fill="#231A17"><circle cx="126" cy="182" r="6"/><circle cx="174" cy="182" r="6"/></g>
  <circle cx="150" cy="160" r="4" fill="#8E2F45"/>
  <path d="M130 220q20 16 40 0" fill="none" stroke="#6B3326" stroke-width="5" stroke-linecap="round"/>`;

const SPECIMEN_IMAGES: Record<PhotoSubject, string> = {
  selfie: `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 300 400">${PORTRAIT_SHAPES}</svg>`,
  document: `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640" font-family="sans-serif">
    <rect width="960" height="640" fill="#7A6450"/>
    <g transform="rotate(-1.5 480 320)">
      <rect x="70" y="62" width="820" height="516" rx="30" fill="#FBFAF5"/>
      <path d="M70 170V92a30 30 0 0 1 30-30h760a30 30 0 0 1 30 30v78z" fill="#1F4FA3"/>
      <text x="110" y="131" font-size="40" font-weight="bold" fill="#FFFFFF">SPECIMEN IDENTITY CARD</text>
      <g transform="translate(110 205) scale(0.65)">${PORTRAIT_SHAPES}</g>
      <g font-size="24" fill="#56645F">
        <text x="345" y="232">Name</text><text x="345" y="326">Date of birth</text><text x="345" y="420">Address</text>
      </g>
      <g font-size="34" font-weight="bold" fill="#13211D">
        <text x="345" y="272">Sample Subscriber</text><text x="345" y="366">14/08/1971</text>
        <text x="345" y="460">12 Market Road, Chennai</text>
        <text x="480" y="542" font-size="46" letter-spacing="6" text-anchor="middle">XXXX XXXX 0000</text>
      </g>
    </g>
  </svg>`,
};

/** The result is a data URL, so a stored draft keeps its photo across a page reload. */
async function drawSpecimenPhoto(subject: PhotoSubject): Promise<LocalFile> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(SPECIMEN_IMAGES[subject])}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const uri = canvas.toDataURL('image/jpeg', 0.8);
  const { size } = await (await fetch(uri)).blob();
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: size };
}

export const camera: Camera = {
  async capturePhoto(subject) {
    const simulatedStatus = readSimulation().camera;
    if (simulatedStatus) return { status: simulatedStatus };
    return { status: 'captured', file: await drawSpecimenPhoto(subject) };
  },
  recoverPendingPhoto: () => Promise.resolve(null),
};
