import { groupBy } from '@core/collections';

import { toLookupKey, type Tokens } from './tokens';

const ADJECTIVE_ENDINGS = ['', 'e', 'em', 'en', 'er', 'es'];
const PHRASE = /[^|\s]+(?: [^|\s]+)*/g;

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

interface Phrase<T> {
  keys: string[];
  value: T;
}

function listInflections(phrase: string): string[] {
  return phrase.indexOf('*') > 0 ? ADJECTIVE_ENDINGS.map((ending) => phrase.replace('*', ending)) : [phrase];
}

/** Groups the phrases by their first token, longest first. */
function buildIndex<T>(rows: readonly (readonly [T, string])[]) {
  const phrases: Phrase<T>[] = [];
  for (const [value, phraseList] of rows) {
    for (const phrase of toLookupKey(phraseList).match(PHRASE) ?? []) {
      listInflections(phrase).forEach((text) => phrases.push({ keys: text.split(' '), value }));
    }
  }
  const index = groupBy(phrases, ({ keys }) => keys[0]);
  index.forEach((group) => group.sort((first, second) => second.keys.length - first.keys.length));
  return index;
}

function matchFirstPhrase<T>(phrases: Phrase<T>[], tokens: Tokens, startIndex: number): PhraseMatch<T> | null {
  const phrase = phrases.find(({ keys }) => keys.every((key, offset) => tokens[startIndex + offset]?.key === key));
  return phrase ? { value: phrase.value, endIndex: startIndex + phrase.keys.length } : null;
}

/**
 * Each row pairs a value with its phrases, separated by "|" or line breaks. Spaces separate the tokens of a phrase, and
 * "*" after a word stands for any German adjective ending. The first row with a phrase wins. The index is built on
 * first use, so that importing a table costs nothing.
 */
export function createPhraseTable<T>(rows: readonly (readonly [T, string])[]): PhraseTable<T> {
  let phrasesByFirstKey: ReturnType<typeof buildIndex<T>> | undefined;

  function matchPhrase(tokens: Tokens, startIndex: number): PhraseMatch<T> | null {
    phrasesByFirstKey ??= buildIndex(rows);
    const phrases = phrasesByFirstKey.get(tokens[startIndex]?.key);
    return phrases ? matchFirstPhrase(phrases, tokens, startIndex) : null;
  }

  return { matchPhrase, skipPhrase: (tokens, startIndex) => matchPhrase(tokens, startIndex)?.endIndex ?? startIndex };
}

export function createPhraseSet(...phraseLists: string[]): PhraseTable<true> {
  return createPhraseTable([[true, phraseLists.join('|')]]);
}
