import sharp from 'sharp';
import { expect, test } from 'vitest';

import { sanitizeUpload } from './sanitize-upload.ts';

const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

const createImage = ({ width = 40, height = 20, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 4, background } });

test.each(['jpeg', 'png', 'webp'])('re-encodes a %s image as JPEG', async (format) => {
  const bytes = await createImage().toFormat(format).toBuffer();

  const upload = await sanitizeUpload(bytes, ['image']);

  expect(upload.contentType).toBe('image/jpeg');
  expect(await sharp(upload.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
});

test('rotates an image by its EXIF orientation', async () => {
  const bytes = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const upload = await sanitizeUpload(bytes, ['image']);

  expect(await sharp(upload.bytes).metadata()).toMatchObject({ width: 20, height: 40 });
});

test('removes EXIF metadata', async () => {
  const bytes = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();

  const upload = await sanitizeUpload(bytes, ['image']);

  expect(await sharp(bytes).metadata()).toHaveProperty('exif');
  expect(await sharp(upload.bytes).metadata()).not.toHaveProperty('exif');
});

test('renders transparent pixels as white', async () => {
  const bytes = await createImage({ background: 'transparent' }).png().toBuffer();

  const upload = await sanitizeUpload(bytes, ['image']);

  expect(new Set(await sharp(upload.bytes).raw().toBuffer())).toEqual(new Set([255]));
});

test('scales the longer edge down to 2,400 pixels', async () => {
  const bytes = await createImage({ width: 4800, height: 100 }).jpeg().toBuffer();

  const upload = await sanitizeUpload(bytes, ['image']);

  expect(await sharp(upload.bytes).metadata()).toMatchObject({ width: 2400, height: 50 });
});

test('refuses an image whose header declares too many pixels', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf('ffc0', 0, 'hex');
  bytes.writeUInt16BE(10_000, frameHeaderOffset + 5); // Height
  bytes.writeUInt16BE(10_000, frameHeaderOffset + 7); // Width

  expect(await sanitizeUpload(bytes, ['image'])).toEqual({ refusal: 'IMAGE_TOO_LARGE' });
});

test.each(['jpeg', 'png', 'webp'])('refuses a truncated %s image', async (format) => {
  const bytes = await createImage({ width: 800, height: 800 }).toFormat(format).toBuffer();

  const upload = await sanitizeUpload(bytes.subarray(0, bytes.length / 2), ['image']);

  expect(upload).toEqual({ refusal: 'FILE_UNREADABLE' });
});

test.each([
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'],
  ['GIF', 'GIF89a'],
  ['HTML that contains a PDF signature', '<html>%PDF-1.7</html>'],
  ['an empty file', ''],
])('refuses %s', async (_description, content) => {
  const upload = await sanitizeUpload(Buffer.from(content), ['image', 'pdf']);

  expect(upload).toEqual({ refusal: 'FILE_TYPE_UNSUPPORTED' });
});

test('returns a PDF unchanged', async () => {
  const upload = await sanitizeUpload(PDF_BYTES, ['image', 'pdf']);

  expect(upload).toEqual({ contentType: 'application/pdf', bytes: PDF_BYTES });
});

test('refuses a supported type that the caller does not accept', async () => {
  expect(await sanitizeUpload(PDF_BYTES, ['image'])).toEqual({ refusal: 'FILE_TYPE_UNSUPPORTED' });
});
