import { identifyFood, TAP_WATER_KEY } from '../identify-food';

const getKey = (name: string) => identifyFood(name).key;

describe('identifyFood with a known food', () => {
  it('returns its key and aisle', () => {
    expect(identifyFood('Zwiebeln')).toEqual({ key: 'onion', aisle: 'produce', isKnown: true });
  });

  it.each([
    ['Erdäpfel', 'potato'],
    ['Rüebli', 'carrot'],
    ['Schlagobers', 'cream'],
    ['courgettes', 'zucchini'],
    ['scallions', 'spring_onion'],
  ])('reads the regional name %s as %s', (name, key) => {
    expect(getKey(name)).toBe(key);
  });

  it.each([
    ['Möhre(n)', 'carrot'],
    ['Ei/er', 'egg'],
    ['Eigelbe', 'egg_yolk'],
    ['Soja-Soße', 'soy_sauce'],
    ['  Peter\u00adsilie ', 'parsley'],
    ['confectioner’s sugar', 'powdered_sugar'],
    ['einer roten Zwiebel', 'red_onion'],
    ['Paprika rot', 'red_bell_pepper'],
    ['🍅 Tomaten', 'tomato'],
  ])('reads the spelling %j as %s', (name, key) => {
    expect(getKey(name)).toBe(key);
  });

  it.each([
    ['Kartoffeln vorwiegend festkochend', 'all_purpose_potato'],
    ['Schokolade zartbitter', 'dark_chocolate'],
    ['Wasser still', 'still_water'],
    ['butter unsalted', 'unsalted_butter'],
    ['milk whole', 'whole_milk'],
  ])('reads the adjectives after the noun in %s', (name, key) => {
    expect(getKey(name)).toBe(key);
  });

  it('finds a row that has only a plural by its singular', () => {
    expect(getKey('red lentil')).toBe('red_lentil');
  });

  it('ignores a first word that a synonym contains', () => {
    expect(getKey('green scallions')).toBe('spring_onion');
  });

  it.each([
    ['Eis', 'ice_cream'],
    ['peppers', 'bell_pepper'],
  ])('looks %s up before stripping a plural ending', (name, key) => {
    expect(getKey(name)).toBe(key);
  });

  it.each([
    ['the large organic eggs', 'egg'],
    ['Biozitrone', 'lemon'],
    ['frischer Spinat', 'spinach'],
    ['lauwarmes Wasser', TAP_WATER_KEY],
    ['hot vegetable stock', 'vegetable_stock'],
    ['frisch gemahlener schwarzer Pfeffer', 'black_pepper'],
    ['red chopped onion', 'red_onion'],
    ['etwas Stärke', 'cornstarch'],
    ['top-shelf bourbon', 'bourbon'],
    ['Mozzarella di Bufala Campana DOP', 'buffalo_mozzarella'],
    ['Parmesan g.U.', 'parmesan'],
  ])('ignores the neutral words of %s', (name, key) => {
    expect(getKey(name)).toBe(key);
  });

  it.each([
    ['organic whole milk', 'whole_milk'],
    ['fresh ground beef', 'ground_beef'],
    ['hot sauce', 'hot_sauce'],
    ['Crisp-Fried Shallots', 'fried_shallots'],
  ])('keeps the modifier that is part of the name %s', (name, key) => {
    expect(getKey(name)).toBe(key);
  });

  it.each([
    ['Tiefkühlspinat', 'frozen_spinach'],
    ['frozen chopped spinach', 'frozen_spinach'],
    ['Paradeiser aus der Dose', 'canned_tomato'],
    ['Thymian gerebelt', 'dried_thyme'],
    ['dried plums', 'prune'],
    ['fresh tuna', 'tuna_steak'],
  ])('finds the row for the form of %s', (name, key) => {
    expect(getKey(name)).toBe(key);
  });

  it.each([
    ['tinned chickpeas', 'chickpea'],
    ['dried penne', 'penne'],
    ['ground cinnamon', 'cinnamon'],
  ])('ignores the form of %s, in which it is sold anyway', (name, key) => {
    expect(getKey(name)).toBe(key);
  });
});

describe('identifyFood with two products', () => {
  it.each([
    ['red onion', 'onion'],
    ['frozen okra', 'okra'],
    ['fresh tagliatelle', 'tagliatelle'],
    ['ground walnuts', 'walnuts'],
    ['veganer Feta', 'Feta'],
    ['gluten-free spaghetti', 'spaghetti'],
    ['sugar-free', 'sugar'],
    ['red scallions', 'scallions'],
    ['juice oranges', 'orange juice'],
    ['sweet', 'sweets'],
    ['Weizenmehl Type 550', 'Weizenmehl'],
    ['hot sausages', 'sausages'],
    ['Kokosmilch', 'Milch'],
    ['Einkornmehl', 'Mehl'],
    ['Nougateis', 'Nougatei'],
    ['🌶️', '❤️'],
  ])('keeps %s apart from %s', (first, second) => {
    expect(getKey(first)).not.toBe(getKey(second));
  });
});

describe('identifyFood with an unknown food', () => {
  it.each(['frobnickel', 'Alkohol', 'Birmingham', 'constructor', '__proto__', '豆腐'])('gives %s no aisle', (name) => {
    expect(identifyFood(name)).toMatchObject({ aisle: null, isKnown: false });
  });

  it.each([
    ['the Frobnickels', 'frobnickel'],
    ['jostaberries', 'fresh jostaberry'],
    ['pandan leaves', 'pandan leaf'],
    ['Mispeln', 'eine Mispel'],
    ['schwarzer Rettich', 'schwarze Rettiche'],
    ['Einkorn-Mehl', 'Einkornmehl'],
    ['TK-Okraschoten', 'frozen okra'],
  ])('merges %s with %s', (first, second) => {
    expect(getKey(first)).toBe(getKey(second));
  });

  it.each([
    ['Bockshornkleekäse', 'dairy_eggs'],
    ['Hanföl', 'dry_goods'],
    ['Kochbeutelreis', 'dry_goods'],
    ['Mangoeis', 'frozen'],
    ['Rinderhüfte', 'meat_fish'],
    ['Lachswürfel', 'meat_fish'],
    ['Grillreiniger', 'household'],
    ['shishito pepper', 'produce'],
    ['salted peanut butter', 'dry_goods'],
    ['yakitori sauce', 'spices'],
    ['Oliven mit Knoblauch', 'canned'],
    ['Hafermilch Barista', 'dairy_eggs'],
  ])('takes only the aisle of %s from its head', (name, aisle) => {
    expect(identifyFood(name)).toMatchObject({ aisle, isKnown: false });
  });

  it.each([
    ['TK-Frobnickel', 'frozen'],
    ['tinned lychees', 'canned'],
    ['pickled radishes', 'canned'],
    ['getrocknete Apfelminze', 'spices'],
    ['dried peaches', 'dry_goods'],
    ['candied kumquats', 'dry_goods'],
    ['ground venison', 'meat_fish'],
  ])('takes the aisle of %s from its form', (name, aisle) => {
    expect(identifyFood(name)).toMatchObject({ aisle, isKnown: false });
  });
});
