import { groupIngredientLines, readHeading } from '@domain/ingredients/headings';
import { removeListMarker } from '@domain/ingredients/parser/list-marker';
import type { DraftIngredient } from '@domain/recipes/recipe-draft';

import { checkIngredient } from './check-ingredient';
import { joinWrappedItems } from './join-wrapped-items';
import { namesFood, startsWithQuantity } from './wording';
import { splitCommaList, startsWithNumber } from '../../drafts/ingredient-lines';
import { classifySectionLabel } from '../../drafts/section-labels';
import { joinWords, splitIntoRuns, unwrapLines, type TextLine } from '../layout/text-line';
import type { RecognizedWord } from '../page-recognizer';

type Item = RecognizedWord[];

/** A list is set as a paragraph if it has at least this many separators inside its lines, in all and per line. */
const MIN_SEPARATOR_COUNT = 2;
const MIN_SEPARATORS_PER_LINE = 0.4;

const SEPARATOR_WORD = /^[•|*]+$/;
const INNER_SYMBOL_SEPARATOR = /\S [•|*] \S/g;
const INNER_COMMA_SEPARATOR = /[,;] \p{N}(?![^()]*\))/gu;

function isRunInList(lines: TextLine[], separator: RegExp): boolean {
  const separatorCount = lines.flatMap(({ text }) => text.match(separator) ?? []).length;
  // In an ordinary list the line break is the separator, and a comma belongs to a note: "4 limes, 2 halved".
  const lineBreakCount = lines.filter(
    ({ text }, index) => startsWithQuantity(text) && /[\p{L})]$/u.test(lines[index - 1]?.text ?? ''),
  ).length;
  return separatorCount >= Math.max(MIN_SEPARATOR_COUNT, lineBreakCount + 1, MIN_SEPARATORS_PER_LINE * lines.length);
}

function isLabel(text: string): boolean {
  return /^\p{Lu}/u.test(text) && (classifySectionLabel(text) !== null || readHeading(text.replace(/:$/, '')) !== null);
}

/** "Zutaten für 4" names the whole list, but "Zutaten für den Teig" names a group. */
function isListTitle(text: string): boolean {
  return classifySectionLabel(text) !== null && !/(?:für|for) \D/i.test(text);
}

/** Splits "Für den Teig: 200 g Mehl" after its label. */
function splitOffLabel(item: Item): Item[] {
  const label = item.slice(0, item.findIndex(({ text }) => text.endsWith(':')) + 1);
  return isLabel(joinWords(label)) ? [label, item.slice(label.length)] : [item];
}

function splitAtSymbols(words: Item): Item[] {
  // A stroke between a word and a number is a misread "|".
  const isMisreadBar = (word: RecognizedWord, previous: RecognizedWord) =>
    /^[lI]$/.test(word.text) &&
    !/\p{N}$/u.test(previous.text) &&
    startsWithNumber(words[words.indexOf(word) + 1]?.text ?? '');
  return splitIntoRuns(words, (word, previous) => SEPARATOR_WORD.test(word.text) || isMisreadBar(word, previous)).map(
    (item, index) => (index > 0 ? item.slice(1) : item),
  );
}

function splitAtCommas(words: Item): Item[] {
  const remainingWords = [...words];
  return splitCommaList(joinWords(words)).map((text) => remainingWords.splice(0, text.split(' ').length));
}

/** Splits "Salz | Pfeffer". A stray stroke inside one item leaves it whole. */
function splitPairedFoods(item: Item): Item[] {
  const parts = splitAtSymbols(item);
  return parts.every((part) => namesFood(joinWords(part))) ? parts : [item];
}

function splitRunInList(lines: TextLine[], splitParagraph: (words: Item) => Item[]): Item[] {
  const startsParagraph = (line: TextLine, previous: TextLine) =>
    isLabel(line.text.replace(/:.*/, '')) || (isLabel(previous.text) && !/: ./.test(previous.text));
  return splitIntoRuns(lines, startsParagraph).map(unwrapLines).flatMap(splitOffLabel).flatMap(splitParagraph);
}

function splitIntoItems(lines: TextLine[]): Item[] {
  if (isRunInList(lines, INNER_SYMBOL_SEPARATOR)) return splitRunInList(lines, splitAtSymbols);
  if (isRunInList(lines, INNER_COMMA_SEPARATOR)) return splitRunInList(lines, splitAtCommas);
  return joinWrappedItems(lines).map(unwrapLines).flatMap(splitOffLabel).flatMap(splitPairedFoods);
}

/** Reads the ingredients of `lists` with their group headings. */
export function readIngredients(lists: TextLine[][]): DraftIngredient[] {
  const items = lists
    .flatMap(splitIntoItems)
    .map((words) => checkIngredient(words.filter(({ text }, index) => index > 0 || !SEPARATOR_WORD.test(text))))
    .filter(({ text }) => /\p{L}{2}/u.test(text) && !isListTitle(text));
  const doubtfulTexts = new Set(items.filter(({ isDoubtful }) => isDoubtful).map(({ text }) => removeListMarker(text)));
  return groupIngredientLines(items.map(({ text }) => text)).map((ingredient) => ({
    ...ingredient,
    is_doubtful: doubtfulTexts.has(ingredient.text),
  }));
}
