import { foldText } from '@core/text';
import type { Aisle } from '@domain/ingredients/aisle';
import type { Ingredient } from '@domain/ingredients/ingredient';

import { findFoodByName } from './dictionary';

export const TAP_WATER_KEY = 'tap_water';

export interface FoodIdentity {
  key: string;
  aisle: Aisle | null;
  isKnown: boolean;
}

export function identifyFood(name: string): FoodIdentity {
  const food = findFoodByName(name);
  if (food) return { key: food.key, aisle: food.aisle, isKnown: true };
  return { key: `~${foldText(name).replace(/s$/, '')}`, aisle: null, isKnown: false };
}

export function resolveFoodName({ name }: Pick<Ingredient, 'name' | 'unit' | 'note'>): string {
  return name;
}
