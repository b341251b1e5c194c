import { convertHtmlToLines } from '../html-text';

describe('convertHtmlToLines', () => {
  it.each([
    ['decodes entities', '&frac12; TL Gew&uuml;rz&nbsp;&#8211; fein', ['½ TL Gewürz – fein']],
    ['decodes entities that were escaped twice', 'salt &amp;amp; pepper', ['salt & pepper']],
    ['removes inline tags', '2 <a href="/eggs">egg</a><b>s</b>', ['2 eggs']],
    ['removes escaped tags', '&lt;p&gt;Stir.&lt;/p&gt;', ['Stir.']],
    ['removes comments', '2<!-- --> eggs', ['2 eggs']],
    [
      'ends lines at block tags and line breaks',
      '<p>Chop.</p>Fry.<br/>Stir.\r\nEat.',
      ['Chop.', 'Fry.', 'Stir.', 'Eat.'],
    ],
    ['keeps comparison signs', 'Keep at < 5 °C for > 2 hours', ['Keep at < 5 °C for > 2 hours']],
    ['keeps words in angle brackets', '1 chilli <optional>', ['1 chilli <optional>']],
  ])('%s', (_description, html, expectedLines) => {
    expect(convertHtmlToLines(html)).toEqual(expectedLines);
  });
});
