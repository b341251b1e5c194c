import { memoize } from './memoize';
import { splitWords } from './normalize-name';
import { findForm } from './vocabulary/forms';
import { isNeutralWord } from './vocabulary/neutral-words';

/** Returns whether `word` describes a food without naming it. */
export const isModifier = memoize((word) => isNeutralWord(word) || findForm(word) !== undefined);

/** Like `splitWords`, but a modifier of several words, such as "aus der Dose", is one element. */
export const splitPhrases = memoize((text): string[] => {
  const words = splitWords(text);
  const phrases: string[] = [];
  for (let start = 0; start < words.length;) {
    const joinWords = (count: number) => words.slice(start, start + count).join('');
    const wordCount = [3, 2].find((count) => start + count <= words.length && isModifier(joinWords(count))) ?? 1;
    phrases.push(joinWords(wordCount));
    start += wordCount;
  }
  return phrases;
});
