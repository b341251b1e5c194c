import { de } from '../de';
import { en } from '../en';
import { TRANSLATORS } from '../translator';

function listPlaceholders(messages: object): unknown[] {
  return Object.entries(messages).map(([key, value]) => [
    key,
    typeof value === 'string' ? value.match(/%\{\w+\}/g)?.sort() : listPlaceholders(value),
  ]);
}

describe('translations', () => {
  it('use the same placeholders in both languages', () => {
    expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
  });

  it('select the plural form by count', () => {
    expect([0, 1, 2].map((count) => TRANSLATORS.de.translate('common.servingCount', { count }))).toEqual([
      '0 Portionen',
      '1 Portion',
      '2 Portionen',
    ]);
  });

  it("leave placeholders in a user's text alone", () => {
    expect(TRANSLATORS.en.translate('settings.inviteMessage', { name: '%{url} $&', days: 7, url: 'link' })).toContain(
      '“%{url} $&”',
    );
  });
});
