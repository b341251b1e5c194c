import { readLinkOrigin, readSmtpSettings } from '../settings';

const SMTP_ENVIRONMENT = {
  MAIL_FROM: 'Korbello <sign-in@korbello.test>',
  SMTP_HOST: 'smtp.korbello.test',
  SMTP_PORT: '465',
  SMTP_USER: 'user',
  SMTP_PASSWORD: 'password',
};

function setEnvironment(variables: Record<string, string>): void {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
}

afterEach(() => jest.restoreAllMocks());

describe('readLinkOrigin', () => {
  it.each(['https://app.korbello.test', 'https://app.korbello.test/'])('reads %s', (origin) => {
    setEnvironment({ LINK_ORIGIN: origin });
    expect(readLinkOrigin()).toBe('https://app.korbello.test');
  });

  it.each(['app.korbello.test', 'http://app.korbello.test', 'https://korbello.test/app'])('refuses %s', (origin) => {
    setEnvironment({ LINK_ORIGIN: origin });
    expect(readLinkOrigin).toThrow('The setting LINK_ORIGIN is invalid');
  });

  it('names the missing setting', () => {
    setEnvironment({ LINK_ORIGIN: '' });
    expect(readLinkOrigin).toThrow('The setting LINK_ORIGIN is missing');
  });
});

describe('readSmtpSettings', () => {
  it('reads complete settings', () => {
    setEnvironment(SMTP_ENVIRONMENT);
    expect(readSmtpSettings()).toEqual({
      host: 'smtp.korbello.test',
      port: 465,
      from: 'Korbello <sign-in@korbello.test>',
      credentials: { user: 'user', pass: 'password' },
    });
  });

  it.each(Object.keys(SMTP_ENVIRONMENT))('names the missing setting %s', (name) => {
    setEnvironment({ ...SMTP_ENVIRONMENT, [name]: '' });
    expect(readSmtpSettings).toThrow(`The setting ${name} is missing`);
  });

  it('refuses a port that is not a number', () => {
    setEnvironment({ ...SMTP_ENVIRONMENT, SMTP_PORT: 'smtps' });
    expect(readSmtpSettings).toThrow('The setting SMTP_PORT is invalid');
  });
});
