export type UploadType = 'image' | 'pdf';

type SanitizedUpload =
  | { contentType: 'image/jpeg' | 'application/pdf'; bytes: Buffer }
  | { refusal: 'FILE_TYPE_UNSUPPORTED' | 'FILE_UNREADABLE' | 'IMAGE_TOO_LARGE' };

/** Admits the output of a 50-megapixel camera and bounds the decoder's memory. */
const MAXIMUM_INPUT_PIXEL_COUNT = 52_000_000;
/** About 200 dpi for an A4 page, at which small print is legible. */
const MAXIMUM_OUTPUT_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 85;

const SIGNATURE_LENGTH_BYTES = 12;
/** Matched against the leading bytes in hexadecimal. Other formats never reach a decoder. */
const SIGNATURES: Record<UploadType, RegExp[]> = {
  image: [
    /^ffd8ff/, // JPEG
    /^89504e470d0a1a0a/, // PNG
    /^52494646.{8}57454250/, // "RIFF", the length, "WEBP"
  ],
  pdf: [/^255044462d/], // "%PDF-"
};

/**
 * Identifies an upload by its content. An image is re-encoded as an upright JPEG without metadata;
 * a PDF is returned unchanged.
 */
export async function sanitizeUpload(
  bytes: Buffer,
  acceptedTypes: readonly UploadType[],
): Promise<SanitizedUpload> {
  const leadingBytesHex = bytes.toString('hex', 0, SIGNATURE_LENGTH_BYTES);
  const uploadType = acceptedTypes.find((type) =>
    SIGNATURES[type].some((signature) => signature.test(leadingBytesHex)),
  );
  if (uploadType === undefined) return { refusal: 'FILE_TYPE_UNSUPPORTED' };
  if (uploadType === 'pdf') return { contentType: 'application/pdf', bytes };
  return reencodeImage(bytes);
}

async function reencodeImage(bytes: Buffer): Promise<SanitizedUpload> {
  // Imported on first use, so that a process that handles no image does not load libvips.
  const { default: sharp } = await import('sharp');
  try {
    // metadata() reads only the header, so the pixel limit applies before any decoding.
    const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await image.metadata();
    if (width * height > MAXIMUM_INPUT_PIXEL_COUNT) return { refusal: 'IMAGE_TOO_LARGE' };

    const jpegBytes = await image
      .autoOrient()
      .resize(MAXIMUM_OUTPUT_EDGE_PIXELS, MAXIMUM_OUTPUT_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      // JPEG has no alpha channel, and the default black background would hide a signature.
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    return { contentType: 'image/jpeg', bytes: jpegBytes };
  } catch {
    return { refusal: 'FILE_UNREADABLE' };
  }
}
