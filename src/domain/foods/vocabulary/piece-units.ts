import type { Unit } from '@domain/ingredients/ingredient';

/** The foods for which a unit means one whole piece, so that "1 Stange Lauch" and "1 leek" are the same purchase. */
export const FOOD_KEYS_BY_PIECE_UNIT: Partial<Record<Unit, readonly string[]>> = {
  stalk: ['leek', 'cinnamon_stick', 'vanilla_bean', 'baguette'],
  stick: ['leek', 'cinnamon_stick', 'vanilla_bean'],
  head: [
    'broccoli',
    'cauliflower',
    'romanesco',
    'cabbage',
    'white_cabbage',
    'red_cabbage',
    'savoy_cabbage',
    'pointed_cabbage',
    'napa_cabbage',
    'lettuce',
    'butterhead_lettuce',
    'iceberg_lettuce',
    'romaine_lettuce',
    'radicchio',
    'fennel',
  ],
};
