import { createPhraseSet, createPhraseTable } from '../parser/phrase-table';

/** Maps a number word to its numeral. */
export const NUMBER_WORDS = createPhraseTable([
  ['1', 'a | an | one | ein*'],
  ['2', 'two | a couple | couple | zwei'],
  ['3', 'three | drei'],
  ['4', 'four | vier'],
  ['5', 'five | fünf'],
  ['6', 'six | sechs'],
  ['7', 'seven | sieben'],
  ['8', 'eight | acht'],
  ['9', 'nine | neun'],
  ['10', 'ten | zehn'],
  ['11', 'eleven | elf'],
  ['12', 'twelve | dozen | zwölf | dutzend'],
  ['15', 'fifteen | fünfzehn'],
  ['20', 'twenty | zwanzig'],
  ['1/2', 'half | a half | one half | one-half | halb* | einhalb | ein halb* | eine halbe | einen halben'],
  ['1/2', 'einer halben | eines halben | einem halben | 1 halb*'],
  ['1/3', 'a third | one third | one-third | ein drittel'],
  ['2/3', 'two thirds | two-thirds | zwei drittel'],
  ['1/4', 'quarter | a quarter | one quarter | one-quarter | viertel | ein* viertel'],
  ['3/4', 'three quarters | three-quarters | dreiviertel | drei viertel'],
  ['1/8', 'ein achtel'],
  ['3/2', 'anderthalb | eineinhalb'],
  ['5/2', 'zweieinhalb'],
]);

export const ARTICLES = createPhraseSet('a | an | ein*');

export const RANGE_SEPARATORS = createPhraseSet('- | ~ | to | - to | or | bis | oder');

export const ADDITION_SIGNS = createPhraseSet('+ | & | and | plus | , plus | und');

export const MULTIPLICATION_SIGNS = createPhraseSet('x | × | * | mal');

/** What stands between two measures of the same amount: "150g/5oz", "1 Dose à 400 g". */
export const EQUIVALENCE_SIGNS = createPhraseSet('/ | = | or | oder | à | á | je | à je | ca | à ca | about');

/** What stands between an amount and the name: "half of an onion". */
export const NAME_CONNECTORS = createPhraseSet('of | of a | of an | of the | a | an | von einer | von einem');

/** Words before an amount or a name that belong in the note. */
export const QUALIFIERS = createPhraseSet(`
  ~ | ≈ | about | approx | approximately | around | up to | at least | optional | optionally | or | plus | additional
  another | a further | weitere
  ca | circa | zirka | etwa | ungefähr | gut | knapp | bis zu | mind | mindestens | max | maximal | je | jeweils
  evtl | evt | ev | eventuell | ggf | gegebenenfalls | oder | alternativ | außerdem | zusätzlich`);

/** Words in place of a quantity. Some recipe sites print a missing quantity as 0. */
export const VAGUE_QUANTITIES = createPhraseSet(`
  0 | some | a little | a little bit of | a bit of | a few | few | several | plenty of | lots of | a touch of | to taste
  a knob of | knob of | a drizzle of | drizzle of | a squeeze of | squeeze of | a dollop of | dollop of | a glug of
  glug of | a sprinkle of | sprinkle of | a sprinkling of | a grating of | enough
  etwas | etw | wenig* | ein wenig | ein bisschen | ein paar | einig* | mehrere | viel | reichlich | ausreichend
  n b | nach belieben | nach bedarf | nach geschmack`);

/** Parts that a line takes from a whole food: "Saft einer Zitrone". */
export const FOOD_PARTS = createPhraseSet(`
  juice | the juice | zest | the zest | rind | peel | seeds | leaves | kernels | flesh | pulp
  saft | der saft | schale | die schale | abrieb | zeste | zesten | mark | das mark | kerne | fruchtfleisch`);

export const PART_PREPOSITIONS = createPhraseSet('of | from | von | v | aus');

/** Beginnings of names that look like a quantity. */
export const NAMES_WITH_NUMBERS = createPhraseSet(`
  half and half | half & half | five spice | 5 spice | seven spice | 7 up | 1000 island | four cheese | 5 minuten
  halb und halb | halb / halb | 5 gewürze | fünf gewürze | 8 kräuter | 2 in 1 | 3 in 1
  4 - pack | 6 - pack | 12 - pack | 24 - pack | six pack | 6 pack | 12 pack | 24 pack`);

/** A note which says that the amount applies to each listed food: "je 1 TL Salz und Pfeffer". */
export const DISTRIBUTIVE_NOTE = /(?:^|, )(?:je|jeweils|each)(?:,|$)/i;
