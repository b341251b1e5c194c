import type { Aisle } from '@domain/ingredients/aisle';

import { createTermLookup } from './term-list';

/**
 * Finds the aisle of a word that names a kind of product. These words are consulted before the dictionary, because
 * one can mean something else at the end of a name: "pepper" is a spice, but a "shishito pepper" is a vegetable.
 */
export const findHeadWordAisle = createTermLookup<Aisle>([
  [
    'produce',
    `pepper, squash, greens, leaf, leaves, root, shoots, blossoms, flowers, zest, peel, citrus,
    Kraut, Blätter, Blüten, Wurzel, Wurzeln, Knolle, Knollen, Rübe, Rüben, Rübchen, Schote, Schoten, Abrieb`,
  ],
  ['bakery', 'pie, tart, sandwich, Fladen, Weck, Hörnchen, Schnecke, Schnecken, Kipferl'],
  ['dairy_eggs', 'dough, pastry, dip, curds, Teig, Drink, Creme, Cuisine'],
  [
    'meat_fish',
    `fillet, fillets, breast, breasts, thighs, leg, legs, wings, chop, chops, loin, tenderloin, roast, joint, shank,
    shanks, shoulder, bones, giblets, roe, Filets, Brust, Keule, Keulen, Schenkel, Flügel, Braten, Rücken, Nacken,
    Schulter, Hüfte, Lende, Haxe, Bauch, Rippe, Rippen, Knochen, Zunge, Bäckchen, Medaillons, Karkassen`,
  ],
  [
    'dry_goods',
    `meal, starch, flakes, grain, grains, seed, seeds, crumbs, mix, syrup, extract, essence, flavoring, flavouring,
    coloring, colouring, dye, wafers, bar, bars, candies, crystals, glaze, dal, Flocken, Schrot, Körner, Kerne, Samen, Saat, Sirup, Dicksaft,
    Aroma, Extrakt, Streusel, Glasur, Dekor, Riegel, Gebäck, Mischung`,
  ],
  ['spices', 'sauce, paste, powder, rub, masala, marinade, spice, Gewürz, Pulver, Würze, Würzmischung'],
  ['canned', 'purée, filling, Mus, Mark, Eintopf'],
  ['frozen', 'Eis'],
  ['drinks', 'drinks, nectar, liquor, beverage, Getränk, Getränke, Nektar, Schorle, Brand, Geist, Punsch, Tee'],
  [
    'household',
    `paper, bags, liners, cleaner, cloth, brush, gloves, polish, remover, Papier, Folie, Beutel, Tüten, Tuch, Tücher,
    Reiniger, Entferner, Bürste, Handschuhe, Förmchen, Tabletten, Salbe`,
  ],
]);

/** Finds a word that turns fresh produce into a dry good: "candied kumquats", "gefriergetrocknete Himbeeren". */
export const findPreservingWord = createTermLookup([
  [true, 'candied, crystallized, crystallised, glacé, dehydrated, kandiert*, gefriergetrocknet*'],
]);

export type PartKind = 'leaf' | 'piece';

/** Finds a word for a part of a food, which leaves the aisle to the word before it: "lemon wedges", "Lachswürfel". */
export const findPartKind = createTermLookup<PartKind>([
  [
    'leaf',
    'leaf, leaves, sprig, sprigs, stalk, stalks, stems, Blatt, Blätter, Blättchen, Zweig, Zweige, Stängel, Stiele, Nadeln',
  ],
  [
    'piece',
    `spears, tips, florets, wedge, wedges, slice, slices, rings, rounds, ribbons, strips, segments, halves, chunks, cubes,
    pieces, crumbles, shavings, flesh, Spitzen, Röschen, Spalte, Spalten, Scheibe, Scheiben, Ringe, Streifen, Hälften,
    Stück, Stücke, Stückchen, Würfel, Raspel, Späne, Fruchtfleisch`,
  ],
]);

/** Finds a word that ends the head phrase of a name: "Tortellini mit Käse" is not cheese. */
export const findConnector = createTermLookup([
  [true, 'with, without, in, for, from, to, on, such, like, mit, ohne, im, für, aus, von, vom, zum, zur, nach'],
]);
