import type { Unit } from '@domain/ingredients/ingredient';

import { createTermLookup } from './term-list';

/** How a line measures its food: in a unit, by the piece, or as a seasoning without an amount ("to taste"). */
export type Measure = Unit | 'count' | 'to_taste';

interface Reading {
  measures: Measure[];
  key: string;
}

const TEASPOON_OR_LESS: Measure[] = ['tsp', 'pinch', 'knife_tip', 'dash'];
const TABLESPOON_OR_LESS: Measure[] = [...TEASPOON_OR_LESS, 'tbsp'];
export const SEASONING_MEASURES: Measure[] = [...TABLESPOON_OR_LESS, 'to_taste'];

/** Names that denote the food `key` in one of `measures`, and otherwise the food in whose row they stand. */
export const AMBIGUOUS_NAMES: [Reading, string][] = [
  [{ measures: SEASONING_MEASURES, key: 'paprika_powder' }, 'Paprika'],
  [{ measures: [...TEASPOON_OR_LESS, 'to_taste'], key: 'chili_flakes' }, 'red pepper'],
  [{ measures: TEASPOON_OR_LESS, key: 'chili_powder' }, 'Chili, chile'],
  [{ measures: TEASPOON_OR_LESS, key: 'ground_coriander' }, 'Koriander, coriander'],
  [{ measures: TEASPOON_OR_LESS, key: 'ground_ginger' }, 'Ingwer, ginger'],
  [{ measures: TEASPOON_OR_LESS, key: 'ground_clove' }, 'Nelken, cloves'],
  [{ measures: TEASPOON_OR_LESS, key: 'vanilla_powder' }, 'Vanille'],
  [{ measures: TABLESPOON_OR_LESS, key: 'fennel_seeds' }, 'Fenchel, fennel'],
  [{ measures: TABLESPOON_OR_LESS, key: 'dried_thyme' }, 'Thymian, thyme'],
  [{ measures: TABLESPOON_OR_LESS, key: 'dried_rosemary' }, 'Rosmarin, rosemary'],
  [{ measures: TEASPOON_OR_LESS, key: 'dried_basil' }, 'Basilikum, basil'],
  [{ measures: TEASPOON_OR_LESS, key: 'dried_sage' }, 'Salbei, sage'],
  [{ measures: TEASPOON_OR_LESS, key: 'dried_tarragon' }, 'Estragon, tarragon'],
  [{ measures: TEASPOON_OR_LESS, key: 'dried_dill' }, 'Dill, dill weed'],
  [{ measures: TEASPOON_OR_LESS, key: 'dried_lovage' }, 'Liebstöckel, lovage'],
  [{ measures: ['bunch', 'handful', 'sprig', 'cup'], key: 'herbs' }, 'mixed herbs, Kräutermischung'],
  [{ measures: ['count'], key: 'bell_pepper' }, 'pepper'],
  [{ measures: ['count'], key: 'fresh_coconut' }, 'coconut'],
  [
    { measures: ['count', 'cup', 'tbsp', 'to_taste'], key: 'tomato' },
    'chopped tomatoes, chopped tomato, diced tomatoes, diced tomato',
  ],
  [
    { measures: ['count'], key: 'tomato' },
    'gehackte Tomaten, geschälte Tomaten, peeled tomatoes, peeled tomato, crushed tomatoes, crushed tomato',
  ],
  [{ measures: ['stalk', 'stick'], key: 'celery' }, 'Sellerie'],
  [{ measures: ['stalk', 'stick', 'cm', 'inch'], key: 'cinnamon_stick' }, 'Zimt, cinnamon'],
  [{ measures: ['count'], key: 'cardamom_pod' }, 'Kardamom, cardamom, cardamoms'],
  [{ measures: ['count'], key: 'whole_turkey' }, 'Pute, Truthahn, turkey'],
  [{ measures: ['bottle', 'box', 'crate', 'package'], key: 'mineral_water' }, 'Wasser, water'],
  [{ measures: ['cube'], key: 'fresh_yeast' }, 'Hefe, Germ, yeast'],
  [{ measures: ['sheet'], key: 'leaf_gelatin' }, 'Gelatine, gelatin'],
];

export const findAlternativeReading = createTermLookup(AMBIGUOUS_NAMES);
