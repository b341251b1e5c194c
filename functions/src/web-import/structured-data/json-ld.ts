import { jsonrepair } from 'jsonrepair';

import { findSchemaRecipes } from '../../drafts/schema-recipe';

/** Repairing takes more than linear time, so it is limited to this many characters per page. */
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

/** Returns the `Recipe` nodes of all JSON-LD scripts in `html`. A script that cannot be repaired is skipped. */
export function findJsonLdRecipes(html: string): unknown[] {
  const scripts = Array.from(html.matchAll(JSON_LD_SCRIPT), ([, script = '']) => script);
  let repairedLength = 0;

  function repairJson(script: string): unknown {
    repairedLength += script.length;
    return repairedLength <= MAX_REPAIRED_LENGTH ? parseJson(trimScript(script), jsonrepair) : undefined;
  }

  return scripts
    .filter((script) => /recipe/i.test(script))
    .flatMap((script) => findSchemaRecipes(parseJson(script) ?? repairJson(script)));
}
