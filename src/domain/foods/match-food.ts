import { foldText } from '@core/text';
import type { Aisle } from '@domain/ingredients/aisle';

import type { Entry, Food } from './dictionary';
import { findEntry } from './find-entry';
import { findHead, type Head } from './find-head';
import { memoize } from './memoize';
import { isModifier, splitPhrases } from './modifiers';
import { inflectAdjective, splitWords, stripPlural, toTerm } from './normalize-name';
import { findFoodInForm, findForm, getAisleOfForm, getStatedForm, type Form } from './vocabulary/forms';
import { findPreservingWord } from './vocabulary/head-words';
import { isNeutralInAisle } from './vocabulary/neutral-words';

/** No dictionary key starts with this character. */
const UNKNOWN_KEY_PREFIX = '~';
/** Bounds the searches that are quadratic in the number of words. */
const MAX_WORD_COUNT = 12;

/** Folding turns "-öl" into "-ol", which also ends "Alkohol", so it is split off while the umlaut is still there. */
const OIL_SUFFIX = /(?:ö|o\u0308|oe)l\b/gi;

export interface FoodMatch {
  key: string;
  aisle: Aisle | null;
  /** The dictionary's row for the whole name. */
  food?: Food;
  /** The dictionary's entry for the main words of the name: "okra" in "frozen okra". */
  headEntry?: Entry;
  /** The form that the name states in a word of its own. */
  statedForm?: Form;
}

/** Lists `words` with ever more modifiers removed from its ends, and last with all of them removed. */
function listReductions(words: string[]): string[][] {
  const unmodifiedWords = words.filter((word) => !isModifier(word));
  if (unmodifiedWords.length === words.length) return [words];
  // "Stärke" and "Gehacktes" look like modifiers, so the last word is the main word if no other is.
  const mainWords = unmodifiedWords.length > 0 ? unmodifiedWords : words.slice(-1);

  const isMainWord = words.map((word) => mainWords.includes(word));
  const reductions: string[][] = [];
  for (let start = 0; start <= isMainWord.indexOf(true); start++) {
    for (let end = words.length; end > isMainWord.lastIndexOf(true); end--) reductions.push(words.slice(start, end));
  }
  reductions.sort((first, second) => second.length - first.length);
  return [...reductions.filter(({ length }) => length > mainWords.length), mainWords];
}

/** Finds the food that `words` name apart from their form and their neutral words. */
function findBaseEntry(words: string[]): { entry: Entry; form?: Form } | undefined {
  if (words.length > MAX_WORD_COUNT) return undefined;
  for (const keptWords of listReductions(words)) {
    const entry = findEntry(keptWords);
    const removedWords = words.filter((word) => !keptWords.includes(word));
    if (entry && removedWords.every((word) => findForm(word) ?? isNeutralInAisle(word, entry.food.aisle))) {
      return { entry, form: getStatedForm(removedWords) };
    }
  }
  return undefined;
}

function matchKnownFood(words: string[]): FoodMatch | undefined {
  const base = findBaseEntry(words);
  if (!base) return undefined;
  const { entry, form } = base;
  const food = form ? findFoodInForm(entry.food, form) : entry.food;
  if (food) return { key: food.key, aisle: food.aisle, food, headEntry: entry };
  const aisle = guessAisle({ aisle: entry.food.aisle }, form);
  return { key: buildUnknownKey(entry.food.key, form), aisle, headEntry: entry };
}

function matchUnknownFood(name: string, words: string[], form: Form | undefined): FoodMatch {
  const isMainWord = (word: string) => !findForm(word) && !isNeutralInAisle(word, null);
  const mainWords = words.some(isMainWord) ? words.filter(isMainWord) : words;
  const stem = stripPlural(toTerm(...mainWords.map((word) => inflectAdjective(word, ''))));
  const head = findHead(splitWords(name.replace(OIL_SUFFIX, ' oil')).slice(0, MAX_WORD_COUNT));
  const key = buildUnknownKey(stem || foldText(name), form === 'fresh' ? undefined : form);
  const aisle = guessAisle(head, form);
  const isPreserved = aisle === 'produce' && words.some(findPreservingWord);
  return { key, aisle: isPreserved ? 'dry_goods' : aisle, headEntry: head?.entry };
}

function buildUnknownKey(stem: string, form: Form | undefined): string {
  return UNKNOWN_KEY_PREFIX + (form ? `${form} ${stem}` : stem);
}

function guessAisle(head: Head | undefined, form: Form | undefined): Aisle | null {
  const aisle = head?.aisle ?? null;
  if (!form) return aisle;
  return (head?.entry && findFoodInForm(head.entry.food, form)?.aisle) ?? getAisleOfForm(aisle, form);
}

/** Reads `name` against the dictionary. Memoized, because every change to a list identifies each of its rows again. */
export const matchFood = memoize((name): FoodMatch => {
  const words = splitPhrases(name);
  const statedForm = getStatedForm(words);
  const match = matchKnownFood(words) ?? matchUnknownFood(name, words, statedForm);
  return { statedForm, ...match };
});

/** Finds the food that `nameParts` denote together, without the cost of guessing the aisle of an unknown name. */
export function findKnownFood(nameParts: string[]): Food | undefined {
  return matchKnownFood(nameParts.flatMap(splitPhrases))?.food;
}
