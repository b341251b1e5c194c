import { I18n } from 'i18n-js';

import type { Locale } from '@domain/account/locale';

import { de } from './de';
import { en } from './en';

type Messages = typeof en;
export type MessageKey = { [Group in keyof Messages]: `${Group}.${keyof Messages[Group] & string}` }[keyof Messages];
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export interface Translator {
  locale: Locale;
  translate: Translate;
}

const i18n = new I18n({ de, en });
// The default interpolation makes several passes, so it would expand a placeholder inside a user's own text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

function createTranslator(locale: Locale): Translator {
  return { locale, translate: (key, values) => i18n.t(key, { ...values, locale }) };
}

export const TRANSLATORS: Record<Locale, Translator> = { de: createTranslator('de'), en: createTranslator('en') };
