import { cleanText } from '@core/text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';

const TOKEN_SEPARATOR = /[\s<>"“”„«»]+|\]\(/;
const URL_WITH_SCHEME = /https?:\/\/.+/i;
const URL_WITHOUT_SCHEME = /^(?:(?:[a-z\däöüß-]+\.)+[a-z]{2,}|\d{1,3}(?:\.\d{1,3}){3})(?::\d+)?(?:[/?#].*)?$/i;
const LEADING_PUNCTUATION = /^[(['‘‚*]+/;
const SENTENCE_PUNCTUATION = new Set(".,;:!?…'‘’*");
const OPENING_BRACKETS = new Map([
  [')', '('],
  [']', '['],
]);
const TRACKING_PARAMETER =
  /^(?:(?:utm|mtm|pk|mc|wt|at|gad|hsa)_.*|.*clid|[gw]braid|_ga|_gl|_hs.*|igsh|igshid|mibextid|srsltid|epik|mkt_tok|ck_subscriber_id|ref|ref_src|referrer|share|si|smid|cmpid|xtor|amp)$/i;

/** Parses `url`, relative to `baseUrl` if given. Returns null unless the result is an http or https URL. */
export function parseWebUrl(url: string, baseUrl?: string): URL | null {
  try {
    const parsedUrl = new URL(url, baseUrl);
    return parsedUrl.protocol === 'http:' || parsedUrl.protocol === 'https:' ? parsedUrl : null;
  } catch {
    return null;
  }
}

/** A closing bracket belongs to the URL only if the URL also opens it, as in `/wiki/Pie_(food)`. */
function trimTrailingPunctuation(url: string): string {
  let endIndex = url.length;
  for (; endIndex > 0; endIndex--) {
    const character = url.charAt(endIndex - 1);
    const openingBracket = OPENING_BRACKETS.get(character);
    const isPunctuation = openingBracket ? !url.includes(openingBracket) : SENTENCE_PUNCTUATION.has(character);
    if (!isPunctuation) break;
  }
  return url.slice(0, endIndex);
}

/** Lists the possible URLs in `text`, most certain first: with a scheme, then with a path, then bare hostnames. */
function listUrlCandidates(text: string): string[] {
  const tokens = cleanText(text)
    .split(TOKEN_SEPARATOR)
    .filter((token) => token.length <= RECIPE_LIMITS.urlLength);
  const urlsWithScheme = tokens.flatMap((token) => URL_WITH_SCHEME.exec(token) ?? []).map(trimTrailingPunctuation);
  const urlsWithoutScheme = tokens
    .map((token) => trimTrailingPunctuation(token.replace(LEADING_PUNCTUATION, '')))
    .filter((token) => URL_WITHOUT_SCHEME.test(token))
    .sort((first, second) => Number(second.includes('/')) - Number(first.includes('/')));
  return [...urlsWithScheme, ...urlsWithoutScheme.map((url) => `https://${url}`)];
}

/** Returns the http or https URL in text that a user pasted or shared. A URL without a scheme gets https. */
export function extractWebUrl(pastedText: string): string | null {
  const [candidate] = listUrlCandidates(pastedText);
  const url = candidate && parseWebUrl(candidate)?.href;
  return url && url.length <= RECIPE_LIMITS.urlLength ? url : null;
}

/**
 * Returns a key that is equal for all URLs of one page: it ignores the scheme, `www.`, tracking parameters, the
 * fragment and a trailing slash. Returns null for a site's root, which identifies no recipe, and for any other text.
 */
export function normalizeSourceUrl(url: string): string | null {
  const trimmedUrl = url.trim();
  const parsedUrl = parseWebUrl(URL_WITHOUT_SCHEME.test(trimmedUrl) ? `https://${trimmedUrl}` : trimmedUrl);
  if (!parsedUrl) return null;

  const path = parsedUrl.pathname.replace(/\/$/, '').replace(/%[\da-f]{2}/gi, (escape) => escape.toUpperCase());
  const query = [...parsedUrl.searchParams]
    .filter(([name]) => !TRACKING_PARAMETER.test(name))
    .map((parameter) => parameter.map(encodeURIComponent).join('='))
    .sort()
    .join('&');
  // Single-page sites route by fragment (`#/recipe/7`, `#!/recipe/7`); such a fragment does identify the page.
  const route = /^#!?\/./.test(parsedUrl.hash) ? parsedUrl.hash : '';

  const location = `${path}${query && `?${query}`}${route}`;
  return location === '' ? null : `${parsedUrl.host.replace(/^(?:www|m)\./, '')}${location}`;
}
