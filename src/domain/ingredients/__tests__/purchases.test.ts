import type { Locale } from '@domain/account/locale';
import { findFoodByKey } from '@domain/foods/dictionary';
import { identifyFood } from '@domain/foods/identify-food';
import { FOOD_KEYS_BY_PIECE_UNIT } from '@domain/foods/vocabulary/piece-units';

import type { Unit } from '../ingredient';
import { parseIngredientLine } from '../parse-ingredient-line';
import { listPurchases, listTypedPurchases } from '../purchases';

function describePurchase(name: string, quantity: number | null = null, unit: Unit | null = null) {
  return { foodKey: identifyFood(name).key, quantity, unit };
}

function listLinePurchases(line: string) {
  return listPurchases(parseIngredientLine(line)).map(({ name, quantity, unit }) =>
    describePurchase(name, quantity, unit),
  );
}

describe('listPurchases', () => {
  it('adds a further amount of the same food from the note', () => {
    expect(listLinePurchases('100 g butter, plus 20 g for greasing')).toEqual([
      describePurchase('butter', 100, 'g'),
      describePurchase('butter', 20, 'g'),
    ]);
  });

  it('adds another food from the note', () => {
    expect(listLinePurchases('2 eggs, plus 1 egg yolk')).toEqual([
      describePurchase('egg', 2),
      describePurchase('egg yolk', 1),
    ]);
  });

  it.each([
    ['2 Stangen Lauch', '2 leeks'],
    ['1 head cauliflower', '1 Blumenkohl'],
    ['1 Stange Zimt', '1 cinnamon stick'],
    ['2 celery sticks', '2 Stangen Sellerie'],
    ['4 cardamom', '4 cardamom pods'],
    ['Kasten Wasser', '1 case of mineral water'],
  ])('counts "%s" as "%s"', (line, countedLine) => {
    expect(listLinePurchases(line)).toEqual(listLinePurchases(countedLine));
  });

  it('has piece units for dictionary foods only', () => {
    const keys = Object.values(FOOD_KEYS_BY_PIECE_UNIT).flat();
    expect(keys.filter((key) => !findFoodByKey(key))).toEqual([]);
  });

  it.each(['Salz und Pfeffer', 'Salz, Pfeffer aus der Mühle', 'Salz/Pfeffer', 'salt & freshly ground black pepper'])(
    'splits "%s"',
    (line) => {
      expect(listLinePurchases(line)).toEqual([describePurchase('Salz'), describePurchase('Pfeffer')]);
    },
  );

  it.each(['mac and cheese', '1 box macaroni and cheese', '500 g Erbsen und Möhren', '200 g Käse, Gouda'])(
    'does not split "%s"',
    (line) => {
      expect(listLinePurchases(line)).toHaveLength(1);
    },
  );

  it('gives the amount to the first listed food', () => {
    expect(listLinePurchases('1 TL Salz, Pfeffer')).toEqual([
      describePurchase('Salz', 1, 'tsp'),
      describePurchase('Pfeffer'),
    ]);
  });

  it('gives the amount to every listed food after "je"', () => {
    expect(listLinePurchases('je 1 TL Salz und Zucker')).toEqual([
      describePurchase('Salz', 1, 'tsp'),
      describePurchase('Zucker', 1, 'tsp'),
    ]);
  });

  it('reads the own amount of a further food', () => {
    expect(listLinePurchases('1 Zwiebel, 2 Knoblauchzehen')).toEqual([
      describePurchase('Zwiebel', 1),
      describePurchase('Knoblauch', 2, 'clove'),
    ]);
  });

  it.each([
    ['Butter oder Margarine', 'Butter'],
    ['chicken or vegetable stock', 'chicken stock'],
    ['Gemüse- oder Hühnerbrühe', 'Gemüsebrühe'],
    ['Wasser oder Milch', 'Milch'],
  ])('selects one alternative of "%s"', (line, expectedName) => {
    expect(listLinePurchases(line)).toEqual([describePurchase(expectedName)]);
  });

  it('does not select the flavour of an alternative as a food', () => {
    const line = 'raspberry or strawberry sorbet';
    expect(listLinePurchases(line)).toEqual([describePurchase(line)]);
  });

  it('removes a brand', () => {
    expect(listLinePurchases('500 g Barilla Spaghetti')).toEqual([describePurchase('Spaghetti', 500, 'g')]);
  });

  it('scales the amount of a further food too', () => {
    const purchases = listPurchases(parseIngredientLine('2 Eier + 50 ml Milch'), 2);
    expect(purchases.map(({ quantity }) => quantity)).toEqual([4, 100]);
  });

  it('reads an ambiguous name among seasonings as the spice', () => {
    expect(listLinePurchases('Salz, Pfeffer, Paprika').at(-1)).toEqual(describePurchase('Paprikapulver'));
  });

  it('takes the top of a range', () => {
    expect(listLinePurchases('3–4 Tomaten')).toEqual([describePurchase('Tomaten', 4)]);
  });

  it('takes the whole fruit for its juice', () => {
    expect(listLinePurchases('Saft einer Zitrone')).toEqual([describePurchase('Zitrone', 1)]);
  });

  it('counts a unit without a quantity as one', () => {
    expect(listLinePurchases('Bund Radieschen')).toEqual([describePurchase('Radieschen', 1, 'bunch')]);
  });

  it('gives a pinch no amount', () => {
    expect(listLinePurchases('a pinch of salt')).toEqual([describePurchase('salt')]);
  });

  it('finds the unit in a name that the user entered in its own field', () => {
    const ingredient = { quantity: 2, quantity_max: null, unit: null, name: 'Knoblauchzehen', note: null };
    expect(listPurchases(ingredient)).toEqual([{ name: 'Knoblauch', quantity: 2, unit: 'clove' }]);
  });
});

describe('listTypedPurchases', () => {
  const readTypedItem = (text: string, locale: Locale) => listTypedPurchases(parseIngredientLine(text), locale);

  it('keeps a brand in the name', () => {
    expect(readTypedItem('Barilla Spaghetti', 'de')).toMatchObject([{ name: 'Barilla Spaghetti', note: null }]);
  });

  it('repeats in the note a name that says more than its label', () => {
    expect(readTypedItem('6 Bio-Eier für Oma', 'de')).toMatchObject([{ quantity: 6, note: 'Bio-Eier, für Oma' }]);
  });

  it.each(['Eier', 'hot sauce', 'TK-Spinat'])('adds no note to %s', (text) => {
    expect(readTypedItem(text, 'de')).toMatchObject([{ note: null }]);
  });

  it.each<[string, Locale, string]>([
    ['Paprika', 'en', 'paprika_powder'],
    ['paprika', 'de', 'bell_pepper'],
  ])('reads %s in the locale %s as %s', (text, locale, expectedKey) => {
    expect(readTypedItem(text, locale).map(({ name }) => identifyFood(name).key)).toEqual([expectedKey]);
  });
});
