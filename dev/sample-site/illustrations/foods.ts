import {
  drawBlob,
  drawCircle,
  drawEllipse,
  drawRectangle,
  drawRing,
  fillPath,
  repeatOnCircle,
  strokePath,
  transformShape,
} from './shapes';
import { SHADOW_COLOR } from './tableware';

function drawCitrusSlice(peelColor: string, fleshColor: string): string {
  const segment = fillPath('M0 0L42 -16Q49 0 42 16Z', fleshColor);
  return drawCircle(64, peelColor) + drawCircle(57, '#fffbe3') + repeatOnCircle(segment, 8, 6);
}

export const LEMON_SLICE = drawCitrusSlice('#f2c230', '#f9de66');
export const LIME_SLICE = drawCitrusSlice('#5c9a3a', '#b9d870');

export const LEAF = fillPath('M-42 0Q-8 -42 46 0Q-8 42 -42 0Z', '#3d8045') + strokePath('M-36 0H28', '#7db56f', 3);
export const HERB_FLAKE = drawRectangle(16, 8, 3, '#3d8045');
export const PEPPER_FLAKE = drawCircle(3, '#4b3426');
export const RICE_GRAIN = drawEllipse(13, 5.5, '#fffdf6');
export const FETA_CUBE = drawRectangle(24, 20, 5, '#fff8e8');
export const CHICKPEA = drawCircle(18, '#b9651a', 2, 3) + drawCircle(17, '#f5cb7e') + drawCircle(5, '#fde6b3', -5, -5);
export const PUMPKIN_SEED = fillPath('M-18 0Q-12 -18 22 0Q-12 18 -18 0Z', '#55672f');
export const BACON_CUBE = drawRectangle(34, 20, 5, '#b5482f') + drawRectangle(34, 5, 0, '#eeb199');
export const ONION_RING = drawRing(36, '#93406f', 7) + drawRing(30, '#e9c6da', 5);
export const BLUEBERRY =
  drawCircle(23, '#39407e') + drawCircle(16, '#4f5aa3', -3, -3) + drawCircle(5, '#262a57', -4, -5);
export const CINNAMON_STICK = drawRectangle(30, 230, 8, '#8f5029') + strokePath('M3 -108V108', '#6b381b', 5);
export const APPLE_SLICE =
  fillPath('M0 -64Q74 0 0 64Q14 0 0 -64Z', '#bd4630') + fillPath('M0 -64Q58 0 0 64Q-22 0 0 -64Z', '#fbe6ab');

export const FRIED_EGG =
  drawBlob(84, '#fffaf0', 0.06) + drawCircle(36, '#f6a91c', 4, 2) + drawCircle(9, '#fdd679', -8, -10);

export const ZUCCHINI_SLICE =
  drawCircle(46, '#3b7238') +
  drawCircle(40, '#d3e09a') +
  drawCircle(27, '#e9edbb') +
  repeatOnCircle(drawEllipse(6, 3, '#b8c474'), 6, 16);

export const TOMATO_HALF =
  drawCircle(36, '#d5341f') + drawCircle(28, '#ee6240') + repeatOnCircle(drawEllipse(7, 4, '#fbc66b'), 6, 16);

export const APPLE =
  drawCircle(82, SHADOW_COLOR, 8, 12) +
  drawBlob(82, '#cf4631', 0.015) +
  drawCircle(22, '#e9a545') +
  transformShape(LEAF, 44, -22, -25) +
  strokePath('M0 0L-12 -26', '#5d3a1e', 8);
