import { findEntryByTerm, type Entry } from './dictionary';
import { inflectAdjective, isAdjective, splitWords, toTerm } from './normalize-name';

const PLURAL_ENDINGS = ['s', 'n', 'e', 'es', 'en'];
const ADJECTIVE_ENDINGS = ['e', 'er', 'es'];
const MIN_SINGULAR_LENGTH = 3;
const MAX_POSTPOSED_WORD_COUNT = 2;

function findSingular(term: string): Entry | undefined {
  for (const ending of PLURAL_ENDINGS) {
    if (!term.endsWith(ending) || term.length - ending.length < MIN_SINGULAR_LENGTH) continue;
    const entry = findEntryByTerm(term.slice(0, -ending.length));
    if (entry) return entry;
  }
  return undefined;
}

function findSingularOrPlural(words: string[]): Entry | undefined {
  const term = toTerm(...words);
  const entry = findEntryByTerm(term) ?? findSingular(term);
  // Some rows have only a plural: "red lentils". One word alone is not pluralized, because "sweet" is not "sweets".
  return entry ?? (words.length > 1 ? findEntryByTerm(`${term}s`) : undefined);
}

/** Tries `words` as written and with each ending of their German adjectives: "roten Zwiebel". */
function findInflected(words: string[]): Entry | undefined {
  let entry = findSingularOrPlural(words);
  if (entry || words.length < 2 || !words.some(isAdjective)) return entry;
  for (const ending of ADJECTIVE_ENDINGS) {
    entry ??= findSingularOrPlural(words.map((word) => inflectAdjective(word, ending)));
  }
  return entry;
}

/** Reads "Zwiebel rot" as "rote Zwiebel". A last word that is a food does not move: "pudding rice" is no pudding. */
function findReordered(words: string[]): Entry | undefined {
  if (words.length < 2 || findSingularOrPlural(words.slice(-1))) return undefined;
  let entry: Entry | undefined;
  for (let wordCount = 1; wordCount <= MAX_POSTPOSED_WORD_COUNT && wordCount < words.length; wordCount++) {
    entry ??= findInflected([...words.slice(-wordCount), ...words.slice(0, -wordCount)]);
  }
  return entry;
}

/** Ignores a first word that a synonym already contains: "green scallions", as scallions are "green onions". */
function findWithRedundantWord([firstWord = '', ...otherWords]: string[]): Entry | undefined {
  const entry = findSingularOrPlural(otherWords);
  return entry && splitWords(entry.food.columns[entry.locale]).includes(firstWord) ? entry : undefined;
}

/** Finds the food that all of `words` name. */
export function findEntry(words: string[]): Entry | undefined {
  return findInflected(words) ?? findReordered(words) ?? findWithRedundantWord(words);
}
