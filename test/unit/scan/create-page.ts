import { buildScanDraft } from '@functions/scan/extraction/build-scan-draft';
import type { RecognizedLine } from '@functions/scan/page-recognizer';

const CHARACTER_WIDTH = 9;
const ROW_PITCH = 26;
const BODY_HEIGHT = 18;
const TITLE_HEIGHT = 32;
const LOW_CONFIDENCE = 0.6;

/**
 * Converts a text grid to the lines that a recognizer would return for it. Two or more spaces separate lines, a line
 * that starts with "#" is set large, and a word that ends in "~" has a low confidence. `shear` leans the page.
 */
export function createPage(grid: string, shear = 0): RecognizedLine[] {
  const lines = grid.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index: lineOffset }) => {
      const centerY = rowIndex * ROW_PITCH;
      const words = [...text.matchAll(/[^ #]+/g)].map(({ 0: word, index }) => {
        const left = (lineOffset + index) * CHARACTER_WIDTH + shear * centerY;
        const confidence = word.endsWith('~') ? LOW_CONFIDENCE : 1;
        return { text: word.replace(/~$/, ''), left, right: left + word.length * CHARACTER_WIDTH, confidence };
      });
      return { words, centerY, height: text.startsWith('#') ? TITLE_HEIGHT : BODY_HEIGHT };
    }),
  );
  return lines.reverse();
}

export function scanGrids(...grids: string[]) {
  return buildScanDraft(grids.map((grid) => createPage(grid)));
}

export function scanIngredientTexts(grid: string): string[] {
  return scanGrids(grid).ingredients.map(({ text }) => text);
}
