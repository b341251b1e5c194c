import { escapeUTF8 } from 'entities/escape';

import type { Locale } from '@domain/account/locale';

import type { Mail } from '../platform/mailer';

const ENGLISH_TEXTS = {
  subject: 'Your sign-in link for Korbello',
  heading: 'Sign in to Korbello',
  instruction: 'Open this link on the device where you want to use Korbello.',
  button: 'Sign in',
  fallback: 'If the button does not work, copy this address into your browser:',
  describeLifetime: (minutes: number) => `The link works once and is valid for ${minutes} minutes. Don’t pass it on.`,
  disclaimer: 'Didn’t ask for this link? Then you can ignore this e-mail.',
};

const TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  de: {
    subject: 'Dein Anmeldelink für Korbello',
    heading: 'Bei Korbello anmelden',
    instruction: 'Öffne diesen Link auf dem Gerät, auf dem du Korbello nutzen möchtest.',
    button: 'Anmelden',
    fallback: 'Falls der Button nicht funktioniert, kopiere diese Adresse in deinen Browser:',
    describeLifetime: (minutes) => `Der Link funktioniert einmal und gilt ${minutes} Minuten. Gib ihn nicht weiter.`,
    disclaimer: 'Du hast diesen Link nicht angefordert? Dann kannst du diese E-Mail ignorieren.',
  },
};

interface SignInMailContent {
  to: string;
  locale: Locale;
  link: string;
  lifetimeMinutes: number;
}

// Styles are inline because many mail clients drop style sheets.
function renderHtml({ locale, link, lifetimeMinutes }: SignInMailContent): string {
  const texts = TEXTS[locale];
  const escapedLink = escapeUTF8(link);
  return `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${texts.subject}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#FAF6EE;color:#1F2A22;font:16px/1.5 Helvetica,Arial,sans-serif">
    <div style="max-width:480px;margin:0 auto">
      <p style="margin:0 0 16px;color:#2E6B45;font:bold 24px Georgia,serif">Korbello</p>
      <div style="padding:24px;border-radius:16px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font:bold 24px/1.25 Georgia,serif">${texts.heading}</h1>
        <p style="margin:0 0 24px">${texts.instruction}</p>
        <a href="${escapedLink}" style="display:block;padding:14px;border-radius:12px;background:#2E6B45;
          color:#FFFFFF;font-weight:bold;text-align:center;text-decoration:none">${texts.button}</a>
        <p style="margin:24px 0 16px">${texts.describeLifetime(lifetimeMinutes)}</p>
        <p style="margin:0;color:#5A655C;font-size:13px">
          ${texts.fallback}<br><span style="word-break:break-all">${escapedLink}</span>
        </p>
      </div>
      <p style="margin:16px 0 0;color:#5A655C;font-size:13px">${texts.disclaimer}</p>
    </div>
  </body>
</html>`;
}

export function buildSignInMail(content: SignInMailContent): Mail {
  const { subject, heading, instruction, describeLifetime, disclaimer } = TEXTS[content.locale];
  const paragraphs = [heading, instruction, content.link, describeLifetime(content.lifetimeMinutes), disclaimer];
  return { to: content.to, subject, text: paragraphs.join('\n\n'), html: renderHtml(content) };
}
