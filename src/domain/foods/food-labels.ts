import { foldText } from '@core/text';
import type { Locale } from '@domain/account/locale';

import { listFoods } from './dictionary';

export function getFoodLabel(key: string, locale: Locale, form: 'singular' | 'plural' | 'bulk'): string | null {
  return listFoods().find((food) => food.key === key)?.names[locale][0]?.[form] ?? null;
}

export function suggestFoods(prefix: string, locale: Locale, limit: number): string[] {
  return listFoods()
    .flatMap((food) => food.names[locale].map((name) => name.bulk))
    .filter((label) => foldText(label).startsWith(foldText(prefix)))
    .slice(0, limit);
}
