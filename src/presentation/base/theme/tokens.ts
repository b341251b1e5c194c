export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const minHeight = { touchTarget: 48, button: 52, listRow: 64 } as const;
export const contentWidth = { form: 480, list: 720, detail: 980, grid: 1200 } as const;

/** From this window width on, sheets are centred dialogs and wide screens use two columns. */
export const WIDE_LAYOUT_WIDTH = 900;

export const fontFamily = {
  heading: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamily.heading, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fontFamily.heading, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamily.heading, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: fontFamily.regular, fontSize: 18, lineHeight: 24 },
  largeStrong: { fontFamily: fontFamily.strong, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fontFamily.strong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.strong, fontSize: 13, lineHeight: 18 },
} as const;
