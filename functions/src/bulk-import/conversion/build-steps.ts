import { readMarkdownHeading, removeInlineMarkdown } from './markdown';
import { convertHtmlToLines } from '../../drafts/html-text';
import { assembleSteps, formatStepHeading } from '../../drafts/steps';

const BRACKETED_HEADING = /^\[([^[\]]+)\]$/;

function normalizeHeading(line: string): string {
  const heading = readMarkdownHeading(line) ?? BRACKETED_HEADING.exec(line)?.[1];
  return heading ? formatStepHeading(heading) : line;
}

/** Converts each of `entries` to one step, even if it has several lines: that is how the user divided the method. */
export function buildSteps(entries: string[]): string[] {
  const linesByEntry = entries.map((entry) => convertHtmlToLines(removeInlineMarkdown(entry)).map(normalizeHeading));
  return assembleSteps(linesByEntry.map((lines) => assembleSteps(lines).join('\n')));
}
