/** The order of this list is the order of the shopping list. */
export const AISLES = [
  'produce',
  'bakery',
  'dairy_eggs',
  'meat_fish',
  'dry_goods',
  'spices',
  'canned',
  'frozen',
  'drinks',
  'household',
  'other',
] as const;

export type Aisle = (typeof AISLES)[number];
