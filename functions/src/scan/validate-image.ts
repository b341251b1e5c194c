import { FailureError } from '@core/failure';

/** The app sends at most 1600 × 1600 pixels. This limit bounds the memory that decoding any other upload takes. */
const MAX_SCAN_PIXELS = 25_000_000;

const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);

/** Throws unless the header of `image` is that of a JPEG, PNG or WebP within `MAX_SCAN_PIXELS`. Decodes no pixels. */
export async function validateImage(image: Uint8Array): Promise<void> {
  const { format, width, height } = await readMetadata(image);
  if (!ACCEPTED_FORMATS.has(format)) throw new FailureError('image_invalid', `Unsupported image format ${format}`);
  if (width * height > MAX_SCAN_PIXELS) {
    throw new FailureError('image_too_large', `${width} × ${height} pixels exceed ${MAX_SCAN_PIXELS}`);
  }
}

async function readMetadata(image: Uint8Array) {
  const { default: sharp } = await import('sharp');
  try {
    return await sharp(image, { limitInputPixels: false }).metadata();
  } catch (error) {
    throw new FailureError('image_invalid', `Unreadable image header: ${String(error)}`);
  }
}
