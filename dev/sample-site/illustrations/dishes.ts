/** Each function returns the layers of one dish seen from above, bottom layer first. */
import * as foods from './foods';
import {
  drawBlob,
  drawCircle,
  drawEllipse,
  drawRectangle,
  drawRing,
  repeatOnCircle,
  scatterShape,
  strokePath,
  transformShape,
} from './shapes';
import { drawPlate, drawTable, FORK, SHADOW_COLOR, SPOON } from './tableware';

function drawShakshuka(): string[] {
  const handle = drawRectangle(330, 76, 38, '#33302e') + drawCircle(15, '#8fb8b0', 125);
  return [
    drawTable('#8fb8b0', '#c9502e', -14),
    transformShape(handle, 420, -215, -27),
    drawPlate('#33302e', '#a92f19'),
    drawBlob(300, '#d1452a', 0.015),
    scatterShape(drawBlob(20, '#b8361d', 0.1), 46, 285),
    scatterShape(strokePath('M-20 0Q0 -14 20 0', '#ef7b3c', 11), 34, 280),
    repeatOnCircle(foods.FRIED_EGG, 4, 168, 28),
    repeatOnCircle(scatterShape(foods.FETA_CUBE, 4, 44), 4, 232, 73),
    scatterShape(foods.HERB_FLAKE, 44, 290),
    scatterShape(foods.PEPPER_FLAKE, 60, 250),
    repeatOnCircle(foods.LEAF, 3, 36, 10),
    transformShape(scatterShape(foods.LEAF, 3, 75), 475, 290),
  ];
}

function drawChickpeaCurry(): string[] {
  const rice = drawBlob(172, '#efe5cf', 0.03) + scatterShape(foods.RICE_GRAIN, 230, 172);
  return [
    drawTable('#c9695a', '#27555f', 12),
    drawPlate('#27555f', '#1d434c'),
    drawCircle(304, '#dd8a24'),
    scatterShape(foods.LEAF, 17, 262),
    scatterShape(foods.CHICKPEA, 84, 282),
    scatterShape(drawRing(11, '#c7301c', 7), 11, 270),
    transformShape(rice, -112, -62),
    transformShape(scatterShape(foods.HERB_FLAKE, 12, 80), -112, -62),
    transformShape(foods.LIME_SLICE, -150, 160),
    transformShape(foods.LIME_SLICE, -470, 330, 20, 1.1),
    transformShape(SPOON, 480, 20, 6),
  ];
}

function drawBlueberryPancakes(): string[] {
  const pancake =
    drawCircle(216, SHADOW_COLOR, 6, 10) + drawBlob(215, '#f3d08a', 0.008) + drawBlob(190, '#dfa04a', 0.015);
  return [
    drawTable('#a9bbdf', '#4f5aa3', -10),
    drawPlate('#ffffff', '#f1eee8'),
    transformShape(pancake, 52, 58),
    transformShape(pancake, 6, 8, 40),
    transformShape(pancake, -40, -44),
    transformShape(drawBlob(118, '#b5651d', 0.11), -34, -36),
    transformShape(drawRectangle(78, 70, 12, '#fdeba6'), -44, -50, 16),
    transformShape(scatterShape(foods.BLUEBERRY, 9, 84), 96, 70),
    transformShape(scatterShape(foods.BLUEBERRY, 5, 56), -180, 190),
    transformShape(scatterShape(foods.BLUEBERRY, 3, 42), 190, -180),
    transformShape(repeatOnCircle(foods.LEAF, 2, 40), 96, -12, 25, 0.8),
    transformShape(scatterShape(foods.BLUEBERRY, 4, 75), -480, -320),
    transformShape(FORK, 480, 10, 5),
  ];
}

function drawTomatoSpaghetti(): string[] {
  const strandPath = 'M-24 -115Q74 0 -48 115';
  const strand = strokePath(strandPath, '#d9a441', 17) + strokePath(strandPath, '#f7d67e', 11);
  return [
    drawTable('#5f8f6b', '#d5341f', 15),
    drawPlate('#fffdf8', '#f0ebe0'),
    drawRing(350, '#35589a', 6),
    drawCircle(255, '#e3b354'),
    ...[245, 215, 185, 150].map((radius) => repeatOnCircle(strand, 17, radius, radius)),
    drawBlob(142, '#c93a20', 0.07),
    scatterShape(drawBlob(14, '#e2592f', 0.1), 20, 120),
    repeatOnCircle(foods.TOMATO_HALF, 5, 190, 12),
    scatterShape(drawRectangle(18, 6, 2, '#fff6d9'), 36, 125),
    repeatOnCircle(foods.LEAF, 3, 40, 40),
    transformShape(scatterShape(foods.TOMATO_HALF, 3, 70), -470, 330),
    transformShape(FORK, 480, 10, -4),
  ];
}

function drawZucchiniRisotto(): string[] {
  return [
    drawTable('#efcf72', '#3b7238', -16),
    drawPlate('#6f9c8b', '#5d8a79'),
    drawBlob(272, '#ecdcae', 0.02),
    scatterShape(foods.RICE_GRAIN, 380, 262),
    scatterShape(foods.ZUCCHINI_SLICE, 9, 222),
    scatterShape(foods.HERB_FLAKE, 26, 240),
    scatterShape(strokePath('M-12 0Q0 -10 12 0', '#f0be22', 5), 20, 225),
    scatterShape(foods.PEPPER_FLAKE, 40, 220),
    transformShape(foods.LEMON_SLICE, 200, 185),
    transformShape(foods.LEMON_SLICE, -470, -315, 10, 1.2),
    transformShape(FORK, 480, 10, 4),
  ];
}

function drawPumpkinSoup(): string[] {
  const creamSpiral =
    'M0 0A28 28 0 0 1 56 0A62 62 0 0 1 -68 0A98 98 0 0 1 128 0A136 136 0 0 1 -144 0A172 172 0 0 1 20 -172';
  return [
    drawTable('#46626f', '#e8862a', 11),
    drawPlate('#f8f1e2', '#e6dac2'),
    drawCircle(300, '#e07a1f'),
    drawCircle(284, '#f0932f', 6, 8),
    strokePath(creamSpiral, '#fff1d6', 17),
    transformShape(scatterShape(foods.PUMPKIN_SEED, 17, 120, 66), 105, 150, -35),
    scatterShape(foods.PEPPER_FLAKE, 36, 240),
    transformShape(repeatOnCircle(foods.LEAF, 3, 38), -140, -120, 0, 0.8),
    transformShape(scatterShape(foods.PUMPKIN_SEED, 7, 66), -460, -240),
    transformShape(SPOON, 480, 20, -5),
  ];
}

function drawFlammkuchen(): string[] {
  const board = [
    transformShape(drawRectangle(980, 660, 60, SHADOW_COLOR), 14, 20),
    drawRectangle(980, 660, 60, '#a8703f'),
    drawRectangle(880, 570, 250, '#e5b56b'),
    scatterShape(drawEllipse(20, 11, '#9a5a26'), 150, 424, 272),
    drawRectangle(810, 500, 225, '#fcf2da'),
    scatterShape(drawBlob(26, '#f5dca0', 0.1), 24, 360, 210),
    scatterShape(foods.ONION_RING, 23, 355, 205),
    scatterShape(foods.BACON_CUBE, 42, 370, 220),
    scatterShape(foods.HERB_FLAKE, 67, 380, 230),
  ];
  return [drawTable('#b9c4a0', '#93406f', -18), transformShape(board.join(''), 10, 0, -7)];
}

function drawAppleCake(): string[] {
  const appleSlice = transformShape(foods.APPLE_SLICE, 0, 0, 62);
  return [
    drawTable('#e9b7a8', '#bd4630', 13),
    drawPlate('#fffdf8', '#f0ebe0'),
    repeatOnCircle(drawCircle(32, '#c98236'), 36, 292),
    drawCircle(296, '#c98236'),
    drawCircle(280, '#e6ac55'),
    repeatOnCircle(appleSlice, 26, 208),
    repeatOnCircle(appleSlice, 12, 86, 8),
    scatterShape(drawCircle(2.5, '#8f5029'), 150, 270),
    transformShape(foods.APPLE, 480, -270),
    transformShape(foods.CINNAMON_STICK, 470, 250, 24),
    transformShape(foods.CINNAMON_STICK, 505, 275, 42),
  ];
}

export const ILLUSTRATIONS_BY_SLUG = new Map([
  ['shakshuka', drawShakshuka],
  ['chickpea-curry', drawChickpeaCurry],
  ['blueberry-pancakes', drawBlueberryPancakes],
  ['tomato-spaghetti', drawTomatoSpaghetti],
  ['zucchini-risotto', drawZucchiniRisotto],
  ['kuerbissuppe', drawPumpkinSoup],
  ['flammkuchen', drawFlammkuchen],
  ['apfelkuchen', drawAppleCake],
]);
