import { EMPTY_DRAFT, type DraftIngredient, type RecipeDraft } from '@domain/recipes/recipe-draft';

export interface SampleRecipe {
  slug: string;
  language: 'de' | 'en';
  draft: RecipeDraft;
}

function createGroup(group: string | null, lines: string[]): DraftIngredient[] {
  return lines.map((text) => ({ text, group }));
}

// prettier-ignore
export const SAMPLE_RECIPES: SampleRecipe[] = [
  {
    slug: 'shakshuka',
    language: 'en',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Shakshuka with Feta',
      servings: 4, prep_min: 10, cook_min: 25,
      ingredients: createGroup(null, [
        '2 tbsp olive oil', '2 onions, thinly sliced', '2 red bell peppers, diced', '3 cloves garlic, chopped',
        '1 tsp ground cumin', '2 tsp smoked paprika', '800 g canned tomatoes', 'a pinch of salt', '4 eggs', '100 g feta',
        '1 bunch parsley',
      ]),
      steps: [
        'Warm the oil in a wide pan and cook the onions and peppers for 8 minutes, until they slump and turn sweet.',
        'Add the garlic, cumin and paprika. After a minute, tip in the tomatoes, add the salt and simmer for 10 minutes.',
        'Press four hollows into the sauce and crack an egg into each. Cover and cook for 6 minutes, until the whites have set.',
        'Crumble the feta over the top, scatter with parsley and bring the pan to the table.',
      ],
      nutrition: { kcal: 290, protein_g: 14, fat_g: 18, carbs_g: 17 },
      tags: ['Vegetarian', 'One pan'],
    },
  },
  {
    slug: 'chickpea-curry',
    language: 'en',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Chickpea and Spinach Curry',
      servings: 4, prep_min: 10, cook_min: 25,
      ingredients: createGroup(null, [
        '300 g rice', '1 tbsp olive oil', '1 onion, finely chopped', '2 cloves garlic, grated', '20 g ginger, grated',
        '2 tbsp curry powder', '2 cans chickpeas, drained', '400 ml coconut milk', '150 g spinach', '1 tsp salt', '1 lime',
      ]),
      steps: [
        'Rinse the rice and cook it, covered, in twice its volume of water.',
        'Meanwhile, fry the onion in the oil until golden. Stir in the garlic, ginger and curry powder.',
        'Add the chickpeas and coconut milk and let the curry bubble gently for 15 minutes.',
        'Fold in the spinach, season with the salt and serve beside the rice with wedges of lime.',
      ],
      nutrition: { kcal: 690, protein_g: 19, fat_g: 26, carbs_g: 92 },
      tags: ['Vegetarian', 'Weeknight'],
    },
  },
  {
    slug: 'blueberry-pancakes',
    language: 'en',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Blueberry Pancakes',
      servings: 4, prep_min: 10, cook_min: 15,
      ingredients: createGroup(null, [
        '200 g flour', '2 tsp baking powder', '1 tbsp sugar', 'a pinch of salt', '2 eggs', '250 ml milk', '40 g butter',
        '200 g blueberries', '4 tbsp maple syrup',
      ]),
      steps: [
        'Mix the flour, baking powder, sugar and salt. Whisk in the eggs and milk; a few lumps do no harm.',
        'Melt a little of the butter in a pan, add small ladles of batter and dot them with half of the blueberries.',
        'Turn each pancake when its bubbles stay open, after about 2 minutes, and cook for 1 minute more.',
        'Stack them up with the remaining butter, the rest of the berries and the maple syrup.',
      ],
      tags: ['Breakfast'],
    },
  },
  {
    slug: 'tomato-spaghetti',
    language: 'en',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Spaghetti with Tomatoes and Basil',
      servings: 2, prep_min: 5, cook_min: 15,
      ingredients: createGroup(null, [
        '250 g spaghetti', '3 tbsp olive oil', '1 zucchini, diced', '2 cloves garlic, sliced',
        '400 g cherry tomatoes, halved', '½ tsp salt', '1 bunch basil', '30 g parmesan, grated',
      ]),
      steps: [
        'Boil the spaghetti for a minute less than the packet says. Save a cup of the water before draining.',
        'Brown the zucchini in the oil. Add the garlic, tomatoes and salt and cook until the tomatoes collapse.',
        'Toss the pasta in the sauce with enough of its water to make it glossy. Finish with basil and parmesan.',
      ],
      nutrition: { kcal: 720, protein_g: 24, fat_g: 26, carbs_g: 97 },
      tags: ['Weeknight'],
    },
  },
  {
    slug: 'zucchini-risotto',
    language: 'de',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Zucchini-Risotto mit Zitrone',
      servings: 4, prep_min: 15, cook_min: 25,
      ingredients: createGroup(null, [
        '2 Zucchini', '1 Zwiebel', '2 Knoblauchzehen', '3 EL Olivenöl', '300 g Risottoreis', '1 l Gemüsebrühe',
        '30 g Butter', '60 g Parmesan, gerieben', '1 Zitrone', 'Salz und Pfeffer',
      ]),
      steps: [
        'Die Zucchini in Scheiben schneiden, in der Hälfte des Öls goldbraun braten und beiseitestellen.',
        'Zwiebel und Knoblauch fein würfeln und mit dem Reis im restlichen Öl glasig dünsten.',
        'Die heiße Brühe kellenweise zugießen und oft rühren, bis der Reis nach etwa 18 Minuten cremig ist.',
        'Butter, Parmesan und Zucchini unterheben. Mit Zitronenschale, etwas Saft, Salz und Pfeffer abschmecken.',
      ],
      nutrition: { kcal: 490, protein_g: 13, fat_g: 20, carbs_g: 63 },
      tags: ['Vegetarian'],
    },
  },
  {
    slug: 'kuerbissuppe',
    language: 'de',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Kürbissuppe mit Ingwer',
      servings: 4, prep_min: 15, cook_min: 25,
      ingredients: createGroup(null, [
        '1 kg Hokkaido-Kürbis', '2 Möhren', '2 Zwiebeln', '20 g Ingwer', '20 g Butter', '800 ml Gemüsebrühe',
        '150 ml Sahne', '1 TL Salz', '3 EL Kürbiskerne',
      ]),
      steps: [
        'Den Kürbis entkernen und mit der Schale würfeln. Möhren, Zwiebeln und Ingwer schälen und klein schneiden.',
        'Das Gemüse 5 Minuten in der Butter anschwitzen, die Brühe angießen und alles 20 Minuten weich kochen.',
        'Mit zwei Dritteln der Sahne fein pürieren und salzen.',
        'Die Kerne ohne Fett rösten und mit der übrigen Sahne auf die Suppe geben.',
      ],
      nutrition: { kcal: 340, protein_g: 8, fat_g: 21, carbs_g: 29 },
      tags: ['Vegetarian', 'Weeknight'],
    },
  },
  {
    slug: 'flammkuchen',
    language: 'de',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Flammkuchen mit Speck',
      servings: 2, prep_min: 40, cook_min: 12,
      ingredients: [
        ...createGroup('Für den Teig', ['250 g Mehl', '125 ml Wasser', '2 EL Olivenöl', '½ TL Salz']),
        ...createGroup('Für den Belag', [
          '200 g Schmand', '2 rote Zwiebeln', '125 g Speckwürfel', '½ Bund Schnittlauch',
        ]),
      ],
      steps: [
        'Mehl, Wasser, Öl und Salz glatt verkneten und 30 Minuten ruhen lassen. Den Ofen samt Blech auf 250 °C heizen.',
        'Den Teig auf Backpapier so dünn wie möglich ausrollen und mit dem Schmand bestreichen.',
        'Die Zwiebeln in feine Ringe schneiden und mit dem Speck darauf verteilen.',
        'Auf dem heißen Blech 12 Minuten backen, bis der Rand dunkle Blasen wirft. Mit Schnittlauch bestreuen.',
      ],
      tags: ['Baking'],
    },
  },
  {
    slug: 'apfelkuchen',
    language: 'de',
    draft: {
      ...EMPTY_DRAFT,
      title: 'Apfelkuchen mit Zimt',
      servings: 12, prep_min: 25, cook_min: 45,
      ingredients: [
        ...createGroup('Für den Teig', [
          '125 g weiche Butter', '125 g Zucker', '3 Eier', '200 g Mehl', '2 TL Backpulver', '1 Prise Salz', '50 ml Milch',
        ]),
        ...createGroup('Für den Belag', ['4 Äpfel', '1 TL Zimt', '2 EL Aprikosenmarmelade']),
      ],
      steps: [
        'Den Ofen auf 180 °C heizen und eine Springform von 26 cm fetten.',
        'Butter und Zucker hell aufschlagen und die Eier einzeln zugeben. Mehl, Backpulver, Salz und Milch kurz unterrühren.',
        'Den Teig in die Form streichen. Die Äpfel in dünne Spalten schneiden, im Kreis auflegen und mit Zimt bestäuben.',
        'Den Kuchen 45 Minuten backen und noch warm mit der Marmelade bepinseln.',
      ],
      nutrition: { kcal: 230, protein_g: 4, fat_g: 10, carbs_g: 31 },
      tags: ['Baking'],
    },
  },
];
