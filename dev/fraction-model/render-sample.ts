import sharp from 'sharp';

import {
  createImage,
  createPipeline,
  getPixel,
  interpolateLinear,
  toGrayImage,
  WHITE,
  type GrayImage,
} from '@functions/scan/imaging/gray-image';
import { extractStrip } from '@functions/scan/imaging/line-strip';
import { refineRegion } from '@functions/scan/imaging/refine-region';
import type { TextRegion } from '@functions/scan/imaging/text-region';

import type { Random } from './random';

/** docs/scan.md lists the Debian packages of these families. */
// prettier-ignore
export const FONT_FAMILIES = [
  'Baskervald ADF Std', 'Cabin', 'Caladea', 'Cantarell', 'Cardo', 'Carlito', 'Charis SIL', 'CMU Sans Serif', 'CMU Serif',
  'DejaVu Sans', 'DejaVu Serif', 'EB Garamond', 'Gillius ADF', 'Lato', 'Liberation Mono', 'Liberation Sans',
  'Liberation Serif', 'Linux Biolinum O', 'Linux Libertine O', 'Old Standard TT', 'Open Sans', 'Quicksand', 'Roboto',
  'Roboto Condensed', 'Roboto Slab', 'TeX Gyre Adventor', 'TeX Gyre Bonum', 'TeX Gyre Heros', 'TeX Gyre Pagella',
  'TeX Gyre Schola', 'TeX Gyre Termes', 'Vollkorn',
];

/** Text is typeset at this font size, in pixels, and then reduced. */
const TYPESET_SIZE = 48;
const PANGO_UNITS_PER_EM = 1024 * TYPESET_SIZE;

/** Glyphs that are read as the same character. */
const GLYPH_VARIANTS = new Map([
  ['•', '••••••··●■□○▪◆☐'],
  ["'", "'’’"],
  ['"', '"“”„'],
  ['–', '–––—'],
]);

/** Many books compose a fraction from a raised numerator, a slash and a small denominator. */
function composeFraction(fraction: string, random: Random): string {
  const [numerator, denominator] = fraction.normalize('NFKD').split('⁄');
  const size = Math.round(PANGO_UNITS_PER_EM * random.drawNumber(0.55, 0.72));
  const rise = Math.round(PANGO_UNITS_PER_EM * random.drawNumber(0.22, 0.34));
  const slash = random.drawItem('⁄/');
  return `<span size="${size}" rise="${rise}">${numerator}</span>${slash}<span size="${size}">${denominator}</span>`;
}

function toGlyphMarkup(character: string, random: Random): string {
  if (character === '&') return '&amp;';
  if (/\p{No}/u.test(character) && random.drawBoolean(0.25)) return composeFraction(character, random);
  return random.drawItem(GLYPH_VARIANTS.get(character) ?? character);
}

/** Returns the ink coverage of `text`, cropped to the ink: white glyphs on black. */
function typesetText(text: string, random: Random): Promise<GrayImage> {
  const maxLetterSpacing = /^\P{Ll}{10,}$/u.test(text) ? 0.22 : 0.03;
  const attributes = [
    `font_family="${random.drawItem(FONT_FAMILIES)}"`,
    `size="${PANGO_UNITS_PER_EM}"`,
    `weight="${random.drawItem([300, 400, 400, 400, 500, 700, 700])}"`,
    `style="${random.drawBoolean(0.15) ? 'italic' : 'normal'}"`,
    `font_features="${random.drawBoolean(0.25) ? 'onum' : 'lnum'}, ${random.drawItem(['pnum', 'tnum'])}"`,
    `letter_spacing="${random.drawBoolean(0.5) ? Math.round(PANGO_UNITS_PER_EM * random.drawNumber(-0.02, maxLetterSpacing)) : 0}"`,
  ];
  // Justified text and table rows have wide spaces.
  const space = random.drawBoolean(0.15) ? ' '.repeat(random.drawInteger(2, 4)) : ' ';
  const words = text.split(' ').map((word) => [...word].map((character) => toGlyphMarkup(character, random)).join(''));
  return toGrayImage(sharp({ text: { text: `<span ${attributes.join(' ')}>${words.join(space)}</span>`, dpi: 72 } }));
}

/** Adds a margin of one em. It may hold copies of the line above and below, as neighbors in a paragraph. */
function addMargin(ink: GrayImage, random: Random): GrayImage {
  const linePitch = Math.max(Math.round(TYPESET_SIZE * random.drawItem([1.1, 1.2, 1.35, 4, 4])), ink.height);
  return createImage(ink.width + 2 * TYPESET_SIZE, ink.height + 2 * TYPESET_SIZE, (x, y) => {
    const [inkX, inkY] = [x - TYPESET_SIZE, (y - TYPESET_SIZE + linePitch) % linePitch];
    return inkX >= 0 && inkX < ink.width && inkY < ink.height ? getPixel(ink, inkX, inkY) : 0;
  });
}

/** Reduces `ink` to `fontSize` and adds the faults of a photo: blur, uneven light, noise and JPEG artifacts. */
async function simulatePhoto(ink: GrayImage, fontSize: number, random: Random): Promise<GrayImage> {
  const width = Math.round(((ink.width * fontSize) / TYPESET_SIZE) * random.drawNumber(0.78, 1.15));
  const height = Math.round((ink.height * fontSize) / TYPESET_SIZE);
  const sigma = Math.max(fontSize * random.drawNumber(0, 0.055), 0.3);
  const coverage = await toGrayImage(
    createPipeline(ink).resize(width, height, { fit: 'fill' }).blur({ sigma, precision: 'float', minAmplitude: 0.02 }),
  );

  const [lightLevel, darkLevel] = [random.drawNumber(150, 255), random.drawNumber(0, 90)];
  const [paperLevel, inkLevel] = random.drawBoolean(0.1) ? [darkLevel, lightLevel] : [lightLevel, darkLevel];
  const inkGamma = random.drawNumber(0.7, 1.4);
  const shadowFactor = random.drawBoolean(0.3) ? random.drawNumber(0.4, 1) : 1;
  const noise = random.drawNumber(0, 8);
  const photo = createImage(width, height, (x, y) => {
    const level = interpolateLinear(paperLevel, inkLevel, (getPixel(coverage, x, y) / WHITE) ** inkGamma);
    return level * interpolateLinear(shadowFactor, 1, x / width) + random.drawNumber(-noise, noise);
  });
  const quality = random.drawInteger(55, 95);
  return toGrayImage(sharp(await createPipeline(photo).jpeg({ quality }).toBuffer()));
}

/** Locates the line of `photo` as inexactly as detection does. */
function simulateDetection(photo: GrayImage, fontSize: number, random: Random): TextRegion {
  const region = refineRegion(photo, {
    angle: 0,
    left: fontSize * random.drawNumber(0, 0.7),
    right: photo.width - fontSize * random.drawNumber(0.2, 0.7),
    centerLine: [0, photo.width / 2, photo.width].map((x) => ({
      x,
      y: photo.height / 2 + fontSize * random.drawNumber(-0.07, 0.07),
    })),
    height: fontSize * random.drawNumber(0.8, 1.1),
  });
  return { ...region, height: region.height * random.drawNumber(0.92, 1.12) };
}

/** Renders `text` in a random font as the strip that the recognizer would cut out of a photo. */
export async function renderSampleStrip(text: string, stretch: number, random: Random): Promise<GrayImage> {
  const fontSize = random.drawBoolean(0.65) ? random.drawNumber(13, 22) : random.drawNumber(22, 42);
  const photo = await simulatePhoto(addMargin(await typesetText(text, random), random), fontSize, random);
  return extractStrip(photo, simulateDetection(photo, fontSize, random), stretch);
}
