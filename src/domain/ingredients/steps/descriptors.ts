import { startsFoodName } from '../parser/known-foods';
import type { LineState } from '../parser/line-state';
import { joinTokens, type Token, type Tokens } from '../parser/tokens';
import { DESCRIPTORS, UNINFLECTED_ADVERBS, type DescriptorKind } from '../vocabulary/description-words';

interface Descriptor {
  kind: DescriptorKind;
  startIndex: number;
  endIndex: number;
}

/** Returns whether a German participle stands as a noun: "Gehacktes vom Rind", but not "Gehacktes Basilikum". */
function isNominalized(tokens: Tokens, index: number): boolean {
  return /^Ge.*es$/.test(tokens[index]?.text ?? '') && !/^[A-ZÄÖÜ]/.test(tokens[index + 1]?.text ?? '');
}

/** Reads the consecutive descriptors from `startIndex`: "peeled and finely chopped fresh". */
export function readDescriptors(tokens: Tokens, startIndex: number): Descriptor[] {
  const descriptors: Descriptor[] = [];
  let index = startIndex;
  let match = DESCRIPTORS.matchPhrase(tokens, index);
  while (match && !isNominalized(tokens, index)) {
    const nextMatch = DESCRIPTORS.matchPhrase(tokens, match.endIndex);
    const isAdverb = nextMatch?.value === 'preparation' && UNINFLECTED_ADVERBS.matchPhrase(tokens, index) !== null;
    descriptors.push({ kind: isAdverb ? 'adverb' : match.value, startIndex: index, endIndex: match.endIndex });
    index = match.endIndex;
    match = nextMatch;
  }
  return descriptors;
}

export function skipDescriptors(tokens: Tokens, startIndex: number): number {
  return readDescriptors(tokens, startIndex).at(-1)?.endIndex ?? startIndex;
}

/** Returns the descriptors that belong in the note. */
function selectNoteDescriptors(tokens: Tokens, descriptors: Descriptor[]): Set<Descriptor | undefined> {
  const selected = new Set<Descriptor | undefined>();
  let nextDescriptor: Descriptor | undefined;
  for (const descriptor of [...descriptors].reverse()) {
    const { kind, endIndex } = descriptor;
    const isNote = (kind === 'size' || kind === 'preparation') && !startsFoodName(tokens, endIndex - 1);
    if (isNote || (kind === 'adverb' && selected.has(nextDescriptor))) selected.add(descriptor);
    nextDescriptor = descriptor;
  }
  // A conjunction stays only between two words that stay: "fresh or thawed, frozen" keeps its "or".
  const lastPropertyIndex = descriptors.map(({ kind }) => kind).lastIndexOf('property');
  descriptors.forEach((descriptor, index) => {
    const losesLeftWord = selected.has(descriptors[index - 1]);
    const losesRightWord = selected.has(descriptors[index + 1]) && index > lastPropertyIndex;
    if (descriptor.kind === 'conjunction' && (losesLeftWord || losesRightWord)) selected.add(descriptor);
  });
  return selected;
}

/** Moves size and preparation words before the name to the note: "finely chopped fresh parsley". */
export function extractLeadingDescriptors(line: LineState): LineState {
  const { tokens } = line;
  const descriptors = readDescriptors(tokens, 0);
  const nounIndex = descriptors.at(-1)?.endIndex;
  if (nounIndex === undefined || nounIndex === tokens.length) return line;

  const noteDescriptors = selectNoteDescriptors(tokens, descriptors);
  const nameTokens: Token[] = [];
  const noteTokens: Token[] = [];
  for (const descriptor of descriptors) {
    const target = noteDescriptors.has(descriptor) ? noteTokens : nameTokens;
    target.push(...tokens.slice(descriptor.startIndex, descriptor.endIndex));
  }
  return {
    ...line,
    tokens: [...nameTokens, ...tokens.slice(nounIndex)],
    notes: [...line.notes, joinTokens(noteTokens)],
  };
}
