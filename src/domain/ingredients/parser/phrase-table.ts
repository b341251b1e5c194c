import { groupBy } from '@core/collections';

import { toLookupKey, type Tokens } from './tokens';

const ADJECTIVE_ENDINGS = ['', 'e', 'em', 'en', 'er', 'es'];

export interface PhraseMatch<T> {
  value: T;
  endIndex: number;
}

export interface PhraseTable<T> {
  /** Returns the longest phrase that starts at `startIndex`. */
  matchPhrase(tokens: Tokens, startIndex: number): PhraseMatch<T> | null;
  /** Returns the index after the phrase at `startIndex`, or `startIndex` if there is none. */
  skipPhrase(tokens: Tokens, startIndex: number): number;
}

function expandPhrases(phraseList: string): string[] {
  const phrases = toLookupKey(phraseList).match(/[^|\s]+(?: [^|\s]+)*/g) ?? [];
  return phrases.flatMap((phrase) =>
    phrase.indexOf('*') > 0 ? ADJECTIVE_ENDINGS.map((ending) => phrase.replace('*', ending)) : phrase,
  );
}

/** Groups the phrases by their first token, longest first. */
function buildIndex<T>(rows: readonly (readonly [T, string])[]) {
  const entries = rows.flatMap(([value, phraseList]) =>
    expandPhrases(phraseList).map((phrase) => ({ keys: phrase.split(' '), value })),
  );
  const index = groupBy(entries, ({ keys }) => keys[0]);
  index.forEach((group) => group.sort((first, second) => second.keys.length - first.keys.length));
  return index;
}

/**
 * Each row pairs a value with its phrases, separated by "|" or line breaks. Spaces separate the tokens of a phrase, and
 * "*" after a word stands for any German adjective ending. The first row with a phrase wins. The index is built on
 * first use, so that importing a table costs nothing.
 */
export function createPhraseTable<T>(rows: readonly (readonly [T, string])[]): PhraseTable<T> {
  let entriesByFirstKey: ReturnType<typeof buildIndex<T>> | undefined;

  function matchPhrase(tokens: Tokens, startIndex: number): PhraseMatch<T> | null {
    entriesByFirstKey ??= buildIndex(rows);
    const entry = entriesByFirstKey
      .get(tokens[startIndex]?.key)
      ?.find(({ keys }) => keys.every((key, offset) => tokens[startIndex + offset]?.key === key));
    return entry ? { value: entry.value, endIndex: startIndex + entry.keys.length } : null;
  }

  return { matchPhrase, skipPhrase: (tokens, startIndex) => matchPhrase(tokens, startIndex)?.endIndex ?? startIndex };
}

export function createPhraseSet(...phraseLists: string[]): PhraseTable<true> {
  return createPhraseTable([[true, phraseLists.join('|')]]);
}
