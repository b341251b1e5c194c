import { memoize } from '@domain/foods/memoize';

export interface Token {
  kind: 'number' | 'word' | 'symbol' | 'bracketed';
  /** The text as written. A `bracketed` token spans its brackets and everything between them. */
  text: string;
  /** The form in which phrase tables look the token up. */
  key: string;
  hasLeadingSpace: boolean;
}

export type Tokens = readonly Token[];

/** An optional inflection after a word: "Ei(er)", "egg(s)", "Zehe/n". */
const INFLECTION_MARKER = /\(-?(e?[nrs]|e|se|nen)\)|\/-?(e?[nrs]|e)(?![a-zäöüß])/gi;

/** "2", "1.000,5", "1 / 2", ".5", "½" */
const NUMBER = String.raw`\d+(?:(?:[.,'’]| ?[/⁄] ?)\d+)*|\B\.\d+|[¼-¾⅐-⅞]`;
/** Letters of any script. `\p{L}` would take milliseconds to compile. */
const LETTERS = '[A-Za-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff\ufb00-\ufb06]+';
/** A word with its hyphens, its inflection marker and its abbreviation dot. */
const WORD = String.raw`${LETTERS}(?:\.?[-'’]${LETTERS})*(?:\(-?[enrsENRS]{1,3}\)|/-?[enrsENRS]{1,2}(?![^ ,]))?\.?`;
const TOKEN_PATTERN = new RegExp(String.raw`(${NUMBER})|(${WORD})|\S`, 'gu');

const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** Makes "Päckchen" equal to "PAECKCHEN", "Msp." to "Msp" and "Zehe/n" to "Zehe". */
export const toLookupKey = memoize((word) =>
  word
    .toLowerCase()
    .replace(INFLECTION_MARKER, '')
    .replace(/[äöüß.]/g, (character) => TRANSLITERATIONS[character] ?? ''),
);

/** Turns "Ei(er)" into "Eier" or "Ei", and "Lorbeerblatt/-blätter" into one of its two forms. */
export function resolveInflectionMarkers(text: string, isPlural: boolean): string {
  return text
    .replace(INFLECTION_MARKER, isPlural ? '$1$2' : '')
    .replace(/blatt\/-?blätter/, isPlural ? 'blätter' : 'blatt');
}

/** Returns the offset after the bracket that closes the one at `startOffset`, or the end of `text` if none does. */
function findBracketEnd(text: string, startOffset: number): number {
  let depth = 0;
  for (let offset = startOffset; offset < text.length; offset++) {
    const character = text[offset];
    if (character === '(' || character === '[') depth++;
    else if (character === ')' || character === ']') depth--;
    if (depth === 0) return offset + 1;
  }
  return text.length;
}

/** Splits `text`, whose whitespace must be collapsed. `joinTokens` restores it exactly. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const { 0: matchedText, 1: number, 2: word } = match;
    const hasLeadingSpace = text[match.index - 1] === ' ';
    if (word) {
      tokens.push({ kind: 'word', text: word, key: toLookupKey(word), hasLeadingSpace });
    } else if (matchedText === '(' || matchedText === '[') {
      const endOffset = findBracketEnd(text, match.index);
      tokens.push({ kind: 'bracketed', text: text.slice(match.index, endOffset), key: '(', hasLeadingSpace });
      TOKEN_PATTERN.lastIndex = endOffset;
    } else {
      const key = '‐‑‒–—−'.includes(matchedText) ? '-' : matchedText;
      tokens.push({ kind: number ? 'number' : 'symbol', text: matchedText, key, hasLeadingSpace });
    }
  }
  return tokens;
}

export function joinTokens(tokens: Tokens, startIndex = 0, endIndex = tokens.length): string {
  return tokens
    .slice(startIndex, endIndex)
    .map(({ text, hasLeadingSpace }, index) => (hasLeadingSpace && index > 0 ? ` ${text}` : text))
    .join('');
}

/** Returns the text inside a `bracketed` token. Recipe plugins often double the brackets. */
export function getBracketContent({ text }: Token): string {
  const removeBrackets = (bracketed: string) => bracketed.replace(/^[([]|[)\]]$/g, '').trim();
  const content = removeBrackets(text);
  return content.startsWith('(') && findBracketEnd(content, 0) === content.length ? removeBrackets(content) : content;
}

/** Returns the text of the consecutive words from `startIndex`. */
export function readWords(tokens: Tokens, startIndex: number): string {
  let endIndex = startIndex;
  while (tokens[endIndex]?.kind === 'word') endIndex++;
  return joinTokens(tokens, startIndex, endIndex);
}
