import { AISLES, type Aisle } from '@domain/ingredients/aisle';

import { createTermLookup } from './term-list';

const ARTICLES = 'a, an, the, some, of, der, die, das, ein*, etwas';

const QUALITIES = `
  organic, free-range, good, best, quality, high-quality, nice, pure, real, regular, store-bought, shop-bought,
  ready-made, packaged, prepared, homemade, unbleached, leftover, your, favorite, favourite, additional, extra, more, very,
  premium, top-quality, top-shelf, decent, authentic, flavorful, flavourful,
  bio, gut*, best*, hochwertig*, rein*, echt*, normal*, hausgemacht*, selbstgemacht*, sehr`;

const QUALITY_MARKS = 'AOC, AOP, DOC, DOP, IGP, PDO, PGI, gU, ggA, Fairtrade, Demeter';

const SIZES = 'small, medium, large, big, size, sized, klein*, groß*, mittelgroß*, mittler*, Größe M, Größe L';

const TEMPERATURES = `
  cold, ice-cold, chilled, cool, cooled, warm, lukewarm, boiling, room temperature, softened, melted, thawed,
  kalt*, eiskalt*, gekühlt*, warm*, lauwarm*, zimmerwarm*, heiß*, kochend*, weich*, geschmolzen*, zerlassen*`;

/** A product that is sold prepared, such as "chopped tomatoes", has its own row, which is found first. */
const PREPARATIONS = `
  chopped, diced, minced, sliced, cubed, grated, shredded, crushed, cracked, crumbled, mashed, puréed, halved, peeled,
  pitted, blanched, drained, sifted, beaten, whipped, squeezed, packed, finely, coarsely, roughly, thinly, freshly,
  lightly, well, gehackt*, gewürfelt*, geschnitten*, gerieben*, geraspelt*, gehobelt*, zerstoßen*, püriert*, geschält*,
  entsteint*, blanchiert*, gesiebt*, geschlagen*, gepresst*`;

const findNeutralAisles = createTermLookup<readonly Aisle[]>([
  [AISLES, [ARTICLES, QUALITIES, QUALITY_MARKS, SIZES, TEMPERATURES, PREPARATIONS].join(',')],
  [['produce'], 'ripe, overripe, firm, crisp, juicy, tender, young, unwaxed, reif*, überreif*, fest*, jung*, knackig*'],
  [['produce'], 'saftig*, unbehandelt*, ungespritzt*'],
  [['bakery'], 'stale, day-old, alt*, altbacken*, vom Vortag'],
  [['dairy_eggs'], 'flüssig*, M, L, XL'],
  [['dairy_eggs', 'bakery'], 'soft'],
  [['dairy_eggs', 'dry_goods'], 'plain, natural, natur'],
  [['dairy_eggs', 'dry_goods', 'drinks'], 'hot'],
  [['drinks'], 'strong, stark*'],
  [['spices'], 'fine, fein*, grob*, coarse'],
  [['produce', 'dairy_eggs', 'canned', 'spices', 'bakery'], 'whole, ganz*'],
  [['produce', 'dairy_eggs', 'canned'], 'cooked, gekocht*'],
  [['produce', 'meat_fish', 'dry_goods'], 'raw, uncooked, roh*, ungekocht*'],
  [['produce', 'bakery', 'dry_goods', 'spices'], 'roasted, toasted, geröstet*'],
]);

/** Returns whether `word` can be left out of the name of some food. */
export function isNeutralWord(word: string): boolean {
  return findNeutralAisles(word) !== undefined;
}

/**
 * Returns whether `word` leaves a food of `aisle` the same product: hot stock is stock, but hot sausage is not
 * sausage. With a null `aisle`, the word has to be neutral in every aisle.
 */
export function isNeutralInAisle(word: string, aisle: Aisle | null): boolean {
  const aisles = findNeutralAisles(word);
  return aisle === null ? aisles === AISLES : (aisles?.includes(aisle) ?? false);
}
