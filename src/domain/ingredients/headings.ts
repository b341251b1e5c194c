import { cleanText } from '@core/text';
import type { DraftIngredient } from '@domain/recipes/recipe-draft';

export function readHeading(line: string): string | null {
  const text = cleanText(line);
  return /^(?:für (?:den|die|das)|for the) |.:$/i.test(text) ? text.replace(/:$/, '') : null;
}

export function groupIngredientLines(lines: string[]): DraftIngredient[] {
  const ingredients: DraftIngredient[] = [];
  let group: string | null = null;
  for (const text of lines.map(cleanText).filter(Boolean)) {
    const heading = readHeading(text);
    if (heading === null) ingredients.push({ text, group });
    else group = heading;
  }
  return ingredients;
}
