import { createRange } from '@functions/scan/statistics';

import type { Random } from './random';

const MIN_TEXT_LENGTH = 12;
const MAX_TEXT_LENGTH = 24;

const splitWords = (text: string) => text.trim().split(/\s+/);

// An entry that is listed several times is drawn more often.
const FRACTIONS = '½½½½½¼¼¼¼¾¾¾⅓⅓⅓⅔⅔⅛⅛⅜';
const UNITS = splitWords(`
  g g g kg ml ml l l l cl EL EL TL TL Pck. Msp. Bund Prise Dose Stück Würfel Päckchen Liter cm
  cup cup cups tsp tsp. tbsp Tbsp. teaspoon tablespoons oz oz. lb lb. lbs pound ounces inch can large small`);
const WORDS = splitWords(`
  Öl Olivenöl Äpfel Möhren Grieß Soße süße große weißer Nüsse Käse Brühe Gemüse Kräuter Frühlingszwiebel Brötchen Eiweiß
  Klöße Rösti Ei Eier Milch Mehl Salz Pfeffer Zucker Butter Ingwer Lauch Quark Joghurt Vanille Dill Chili Limette Zimt
  rühren würzen schälen köcheln gießen rösten füllen heiß mäßig größer Übrige Überbacken Öffnen Ähnlich Inzwischen Im In
  und oder mit für die den das dem im in auf zum bis lassen alles Minuten Portionen Zutaten Ofen ca. z.B. geht's
  Crème fraîche brûlée sauté purée jalapeño crêpes Gruyère pâte Niçoise à Éclair café piña soufflé provençale
  oil olive flour salt pepper eggs milk lemon lime leek garlic onion vanilla chilli parsley juice zest yolks squash
  the and of to a a in it if into until with for or plus all well will little lightly finely sliced chopped minced
  filling skillet grill boil stir mix whisk bake serve about minutes I If It Italian I'll don't Heat Add Place Wash You`);
const ONSETS = ['', '', ...splitWords('b c d f g h j k l l m n p qu r s t v w x y z ch sch st th fl gr pf br cl sp')];
const VOWELS = splitWords('a a a a e e e e e i i i i o o o o u u u y ei ie au ou oo ee ä ä ö ö ü ü äu é è ê â î û à');
const CODAS = ['', '', '', '', ...splitWords('b d f g k l m n n p r r s t x z ß ß ll ff ss tt rn ck ng mm ñ ç')];

function createNumber(random: Random): string {
  const createVariants = [
    () => '1',
    () => String(random.drawInteger(1, 9)),
    () => String(random.drawInteger(1, 9)),
    () => String(random.drawInteger(10, 19)),
    () => String(random.drawInteger(10, 99)),
    () => String(5 * random.drawInteger(4, 199)),
    () => String(50 * random.drawInteger(1, 19)),
    () => `${random.drawInteger(0, 3)}${random.drawItem('.,')}${random.drawItem(['5', '25', '2', '75', '1', '8'])}`,
    () => random.drawItem(['', '', '1 ', '2 ']) + random.drawItem(['1/2', '1/2', '1/4', '3/4', '1/3', '2/3', '1/8']),
  ];
  return random.drawItem(createVariants)();
}

function createQuantity(random: Random): string {
  if (random.drawBoolean(0.45)) return createNumber(random);
  return (
    random.drawItem(['', '', '', '', '', '', '', '1', '1', '1 ', '2', '2 ', '3', '4']) + random.drawItem(FRACTIONS)
  );
}

function createAmount(random: Random): string {
  const range = random.drawBoolean(0.12) ? random.drawItem(['-', '–', '–', ' – ', ' x ']) + createQuantity(random) : '';
  const unit = random.drawBoolean(0.7) ? random.drawItem([' ', ' ', ' ', ' ', ' ', '']) + random.drawItem(UNITS) : '';
  return createQuantity(random) + range + unit;
}

/** Invented words keep the head from learning a vocabulary instead of the shapes of letters. */
function createPseudoWord(random: Random): string {
  return createRange(random.drawInteger(1, 2))
    .map(() => random.drawItem(ONSETS) + random.drawItem(VOWELS) + random.drawItem(CODAS))
    .join('');
}

function toUpperCaseInAlphabet(text: string): string {
  return text.toUpperCase().replace(/[ÈÊÀÂÇÎÑÛ]/g, (letter) => letter.normalize('NFD').charAt(0));
}

function createWord(random: Random): string {
  const word = random.drawBoolean(0.6) ? random.drawItem(WORDS) : createPseudoWord(random);
  return random.drawBoolean(0.2) ? toUpperCaseInAlphabet(word.charAt(0)) + word.slice(1) : word;
}

function createSymbol(random: Random): string {
  if (random.drawBoolean(0.55)) return random.drawItem('•••••||––-&&+*=/#@');
  return random.drawInteger(1, 450) + random.drawItem([' °C', '°C', '°F', '°', '%', ' %', '-inch']);
}

function createToken(random: Random): string {
  if (random.drawBoolean(0.09)) return createSymbol(random);
  const token = random.drawBoolean(0.2) ? createAmount(random) : createWord(random);
  if (random.drawBoolean(0.06)) return random.drawItem([`(${token})`, `(${token}`, `${token})`, `"${token}"`]);
  if (random.drawBoolean(0.04)) return token + random.drawItem('---/') + createWord(random);
  return random.drawBoolean(0.2) ? token + random.drawItem(',,,,,,......::;;!?-') : token;
}

/** Returns a short line like those of a recipe, with many more fractions and accents. Some are one table cell. */
export function createSampleText(random: Random): string {
  if (random.drawBoolean(0.12)) return random.drawBoolean(0.8) ? createAmount(random) : createWord(random);

  const tokens: string[] = [];
  if (random.drawBoolean(0.1)) tokens.push(random.drawItem('•••••-–'));
  if (random.drawBoolean(0.55)) tokens.push(createAmount(random));
  else if (random.drawBoolean(0.15)) tokens.push(random.drawInteger(1, 12) + random.drawItem('....)'));

  const targetLength = random.drawInteger(MIN_TEXT_LENGTH, MAX_TEXT_LENGTH);
  while (tokens.join(' ').length < targetLength) tokens.push(createToken(random));
  return random.drawBoolean(0.08) ? toUpperCaseInAlphabet(tokens.join(' ')) : tokens.join(' ');
}
