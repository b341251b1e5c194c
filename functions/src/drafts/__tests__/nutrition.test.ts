import { parseNutrition, parseNutritionText } from '../nutrition';

const NUTRITION = { kcal: 420, protein_g: 18, fat_g: 12.5, carbs_g: 50 };

describe('parseNutrition', () => {
  it('reads texts and numbers', () => {
    const value = { calories: '420 calories', proteinContent: 18, fatContent: '12,5 g', carbohydrateContent: '50g' };
    expect(parseNutrition(value)).toEqual(NUTRITION);
  });

  it('leaves absent nutrients null', () => {
    expect(parseNutrition({ calories: 420 })).toEqual({ kcal: 420, protein_g: null, fat_g: null, carbs_g: null });
  });

  it.each([
    ['1,050 kcal', 1050],
    ['1.050 kcal', 1050],
    ['312.125 kcal', 312.125],
    ['1757 kJ / 420 kcal', 420],
    ['1757 kJ', 420],
  ])('reads the energy %j as %d kcal', (calories, expectedKilocalories) => {
    expect(parseNutrition({ calories })?.kcal).toBe(expectedKilocalories);
  });

  it.each([null, 'high', {}, { calories: '0 kcal' }, { calories: -5 }, { calories: 90, servingSize: 'per 100 g' }])(
    'returns null for %j',
    (value) => {
      expect(parseNutrition(value)).toBeNull();
    },
  );
});

describe('parseNutritionText', () => {
  it.each([
    'Calories: 420\nSaturated Fat: 3 g\nTotal Fat: 12.5 g\nCarbohydrates: 50 g\nProtein: 18 g',
    'Calories 420 Fat 12.5g Carbs 50g Protein 18g',
    'kcal 420 fat 12.5 g carbs 50 g protein 18 g',
    'kcal\n420\nfat\n12.5 g\ncarbs\n50 g\nprotein\n18 g',
    '420\nCalories\n12.5g\nFat\n50g\nCarbs\n18g\nProtein',
    '420 calories; 12.5 g fat (3 g saturated fat); 50 g carbohydrate; 18 g protein',
    'Pro Portion ca. 420 kcal, 18 g E, 12,5 g F, 50 g KH',
    '420 kcal, Eiweiß 18 g, Fett 12,5 g, Kohlenhydrate 50 g',
    'Pro 100 g: 140 kcal. Pro Portion: 420 kcal, E 18 g, F 12,5 g, KH 50 g',
  ])('reads %j', (text) => {
    expect(parseNutritionText(text)).toEqual(NUTRITION);
  });

  it.each(['', 'Rich in protein', 'Per 100 g: 140 kcal, fat 4 g', 'Per 100 g | Per serving\nFat 4 g 12 g'])(
    'returns null for %j',
    (text) => {
      expect(parseNutritionText(text)).toBeNull();
    },
  );
});
