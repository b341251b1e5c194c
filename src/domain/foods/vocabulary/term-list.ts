import { foldSpelling, toTerm } from '../normalize-name';

const GERMAN_ENDINGS = ['', 'e', 'em', 'en', 'er', 'es'];

/** Returns the terms of a comma-separated `list`, in which "frisch*" stands for every inflection of the adjective. */
function parseTermList(list: string): string[] {
  return toTerm(foldSpelling(list).replace(/[ '-]/g, ''))
    .split(',')
    .flatMap((term) => (term.endsWith('*') ? GERMAN_ENDINGS.map((ending) => term.slice(0, -1) + ending) : term));
}

type TermLists<T> = readonly (readonly [T, string])[];

function buildIndex<T>(lists: TermLists<T>): Map<string, T> {
  const index = new Map<string, T>();
  for (const [value, list] of lists) parseTermList(list).forEach((term) => index.set(term, value));
  return index;
}

/** Returns a function that finds the value of the list that holds a term. Its index is built on the first call. */
export function createTermLookup<T>(lists: TermLists<T>): (word: string) => T | undefined {
  let index: Map<string, T> | undefined;
  return (word) => {
    index ??= buildIndex(lists);
    return index.get(toTerm(word));
  };
}
