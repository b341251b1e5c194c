export const BAKERY = `
# Bread
bread* | Brot[e] | bread, loaf of bread/loaves of bread, loaf
white_bread | Weißbrot[e], Kastenweißbrot, Weizenbrot | white bread, white loaf
whole_grain_bread* | Vollkornbrot[e] | whole grain bread, wholemeal bread, whole wheat bread, brown bread
sandwich_bread* | Toastbrot[e], Toast, Sandwichtoast, Sandwichbrot, Buttertoast | sandwich bread, white sandwich bread, sandwich loaf
whole_grain_sandwich_bread | Vollkorntoast, Vollkorntoastbrot | whole wheat sandwich bread
rye_bread | Roggenbrot[e] | rye bread
mixed_rye_bread | Mischbrot[e], Graubrot, Roggenmischbrot, Weizenmischbrot | light rye bread
dark_rye_bread | Schwarzbrot[e] | dark rye bread, black bread
spelt_bread | Dinkelbrot[e] | spelt bread
multigrain_bread | Mehrkornbrot[e], Körnerbrot | multigrain bread, seeded bread, granary bread
sourdough_bread | Sauerteigbrot[e] | sourdough bread, sourdough, sourdough loaf
country_bread | Bauernbrot[e], Landbrot, Krustenbrot | crusty bread, country bread, farmhouse bread, rustic bread
gluten_free_bread | glutenfreies Brot | gluten-free bread
protein_bread | Eiweißbrot[e] | protein bread
pumpernickel | Pumpernickel | pumpernickel, pumpernickel bread
soda_bread | Sodabrot[e] | soda bread
cornbread | Maisbrot[e] | cornbread
walnut_bread | Walnussbrot[e] | walnut bread
raisin_bread | Rosinenbrot[e], Rosinenstuten | raisin bread
baguette* | Baguette[s], Stangenweißbrot, Stangenbrot, Baguettebrot, Parisette | baguette[s], French bread, French baguette, French stick
garlic_bread | Knoblauchbaguette[s], Knoblauchbrot | garlic bread
ciabatta | Ciabatta, Ciabattabrot | ciabatta, ciabatta bread, ciabatta loaf
focaccia | Focaccia | focaccia
brioche | Brioche | brioche, brioche bread, brioche loaf
challah | Hefezopf, Zopf, Butterzopf, Striezel | challah, challah bread, braided loaf
fresh_breadcrumbs | frische Brotkrumen, frische Semmelbrösel | fresh breadcrumbs, soft breadcrumbs, fresh white breadcrumbs
dumpling_bread | Knödelbrot, Semmelwürfel | bread cubes

# Flatbread
flatbread | Fladenbrot[e], Pide | flatbread(s)
pita | Pitabrot(e), Pita, Pitatasche(n) | pita(s), pita bread(s), pitta(s), pitta bread(s), pita pocket(s)
naan | Naan-Brot[e], Naan | naan[s], naan bread(s)
chapati | Chapati(s) | chapati(s), roti(s), chapatti(s)
lavash | Lavash, Dürüm-Fladen | lavash
tortilla* | Tortilla(s), Wrap(s), Tortilla-Wrap(s), Tortillafladen | tortilla(s), wrap(s), tortilla wrap(s)
flour_tortilla | Weizentortilla(s), Weizenwrap(s) | flour tortilla(s)
whole_wheat_tortilla | Vollkorntortilla(s), Vollkornwrap(s) | whole wheat tortilla(s), wholemeal wrap(s), wholemeal tortilla(s)
corn_tortilla | Maistortilla(s) | corn tortilla(s)
pizza_base | Pizzaboden/Pizzaböden | pizza crust(s), pizza base(s)

# Rolls
bread_roll* | Brötchen, Semmel(n), Schrippe(n), Weckle, Wecken, Weckerl, Brötli, Weggli, Rundstück(e), Weizenbrötchen | bread roll(s), roll(s), bun(s), bap(s), dinner roll(s)
kaiser_roll | Kaiserbrötchen, Kaisersemmel(n) | kaiser roll(s)
whole_grain_roll | Vollkornbrötchen, Vollkornsemmel(n) | whole grain roll(s), wholemeal roll(s)
seeded_roll | Körnerbrötchen, Mehrkornbrötchen | seeded roll(s)
rye_roll | Roggenbrötchen | rye roll(s)
milk_roll | Milchbrötchen | milk roll(s)
raisin_roll | Rosinenbrötchen | currant bun(s), teacake(s)
part_baked_roll | Aufbackbrötchen | part-baked roll(s), bake-at-home roll(s)
sub_roll | Baguettebrötchen | sub roll(s), hoagie roll(s), sandwich roll(s), hoagie bun(s)
burger_bun | Burgerbrötchen, Hamburgerbrötchen | burger bun(s), hamburger bun(s), burger roll(s), hamburger roll(s)
brioche_bun | Briochebrötchen, Brioche-Burgerbrötchen | brioche bun(s), brioche roll(s), brioche burger bun(s)
slider_bun | Mini-Burgerbrötchen | slider bun(s), slider roll(s)
hot_dog_bun | Hotdog-Brötchen | hot dog bun(s), hot dog roll(s)
bagel | Bagel(s) | bagel(s)
english_muffin | Toastbrötchen, Toastie(s) | English muffin(s)
crumpet | Crumpet(s) | crumpet(s)
soft_pretzel | Brezel(n), Laugenbrezel(n), Breze(n), Brezn | soft pretzel(s)
pretzel_roll | Laugenbrötchen, Laugensemmel(n), Laugenweckerl | pretzel roll(s), pretzel bun(s)
pretzel_baton | Laugenstange(n) | soft pretzel stick(s)

# Cakes and pastries
croissant* | Croissant(s), Gipfeli, Buttercroissant(s) | croissant(s)
chocolate_croissant | Schokocroissant(s) | chocolate croissant(s), pain au chocolat
danish_pastry | Plunderteilchen, Plundergebäck, Teilchen | Danish pastry/Danish pastries
cinnamon_roll | Zimtschnecke(n) | cinnamon roll(s), cinnamon bun(s)
hot_cross_bun | Hot Cross Bun(s) | hot cross bun(s)
doughnut | Donut(s) | donut(s), doughnut(s)
jam_doughnut | Berliner, Krapfen, Kreppel | jelly donut(s), jam doughnut(s)
muffin | Muffin(s) | muffin(s)
cupcake | Cupcake(s) | cupcake(s)
brownie | Brownie(s) | brownie(s)
scone | Scone(s) | scone(s)
waffle | Waffel(n) | waffle(s)
pancake | Pfannkuchen, Eierkuchen, Palatschinke(n) | pancake(s)
crepe | Crêpe(s) | crêpe(s)
cake | Kuchen | cake[s]
layer_cake | Torte[n] | layer cake[s], gateau
cheesecake | Käsekuchen, Topfentorte | cheesecake[s]
apple_pie | Apfelkuchen | apple pie[s]
marble_cake | Marmorkuchen | marble cake[s]
pound_cake | Sandkuchen, Rührkuchen | pound cake[s], Madeira cake
crumb_cake | Streuselkuchen | crumb cake[s]
banana_bread | Bananenbrot[e] | banana bread
sponge_base | Tortenboden/Tortenböden, Biskuitboden, Wiener Boden | sponge cake base(s), flan case(s), sponge cake
stollen | Stollen, Christstollen | stollen
panettone | Panettone | panettone
`;
