/** What the wording of a text says about its role in a recipe. */
import { foldText } from '@core/text';
import { identifyFood } from '@domain/foods/identify-food';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { removeListMarker } from '@domain/ingredients/parser/list-marker';
import { listPurchases } from '@domain/ingredients/purchases';

import { startsWithNumber } from '../../drafts/ingredient-lines';
import { classifySectionLabel, type SectionKind } from '../../drafts/section-labels';

const toAlternatives = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;

const ENGLISH_VERBS = toAlternatives(`
  add adjust allow arrange assemble bake baste beat blanch blend blitz boil break bring broil brush check chill chop clean
  coat combine continue cook cool cover crack crumble crush cut deglaze dice dip discard dissolve divide drain dredge
  dress drizzle drop dust fill finish flip fold form fry garnish grate grease grill grind halve heat increase keep knead
  ladle lay layer leave let lift line lower make marinate mash melt mince mix pat peel pick place poach pour preheat
  prepare press pulse puree put reduce refrigerate remove repeat return rinse roast roll rub saute scatter scoop scrape
  sear season serve set shape shred sift simmer slice soak soften split spoon spread sprinkle squeeze steam stir strain
  stuff take taste tear tip toast top toss transfer trim turn use warm wash whip whisk wrap`);
const GERMAN_VERB_STEMS = toAlternatives(`
  back blanchier brat braun brausen deck druck dunst entfern entkern erhitz fett form fug full gar garnier geb giess
  grill hack halbier heb heiz hobel knet koch kochel kuhl lass leg losch marinier meng misch mix nehm press purier putz
  quirl raspel reib reich richt roll rost ruhr salz schal schicht schlag schmeck schmelz schmor schneid schwenk schwitz
  servier setz sieb spul stell streich streu teil traufel trenn tropf tupf viertel warm wasch wend wurfel wurz zieh`);

// The patterns that hold only lower-case ASCII words match folded text.
const ENGLISH_COMMAND = new RegExp(`(?:^\\W*|[,;:] )(?:(?:then|now|next|first|\\w+ly) )?${ENGLISH_VERBS}\\b(?![:-])`);
const GERMAN_COMMAND = new RegExp(
  `${GERMAN_VERB_STEMS}e?n(?:[,.;!]| und | oder | sie | \\(|$)|^\\w*${GERMAN_VERB_STEMS}e? (?:die|den|das|alles) |t man `,
);
/** Any other word that is followed by its object: "Wilt the spinach". */
const UNLISTED_COMMAND =
  /^(?!(?:in|on|at|for|to|as|if|of|by|all|and|but|with|from|when|while|once|after|over|since|during|like) )[a-z]+ (?:the|them|together|each) /;
/** "Schäle Möhren und Lauch", and the passive of older books: "Die Rouladen werden geklopft". */
const GERMAN_INSTRUCTION = new RegExp(
  `^(?:gib|nimm|lass|(?:ver|be|zer)?${GERMAN_VERB_STEMS}e) |\\b(?:wird|werden) .*(?:ge|ver|be|zer)\\w{3,}(?:t|en)[,.]`,
);
/** A German sentence that ends in an infinitive is a command, unless it has one of the `STATEMENT_WORDS`. */
const FINAL_INFINITIVE = /\p{Lu}\p{Ll}+ (?:\p{Ll}+ ){0,3}\p{Ll}{3,}(?:en|ern|eln)\.$/u;
/** The same holds for an English sentence that says how long. */
const STATED_DURATION = /\buntil\b|\bfor \d.{0,10} (?:sec|min|hour)/;
const STATEMENT_WORDS =
  /\b(?:ist|sind|war|waren|hat|haben|kann|konnen|muss|soll\w*|will|wurde\w*|lasst|sich|is|are|was|can|keeps|the|of)\b/;
const NARRATIVE_WORDS =
  /\b(?:i|my|me|we|our|recipe|ich|mein\w*|mir|wir|uns|unser\w*|rezept|schmeckt|schmecken|passt|passen)\b|^\W*(?:this|these|it's|diese[mnrs]?)\b/;

const SENTENCE_END = /(?<!\b(?:ca|bzw|evtl|ggf|geh|gestr|Pck|Msp|Bd|approx|[tT]sp|[tT]bsp|oz|lbs?|[zB]))[.!?]["')]?$/;
const SENTENCE_BOUNDARY = /(?<=(?:\p{Ll}{3}|\d|\)|Min|°[CF])[.!?]) (?=\p{Lu}\p{Ll}*\b)/u;
export const TIME_OR_HEAT_UNIT = toAlternatives(`
  min mins minutes? minuten secs? seconds sek sekunden? hours? hrs? stunden? std degrees grad`);
const DURATION_OR_TEMPERATURE = new RegExp(`^[\\p{N} –-]+(?:(?:to|bis) \\d+ )?(?:°|${TIME_OR_HEAT_UNIT}\\b)`, 'iu');

const LINKING_WORD =
  'and|or|of|for|to|with|into|in|plus|about|from|such|as|und|oder|mit|zum|zur|für|aus|von|vom|ohne|nach|à|&';
const OPEN_ENDING = new RegExp(`(?:\\p{L}-|(?:^| )(?:${LINKING_WORD}|a|the|their|its|der|dem|einer|ca\\.|je|x))$`, 'u');
const DEPENDENT_START = new RegExp(`^(?:\\(|(?:${LINKING_WORD}) (?!\\p{N}))`, 'u');

export const STEP_NUMBER = /^(?:\d{1,2}[.)](?: |$)|(?:step|schritt) ?\d{1,2}\b[.:]? ?)/i;

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

export function endsMidPhrase(text: string): boolean {
  return OPEN_ENDING.test(text);
}

export function startsMidPhrase(text: string): boolean {
  return DEPENDENT_START.test(text);
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}

export function hasCookingVerb(text: string): boolean {
  // A step number may precede the verb: "2 Add".
  const foldedText = foldText(text.replace(/^\d{1,2}[.)]? (?=\p{Lu})/u, ''));
  return ENGLISH_COMMAND.test(foldedText) || GERMAN_COMMAND.test(foldedText);
}

export function isNarrative(text: string): boolean {
  return NARRATIVE_WORDS.test(foldText(text));
}

function isInstruction(sentence: string): boolean {
  if (isNarrative(sentence)) return false;
  const foldedSentence = foldText(sentence);
  return (
    hasCookingVerb(sentence) ||
    UNLISTED_COMMAND.test(foldedSentence) ||
    GERMAN_INSTRUCTION.test(foldedSentence) ||
    ((FINAL_INFINITIVE.test(sentence) || STATED_DURATION.test(sentence)) && !STATEMENT_WORDS.test(foldedSentence))
  );
}

/** Returns the share, from 0 to 1, of the sentences of `text` that tell the cook what to do. */
export function getInstructionShare(text: string): number {
  const sentences = splitSentences(text);
  return sentences.filter(isInstruction).length / sentences.length;
}

/** Returns the section that `text` opens, by being its label or by starting with it: "Method: Heat the oil". */
export function readLeadingLabel(text: string): SectionKind | null {
  return classifySectionLabel(text.replace(/:.*/, ''));
}

export function startsWithDuration(text: string): boolean {
  return DURATION_OR_TEMPERATURE.test(removeListMarker(text));
}

/** Returns whether `text` starts with a number that can be the quantity of an ingredient. */
export function startsWithQuantity(text: string): boolean {
  const hasOtherNumber = STEP_NUMBER.test(text) || startsWithDuration(text);
  return startsWithNumber(removeListMarker(text)) && !hasOtherNumber && /\p{L}/u.test(text);
}

/** Returns whether `text`, read as an ingredient line, names something that has an aisle. */
export function namesFood(text: string): boolean {
  return listPurchases(parseIngredientLine(text)).some(({ name }) => identifyFood(name).aisle !== null);
}
