import { cleanText } from '@core/text';

// Every repetition stops at the next opening delimiter, which keeps matching linear in the length of the text.
const IMAGE = /!\[[^[\]\n]*\]\([^()\n]*\)|\[photo:[^[\]\n]*\]/g;
const LINK = /\[([^[\]\n]+)\]\(([^()\s]+)\)/g;
const AUTOLINK = /<(https?:[^<>\s]+)>/g;
const RECIPE_LINK = /\[recipe:([^[\]\n]+)\]/g;
const EMPHASIS = /(?<![\p{L}\d*_])(\*{1,3}|_{1,3})(?!\s)([^*_\n]+)(?<!\s)\1(?![\p{L}\d*_])/gu;

/** Removes inline Markdown and Paprika's `[photo:…]` and `[recipe:…]` markup. A web link keeps its URL. */
export function removeInlineMarkdown(text: string): string {
  return text
    .replace(IMAGE, '')
    .replace(LINK, (_link, label: string, url: string) =>
      url.startsWith('http') && url !== label ? `${label} (${url})` : label,
    )
    .replace(AUTOLINK, '$1')
    .replace(RECIPE_LINK, '$1')
    .replace(EMPHASIS, '$2');
}

/** Turns `text` into a heading line for a list of ingredients or steps. Empty text stays empty. */
export function markHeading(text: string): string {
  const heading = cleanText(text);
  return heading && `# ${heading}`;
}

/** Returns the text of "# Dough" or "#Dough". "#10 can of tomatoes" is no heading. */
export function readMarkdownHeading(line: string): string | null {
  return /^#+(?: |(?=\p{L}))(.+)/u.exec(line)?.[1]?.replace(/ ?:$/, '') ?? null;
}
