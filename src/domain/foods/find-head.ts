import type { Aisle } from '@domain/ingredients/aisle';

import { findEntryByTerm, type Entry } from './dictionary';
import { findEntry } from './find-entry';
import { toTerm } from './normalize-name';
import { findConnector, findHeadWordAisle, findPartKind, type PartKind } from './vocabulary/head-words';

const MIN_PREFIX_LENGTH = 3;
/** Shorter food names end too many unrelated words: "ham" ends "Birmingham". */
const MIN_FOOD_SUFFIX_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 24;

/** The part of an unknown name that tells its aisle. It has an `entry` if it is a food of the dictionary. */
export interface Head {
  aisle: Aisle;
  entry?: Entry;
}

function toHead(entry: Entry | undefined): Head | undefined {
  return entry && { aisle: entry.food.aisle, entry };
}

function findHeadWord(word: string): Head | undefined {
  const aisle = findHeadWordAisle(word);
  return aisle && { aisle };
}

/** Lists what may be the last part of the compound `word`, longest first. */
function listSuffixes(word: string): string[] {
  const maxLength = Math.min(word.length - MIN_PREFIX_LENGTH, MAX_SUFFIX_LENGTH);
  return Array.from({ length: maxLength }, (_, index) => word.slice(index - maxLength));
}

/** Splits a final word or compound part such as "leaves" or "-scheiben" off `words`. */
export function splitOffPart(words: string[]): { foodWords: string[]; kind: PartKind } | undefined {
  const lastWord = words.at(-1) ?? '';
  for (const suffix of [lastWord, ...listSuffixes(lastWord)]) {
    const kind = findPartKind(suffix);
    if (kind) return { foodWords: [...words.slice(0, -1), lastWord.slice(0, -suffix.length)].filter(Boolean), kind };
  }
  return undefined;
}

/** Finds the longest known phrase, word or compound part at the end of `words`. */
function findFinalHead(words: string[]): Head | undefined {
  const lastWord = words.at(-1) ?? '';
  let head: Head | undefined;
  for (let start = 0; start < words.length - 1; start++) head ??= toHead(findEntry(words.slice(start)));
  head ??= findHeadWord(lastWord) ?? toHead(findEntry([lastWord]));
  for (const suffix of listSuffixes(lastWord)) {
    head ??= findHeadWord(suffix);
    if (suffix.length >= MIN_FOOD_SUFFIX_LENGTH) head ??= toHead(findEntryByTerm(toTerm(suffix)));
  }
  return head;
}

/** Finds the last known part of `words` that comes before any connector. */
export function findHead(words: string[]): Head | undefined {
  const connectorIndex = words.findIndex((word, index) => index > 0 && findConnector(word));
  let head: Head | undefined;
  for (let end = connectorIndex === -1 ? words.length : connectorIndex; end > 0 && !head; end--) {
    const phrase = words.slice(0, end);
    const part = splitOffPart(phrase);
    head = (part && findFinalHead(part.foodWords)) ?? findFinalHead(phrase);
  }
  return head ?? (connectorIndex === -1 ? undefined : findHead(words.slice(connectorIndex + 1)));
}
