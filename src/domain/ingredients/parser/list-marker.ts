import { cleanText } from '@core/text';

/** Bullets, arrows, shapes, emoji, the private-use glyphs of word processors, and Markdown checkboxes. */
const BULLETS =
  /^(?:[-–—+>·•‣⁃∙\u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff\ue000-\uf8ff\u{1f300}-\u{1faff} ]|\ufe0f|\*(?!\*)|\[[ xX]?\])+/u;

/** Before a heading the number is an ordinal and stays: "1. Schicht:". */
const NUMBERING = /^\d{1,2}[.)] (?!.*:$)/;

/** Cleans `line` and removes the bullet, checkbox or item number in front of it. */
export function removeListMarker(line: string): string {
  return cleanText(line).replace(BULLETS, '').replace(NUMBERING, '');
}
