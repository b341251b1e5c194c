import type { Unit } from '../ingredient';
import { parseIngredientLine } from '../parse-ingredient-line';

type Case = [line: string, quantity: number | [number, number] | null, unit: Unit | null, name: string, note?: string];

const CASES_BY_TOPIC: Record<string, Case[]> = {
  'decimal and thousands marks': [
    ['1,5 l Milch', 1.5, 'l', 'Milch'],
    ['.5 cup milk', 0.5, 'cup', 'milk'],
    ['0,125 l Rotwein', 0.125, 'l', 'Rotwein'],
    ['1,250 kg Kartoffeln', 1.25, 'kg', 'Kartoffeln'],
    ['1.250 g Kartoffeln', 1250, 'g', 'Kartoffeln'],
    ['1,000 g flour', 1000, 'g', 'flour'],
    ["1'000 g Mehl", 1000, 'g', 'Mehl'],
    ['1 000 ml Brühe', 1000, 'ml', 'Brühe'],
    ['1.000,5 g Mehl', 1000.5, 'g', 'Mehl'],
  ],
  'fractions and number words': [
    ['⅓ cup honey', 1 / 3, 'cup', 'honey'],
    ['1½ EL Öl', 1.5, 'tbsp', 'Öl'],
    ['1-1/2 cups flour', 1.5, 'cup', 'flour'],
    ['one and a half cups milk', 1.5, 'cup', 'milk'],
    ['half an onion', 0.5, null, 'onion'],
    ['1 halbe Gurke', 0.5, null, 'Gurke'],
    ['2 halbe Hähnchen', 2, null, 'halbe Hähnchen'],
    ['half a dozen eggs', 6, null, 'eggs'],
  ],
  'packaging and sizes': [
    ['1 Kasten Bier', 1, 'crate', 'Bier'],
    ['2 Kisten Sprudel', 2, 'crate', 'Sprudel'],
    ['3 Riegel Schokolade', 3, 'stick', 'Schokolade'],
    ['dozen eggs', 12, null, 'eggs'],
    ['6-pack beer', null, null, '6-pack beer'],
    ['Müllbeutel 60 l', null, null, 'Müllbeutel', '60 l'],
    ['13 gallon trash bags', null, null, 'trash bags', '13 gallons'],
    ['Blumenerde 20 l', 20, 'l', 'Blumenerde'],
  ],
  'descriptors that belong to the name': [
    ['500 g minced beef or lamb', 500, 'g', 'minced beef or lamb'],
    ['crushed red pepper to taste', null, null, 'crushed red pepper', 'to taste'],
    ['1 egg white beaten', 1, null, 'egg white', 'beaten'],
    ['fresh or thawed, frozen okra', null, null, 'fresh or frozen okra', 'thawed'],
  ],
  ranges: [
    ['3–4 Tomaten', [3, 4], null, 'Tomaten'],
    ['1 - 1 ½ TL Salz', [1, 1.5], 'tsp', 'Salz'],
    ['zwei bis drei Äpfel', [2, 3], null, 'Äpfel'],
    ['200 g - 250 g Mehl', [200, 250], 'g', 'Mehl'],
    ['1.200-1.500 g Rinderbraten', [1200, 1500], 'g', 'Rinderbraten'],
  ],
  units: [
    ['2 T butter', 2, 'tbsp', 'butter'],
    ['2 t salt', 2, 'tsp', 'salt'],
    ['1 fl. oz. gin', 1, 'fl_oz', 'gin'],
    ['20 dag Topfen', 200, 'g', 'Topfen'],
    ['2 KL Staubzucker', 2, 'tsp', 'Staubzucker'],
    ['2,5 dl Rahm', 2.5, 'dl', 'Rahm'],
    ['ein halbes Pfund Quark', 250, 'g', 'Quark'],
    ['1 Stk. Zwiebel', 1, null, 'Zwiebel'],
    ['500 gr. Mehl', 500, 'g', 'Mehl'],
    ['2 gr. Zwiebeln', 2, null, 'Zwiebeln', 'gr.'],
    ['80 g g Oliven', 80, 'g', 'Oliven'],
    ['1 gestr. TL Zimt', 1, 'tsp', 'Zimt', 'gestr.'],
    ['2 EL, gehäuft Mehl', 2, 'tbsp', 'Mehl', 'gehäuft'],
    ['2 Knoblauchzehen', 2, 'clove', 'Knoblauch'],
    ['3 thyme sprigs', 3, 'sprig', 'thyme'],
    ['2 ears of corn', 2, null, 'corn', 'ears'],
  ],
  'vague amounts': [
    ['a pinch of salt', null, 'pinch', 'salt'],
    ['eine Prise Zucker', null, 'pinch', 'Zucker'],
    ['Bund Dill', null, 'bunch', 'Dill'],
    ['ca. 200g Feta', 200, 'g', 'Feta', 'ca.'],
    ['evtl. etwas Milch', null, null, 'Milch', 'evtl., etwas'],
    ['a few sprigs of thyme', null, null, 'thyme', 'a few sprigs'],
    ['a generous ½ cup sugar', 0.5, 'cup', 'sugar', 'a generous'],
  ],
  'several measures': [
    ['150g/5oz rice', 150, 'g', 'rice', '5oz'],
    ['1 cup (200 g) of sugar', 1, 'cup', 'sugar', '200 g'],
    ['2 EL + 1 TL Zucker', 7, 'tsp', 'Zucker'],
    ['1 cup plus 2 tbsp flour', 1, 'cup', 'flour', 'plus 2 tbsp'],
    ['2 cups, plus 1 tbsp milk', 2, 'cup', 'milk', 'plus 1 tbsp'],
    ['1 cup (120 g) + 2 tbsp flour', 1, 'cup', 'flour', '120 g, + 2 tbsp'],
    ['1 lb 8 oz potatoes', 1.5, 'lb', 'potatoes'],
    ['1 large or 2 small onions', 1, null, 'onions', 'large or 2 small'],
  ],
  containers: [
    ['2 x 400g tins chickpeas, drained', 2, 'can', 'chickpeas', '400g, drained'],
    ['1 (14-ounce) can coconut milk', 1, 'can', 'coconut milk', '14-ounce'],
    ['400g/14oz tin lentils', 1, 'can', 'lentils', '400g/14oz'],
    ['2 - 15 oz cans black beans', 2, 'can', 'black beans', '15 oz'],
    ['1 400-g-Dose Tomaten', 1, 'can', 'Tomaten', '400 g'],
    ['2 Dosen à 400 g Kichererbsen', 2, 'can', 'Kichererbsen', 'à 400 g'],
    ['1 Glas Sauerkirschen 720 ml', 1, 'jar', 'Sauerkirschen', '720 ml'],
    ['2 x 250 g Quark', 500, 'g', 'Quark', '2 x 250 g'],
    ['4 x 150g salmon fillets', 4, null, 'salmon fillets', '150g'],
    ['1" piece ginger', 1, 'inch', 'ginger', 'piece'],
  ],
  'an amount after the name': [
    ['Magerquark 250 g', 250, 'g', 'Magerquark'],
    ['Mehl: 200 g', 200, 'g', 'Mehl'],
    ['Butter, 50 g, weich', 50, 'g', 'Butter', 'weich'],
    ['Öl zum Frittieren (ca. 1 l)', 1, 'l', 'Öl', 'zum Frittieren, ca.'],
    ['Mehl......200 g', 200, 'g', 'Mehl'],
    ['Milch 2x', 2, null, 'Milch'],
    ['Milch x2', 2, null, 'Milch'],
    ['Eier 6', 6, null, 'Eier'],
    ['Milch 1,5 % 2 l', 2, 'l', 'Milch 1,5 %'],
  ],
  'names that look like amounts': [
    ['7up', null, null, '7up'],
    ['Milch 3,5%', null, null, 'Milch 3,5%'],
    ['2% milk', null, null, '2% milk'],
    ['Weizenmehl Type 550', null, null, 'Weizenmehl Type 550'],
    ['Mehl 405', null, null, 'Mehl 405'],
    ['200 g 00 flour', 200, 'g', '00 flour'],
    ['five spice powder', null, null, 'five spice powder'],
    ['1 cup half and half', 1, 'cup', 'half and half'],
    ['4 cloves', 4, null, 'cloves'],
    ['can opener', null, null, 'can opener'],
    ['4 in Öl eingelegte Tomaten', 4, null, 'in Öl eingelegte Tomaten'],
  ],
  notes: [
    ['1 m.-große Zwiebel', 1, null, 'Zwiebel', 'm.-große'],
    ['2 EL fein gehackte glatte Petersilie', 2, 'tbsp', 'glatte Petersilie', 'fein gehackte'],
    ['Dill fein gehackt', null, null, 'Dill', 'fein gehackt'],
    ['2 carrots cut into batons', 2, null, 'carrots', 'cut into batons'],
    ['1 lb boneless, skinless chicken, cubed', 1, 'lb', 'boneless, skinless chicken', 'cubed'],
    ['Butter für die Form', null, null, 'Butter', 'für die Form'],
    ['Für die Form etwas Butter', null, null, 'Butter', 'Für die Form, etwas'],
    ['Extra heat: 1 tsp shichimi', 1, 'tsp', 'shichimi', 'Extra heat'],
    ['2 tbsp fruity, peppery olive oil', 2, 'tbsp', 'fruity, peppery olive oil'],
    ['Optional: 1 TL Zimt', 1, 'tsp', 'Zimt', 'Optional'],
    ['2 pears ((not too ripe))', 2, null, 'pears', 'not too ripe'],
    ['1 Rolle Pizzateig (rund', 1, 'roll', 'Pizzateig', 'rund'],
    ['1 tbsp fresh dill or 1 tsp dried', 1, 'tbsp', 'fresh dill', 'or 1 tsp dried'],
  ],
  'descriptors that identify the food': [
    ['500 g minced beef', 500, 'g', 'minced beef'],
    ['500 g Gehacktes, gemischt', 500, 'g', 'Gehacktes', 'gemischt'],
    ['2 large red onions', 2, null, 'red onions', 'large'],
    ['1 l Gemüse- oder Hühnerbrühe', 1, 'l', 'Gemüse- oder Hühnerbrühe'],
  ],
  'parts of a food': [
    ['Saft einer halben Zitrone', 0.5, null, 'Zitrone', 'Saft'],
    ['grated zest and juice of 2 limes', 2, null, 'limes', 'grated zest and juice'],
    ['Saft 2 l', 2, 'l', 'Saft'],
  ],
  spelling: [
    ['3 Ei(er)', 3, null, 'Eier'],
    ['1 Ei(er)', 1, null, 'Ei'],
    ['2 Zehe/n Knoblauch', 2, 'clove', 'Knoblauch'],
    ['2 Lorbeerblatt/-blätter', 2, null, 'Lorbeerblätter'],
    ['2 PAECKCHEN VANILLEZUCKER', 2, 'package', 'VANILLEZUCKER'],
    ['•\t100\u00a0g Weizen\u00admehl', 100, 'g', 'Weizenmehl'],
    ['- [ ] eggs', null, null, 'eggs'],
    ['3. **200 g** Mehl', 200, 'g', 'Mehl'],
    ['🧅 2 Zwiebeln', 2, null, 'Zwiebeln'],
    ['3x Joghurt', 3, null, 'Joghurt'],
    ['2Eier', 2, null, 'Eier'],
  ],
};

describe('parseIngredientLine', () => {
  describe.each(Object.entries(CASES_BY_TOPIC))('with %s', (_topic, cases) => {
    for (const [line, range, unit, name, note = null] of cases) {
      it(`reads "${line}"`, () => {
        const [quantity, quantity_max] = Array.isArray(range) ? range : [range, null];
        expect(parseIngredientLine(line)).toEqual({ quantity, quantity_max, unit, name, note });
      });
    }
  });

  it.each(['500 g', '1/0 cup rice', '4-2 Eier', '99999999999 g Mehl', '(optional)', '---', 'constructor'])(
    'keeps the unreadable line "%s" whole',
    (line) => {
      expect(parseIngredientLine(line)).toEqual({
        quantity: null,
        quantity_max: null,
        unit: null,
        name: line,
        note: null,
      });
    },
  );
});
