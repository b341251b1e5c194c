import { createTermLookup } from './term-list';

/** A `maker` sells the ordinary food. With a `substitute` the same name is another product: "Alpro Joghurt". */
export const findBrandKind = createTermLookup<'maker' | 'substitute'>([
  [
    'maker',
    `Alnatura, Andechser, Aurora, Bärenmarke, Bautz'ner, Bonduelle, Diamant, Dr Oetker, Galbani, Hengstenberg, Iglo,
    Kölln, Kühne, Landliebe, Meggle, Mondamin, Oro di Parma, Ostmann, Rapunzel, Rewe Beste Wahl, Thomy, Weihenstephan`,
  ],
  [
    'maker',
    `Barilla, Bertolli, Bob's Red Mill, Campbell's, Colman's, De Cecco, Del Monte, Diamond Crystal, Domino, French's,
    Ghirardelli, Gold Medal, Goya, Heinz, Hellmann's, Hershey's, Hunt's, Kerrygold, Kikkoman, King Arthur, Knorr, Kraft,
    Libby's, Lurpak, Lyle's, McCormick, Morton, Mutti, Nestlé, Pillsbury, Quaker, Swanson`,
  ],
  [
    'substitute',
    `Alpro, Beyond, Daiya, Earth Balance, Impossible, Lactaid, MinusL, Minute, Oatly, Quorn, Schär, Silk, Simply V,
    Splenda, Swerve, Violife`,
  ],
]);
