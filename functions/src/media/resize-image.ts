const MAX_INPUT_PIXELS = 50_000_000;
const JPEG_QUALITY = 80;

/** Returns `bytes` as an upright JPEG without metadata that fits `maxEdgePx`, or null when they are no usable image. */
export async function resizeImage(bytes: Uint8Array, maxEdgePx: number): Promise<Buffer | null> {
  // Loaded on demand, so that functions which handle no images start without the native module.
  const { default: sharp } = await import('sharp');
  // No image is processed twice, so libvips's operation cache would only hold memory.
  sharp.cache(false);
  try {
    return await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .timeout({ seconds: 10 })
      .toBuffer();
  } catch {
    return null;
  }
}
