import { isFactLine, statesNutrition } from './facts';
import { buildParagraphs, isFragment, NOTE_LABEL, type Paragraph } from './paragraphs';
import { splitAtStepNumbers, type Passage } from './step-numbers';
import {
  endsSentence,
  getInstructionShare,
  isNarrative,
  readLeadingLabel,
  splitSentences,
  STEP_NUMBER,
} from './wording';
import { classifySectionLabel, type SectionKind } from '../../drafts/section-labels';
import { isSameBlock, startsColumn, type TextLine } from '../layout/text-line';

/** The method starts with the first paragraph in which at least this share of the sentences are instructions. */
const MIN_INSTRUCTION_SHARE = 0.5;
const CONTINUATION_NOTICE = /^\W*(?:fortsetzung|weiter auf|bitte umblättern|(?:recipe )?continue[ds]\b)/i;

interface Method {
  steps: string[];
  notes: string[];
  nutritionText: string;
}

interface LabelledParagraph extends Paragraph {
  section: SectionKind | null;
}

function continuesSection(previous: TextLine | undefined, line: TextLine | undefined): boolean {
  if (!previous || !line) return false;
  return isSameBlock(previous, line) || (classifySectionLabel(previous.text) !== null && !startsColumn(previous, line));
}

/** The method's label holds for all that follows. Any other label holds only for the block of text below it. */
function assignSections(paragraphs: Paragraph[]): LabelledParagraph[] {
  let mainSection: 'steps' | null = null;
  let blockSection: SectionKind | null = null;

  return paragraphs.flatMap((paragraph, index) => {
    const { text, lines } = paragraph;
    if (readLeadingLabel(text) === 'steps') {
      [mainSection, blockSection] = ['steps', null];
      return { lines, text: text.replace(/^[^:]*:? ?/, ''), section: mainSection };
    }

    const label = classifySectionLabel(text);
    if (label || STEP_NUMBER.test(text) || !continuesSection(paragraphs[index - 1]?.lines.at(-1), lines[0])) {
      blockSection = label === 'ingredients' ? null : label;
    }
    if (label) return [];
    if (NOTE_LABEL.test(text) || /^(?:TIPP?|NOTE) \p{Lu}\p{Ll}/u.test(text)) return { ...paragraph, section: 'other' };
    if (statesNutrition(lines[0]?.text ?? '')) return { ...paragraph, section: 'nutrition' };
    return { ...paragraph, section: blockSection ?? mainSection };
  });
}

function isQuotation(text: string): boolean {
  return text.startsWith('"');
}

function findFirstStepIndex(passages: Passage[]): number {
  const numberOneIndex = passages.findIndex(({ stepNumber }) => stepNumber === 1);
  if (numberOneIndex >= 0) return numberOneIndex;
  return passages.findIndex(({ text, stepNumber }) => {
    const [firstSentence = ''] = splitSentences(text);
    return stepNumber !== null || (!isNarrative(firstSentence) && getInstructionShare(text) >= MIN_INSTRUCTION_SHARE);
  });
}

/** Drops the introduction before the steps, and the quotations and stories among them. */
function selectMethod(passages: Passage[]): Passage[] {
  const firstIndex = findFirstStepIndex(passages);
  if (firstIndex < 0) return [];

  const isPlainStatement = (text: string) => endsSentence(text) && !isNarrative(text) && !isQuotation(text);
  return passages
    .slice(firstIndex)
    .filter(({ text, stepNumber }) => stepNumber !== null || getInstructionShare(text) > 0 || isPlainStatement(text));
}

/** Returns one text per step. Text between two consecutive numbers belongs to the first of them. */
function joinSteps(method: Passage[]): string[] {
  const steps: Passage[] = [];
  method.forEach((passage, index) => {
    const step = steps.at(-1);
    const nextNumber = method.slice(index).find(({ stepNumber }) => stepNumber !== null)?.stepNumber;
    if (passage.stepNumber === null && step?.stepNumber && nextNumber === step.stepNumber + 1) {
      step.text += ` ${passage.text}`;
    } else steps.push({ ...passage });
  });
  return steps.map(({ text }) => text.trim()).filter((text) => text !== '');
}

/** Reads the steps, tips and nutrition from the `lines` that are neither title nor ingredient list. */
export function readMethod(lines: TextLine[]): Method {
  const paragraphs = assignSections(buildParagraphs(lines.filter(({ text }) => /[\p{L}.)]/u.test(text))));
  const sentences = paragraphs.filter(
    (paragraph) => !isFragment(paragraph) && !isFactLine(paragraph.text) && !CONTINUATION_NOTICE.test(paragraph.text),
  );
  const listTexts = (candidates: LabelledParagraph[], section: SectionKind | null) =>
    candidates.filter((paragraph) => paragraph.section === section).map(({ text }) => text);

  const labelledMethod = splitAtStepNumbers(listTexts(sentences, 'steps')).filter(({ text }) => !isQuotation(text));
  const unlabelledMethod = selectMethod(splitAtStepNumbers(listTexts(sentences, null)));
  // What precedes the label of the method is an introduction, unless it is numbered.
  const isIntroduction = labelledMethod.length > 0 && !unlabelledMethod[0]?.stepNumber;
  return {
    steps: joinSteps(isIntroduction ? labelledMethod : [...unlabelledMethod, ...labelledMethod]),
    notes: listTexts(sentences, 'other'),
    nutritionText: listTexts(paragraphs, 'nutrition').join(' '),
  };
}
