export const DRY_GOODS = `
# Flour and starch
flour* | Mehl, Weizenmehl, Weißmehl, glattes Mehl, Mehl Type 405, Weizenmehl Type 405, 405er Mehl, Mehl 405, Weizenmehl 405 | flour, all-purpose flour, plain flour, white flour, wheat flour, plain white flour, AP flour, all-purpose white flour
flour_550 | Weizenmehl Type 550, Mehl Type 550, 550er Mehl, Mehl 550, Weizenmehl 550 | type 550 flour
flour_1050 | Weizenmehl Type 1050, Mehl Type 1050, Ruchmehl | type 1050 flour
flour_00 | Pizzamehl, Mehl Type 00, Weizenmehl Type 00, Mehl Tipo 00, Weizenmehl Tipo 00 | 00 flour, pizza flour, tipo 00 flour, pasta flour
bread_flour | Brotmehl, Manitobamehl | bread flour, strong flour, strong white flour, strong white bread flour, strong bread flour, white bread flour
cake_flour | Kuchenmehl | cake flour
pastry_flour | Gebäckmehl | pastry flour
self_rising_flour | Mehl mit Backtriebmittel | self-rising flour, self-raising flour
coarse_flour | griffiges Mehl, doppelgriffiges Mehl, Spätzlemehl, Instantmehl | instant flour
whole_wheat_flour | Vollkornmehl, Weizenvollkornmehl, Vollkornweizenmehl | whole wheat flour, wholemeal flour, whole grain flour, wholemeal plain flour
spelt_flour | Dinkelmehl, Dinkelmehl Type 630, helles Dinkelmehl, Dinkelmehl 630 | spelt flour, white spelt flour
whole_spelt_flour | Dinkelvollkornmehl, Vollkorndinkelmehl | whole spelt flour, wholemeal spelt flour
rye_flour | Roggenmehl | rye flour
whole_rye_flour | Roggenvollkornmehl | whole rye flour, dark rye flour
buckwheat_flour | Buchweizenmehl | buckwheat flour
rice_flour | Reismehl | rice flour, white rice flour
glutinous_rice_flour | Klebreismehl | glutinous rice flour, sweet rice flour
oat_flour | Hafermehl | oat flour
almond_flour | Mandelmehl | almond flour
coconut_flour | Kokosmehl | coconut flour
chickpea_flour | Kichererbsenmehl | chickpea flour, gram flour, besan
soy_flour | Sojamehl | soy flour
gluten_free_flour | glutenfreies Mehl, glutenfreie Mehlmischung | gluten-free flour, gluten-free flour blend, gluten-free all-purpose flour, gluten-free plain flour
cornmeal | Maismehl | cornmeal, yellow cornmeal, maize flour
masa_harina | Masa Harina | masa harina
cornstarch* | Speisestärke, Maisstärke, Stärke, Stärkemehl, Maizena, Mondamin | cornstarch, cornflour
potato_starch | Kartoffelstärke, Kartoffelmehl | potato starch, potato flour
tapioca_starch | Tapiokastärke, Tapiokamehl | tapioca starch, tapioca flour
tapioca_pearls | Tapiokaperlen, Sago | tapioca pearls, tapioca
arrowroot | Pfeilwurzelmehl | arrowroot, arrowroot powder, arrowroot starch, arrowroot flour
wheat_gluten | Weizengluten, Seitanpulver | vital wheat gluten
semolina | Grieß, Weizengrieß | semolina
durum_semolina | Hartweizengrieß, Semola | durum semolina, semolina flour
soft_wheat_semolina | Weichweizengrieß | farina, cream of wheat
polenta | Polenta, Maisgrieß | polenta
grits | Maisgrütze | grits
breadcrumbs* | Paniermehl, Semmelbrösel, Brösel, Semmelmehl, Weckmehl | breadcrumbs, white breadcrumbs
panko | Panko, Pankomehl, Panko-Paniermehl, Pankobrösel | panko, panko breadcrumbs, panko crumbs
croutons | Croûtons | croutons
stuffing_mix | Füllungsmischung | stuffing mix, stuffing

# Sugar and syrup
sugar* | Zucker, Kristallzucker, weißer Zucker, Haushaltszucker, Raffinade | sugar, granulated sugar, white sugar, granulated white sugar, white granulated sugar
caster_sugar | feiner Zucker, feinster Zucker, Feinkristallzucker, Backzucker | caster sugar, superfine sugar, castor sugar
golden_caster_sugar | feiner Rohrzucker | golden caster sugar
brown_sugar* | brauner Zucker, Braunzucker | brown sugar, soft brown sugar
light_brown_sugar | hellbrauner Zucker | light brown sugar, soft light brown sugar, light brown soft sugar, light soft brown sugar, golden brown sugar
dark_brown_sugar | dunkelbrauner Zucker | dark brown sugar, soft dark brown sugar, dark brown soft sugar
cane_sugar | Rohrzucker | cane sugar
raw_sugar | Rohrohrzucker, Rohzucker, Demerarazucker | demerara sugar, raw sugar, turbinado sugar, raw cane sugar
muscovado_sugar | Muscovadozucker, Vollrohrzucker | muscovado sugar
powdered_sugar* | Puderzucker, Staubzucker | powdered sugar, icing sugar, confectioners' sugar, confectioner sugar
vanilla_sugar* | Vanillezucker, Vanillinzucker | vanilla sugar
bourbon_vanilla_sugar | Bourbon-Vanillezucker | Bourbon vanilla sugar
cinnamon_sugar | Zimtzucker | cinnamon sugar
coconut_sugar | Kokosblütenzucker, Kokoszucker | coconut sugar
palm_sugar | Palmzucker | palm sugar
jaggery | Jaggery | jaggery
jam_sugar | Gelierzucker | jam sugar, gelling sugar
pearl_sugar | Hagelzucker | pearl sugar
rock_sugar | Kandiszucker, Kandis | rock sugar
sugar_cube | Würfelzucker, Zuckerwürfel | sugar cube(s)
dextrose | Traubenzucker | dextrose
sweetener | Süßstoff, Süßungsmittel, Süße | sweetener
erythritol | Erythrit | erythritol
xylitol | Xylit, Birkenzucker | xylitol
stevia | Stevia | stevia
honey* | Honig, Bienenhonig, Blütenhonig, flüssiger Honig | honey, runny honey, clear honey, liquid honey
maple_syrup | Ahornsirup | maple syrup
agave_syrup | Agavendicksaft, Agavensirup | agave syrup, agave nectar, agave
golden_syrup | heller Sirup | golden syrup
corn_syrup | Maissirup | corn syrup, light corn syrup
glucose_syrup | Glukosesirup | glucose syrup, liquid glucose
molasses | Melasse | molasses
black_treacle | dunkler Sirup | black treacle, treacle
beet_syrup | Zuckerrübensirup, Rübenkraut, Rübensirup | sugar beet syrup
rice_syrup | Reissirup | rice syrup, brown rice syrup
date_syrup | Dattelsirup | date syrup
pomegranate_molasses | Granatapfelsirup | pomegranate molasses
malt_extract | Malzextrakt | malt extract, barley malt syrup

# Baking
baking_powder* | Backpulver | baking powder
tartar_baking_powder | Weinsteinbackpulver | phosphate-free baking powder
baking_soda | Natron, Speisenatron, Backnatron, Speisesoda | baking soda, bicarbonate of soda, bicarb, bicarb soda, sodium bicarbonate, bicarbonate soda
cream_of_tartar | Weinstein | cream of tartar
yeast* | Hefe, Germ, Backhefe | yeast
dried_yeast* | Trockenhefe, Trockengerm, Trockenbackhefe | dry yeast, active dry yeast, dried active yeast
instant_yeast | Instanthefe | instant yeast, fast-action yeast, fast-action dried yeast, rapid-rise yeast, quick-rise yeast, instant dry yeast, easy-blend yeast
nutritional_yeast | Hefeflocken, Nährhefe, Edelhefe | nutritional yeast, nutritional yeast flakes
sourdough_starter | Sauerteig, Anstellgut, Sauerteigstarter, Sauerteigansatz | sourdough starter, active sourdough starter
malt_powder | Backmalz | diastatic malt powder
bakers_ammonia | Hirschhornsalz | baker's ammonia
potash | Pottasche | potash
citric_acid | Zitronensäure | citric acid
gelatin | Gelatine | gelatin, unflavored gelatin, gelatine
leaf_gelatin | Blattgelatine, Gelatineblätter, weiße Gelatine | leaf gelatin, leaf gelatine, gelatine leaf/gelatine leaves, gelatin sheet(s), gelatine sheet(s)
ground_gelatin | gemahlene Gelatine, Gelatinepulver | powdered gelatin, powdered gelatine, gelatin powder
agar | Agar-Agar, Agartine | agar, agar powder
pectin | Pektin | pectin
xanthan_gum | Xanthan | xanthan gum
guar_gum | Guarkernmehl | guar gum
locust_bean_gum | Johannisbrotkernmehl | locust bean gum
psyllium_husk | Flohsamenschalen | psyllium husk, psyllium
cream_stabilizer | Sahnesteif, Sahnefestiger, Rahmhalter | whipped cream stabilizer
cake_glaze | Tortenguss | cake glaze
sauce_thickener | Saucenbinder | sauce thickener
roux | Mehlschwitze | roux
pudding_mix | Puddingpulver | pudding mix
vanilla_pudding_mix | Vanillepuddingpulver, Puddingpulver Vanille, Puddingpulver Vanillegeschmack | vanilla pudding mix, custard powder
instant_vanilla_pudding | Instant-Vanillepudding | instant vanilla pudding mix, instant vanilla pudding
chocolate_pudding_mix | Schokoladenpuddingpulver, Schokopuddingpulver | chocolate pudding mix
jelly_mix | Götterspeise, Wackelpudding | gelatin dessert mix, Jell-O
cake_mix | Backmischung[en] | cake mix[es]
pancake_mix | Pfannkuchenmischung | pancake mix
bisquick | Bisquick | Bisquick
milk_powder | Milchpulver | milk powder, powdered milk, dry milk, dried milk
protein_powder | Proteinpulver, Eiweißpulver | protein powder
collagen_powder | Kollagenpulver | collagen peptides, collagen powder
spirulina | Spirulina | spirulina
vanilla_extract | Vanilleextrakt, Vanilleessenz | vanilla extract, vanilla essence, vanilla
vanilla_flavoring | Vanillearoma | vanilla flavoring
vanilla_paste | Vanillepaste | vanilla bean paste, vanilla paste
almond_extract | Bittermandelaroma, Mandelaroma, Mandelextrakt | almond extract, almond essence
lemon_extract | Zitronenaroma | lemon extract
rum_extract | Rumaroma | rum extract
peppermint_extract | Pfefferminzaroma | peppermint extract, mint extract
rose_water | Rosenwasser | rose water
orange_blossom_water | Orangenblütenwasser | orange blossom water, orange flower water
food_coloring | Lebensmittelfarbe[n], Speisefarbe | food coloring, food colouring
sprinkles | Zuckerstreusel, bunte Streusel, Zuckerperlen | sprinkles, hundreds and thousands, rainbow sprinkles, nonpareils
chocolate_sprinkles | Schokostreusel, Schokoladenstreusel | chocolate sprinkles
fondant | Fondant, Rollfondant | fondant, fondant icing, sugar paste
frosting | Zuckerguss, Zuckerglasur | frosting, icing
writing_icing | Zuckerschrift | writing icing
chocolate_glaze | Schokoladenglasur, Kuchenglasur, Schokoglasur | chocolate glaze
marzipan | Marzipan | marzipan
almond_paste | Marzipanrohmasse, Rohmarzipan | almond paste
nougat | Nougat, Nussnougat, Nugat | hazelnut nougat, gianduja
candied_lemon_peel | Zitronat, Sukkade | candied lemon peel, candied citron
candied_orange_peel | Orangeat, Aranzini | candied orange peel
mixed_peel | kandierte Zitrusschalen | mixed peel, candied peel
candied_ginger | kandierter Ingwer | crystallized ginger, crystallised ginger, candied ginger
candied_cherry | Belegkirsche(n) | candied cherry/candied cherries, glacé cherry/glacé cherries
baking_wafer | Backoblate(n), Oblate(n) | baking wafer(s)

# Chocolate
cocoa_powder* | Kakaopulver, Kakao, Backkakao, ungesüßtes Kakaopulver | cocoa powder, cocoa, unsweetened cocoa powder, unsweetened cocoa, cacao powder
dutch_cocoa_powder | alkalisiertes Kakaopulver | Dutch-process cocoa powder, Dutch-process cocoa, Dutch-processed cocoa powder
cacao_nibs | Kakaonibs | cacao nibs, cocoa nibs
cocoa_butter | Kakaobutter | cocoa butter, cacao butter
chocolate* | Schokolade, Schoggi, Schoki | chocolate, chocolate bar(s)
dark_chocolate* | Zartbitterschokolade, Bitterschokolade, dunkle Schokolade, Edelbitterschokolade | dark chocolate, plain chocolate, bittersweet chocolate
semisweet_chocolate | Halbbitterschokolade | semisweet chocolate
unsweetened_chocolate | Kakaomasse | unsweetened chocolate
milk_chocolate | Vollmilchschokolade, Milchschokolade | milk chocolate
white_chocolate | weiße Schokolade | white chocolate
baking_chocolate | Blockschokolade, Kochschokolade | baking chocolate, cooking chocolate
couverture | Kuvertüre | couverture, couverture chocolate
dark_couverture | Zartbitterkuvertüre, dunkle Kuvertüre | dark couverture
milk_couverture | Vollmilchkuvertüre | milk couverture
white_couverture | weiße Kuvertüre | white couverture
chocolate_chips | Schokotropfen, Schokotröpfchen, Schokodrops, Schokoladentropfen | chocolate chips
mini_chocolate_chips | Mini-Schokotropfen | mini chocolate chips
chocolate_chunks | Schokostückchen, Schoko-Chunks, Schokoladenstückchen | chocolate chunks
dark_chocolate_chips | Zartbitter-Schokotropfen | dark chocolate chips, bittersweet chocolate chips
semisweet_chocolate_chips | Halbbitter-Schokotropfen | semisweet chocolate chips
milk_chocolate_chips | Vollmilch-Schokotropfen | milk chocolate chips
white_chocolate_chips | weiße Schokotropfen | white chocolate chips
chocolate_shavings | Schokoraspel, Raspelschokolade, Schokoladenraspel | chocolate shavings, chocolate curls

# Nuts and seeds
nut | Nuss/Nüsse | nut(s)
ground_nut | gemahlene Nüsse, geriebene Nüsse | finely ground nuts
mixed_nuts | Nussmischung, gemischte Nüsse, Nussmix | mixed nuts
trail_mix | Studentenfutter | trail mix
almond* | Mandel(n), Mandelkern(e), ganze Mandeln | almond(s), whole almonds
ground_almond | gemahlene Mandeln, geriebene Mandeln | ground almonds, almond meal, almond powder
sliced_almond | Mandelblättchen, gehobelte Mandeln | sliced almonds, flaked almonds, almond flakes
slivered_almond | Mandelstifte, gestiftelte Mandeln, Mandelsplitter | slivered almonds
chopped_almond | gehackte Mandeln | chopped almonds
blanched_almond | blanchierte Mandeln, geschälte Mandeln | blanched almonds, whole blanched almonds
hazelnut | Haselnuss/Haselnüsse, Haselnusskern(e), ganze Haselnüsse | hazelnut(s), filbert(s), whole hazelnuts
ground_hazelnut | gemahlene Haselnüsse, geriebene Haselnüsse | ground hazelnuts, hazelnut meal
chopped_hazelnut | gehackte Haselnüsse | chopped hazelnuts
walnut* | Walnuss/Walnüsse, Walnusskern(e), Baumnuss/Baumnüsse, Baumnusskerne, Walnusshälften | walnut(s), walnut halves, walnut pieces
pecan | Pekannuss/Pekannüsse, Pekannusskerne | pecan(s), pecan nut(s), pecan halves, pecan pieces
cashew | Cashewkern(e), Cashew(s), Cashewnuss/Cashewnüsse | cashew(s), cashew nut(s)
peanut | Erdnuss/Erdnüsse, Erdnusskern(e) | peanut(s)
roasted_peanut | geröstete Erdnüsse | roasted peanuts, dry-roasted peanuts
salted_peanut | gesalzene Erdnüsse | salted peanuts
pistachio | Pistazie(n), Pistazienkern(e) | pistachio(s), pistachio nut(s), pistachio kernels
macadamia | Macadamianuss/Macadamianüsse, Macadamia(s) | macadamia(s), macadamia nut(s)
brazil_nut | Paranuss/Paranüsse | Brazil nut(s)
pine_nut | Pinienkern(e), Pignoli | pine nut(s), pine kernel(s)
nut_brittle | Krokant, Haselnusskrokant | nut brittle
coconut | Kokosraspel, Kokosflocken, Kokosette, geraspelte Kokosnuss | shredded coconut, desiccated coconut, coconut
unsweetened_coconut | ungesüßte Kokosraspel | unsweetened shredded coconut, unsweetened coconut, unsweetened desiccated coconut
sweetened_coconut | gesüßte Kokosraspel | sweetened shredded coconut, sweetened coconut, sweetened flaked coconut
coconut_flakes | Kokoschips | coconut flakes, flaked coconut, coconut chips
sunflower_seeds | Sonnenblumenkerne | sunflower seed(s)
pumpkin_seeds | Kürbiskerne | pumpkin seed(s), pepitas
mixed_seeds | Kernemix, Salatkerne, Kernmischung | mixed seeds
sesame_seeds | Sesam, Sesamsamen, Sesamsaat, Sesamkörner, heller Sesam, weißer Sesam | sesame seed(s), sesame, white sesame seeds
black_sesame_seeds | schwarzer Sesam | black sesame seeds, black sesame
flaxseed | Leinsamen, Leinsaat | flaxseed, linseed, flax
ground_flaxseed | geschrotete Leinsamen, Leinsamenschrot | ground flaxseed, flaxseed meal, flax meal, milled flaxseed
chia_seeds | Chiasamen, Chia | chia seed(s)
hemp_seeds | Hanfsamen | hemp seed(s), hemp hearts
poppy_seeds | Mohn, Mohnsamen, Blaumohn | poppy seed(s)
poppy_seed_filling | Mohnback, Mohnfüllung | poppy seed filling
peanut_butter* | Erdnussbutter, Erdnussmus, Erdnusscreme | peanut butter
smooth_peanut_butter | cremige Erdnussbutter | smooth peanut butter, creamy peanut butter
crunchy_peanut_butter | stückige Erdnussbutter | crunchy peanut butter, chunky peanut butter
almond_butter | Mandelmus | almond butter
cashew_butter | Cashewmus | cashew butter
hazelnut_butter | Haselnussmus | hazelnut butter
nut_butter | Nussmus | nut butter
chocolate_spread* | Nuss-Nougat-Creme, Schokocreme, Schokoaufstrich | chocolate hazelnut spread, chocolate spread
nutella | Nutella | Nutella
tahini | Tahini, Tahin, Tahina, Sesammus, Sesampaste | tahini, tahini paste, sesame paste

# Dried fruit and vegetables
dried_fruit | Trockenfrüchte, Trockenobst, Dörrobst, Backobst | dried fruit, mixed dried fruit, dried mixed fruit
raisin | Rosine(n), Weinbeere(n) | raisin(s)
sultana | Sultanine(n) | golden raisin(s), sultana(s)
currant | Korinthe(n) | currant(s)
date | Dattel(n) | date(s)
medjool_date | Medjool-Dattel(n) | Medjool date(s)
prune | Backpflaume(n), Trockenpflaume(n), Dörrpflaume(n), Dörrzwetschke(n) | prune(s)
dried_apricot | getrocknete Aprikose(n), Softaprikose(n) | dried apricot(s)
dried_fig | getrocknete Feige(n) | dried fig(s)
dried_cranberry | getrocknete Cranberrys | dried cranberries, craisins
dried_cherry | getrocknete Kirschen | dried cherries
dried_apple | getrocknete Apfelringe, Apfelringe | dried apple(s)
dried_mango | getrocknete Mango | dried mango
banana_chips | Bananenchips | banana chips
goji_berry | Gojibeere(n) | goji berry/goji berries
barberry | Berberitze(n) | barberry/barberries
dried_mushroom | getrocknete Pilze, Trockenpilze | dried mushrooms
dried_porcini | getrocknete Steinpilze | dried porcini
dried_shiitake | getrocknete Shiitake | dried shiitake mushroom(s)
wood_ear | Mu-Err-Pilz(e) | wood ear mushroom(s)
fried_onions | Röstzwiebeln | crispy fried onions, fried onions, French fried onions, crispy onions
fried_shallots | Röstschalotten | crispy fried shallots, fried shallots, crispy shallots, crisp-fried shallots
fried_garlic | Röstknoblauch | crispy fried garlic, fried garlic, crispy garlic, crisp-fried garlic
nori | Noriblatt/Noriblätter, Nori | nori, nori sheet(s), nori seaweed
kombu | Kombu | kombu
wakame | Wakame | wakame
seaweed | Algen | seaweed
bonito_flakes | Bonitoflocken | bonito flakes, katsuobushi

# Pasta and noodles
pasta* | Nudeln, Pasta, Teigwaren, Nudel | pasta
whole_wheat_pasta | Vollkornnudeln, Vollkornpasta | whole wheat pasta, wholemeal pasta, whole grain pasta
spelt_pasta | Dinkelnudeln | spelt pasta
gluten_free_pasta | glutenfreie Nudeln | gluten-free pasta
spaghetti* | Spaghetti, Spagetti | spaghetti, spaghetti pasta, spaghetti noodles
whole_wheat_spaghetti | Vollkornspaghetti | whole wheat spaghetti, wholemeal spaghetti
capellini | Capellini | angel hair pasta, angel hair
spaghettini | Spaghettini | spaghettini, thin spaghetti
linguine | Linguine | linguine, linguini, linguine pasta
bucatini | Bucatini | bucatini
tagliatelle | Bandnudeln, Tagliatelle | tagliatelle, tagliatelle pasta
fettuccine | Fettuccine | fettuccine, fettuccine pasta, fettuccini
pappardelle | Pappardelle | pappardelle, pappardelle pasta
penne* | Penne, Penne rigate | penne, penne pasta
rigatoni | Rigatoni | rigatoni, rigatoni pasta
ziti | Ziti | ziti, ziti pasta
fusilli | Fusilli, Spirelli, Spiralnudeln | fusilli, rotini, fusilli pasta, rotini pasta
farfalle | Farfalle, Schmetterlingsnudeln | farfalle, bow tie pasta, farfalle pasta
cavatappi | Cavatappi | cavatappi
gemelli | Gemelli | gemelli
trofie | Trofie | trofie
tortiglioni | Tortiglioni | tortiglioni
pasta_squares | Fleckerl | pasta squares
macaroni | Makkaroni, Maccheroni | macaroni, macaroni pasta
elbow_macaroni | Hörnchennudeln, Hörnli, Gabelspaghetti | elbow macaroni, elbow pasta
pasta_shells | Muschelnudeln, Conchiglie | pasta shells, shell pasta
orecchiette | Orecchiette | orecchiette, orecchiette pasta
ditalini | Ditalini | ditalini, ditalini pasta
orzo | Orzo, Kritharaki, Risoni, Kritharaki-Nudeln | orzo, orzo pasta
lasagna_sheet | Lasagneplatte(n), Lasagneblatt/Lasagneblätter, Lasagnenudeln | lasagna sheet(s), lasagne sheet(s), lasagna noodle(s), lasagne, lasagna
cannelloni | Cannelloni | cannelloni, manicotti
soup_noodles | Suppennudeln, Fadennudeln | vermicelli, soup noodles
spaetzle | Spätzle, Spätzli, Eierspätzle, Knöpfle | spaetzle
noodles | Asia-Nudeln, Woknudeln | noodles
egg_noodles | Eiernudeln | egg noodles
mie_noodles | Mie-Nudeln | chow mein noodles, lo mein noodles
rice_noodles | Reisnudeln, Reisbandnudeln | rice noodles, rice stick noodles, flat rice noodles
rice_vermicelli | Reisfadennudeln | rice vermicelli, vermicelli rice noodles, rice vermicelli noodles
glass_noodles | Glasnudeln | glass noodles, cellophane noodles, bean thread noodles
ramen_noodles | Ramen-Nudeln, Ramen | ramen noodles
instant_noodles | Instantnudeln | instant noodles, instant ramen
udon_noodles | Udon-Nudeln, Udon | udon noodles
soba_noodles | Soba-Nudeln, Soba | soba noodles, buckwheat noodles
rice_paper | Reispapier | rice paper, rice paper wrapper(s)

# Rice, grains and pulses
rice* | Reis, weißer Reis | rice, white rice
long_grain_rice | Langkornreis | long-grain rice, long-grain white rice
parboiled_rice | Parboiled-Reis | parboiled rice, easy-cook rice
basmati_rice* | Basmatireis, Basmati | basmati rice, white basmati rice
jasmine_rice | Jasminreis, Duftreis | jasmine rice, Thai fragrant rice
brown_rice | Naturreis, Vollkornreis, brauner Reis | brown rice, whole grain rice
risotto_rice | Risottoreis, Arborio-Reis, Carnaroli-Reis | risotto rice, arborio rice, carnaroli rice
pudding_rice | Milchreis, Rundkornreis | short-grain rice, pudding rice, short-grain white rice
sushi_rice | Sushireis | sushi rice
sticky_rice | Klebreis | sticky rice, glutinous rice
paella_rice | Paellareis | paella rice, bomba rice
wild_rice | Wildreis | wild rice
couscous | Couscous | couscous
pearl_couscous | Perlcouscous | pearl couscous, Israeli couscous, giant couscous
bulgur | Bulgur | bulgur, bulgur wheat, bulgar wheat
quinoa | Quinoa | quinoa
millet | Hirse | millet
amaranth | Amaranth, Amarant | amaranth
buckwheat | Buchweizen | buckwheat, buckwheat groats
pearl_barley | Graupen, Perlgraupen, Rollgerste, Gerste | pearl barley, barley, pearled barley
spelt | Dinkel, Dinkelkörner | spelt, spelt berries
green_spelt | Grünkern | green spelt
farro | Emmer | farro
freekeh | Freekeh | freekeh
wheat_berries | Weizenkörner, Weizen | wheat berries
wheat_bran | Weizenkleie, Kleie | wheat bran, bran
wheat_germ | Weizenkeime | wheat germ
oat_bran | Haferkleie | oat bran
oats* | Haferflocken | oats, rolled oats, porridge oats, oatmeal, oat flakes, old-fashioned oats, old-fashioned rolled oats
quick_oats | zarte Haferflocken, feine Haferflocken, blütenzarte Haferflocken | quick oats, quick-cooking oats, instant oats
jumbo_oats | kernige Haferflocken, grobe Haferflocken, Großblatt-Haferflocken | jumbo oats
steel_cut_oats | Hafergrütze | steel-cut oats, pinhead oatmeal
spelt_flakes | Dinkelflocken | spelt flakes
muesli* | Müsli, Müesli | muesli
granola | Knuspermüsli, Granola | granola
cereal* | Frühstücksflocken, Cerealien | cereal, breakfast cereal
cornflakes | Cornflakes | cornflakes
weetabix | Weetabix | Weetabix
cheerios | Cheerios | Cheerios
puffed_rice | Puffreis | puffed rice, crispy rice cereal, Rice Krispies
lentil | Linse(n) | lentil(s)
red_lentil* | rote Linsen | red lentils, red split lentils, split red lentils
brown_lentil | Tellerlinsen, braune Linsen | brown lentils
green_lentil | grüne Linsen | green lentils
puy_lentil | Puy-Linsen | Puy lentils, French lentils, French green lentils
mountain_lentil | Berglinsen | mountain lentils
black_lentil | Belugalinsen, schwarze Linsen | black lentils, beluga lentils
yellow_lentil | gelbe Linsen | yellow lentils
split_pea | Schälerbsen, Spalterbsen | split peas
dried_chickpea | getrocknete Kichererbsen | dried chickpeas
dried_bean | getrocknete Bohnen | dried beans
dried_white_bean | getrocknete weiße Bohnen | dried white beans
dried_black_bean | getrocknete schwarze Bohnen | dried black beans
mung_bean | Mungobohnen, Mungbohnen | mung beans
soybean | Sojabohnen | soybeans, soya beans
soy_granules | Sojagranulat, Sojaschnetzel | textured vegetable protein, TVP
instant_mashed_potatoes | Kartoffelpüree, Kartoffelbrei, Kartoffelstock | instant mashed potatoes, potato flakes
potato_dumpling | Kartoffelkloß/Kartoffelklöße, Kartoffelknödel, Klöße, Knödel | potato dumpling(s)
bread_dumpling | Semmelknödel | bread dumpling(s)

# Oil and vinegar
oil* | Öl, Speiseöl | oil, cooking oil
vegetable_oil* | Pflanzenöl, neutrales Öl, neutrales Pflanzenöl, geschmacksneutrales Öl, neutrales Speiseöl | vegetable oil, neutral oil, neutral cooking oil, flavourless oil, neutral-flavored oil, veg oil
olive_oil* | Olivenöl | olive oil
extra_virgin_olive_oil | natives Olivenöl extra, Olivenöl extra vergine, natives Olivenöl, Olivenöl nativ extra, kaltgepresstes Olivenöl | extra-virgin olive oil, virgin olive oil, EVOO
sunflower_oil* | Sonnenblumenöl | sunflower oil
canola_oil* | Rapsöl | canola oil, rapeseed oil, canola
coconut_oil | Kokosöl, Kokosfett, Kokosnussöl | coconut oil, virgin coconut oil
sesame_oil | Sesamöl | sesame oil, sesame seed oil
toasted_sesame_oil | geröstetes Sesamöl | toasted sesame oil, dark sesame oil, roasted sesame oil
peanut_oil | Erdnussöl | peanut oil, groundnut oil
corn_oil | Maiskeimöl, Keimöl | corn oil
avocado_oil | Avocadoöl | avocado oil
grapeseed_oil | Traubenkernöl | grapeseed oil
safflower_oil | Distelöl | safflower oil
walnut_oil | Walnussöl, Baumnussöl | walnut oil
hazelnut_oil | Haselnussöl | hazelnut oil
flaxseed_oil | Leinöl | flaxseed oil, linseed oil
pumpkin_seed_oil | Kürbiskernöl, Kernöl | pumpkin seed oil
truffle_oil | Trüffelöl | truffle oil
chili_oil | Chiliöl | chili oil, chilli oil, chile oil
frying_oil | Bratöl, Frittieröl | frying oil
cooking_fat | Fett, Bratfett | cooking fat, fat
shortening | Pflanzenfett, Plattenfett, Frittierfett, Palmin | shortening, vegetable shortening, Crisco
cooking_spray | Backtrennspray, Ölspray, Backspray | cooking spray, nonstick cooking spray, nonstick spray, oil spray, spray oil, baking spray
olive_oil_spray | Olivenölspray | olive oil spray, olive oil cooking spray
vinegar* | Essig | vinegar
white_vinegar | Branntweinessig, Tafelessig, weißer Essig | white vinegar, distilled white vinegar, distilled vinegar, white distilled vinegar
wine_vinegar | Weinessig | wine vinegar
white_wine_vinegar | Weißweinessig | white wine vinegar
red_wine_vinegar | Rotweinessig | red wine vinegar
cider_vinegar | Apfelessig | apple cider vinegar, cider vinegar
fruit_vinegar | Obstessig | fruit vinegar
balsamic_vinegar* | Balsamico, Balsamicoessig, Aceto balsamico, Balsamessig, dunkler Balsamico | balsamic vinegar, balsamic
white_balsamic_vinegar | weißer Balsamico, Balsamico bianco, heller Balsamico, weißer Balsamicoessig, heller Balsamicoessig, Condimento bianco, Aceto balsamico bianco | white balsamic vinegar
balsamic_glaze | Balsamicocreme, Crema di Balsamico | balsamic glaze, balsamic reduction
rice_vinegar | Reisessig | rice vinegar, rice wine vinegar, unseasoned rice vinegar
seasoned_rice_vinegar | Sushi-Essig | seasoned rice vinegar, sushi vinegar
sherry_vinegar | Sherryessig | sherry vinegar
champagne_vinegar | Champagneressig | champagne vinegar
malt_vinegar | Malzessig | malt vinegar
herb_vinegar | Kräuteressig | herb vinegar
raspberry_vinegar | Himbeeressig | raspberry vinegar
vinegar_essence | Essigessenz | vinegar essence

# Stock
stock | Brühe, Bouillon, klare Brühe | stock, broth
vegetable_stock* | Gemüsebrühe, Gemüsebouillon, klare Gemüsebrühe | vegetable stock, vegetable broth, veggie broth, veg stock, veggie stock
low_sodium_vegetable_stock | salzarme Gemüsebrühe | low-sodium vegetable stock, low-sodium vegetable broth
chicken_stock* | Hühnerbrühe, Geflügelbrühe, Hühnerbouillon | chicken stock, chicken broth
low_sodium_chicken_stock | salzarme Hühnerbrühe | low-sodium chicken stock, low-sodium chicken broth, reduced-sodium chicken broth, low-salt chicken stock, low-salt chicken broth
beef_stock | Rinderbrühe, Fleischbrühe, Rindsuppe, Rindsbouillon, Rindfleischbrühe, Fleischbouillon | beef stock, beef broth
low_sodium_beef_stock | salzarme Rinderbrühe | low-sodium beef stock, low-sodium beef broth
fish_stock | Fischfond, Fischbrühe | fish stock, fish broth, seafood stock
veal_stock | Kalbsfond | veal stock
lamb_stock | Lammfond | lamb stock
game_stock | Wildfond | game stock
vegetable_fond | Gemüsefond | rich vegetable stock
chicken_fond | Geflügelfond, Hühnerfond | rich chicken stock
beef_fond | Rinderfond | rich beef stock
bone_broth | Knochenbrühe | bone broth
dashi | Dashi | dashi, dashi stock
stock_cube | Brühwürfel, Suppenwürfel, Bouillonwürfel | stock cube(s), bouillon cube(s)
vegetable_stock_cube | Gemüsebrühwürfel | vegetable stock cube(s), vegetable bouillon cube(s)
chicken_stock_cube | Hühnerbrühwürfel | chicken stock cube(s), chicken bouillon cube(s)
beef_stock_cube | Rinderbrühwürfel | beef stock cube(s), beef bouillon cube(s)
vegetable_stock_powder | Gemüsebrühepulver, Gemüsebrühpulver, gekörnte Gemüsebrühe, Instant-Gemüsebrühe, gekörnte Brühe | vegetable stock powder, vegetable bouillon powder, vegetable bouillon
chicken_stock_powder | Hühnerbrühepulver, gekörnte Hühnerbrühe | chicken bouillon powder, chicken stock powder, chicken bouillon
gravy | Bratensauce | gravy, gravy granules, gravy mix

# Biscuits, snacks and sweets
cookie* | Keks(e), Plätzchen, Guetzli | cookie(s), biscuit(s)
butter_cookie | Butterkeks(e) | butter cookie(s), butter biscuit(s), petit beurre
digestive_biscuit | Vollkornkeks(e) | digestive biscuit(s), digestive(s)
graham_cracker | Graham-Cracker | graham cracker(s)
graham_cracker_crumbs | Graham-Cracker-Brösel | graham cracker crumbs
sandwich_cookie | Oreo-Keks(e) | Oreo cookie(s), Oreo(s)
ladyfinger | Löffelbiskuit(s), Biskotte(n) | ladyfinger(s), sponge finger(s), savoiardi
amaretti | Amaretti, Amarettini | amaretti, amaretti biscuits, amaretti cookies
speculoos | Spekulatius | speculoos, speculaas
gingerbread | Lebkuchen | gingerbread
gingersnap | Ingwerkeks(e) | gingersnap(s), ginger nut(s), ginger biscuit(s), gingersnap cookie(s)
shortbread | Shortbread | shortbread
meringue | Baiser(s) | meringue(s), meringue nest(s)
ice_cream_cone | Eiswaffel(n) | ice cream cone(s)
rusk | Zwieback | rusk(s)
crispbread | Knäckebrot | crispbread
cracker | Cracker, Kräcker | cracker(s)
saltine | Salzcracker | saltine(s), saltine cracker(s)
rice_cake | Reiswaffel(n) | rice cake(s)
corn_cake | Maiswaffel(n) | corn cake(s)
breadstick | Grissini | breadstick(s)
matzo | Matze(n) | matzo, matzah
poppadom | Papadam(s) | poppadom(s), papadum(s)
taco_shell | Taco-Schale(n) | taco shell(s), taco(s)
tostada | Tostada(s) | tostada(s)
crostini | Crostini | crostini
potato_chips* | Chips, Kartoffelchips | chips, potato chips, crisps
tortilla_chips | Tortillachips, Nachos | tortilla chips, corn chips
pretzel | Salzbrezel(n) | pretzel(s), mini pretzel(s)
pretzel_stick | Salzstange(n) | pretzel stick(s)
peanut_puffs | Erdnussflips, Flips | peanut puffs
popcorn | Popcorn | popcorn
popcorn_kernels | Popcornmais | popcorn kernels, popping corn
granola_bar | Müsliriegel | granola bar(s), cereal bar(s), muesli bar(s)
protein_bar | Proteinriegel, Eiweißriegel | protein bar(s)
candy_bar | Schokoriegel | candy bar(s)
chocolate_egg | Schokoei(er), Schokoladenei(er) | chocolate egg(s)
candy | Süßigkeiten, Süßes | candy, sweets
hard_candy | Bonbon(s), Zuckerl | hard candy, boiled sweets
gummy_bear | Gummibärchen, Fruchtgummi | gummy bear(s), gummies
haribo | Haribo | Haribo
licorice | Lakritz, Lakritze | licorice, liquorice
marshmallow | Marshmallow(s), Mäusespeck | marshmallow(s)
mini_marshmallow | Mini-Marshmallow(s) | mini marshmallow(s), miniature marshmallow(s)
chocolate_lentils | Schokolinsen | candy-coated chocolates
m_and_ms | M&M's | M&M's
smarties | Smarties | Smarties
praline | Praline(n) | praline(s)
toffee | Karamellbonbon(s) | toffee(s), caramels
chewing_gum | Kaugummi[s] | chewing gum, gum
`;
