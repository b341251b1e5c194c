import { parseAppLink } from '../app-link';

describe('parseAppLink', () => {
  it.each([
    ['https://app.example/join#abc-_1', { kind: 'invite', token: 'abc-_1' }],
    ['https://app.example/join/?utm_source=chat#abc', { kind: 'invite', token: 'abc' }],
    ['korbello://sign-in-link#abc', { kind: 'signIn', token: 'abc' }],
  ])('reads %s', (url, expectedLink) => {
    expect(parseAppLink(url)).toEqual(expectedLink);
  });

  it.each(['https://app.example/join', 'https://app.example/list#abc', 'korbello://expo-sharing'])(
    'ignores %s',
    (url) => {
      expect(parseAppLink(url)).toBeNull();
    },
  );
});
