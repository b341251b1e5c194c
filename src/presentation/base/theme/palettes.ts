const light = {
  background: '#FAF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EADC',
  text: '#1F2A22',
  muted: '#5A655C',
  primary: '#2E6B45',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1EDDF',
  accent: '#B4421E',
  accentTint: '#FBE9E0',
  divider: '#E8E1D2',
  outline: '#838C82',
  shadow: 'rgba(31, 42, 34, 0.08)',
  backdrop: 'rgba(18, 23, 19, 0.5)',
};

export type Palette = typeof light;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#121713',
  surface: '#1F2721',
  surfaceMuted: '#2B352D',
  text: '#ECEFE8',
  muted: '#A9B4AA',
  primary: '#8FD0A4',
  onPrimary: '#10281A',
  primaryTint: '#253B2C',
  accent: '#F29A76',
  accentTint: '#3D271E',
  divider: '#303B32',
  outline: '#76837A',
  shadow: 'rgba(0, 0, 0, 0.3)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
