import { findEntryByTerm, type Entry } from './dictionary';
import { inflectAdjective, isAdjective, toTerm } from './normalize-name';

const PLURAL_ENDINGS = ['s', 'n', 'e', 'es', 'en'];
const ADJECTIVE_ENDINGS = ['e', 'er', 'es'];
const MIN_SINGULAR_LENGTH = 3;

function findSingularOrPlural(words: string[]): Entry | undefined {
  const term = toTerm(...words);
  let entry = findEntryByTerm(term);
  for (const ending of PLURAL_ENDINGS) {
    const singularLength = term.length - ending.length;
    if (singularLength >= MIN_SINGULAR_LENGTH && term.endsWith(ending)) {
      entry ??= findEntryByTerm(term.slice(0, singularLength));
    }
  }
  return entry;
}

/** Finds the food that all of `words` name: as written, as a plural, or with "Zwiebel rot" read as "rote Zwiebel". */
export function findEntry(words: string[]): Entry | undefined {
  let entry = findSingularOrPlural(words);
  if (entry || words.length < 2 || !words.some(isAdjective)) return entry;

  const lastWord = words.at(-1) ?? '';
  const orderedWords = isAdjective(lastWord) ? [lastWord, ...words.slice(0, -1)] : words;
  for (const ending of ADJECTIVE_ENDINGS) {
    entry ??= findSingularOrPlural(orderedWords.map((word) => inflectAdjective(word, ending)));
  }
  return entry;
}
