import { createPhraseSet } from '../parser/phrase-table';

export const HEADING_OPENERS = createPhraseSet('for | to | für | fürs | zum | zur | zutaten für | ingredients for');

/** Words that name a section and never a food. "Sauce", "Dressing" and "Streusel" can be either. */
export const SECTION_WORDS = createPhraseSet(`
  ingredients | dry ingredients | wet ingredients | optional | topping | toppings | optional toppings | filling
  garnish | garnishes | batter | assembly | decoration
  zutaten | weitere zutaten | trockene zutaten | außerdem | zusätzlich | dazu | teig | füllung | fülle | belag | guss
  boden | garnitur | deko | dekoration`);

/** Heading openers that take exactly one verb: "To serve", "Zum Bestreichen". */
export const PURPOSE_OPENERS = createPhraseSet('to | zum');
