import { PALETTES } from '../palettes';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  const backgrounds = [
    palette.background,
    palette.surface,
    palette.surfaceMuted,
    palette.primaryTint,
    palette.accentTint,
  ];

  it.each(['text', 'muted', 'primary', 'accent'] as const)(
    'gives %s text a contrast of 4.5 on every background',
    (tone) => {
      expect(
        Math.min(...backgrounds.map((background) => getContrast(palette[tone], background))),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['primary', 'accent'] as const)('gives text on %s a contrast of 4.5', (tone) => {
    expect(getContrast(palette.onPrimary, palette[tone])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives the outline of a control a contrast of 3', () => {
    expect(getContrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
