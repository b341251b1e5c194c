import { matchFood } from './match-food';
import { isModifier } from './modifiers';
import { isAdjective, splitWords } from './normalize-name';
import { findBrandKind } from './vocabulary/brands';

const MAX_BRAND_WORD_COUNT = 3;

const TRADEMARK = /[®™]$/;
/** Shorter runs of capitals are abbreviations: "GF", "UHT". */
const CAPITALS = /^[A-ZÄÖÜÉ&'’ ]{4,}$/;

/** Returns whether `word` tells what to buy, as in "Vegan", "Frozen", "Gluten-Free", "DINKEL" and "Beyond". */
function describesProduct(word: string): boolean {
  if (word === 'free' || isAdjective(word) || isModifier(word)) return true;
  return matchFood(word).food !== undefined || findBrandKind(word) === 'substitute';
}

/** English recipes use capitals for emphasis ("DECAF coffee"), so capitals mark a brand only before a German name. */
function isMarkedAsBrand(prefix: string, foodName: string): boolean {
  if (TRADEMARK.test(prefix)) return true;
  return CAPITALS.test(prefix) && /[a-z]/.test(foodName) && matchFood(foodName).headEntry?.locale === 'de';
}

function isMaker(prefix: string, foodName: string): boolean {
  const words = splitWords(prefix);
  const kind = findBrandKind(words.join(''));
  if (kind) return kind === 'maker';
  return isMarkedAsBrand(prefix, foodName) && !words.some(describesProduct);
}

/** Removes a maker's name before a known food: "Gold Medal™ flour". Returns any other `name` unchanged. */
export function removeBrand(name: string): string {
  if (!/^[A-ZÄÖÜ]/.test(name) || matchFood(name).food) return name;
  const words = name.split(' ');
  for (let wordCount = 1; wordCount <= MAX_BRAND_WORD_COUNT && wordCount < words.length; wordCount++) {
    const foodName = words.slice(wordCount).join(' ');
    if (isMaker(words.slice(0, wordCount).join(' '), foodName) && matchFood(foodName).food) return foodName;
  }
  return name;
}
