import { drawCircle, drawEllipse, drawRectangle, fillPath, strokePath, transformShape } from './shapes';

export const SHADOW_COLOR = '#2b1a0c26';
const CUTLERY_COLOR = '#4a4540';

export const SPOON =
  strokePath('M0 -130V230', CUTLERY_COLOR, 22) + transformShape(drawEllipse(46, 66, CUTLERY_COLOR), 0, -170);

export const FORK =
  strokePath('M0 -110V230', CUTLERY_COLOR, 22) +
  fillPath('M-36 -160H36V-140Q36 -95 0 -90Q-36 -95 -36 -140Z', CUTLERY_COLOR) +
  strokePath('M-30 -150V-235M-10 -150V-240M10 -150V-240M30 -150V-235', CUTLERY_COLOR, 12);

/** Draws the background: a table with a striped napkin. */
export function drawTable(tableColor: string, stripeColor: string, napkinAngle: number): string {
  const stripes = strokePath('M-200 -325V325M-172 -325V325M172 -325V325M200 -325V325', stripeColor, 9);
  const napkin = drawRectangle(500, 660, 10, '#fbf6ea') + stripes;
  return drawRectangle(1200, 900, 0, tableColor) + transformShape(napkin, -290, napkinAngle * -12, napkinAngle);
}

export function drawPlate(rimColor: string, wellColor: string): string {
  return drawCircle(388, SHADOW_COLOR, 8, 12) + drawCircle(370, rimColor) + drawCircle(318, wellColor);
}
