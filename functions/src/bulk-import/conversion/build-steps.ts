import { convertHtmlToLines } from '../../drafts/html-text';
import { parseSteps } from '../../drafts/steps';
import { removeInlineMarkdown } from './markdown';

const HEADING_PATTERNS = [/^#+ ?(.+)$/, /^\[([^[\]]+)\]$/, /^(.{1,39}):$/];

function readStepHeading(line: string): string | undefined {
  return HEADING_PATTERNS.map((pattern) => pattern.exec(line)?.[1]?.replace(/ ?:$/, '')).find(Boolean);
}

function removeNumbering(line: string): string {
  return parseSteps([line]).join(' ');
}

/**
 * Converts each of `entries` to one step, which keeps the division that the user made in the other app. A recipe has
 * no headings among its steps, so a heading becomes the start of the line below it: "Dough: Knead well."
 */
export function buildSteps(entries: string[]): string[] {
  const steps: string[][] = [];
  let pendingHeadings: string[] = [];

  for (const entry of entries) {
    const stepLines: string[] = [];
    for (const line of convertHtmlToLines(removeInlineMarkdown(entry))) {
      const heading = readStepHeading(line);
      const text = removeNumbering(heading ?? line);
      if (text === '') continue;
      if (heading) {
        pendingHeadings.push(text);
      } else {
        stepLines.push([...pendingHeadings, text].join(': '));
        pendingHeadings = [];
      }
    }
    if (stepLines.length > 0) steps.push(stepLines);
  }

  // A last line such as "[from a neighbour]" has only the form of a heading.
  if (pendingHeadings.length > 0) steps.at(-1)?.push(pendingHeadings.join('\n'));
  return steps.map((stepLines) => stepLines.join('\n'));
}
