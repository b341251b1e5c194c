import sharp from 'sharp';

import { ILLUSTRATIONS_BY_SLUG } from './illustrations/dishes';

/** Renders the illustration of the sample recipe `slug` as a JPEG of 1200 × 900 pixels. */
export async function renderSamplePhoto(slug: string): Promise<Buffer> {
  const drawIllustration = ILLUSTRATIONS_BY_SLUG.get(slug);
  if (!drawIllustration) throw new Error(`No illustration for slug "${slug}"`);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-600 -450 1200 900">${drawIllustration().join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer();
}
