import { createPhraseSet, createPhraseTable } from '../parser/phrase-table';

export const SIZE_PHRASES = `
  small | medium | large | big | tiny | huge | smallish | largish | sm | md | med | lg | lge | lrg
  extra large | extra-large
  medium-size | medium-sized | medium size | medium sized | medium-large | small-medium | small to medium
  medium to large | small-sized | large-sized | large size | good-sized | good-size | decent-sized
  bite-size | bite-sized | walnut-sized
  klein* | groß* | mittelgroß* | mittel groß* | m.-groß* | mittel | mittler* | kleiner* | größer* | kl | gr | mittelgr
  walnussgroß* | haselnussgroß* | faustgroß* | dick* | dünn*`;

const PREPARATION_PHRASES = `
  chopped | diced | minced | sliced | cubed | grated | shredded | crushed | crumbled | mashed | julienned | shaved
  halved | quartered | torn | snipped | cut | broken | smashed | bruised | pressed | puréed | pureed | chunked
  peeled | unpeeled | cored | seeded | deseeded | de-seeded | pitted | stoned | hulled | shelled | podded | stemmed
  trimmed | skinned | boned | deboned | deveined | gutted | shucked | husked | zested | juiced | squeezed | segmented
  washed | rinsed | scrubbed | cleaned | drained | undrained | strained | sifted | sieved | soaked | picked | removed
  beaten | whisked | whipped | separated | divided | melted | softened | thawed | defrosted | dissolved | packed
  cooked | boiled | hard-boiled | hard boiled | hard-cooked | soft-boiled | steamed | sautéed | brewed | leftover
  scalded | sorted
  cooled | chilled | warmed | cold | ice-cold | ice cold | warm | lukewarm | tepid | boiling
  room temperature | room-temperature | room temp | freshly ground | freshly-ground | fresh ground | fresh-ground
  coarsely ground | finely ground | freshly cracked | fresh cracked | freshly milled | fresh squeezed | fresh-squeezed
  freshly-squeezed | freshly-grated | finely-grated | finely-chopped | roughly-chopped | thinly-sliced
  gehackt* | feingehackt* | grobgehackt* | kleingehackt* | geh | gewürfelt* | feingewürfelt* | kleingewürfelt*
  geschnitten* | kleingeschnitten* | feingeschnitten* | gerieben* | feingerieben* | frischgerieben* | ger
  abgerieben* | abger | geraspelt* | geraffelt* | gehobelt* | gestiftelt* | halbiert* | geviertelt* | zerkleinert*
  zerdrückt* | angedrückt* | zerstoßen* | zerbröselt* | zerbröckelt* | gezupft* | abgezupft* | püriert* | gemörsert*
  gepresst* | ausgepresst* | frischgepresst* | durchgepresst* | geschält* | ungeschält* | gepellt* | entkernt*
  entsteint* | gehäutet* | enthäutet* | entgrätet* | ausgelöst* | küchenfertig* | geputzt* | gewaschen* | verlesen*
  abgetropft* | abgespült* | gesiebt* | eingeweicht* | verquirlt* | geschlagen* | getrennt* | aufgelöst*
  geschmolzen* | zerlassen* | flüssig* | aufgetaut* | gekocht* | hartgekocht* | gegart* | blanchiert* | gebrüht*
  abgekühlt* | gekühlt* | kalt* | eiskalt* | warm* | lauwarm* | handwarm* | zimmerwarm* | heiß* | kochend* | weich*
  zimmertemperatur | frisch gemahlen* | frischgemahlen* | grob gemahlen*`;

const ADVERB_PHRASES = `
  finely | coarsely | roughly | thinly | thickly | freshly | lightly | loosely | firmly | tightly | softly | stiffly
  slightly | fully | very | well | just
  sehr | leicht | gut | steif | hart`;

const PROPERTY_PHRASES = `
  fresh | frozen | dried | dry | canned | tinned | jarred | raw | uncooked | ripe | overripe | firm | soft | crisp
  crunchy | creamy | smooth | crusty | stale | whole | ground | fine | coarse | thick | thin | flaky | lean | boneless
  skinless | bone-in | skin-on | shell-on | seedless | salted | unsalted | sweetened | unsweetened | sweet | tart | hot
  mild | spicy | strong | plain | natural | neutral | organic | free-range | unwaxed | waxy | floury | roasted | toasted
  smoked | blanched | light | dark | red | green | yellow | white | black | brown | good | good-quality | good quality | high-quality | high quality
  ready | sun
  full-fat | low-fat | low-sodium | homemade | store-bought | juicy | young
  frisch* | tiefgekühlt* | gefroren* | tk | getrocknet* | getr | trocken* | roh* | reif* | fest* | ganz* | gemahlen*
  gem | fein* | grob* | mager* | gesalzen* | ungesalzen* | ungesüßt* | süß* | säuerlich* | scharf* | mild* | stark*
  kräftig* | neutral* | bio | unbehandelt* | festkochend* | mehligkochend* | geröstet* | geräuchert* | altbacken*
  eingelegt* | kernlos* | hell* | dunkl* | rot* | grün* | gelb* | weiß* | schwarz* | braun* | jung* | zart* | glatt*`;

/**
 * Words that describe a food. Sizes and preparations belong in the note; a property tells what to buy and stays in the
 * name; an adverb goes where the word after it goes.
 */
export type DescriptorKind = 'size' | 'preparation' | 'property' | 'adverb' | 'conjunction';

export const DESCRIPTORS = createPhraseTable<DescriptorKind>([
  ['size', SIZE_PHRASES],
  ['preparation', PREPARATION_PHRASES],
  ['property', PROPERTY_PHRASES],
  ['adverb', ADVERB_PHRASES],
  ['conjunction', ', | & | / | and | or | but | und | oder'],
]);

/** German adjectives that are adverbs when they stand uninflected before a participle: "fein gehackt". */
export const UNINFLECTED_ADVERBS = createPhraseSet('frisch | fein | grob');

/** Phrases that end the name and start the note. */
export const NOTE_OPENERS = createPhraseSet(`
  to | for | from | plus | + | such as | like | e g | eg | preferably | ideally | optional | if | as needed | as required
  as desired | at room temperature | about | approx | approximately | weighing | see | i use | i used | of choice
  of your choice | or more | or less | or so | or to taste | or as needed | or other | or any | or similar
  seeds removed | stems removed | stalks removed | skin removed | crusts removed | leaves picked | leaves only
  with juice | with juices | with its juice | with their juice | with their juices | heaped | heaping | gehäuft
  zum | zur | für | fürs | nach | je nach | n b | n belieben | z b | zb | ca | etwa | à | á | je | evtl | eventuell | ggf
  alternativ | ersatzweise | vorzugsweise | möglichst | am besten | bei bedarf | falls | wenn | siehe | als | davon
  am stück | aus der | aus dem | a d | o ä | oder mehr | größe | in scheiben | in würfel | in würfeln | in streifen
  gr s | gr m | gr l | gr xl | size | in stückchen | in röllchen | in röschen | in hälften | in mundgerecht*
  in stücke | in stücken | in ringe | in ringen | in spalten | in flöckchen | in fein* | in dünn* | in klein* | in grob*`);

/** Words that continue a preparation after the name: "carrots cut into batons". */
export const PREPOSITIONS = createPhraseSet(`
  in | into | with | on | to | for | at | then | until | up | lengthwise | lengthways | crosswise | overnight
  mit | zum | zur | für`);

/** Words that join the foods of one line: "Salz, Pfeffer und Muskat". */
export const LIST_SEPARATORS = createPhraseSet(', | & | + | and | , and | plus | und | u | sowie');

export const ALTERNATIVE_SEPARATORS = createPhraseSet('/ | or | and / or | oder | und / oder | od | o | bzw');

/** Foods that start a list even after an amount: "1 TL Salz, Pfeffer". */
export const SEASONINGS = createPhraseSet('salt | salz | pfeffer');
