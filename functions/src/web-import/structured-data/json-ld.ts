import { jsonrepair } from 'jsonrepair';

import { findSchemaRecipes } from '../../drafts/schema-recipe';

// Both limits are per page. Repairing has the lower one because it takes more than linear time.
const MAX_PARSED_LENGTH = 1_000_000;
const MAX_REPAIRED_LENGTH = 100_000;

/** Scanning for the scripts is many times faster than parsing the page. Some servers escape the "+" of the type. */
const JSON_LD_SCRIPT = /<script[^<>]{0,500}application\/ld(?:\+|&#x2b;|&#43;)json[^<>]{0,500}>([^]*?)(?:<\/script|$)/gi;

function parseJson(text: string, transform = (json: string) => json): unknown {
  try {
    return JSON.parse(transform(text));
  } catch {
    return undefined;
  }
}

/** Removes what surrounds the JSON (CDATA markers, comments, a semicolon) and raw control characters inside it. */
function trimScript(script: string): string {
  const json = script.replace(/<!\[CDATA\[|\]\]>/g, '');
  const endIndex = Math.max(json.lastIndexOf('}'), json.lastIndexOf(']')) + 1;
  return json.slice(json.search(/[{[]/), endIndex).replace(/[^\n -\uffff]/g, ' ');
}

/** Returns a function that accepts texts for as long as their total length stays within `maxLength`. */
function createLengthLimit(maxLength: number): (text: string) => boolean {
  let totalLength = 0;
  return (text) => {
    if (totalLength + text.length > maxLength) return false;
    totalLength += text.length;
    return true;
  };
}

/** Returns the `Recipe` nodes of all JSON-LD scripts in `html`. A script that cannot be repaired is skipped. */
export function findJsonLdRecipes(html: string): unknown[] {
  const isWithinRepairLimit = createLengthLimit(MAX_REPAIRED_LENGTH);
  const repairJson = (script: string) => isWithinRepairLimit(script) && parseJson(trimScript(script), jsonrepair);

  return Array.from(html.matchAll(JSON_LD_SCRIPT), ([, script = '']) => script)
    .filter((script) => /recipe/i.test(script))
    .filter(createLengthLimit(MAX_PARSED_LENGTH))
    .flatMap((script) => findSchemaRecipes(parseJson(script) ?? repairJson(script)));
}
