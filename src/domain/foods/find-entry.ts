import { findEntryByTerm, type Entry } from './dictionary';
import { inflectAdjective, toTerm } from './normalize-name';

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

function isAdjective(word: string): boolean {
  return inflectAdjective(word, 'e') !== inflectAdjective(word, '');
}

/** Finds the food that all of `words` name: as written, then as a plural, then with "roten Zwiebel" reinflected. */
export function findEntry(words: string[]): Entry | undefined {
  let entry = findSingularOrPlural(words);
  if (entry || words.length < 2) return entry;

  const adjectives = words.filter(isAdjective);
  const nouns = words.filter((word) => !adjectives.includes(word));
  if (adjectives.length === 0) return undefined;
  for (const ending of ADJECTIVE_ENDINGS) {
    entry ??= findSingularOrPlural([...adjectives.map((word) => inflectAdjective(word, ending)), ...nouns]);
  }
  return entry;
}
