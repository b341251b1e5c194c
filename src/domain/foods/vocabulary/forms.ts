import type { Aisle } from '@domain/ingredients/aisle';

import { findFoodByKey, type Food } from '../dictionary';
import { createTermLookup } from './term-list';

/** The state in which a food is sold. Another form is another product. */
export type Form = 'fresh' | 'frozen' | 'canned' | 'pickled' | 'dried' | 'ground';

export const findForm = createTermLookup<Form>([
  ['fresh', 'fresh, frisch*'],
  ['frozen', 'frozen, TK, Tiefkühl, tiefgekühlt*, tiefgefroren*, gefroren*'],
  ['canned', 'canned, tinned, jarred, can, tin, jar, from a can, from a tin, from a jar'],
  ['canned', 'Dose, Dosen, Konserve, Glas, aus der Dose, aus dem Glas, im Glas'],
  ['pickled', 'pickled, eingelegt*'],
  ['dried', 'dried, dry, getrocknet*, getr, gerebelt*'],
  ['ground', 'ground, powdered, gemahlen*, gem, aus der Mühle'],
]);

/** The aisles whose foods have a form without saying so: "canned chickpeas" are chickpeas. */
const AISLES_BY_DEFAULT_FORM: Record<Form, Aisle[]> = {
  fresh: ['produce', 'bakery', 'dairy_eggs', 'meat_fish', 'spices', 'drinks'],
  frozen: ['frozen'],
  canned: ['canned', 'spices', 'drinks'],
  pickled: [],
  dried: ['dry_goods', 'spices'],
  ground: ['spices'],
};

/** A form of a food has the key `<form>_<key>`, as in `frozen_spinach`, unless it is listed here. */
export const IRREGULAR_FORM_KEYS = new Map([
  ['fresh_corn', 'corn_on_the_cob'],
  ['fresh_tuna', 'tuna_steak'],
  ['fresh_bean', 'green_bean'],
  ['frozen_salmon', 'frozen_salmon_fillet'],
  ['canned_artichoke', 'artichoke_heart'],
  ['canned_beetroot', 'pickled_beetroot'],
  ['canned_bell_pepper', 'roasted_red_pepper'],
  ['canned_red_bell_pepper', 'roasted_red_pepper'],
  ['canned_button_mushroom', 'canned_mushroom'],
  ['canned_cucumber', 'pickle'],
  ['canned_jalapeno', 'pickled_jalapeno'],
  ['canned_peperoni', 'pickled_peperoni'],
  ['canned_pumpkin', 'pumpkin_puree'],
  ['pickled_cucumber', 'pickle'],
  ['dried_flat_leaf_parsley', 'dried_parsley'],
  ['dried_garlic', 'garlic_powder'],
  ['dried_ginger', 'ground_ginger'],
  ['dried_pea', 'split_pea'],
  ['dried_plum', 'prune'],
  ['dried_red_chili', 'dried_chili'],
  ['ground_bell_pepper', 'paprika_powder'],
  ['ground_chili', 'chili_powder'],
  ['ground_coriander_seeds', 'ground_coriander'],
  ['ground_cumin_seeds', 'cumin'],
  ['ground_fennel_seeds', 'ground_fennel'],
  ['ground_garlic', 'garlic_powder'],
  ['ground_mustard', 'mustard_powder'],
  ['ground_onion', 'onion_powder'],
  ['ground_vanilla_bean', 'vanilla_powder'],
]);

/** Returns the form that `words` state. "Fresh" yields to any other, as in "fresh ground pepper". */
export function getStatedForm(words: string[]): Form | undefined {
  const forms = words.flatMap((word) => findForm(word) ?? []);
  return forms.find((form) => form !== 'fresh') ?? forms[0];
}

/** Finds the dictionary's row for `food` in `form`, which may be `food` itself. */
export function findFoodInForm(food: Food, form: Form): Food | undefined {
  const key = `${form}_${food.key}`;
  const variant = findFoodByKey(IRREGULAR_FORM_KEYS.get(key) ?? key);
  const hasForm = food.key.startsWith(`${form}_`) || AISLES_BY_DEFAULT_FORM[form].includes(food.aisle);
  return variant ?? (hasForm ? food : undefined);
}

/** Returns where a food of `aisle` is sold in `form`, for a food that has no row in that form. */
export function getAisleOfForm(aisle: Aisle | null, form: Form): Aisle | null {
  switch (form) {
    case 'frozen':
    case 'canned':
      return form;
    case 'pickled':
      return 'canned';
    case 'dried':
      return aisle === null || aisle === 'produce' || aisle === 'canned' ? 'dry_goods' : aisle;
    case 'ground':
      return aisle === null || aisle === 'produce' ? 'spices' : aisle;
    case 'fresh':
      return aisle;
  }
}
