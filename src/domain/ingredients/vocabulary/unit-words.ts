import { unitsOfMeasure } from 'parse-ingredient';

import { UNITS, type Unit } from '../ingredient';
import { SIZE_PHRASES } from './description-words';
import { UNIT_LABELS } from './unit-labels';
import { createPhraseSet, createPhraseTable } from '../parser/phrase-table';

/** Spellings besides the printed labels and those that `parse-ingredient` lists. */
const UNIT_SPELLINGS: Partial<Record<Unit, string>> = {
  g: 'gr | grs | gm | gms | gramm | gramme | grammes',
  kg: 'kgs | kilo | kilos | kilogramm',
  ml: 'mls | millilitre | millilitres | ccm',
  cl: 'centiliter | centilitre | centilitres | zentiliter',
  dl: 'deziliter | decilitre | decilitres',
  l: 'lt | ltr | litre | litres',
  tsp: 'tsps | teasp | teaspoonfuls | teelöffel | teel | kaffeelöffel',
  tbsp: 'tbsps | tb | tbs | tbl | tbls | tblsp | tablespoonfuls | esslöffel | essl | suppenlöffel',
  cup: 'tas',
  can: 'tin | tins | ds | do | döschen | büchse | büchsen',
  jar: 'gl | gläschen',
  bottle: 'fl | fläschchen',
  package: `packet | packets | sachet | sachets | envelope | envelopes | carton | cartons | punnet | punnets | block
    blocks | päckchen | packung | packungen | paket | pakete | päckli | packerl | päck | pckg | pkt | pk | pä | p
    schale | schalen | schälchen`,
  box: 'kästchen | karton | kartons',
  crate: 'crate | crates | kiste | kisten | träger | harass | harasse',
  bag: 'pouch | pouches | btl | tüte | tüten | tütchen | netz | netze | sack',
  pot: 'töpfchen',
  tub: 'container | containers | be | bch',
  pinch: 'pr',
  knife_tip: 'messerspitze | messerspitzen | messersp',
  dash: 'spr',
  drop: 'tr',
  bunch: 'bundle | bundles | bd | bnd | bünde | bunde | bündel | sträußchen',
  handful: 'handfull | hand voll | hände voll',
  sprig: 'zweiglein | zw | stiel | stiele | stängel | stengel',
  slice: 'rasher | rashers | sch | scheib | tranche | tranchen',
  head: 'bulb | bulbs',
  stalk: 'stem | stems | stg',
  sheet: 'blätter | blättchen | bl | platte | platten',
  thumb: 'thumb-sized | thumb-size | thumb sized | daumengroß* | daumendick*',
  cm: 'centimetre | centimetres | zentimeter',
};

/** The ids that `parse-ingredient` uses, where they differ from the unit. */
const LIBRARY_IDS: Partial<Record<Unit, string>> = {
  g: 'gram',
  kg: 'kilogram',
  ml: 'milliliter',
  dl: 'deciliter',
  l: 'liter',
  tsp: 'teaspoon',
  tbsp: 'tablespoon',
  oz: 'ounce',
  fl_oz: 'fluid ounce',
  lb: 'pound',
  cm: 'centimeter',
};

function listSpellings(unit: Unit): string {
  const libraryId = LIBRARY_IDS[unit] ?? unit;
  const definition = unitsOfMeasure[libraryId];
  const librarySpellings = definition ? [libraryId, definition.short, definition.plural, definition.alternates] : [];
  const labels = Object.values(UNIT_LABELS[unit]).map(([singular, plural]) => [singular, plural]);
  return [...labels, ...librarySpellings, UNIT_SPELLINGS[unit]].flat().join('|');
}

/** One of the written unit equals `factor` of `unit`. A null unit is a count. */
export interface UnitDefinition {
  unit: Unit | null;
  factor: number;
}

export const UNIT_WORDS = createPhraseTable<UnitDefinition>([
  ...UNITS.map((unit) => [{ unit, factor: 1 }, listSpellings(unit)] as const),
  [{ unit: 'g', factor: 0.001 }, 'mg | milligramm'],
  [{ unit: 'g', factor: 10 }, 'dag | dkg | deka | dekagramm'],
  [{ unit: 'g', factor: 500 }, 'pfund | pfd'],
  [{ unit: null, factor: 1 }, 'piece | pieces | pc | pcs | item | items | stück | stücke | stk | stck | st'],
  [{ unit: null, factor: 2 }, 'paar'],
  [{ unit: null, factor: 12 }, 'dozen | dutzend'],
]);

/** In lower case, "t" is a teaspoon and "kl" abbreviates "klein". */
export const CASE_SENSITIVE_UNITS: ReadonlyMap<string, Unit> = new Map([
  ['T', 'tbsp'],
  ['T.', 'tbsp'],
  ['KL', 'tsp'],
]);

/** Words after a unit: "1 TL, gestr. Salz". */
export const TRAILING_UNIT_MODIFIERS = createPhraseSet(`
  gestr | , gestr | gestrichen | , gestrichen | gehäuft | , gehäuft | heaped | , heaped | heaping | voll | full of`);

/** Words between a quantity and its unit: "1 gestr. TL", "2 large cans". */
export const UNIT_MODIFIERS = createPhraseSet(
  SIZE_PHRASES,
  `heaped | heaping | level | rounded | scant | generous | good | full | whole | thick | thin | fat | plump | fresh | very
  packed | loosely | lightly | firmly | tightly | slightly | us
  gestrichen* | gestr | gest | gehäuft* | geh | knapp* | gut* | kräftig* | ordentlich* | großzügig* | ganz* | leicht`,
);

/** Words that count pieces as a unit does but have no unit of their own. They go to the note: "2 ears of corn". */
export const PIECE_WORDS = createPhraseSet(`
  each | portion | portions | portionen | batch | batches | recipe | nub | pod | pods | wheel | wheels
  piece | pieces | chunk | knob | knobs | length | lengths | ear | ears | loaf | loaves | strip | strips | link | links
  stück | stückchen | stich | klecks | knolle | knollen | laib | laibe | kolben | staude | stauden | streifen | beet`);

/** Units of a fixed physical size, in which the size of a container can be given. */
// prettier-ignore
export const EXACT_UNITS: ReadonlySet<Unit | null> = new Set<Unit>([
  'g', 'kg', 'ml', 'cl', 'dl', 'l', 'oz', 'fl_oz', 'lb', 'pint', 'quart', 'gallon', 'cm', 'inch',
]);

export const SPOON_AND_CUP_UNITS: ReadonlySet<Unit | null> = new Set<Unit>(['tsp', 'tbsp', 'cup']);

// prettier-ignore
export const CONTAINER_UNITS: ReadonlySet<Unit | null> = new Set<Unit>([
  'can', 'jar', 'bottle', 'package', 'box', 'crate', 'bag', 'pot', 'tub', 'tube', 'bar', 'ball',
]);

/** Units that after an article mean "a little" and not "one": "a pinch of salt" is never scaled. */
export const VAGUE_UNITS: ReadonlySet<Unit | null> = new Set<Unit>(['pinch', 'knife_tip', 'dash', 'drop', 'splash']);

// prettier-ignore
export const WEIGHT_AND_VOLUME_UNITS: ReadonlySet<Unit | null> = new Set<Unit>([
  'g', 'kg', 'oz', 'lb', 'ml', 'cl', 'dl', 'l', 'tsp', 'tbsp', 'cup', 'fl_oz', 'pint', 'quart', 'gallon',
]);
