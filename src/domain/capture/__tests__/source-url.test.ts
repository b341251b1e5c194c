import fc from 'fast-check';

import { extractWebUrl, normalizeSourceUrl } from '../source-url';

describe('extractWebUrl', () => {
  it.each([
    ['a clean URL', 'https://example.com/soup'],
    ['surrounding whitespace', ' \u00a0https://example.com/soup\n'],
    ['a zero-width space', '\u200bhttps://example.com/soup'],
    ['text around the link', 'Schau mal: https://example.com/soup – sehr lecker'],
    ['text directly before the link', 'Rezept:https://example.com/soup'],
    ['no scheme', 'example.com/soup'],
    ['a capitalised scheme and host', 'Https://Example.com/soup'],
    ['a full stop', 'Try https://example.com/soup.'],
    ['brackets', 'Soup (https://example.com/soup)!'],
    ['brackets and no scheme', 'Soup (example.com/soup)'],
    ['quotation marks', '„https://example.com/soup“'],
    ['a Markdown link', '[Soup](https://example.com/soup)'],
    ['a site name before the link', 'Found on Example.org: https://example.com/soup'],
    ['a site name before a link without a scheme', 'Found on Example.org: example.com/soup'],
  ])('reads a URL with %s', (_description, pastedText) => {
    expect(extractWebUrl(pastedText)).toBe('https://example.com/soup');
  });

  it.each([
    'http://example.com/soup',
    'https://example.com/wiki/Pie_(food)',
    'https://example.com/?p=12&lang=de#recipe',
    'http://127.0.0.1:8090/recipes/soup',
  ])('keeps %s unchanged', (url) => {
    expect(extractWebUrl(url)).toBe(url);
  });

  it.each([
    '',
    'onion soup',
    'z.B. 1.5 kg',
    'https://',
    'cook@example.com',
    'ftp://example.com/soup',
    'file:///soup.html',
    'javascript:alert(1)',
  ])('returns null for %j', (pastedText) => {
    expect(extractWebUrl(pastedText)).toBeNull();
  });

  it('returns null for a URL that is too long to store', () => {
    expect(extractWebUrl(`https://example.com/${'a'.repeat(2000)}`)).toBeNull();
  });

  it('returns its own result unchanged, because the app and the server both apply it', () => {
    const url = fc.webUrl({ withQueryParameters: true, withFragments: true });
    const property = fc.property(fc.string(), url, fc.string(), (prefix, webUrl, suffix) => {
      const extractedUrl = extractWebUrl(`${prefix} ${webUrl} ${suffix}`);
      expect(extractWebUrl(extractedUrl ?? '')).toBe(extractedUrl);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('normalizeSourceUrl', () => {
  it.each([
    'http://example.com/soup',
    'https://www.example.com/soup/',
    'https://m.example.com/soup',
    'https://EXAMPLE.com:443/soup#recipe',
    'https://example.com/soup?utm_source=mail&fbclid=1&gclid=2',
    ' www.example.com/soup ',
  ])('gives %s the key of the clean URL', (url) => {
    expect(normalizeSourceUrl(url)).toBe('example.com/soup');
  });

  it('ignores the order of parameters', () => {
    expect(normalizeSourceUrl('https://example.com/?lang=de&id=7')).toBe('example.com?id=7&lang=de');
  });

  it('ignores how a path is percent-encoded', () => {
    expect(normalizeSourceUrl('https://example.com/k%c3%a4se')).toBe(normalizeSourceUrl('https://example.com/käse'));
  });

  it.each([
    ['https://example.com/recipe?id=1', 'https://example.com/recipe?id=2'],
    ['https://example.com/#/recipe/1', 'https://example.com/#/recipe/2'],
    ['https://example.com/r/aB', 'https://example.com/r/Ab'],
  ])('distinguishes %s from %s', (firstUrl, secondUrl) => {
    expect(normalizeSourceUrl(firstUrl)).not.toBe(normalizeSourceUrl(secondUrl));
  });

  it.each(['', 'Family cookbook, p. 12', 'example.com', 'https://example.com/?utm_source=mail', 'ftp://example.com/a'])(
    'returns null for %j',
    (url) => {
      expect(normalizeSourceUrl(url)).toBeNull();
    },
  );
});
