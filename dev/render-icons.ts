/** `npx tsx dev/render-icons.ts` renders the images in assets/ from the basket mark. */
import path from 'node:path';

import sharp from 'sharp';

import { PALETTES } from '@presentation/base/theme/palettes';
import { drawBasketMark } from '@presentation/base/widgets/brand/basket-mark';

const { light, dark } = PALETTES;
const ON_BASIL = { basket: light.background, tomato: dark.accent };
const TRANSPARENT = '#0000';

// Android crops an adaptive icon and a splash image to a circle, so their marks are smaller.
const IMAGES = [
  { name: 'icon', size: 1024, markSize: 720, colors: ON_BASIL, background: light.primary },
  { name: 'adaptive-icon', size: 1024, markSize: 560, colors: ON_BASIL, background: TRANSPARENT },
  { name: 'favicon', size: 96, markSize: 84, colors: ON_BASIL, background: light.primary },
  {
    name: 'splash-light',
    size: 512,
    markSize: 480,
    colors: { basket: light.primary, tomato: light.accent },
    background: TRANSPARENT,
  },
  {
    name: 'splash-dark',
    size: 512,
    markSize: 480,
    colors: { basket: dark.primary, tomato: dark.accent },
    background: TRANSPARENT,
  },
];

async function renderImage({ name, size, markSize, colors, background }: (typeof IMAGES)[number]): Promise<void> {
  const mark = await sharp(Buffer.from(drawBasketMark(colors)))
    .resize(markSize)
    .png()
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(path.join(__dirname, '../assets', `${name}.png`));
}

void Promise.all(IMAGES.map(renderImage));
