import { findLabelledFacts } from '../labelled-facts';

describe('findLabelledFacts', () => {
  it.each([
    [['Für 4 Personen', 'Zubereitungszeit: ca. 15 Minuten', 'Backzeit: 1 Std.']],
    [['SERVES 4–6 · PREP 15 MINS · COOK 1 HOUR']],
    [['4 Portionen', '15 Min. Zubereitung', '1 Std. Backzeit']],
    [['Prep', '15 min', 'Total', '1 hr 15 min', 'Servings', '4']],
  ])('reads %j', (lines) => {
    expect(findLabelledFacts(lines)).toEqual({ servings: 4, prep_min: 15, cook_min: 60 });
  });

  it.each([
    '6 Portionen 45 min',
    'Zutaten für 6 Personen: 2 Eier',
    'Für sechs Personen',
    'Serves six',
    'Ingredients for 6',
  ])('reads 6 servings in %j', (line) => {
    expect(findLabelledFacts([line]).servings).toBe(6);
  });

  it.each(['Add the onion and cook 5 minutes.', 'Cook 5 minutes, stirring often.'])(
    'ignores the time in the step %j',
    (step) => {
      expect(findLabelledFacts([step]).cook_min).toBeNull();
    },
  );
});
