import { buildIngredient } from '../build-recipe';
import { displayIngredient } from '../ingredient-display';

function displayDoubled(text: string) {
  return displayIngredient(buildIngredient({ text, group: null }), 2, 'en');
}

describe('displayIngredient', () => {
  it('leaves a line without a quantity as written', () => {
    expect(displayDoubled('a pinch of salt')).toMatchObject({ amount: '', name: 'a pinch of salt' });
  });

  it('scales a second measure with the first', () => {
    expect(displayDoubled('1 cup (200 g) sugar, sifted')).toEqual({
      amount: '2 cups',
      name: 'sugar',
      note: '400 g, sifted',
      needsOriginalLine: false,
    });
  });

  it('keeps the size of a container', () => {
    expect(displayDoubled('1 (14-ounce) can tomatoes')).toMatchObject({ amount: '2 cans', note: '14-ounce' });
  });

  it.each(['2 steaks (200 g)', '1 tbsp fresh thyme or 1 tsp dried', '2 Eier + 1 Eigelb'])(
    'refers to the original for the second number of "%s"',
    (text) => {
      expect(displayDoubled(text)).toMatchObject({ note: '', needsOriginalLine: true });
    },
  );
});
