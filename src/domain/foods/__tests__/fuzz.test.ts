import fc from 'fast-check';

import { LOCALES } from '@domain/account/locale';
import { MAX_INGREDIENT_TEXT_LENGTH, UNITS } from '@domain/ingredients/ingredient';

import { findFoodByKey, getLabel, listFoods } from '../dictionary';
import { suggestFoods } from '../food-labels';
import { identifyFood, resolveFoodName } from '../identify-food';

const RUN_OPTIONS = { seed: 4711, numRuns: 1000 };

const labels = listFoods().flatMap((food) => LOCALES.map((locale) => getLabel(food, locale).plural));
const wordArbitrary = fc.oneof(
  fc.constantFrom(...labels),
  fc.constantFrom('TK-', 'fresh', 'dried', 'große', 'rote', 'mit', 'leaves', 'aus der Dose', '(n)', ',', '__proto__'),
  fc.string({ unit: 'binary', minLength: 1 }),
);
const textArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 5 }).map((words) => words.join(' '));
const lineArbitrary = fc.record({
  name: textArbitrary,
  unit: fc.option(fc.constantFrom(...UNITS)),
  note: fc.option(textArbitrary),
});

function assertProperty<T>(arbitrary: fc.Arbitrary<T>, predicate: (value: T) => boolean): void {
  fc.assert(fc.property(arbitrary, predicate), RUN_OPTIONS);
}

describe('with arbitrary text', () => {
  it('identifyFood returns a non-empty key', () => {
    assertProperty(textArbitrary, (name) => identifyFood(name).key !== '');
  });

  it('identifyFood returns a dictionary key exactly for a known food', () => {
    assertProperty(textArbitrary, (name) => {
      const { key, isKnown } = identifyFood(name);
      return isKnown === (findFoodByKey(key) !== undefined);
    });
  });

  it('identifyFood ignores surrounding whitespace', () => {
    assertProperty(textArbitrary, (name) => identifyFood(` ${name}\t`).key === identifyFood(name).key);
  });

  it('resolveFoodName returns a non-empty name', () => {
    assertProperty(lineArbitrary, (line) => resolveFoodName(line) !== '');
  });

  it('suggestFoods returns only known foods', () => {
    assertProperty(textArbitrary, (text) =>
      suggestFoods(text.slice(0, 3), 'de', 8).every((name) => identifyFood(name).isKnown),
    );
  });
});

describe('with a name of the maximum length', () => {
  it.each(['e', 'fresh ', 'mit ', 'Tomaten '])('resolveFoodName stays within that length for %j repeated', (word) => {
    const name = ''.padEnd(MAX_INGREDIENT_TEXT_LENGTH, word);
    expect(resolveFoodName({ name, unit: 'can', note: 'vegan, TK' }).length).toBeLessThanOrEqual(
      MAX_INGREDIENT_TEXT_LENGTH,
    );
  });
});
