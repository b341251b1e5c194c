export const CANNED = `
# Tomatoes and sauces
canned_tomato* | Dosentomaten, geschälte Tomaten, Schältomaten, Pelati | canned tomatoes, whole peeled tomatoes, peeled tomatoes
canned_plum_tomato | Romatomaten aus der Dose | canned plum tomatoes, peeled plum tomatoes
chopped_tomatoes* | gehackte Tomaten, stückige Tomaten, Pizzatomaten, Tomatenstücke, Tomaten in Stücken, gestückelte Tomaten, Polpa | chopped tomatoes, diced tomatoes, petite diced tomatoes
crushed_tomatoes | fein gehackte Dosentomaten | crushed tomatoes
fire_roasted_tomatoes | geröstete Dosentomaten | fire-roasted tomatoes, fire-roasted diced tomatoes
tomatoes_with_chilies | Dosentomaten mit Chili | diced tomatoes with green chiles, diced tomatoes with green chilies, Rotel, Rotel tomatoes
san_marzano_tomatoes | San-Marzano-Tomaten | San Marzano tomatoes
canned_cherry_tomato | Kirschtomaten aus der Dose | canned cherry tomatoes
passata* | passierte Tomaten, Passata, Tomatenpassata, passierte Paradeiser | passata, tomato passata, strained tomatoes, sieved tomatoes
tomato_paste* | Tomatenmark, Paradeismark, Tomatenpüree | tomato paste, tomato concentrate
tomato_puree | pürierte Tomaten | tomato purée
tomato_sauce | Tomatensauce, Sugo | tomato sauce
marinara_sauce | Marinara-Sauce | marinara sauce, marinara
pasta_sauce | Nudelsauce, Pastasauce | pasta sauce, spaghetti sauce
pizza_sauce | Pizzasauce | pizza sauce
bolognese_sauce | Bolognese-Sauce, Bolognese | Bolognese sauce
alfredo_sauce | Alfredo-Sauce | Alfredo sauce
hollandaise | Sauce hollandaise, Hollandaise | hollandaise sauce
bechamel | Béchamelsauce | béchamel sauce, béchamel, white sauce
enchilada_sauce | Enchilada-Sauce | enchilada sauce, red enchilada sauce
salsa | Salsa | salsa, tomato salsa
salsa_verde | Salsa verde | salsa verde, green salsa
pesto* | Pesto | pesto, pesto sauce
green_pesto | grünes Pesto, Basilikumpesto, Pesto Genovese, Pesto alla Genovese, Pesto verde | basil pesto, green pesto
red_pesto | rotes Pesto, Pesto rosso, Tomatenpesto | red pesto, sun-dried tomato pesto
ajvar | Ajvar, Aiwar | ajvar
red_pepper_paste | Paprikamark, Paprikapaste | red pepper paste
tapenade | Tapenade, Olivenpaste | tapenade
dried_tomato | getrocknete Tomate(n), sonnengetrocknete Tomate(n), Dörrtomate(n) | sun-dried tomato(es)
dried_tomato_in_oil | getrocknete Tomaten in Öl | sun-dried tomatoes in oil, oil-packed sun-dried tomatoes

# Pulses
bean | Bohne(n) | bean(s)
chickpea* | Kichererbse(n) | chickpea(s), garbanzo bean(s), garbanzos
aquafaba | Aquafaba, Kichererbsenwasser | aquafaba
kidney_bean* | Kidneybohne(n), rote Bohnen, rote Kidneybohnen | kidney bean(s), red kidney beans, red beans
white_bean | weiße Bohne(n) | white bean(s)
cannellini_bean | Cannellini-Bohne(n) | cannellini bean(s), white kidney beans, cannellini
navy_bean | Perlbohne(n) | navy bean(s), haricot beans
great_northern_bean | Great-Northern-Bohne(n) | Great Northern bean(s)
butter_bean | weiße Riesenbohne(n), Riesenbohnen, Limabohnen | butter bean(s), lima beans
black_bean | schwarze Bohne(n) | black bean(s)
pinto_bean | Wachtelbohne(n), Pintobohnen | pinto bean(s)
borlotti_bean | Borlottibohne(n) | borlotti bean(s), cranberry beans
scarlet_bean | Käferbohne(n), Feuerbohnen | scarlet runner bean(s)
black_eyed_pea | Schwarzaugenbohne(n), Augenbohnen | black-eyed pea(s), black-eyed beans
adzuki_bean | Adzukibohne(n) | adzuki bean(s)
baked_beans | Baked Beans, gebackene Bohnen | baked beans, Heinz beans
refried_beans | Bohnenmus | refried beans
chili_beans | Chilibohnen | chili beans
canned_lentil | Linsen aus der Dose | canned lentils
canned_brown_lentil | braune Linsen aus der Dose | canned brown lentils
canned_green_lentil | grüne Linsen aus der Dose | canned green lentils

# Vegetables and pickles
corn* | Mais, Maiskörner, Gemüsemais, Zuckermais | corn, sweetcorn, corn kernels, sweetcorn kernels, whole kernel corn
creamed_corn | Maiscreme | creamed corn, cream-style corn
baby_corn | Maiskölbchen, Babymais | baby corn, baby sweetcorn
hominy | Hominy | hominy
canned_pea | Erbsen aus der Dose | canned peas
peas_and_carrots | Erbsen und Möhren, Erbsen mit Möhren | peas and carrots
mushy_peas | Erbsenpüree | mushy peas
canned_green_bean | grüne Bohnen aus der Dose | canned green beans
canned_mushroom | Champignons aus der Dose | canned mushrooms
canned_asparagus | Spargel aus dem Glas | canned asparagus
canned_red_cabbage | Rotkohl aus dem Glas, Apfelrotkohl | jarred red cabbage
pickled_beetroot | eingelegte Rote Bete | pickled beets, pickled beetroot
pumpkin_puree | Kürbispüree, Kürbismus | pumpkin purée
artichoke_heart | Artischockenherz(en), eingelegte Artischocken | artichoke heart(s), marinated artichoke hearts
roasted_red_pepper | geröstete Paprika, eingelegte Paprika, gegrillte Paprika | roasted red pepper(s), roasted pepper(s), roasted red bell pepper(s)
pimento | Tomatenpaprika | pimento(s), pimiento(s)
canned_green_chili | grüne Chilis aus der Dose | canned green chiles, diced green chiles, diced green chilies
pickled_jalapeno | eingelegte Jalapeños | pickled jalapeños
pickled_peperoni | eingelegte Peperoni | pepperoncini, pepperoncini peppers
chipotle_in_adobo | Chipotles in Adobo | chipotles in adobo, chipotle(s), chipotle pepper(s), chipotle peppers in adobo sauce, chipotle pepper in adobo sauce, chipotle peppers in adobo, chipotle in adobo, chipotle chile(s), chipotles in adobo sauce, chipotle chiles in adobo
pickle* | Gewürzgurke(n), Essiggurke(n), saure Gurke(n), eingelegte Gurke(n), Essiggurkerl | pickle(s), gherkin(s), pickled cucumber(s)
dill_pickle | Dillgurke(n), Salzgurke(n) | dill pickle(s)
cornichon | Cornichon(s) | cornichon(s)
pickle_brine | Gurkenwasser, Gurkensud, Gewürzgurkensud | pickle juice, pickle brine
relish | Relish, Gurkenrelish | relish, pickle relish
mixed_pickles | Mixed Pickles | mixed pickles, giardiniera
pickled_onion | Silberzwiebel(n) | pickled onion(s), cocktail onion(s)
pickled_ginger | eingelegter Ingwer, Sushi-Ingwer | pickled ginger, sushi ginger
stem_ginger | Ingwer in Sirup | stem ginger, stem ginger in syrup
preserved_lemon | Salzzitrone(n) | preserved lemon(s)
sauerkraut | Sauerkraut, Weinsauerkraut | sauerkraut
kimchi | Kimchi | kimchi
olive* | Olive(n) | olive(s)
black_olive | schwarze Olive(n) | black olive(s)
green_olive | grüne Olive(n) | green olive(s)
kalamata_olive | Kalamata-Olive(n) | Kalamata olive(s)
caper | Kaper(n) | caper(s), baby capers
caper_berry | Kapernapfel/Kapernäpfel | caper berry/caper berries
bamboo_shoots | Bambussprossen | bamboo shoots
water_chestnut | Wasserkastanie(n) | water chestnut(s)
palm_hearts | Palmherzen | hearts of palm
vine_leaf | Weinblatt/Weinblätter | grape leaf/grape leaves, vine leaf/vine leaves
jackfruit | Jackfrucht | jackfruit
chestnut_puree | Maronenpüree, Kastanienpüree | chestnut purée

# Fish, meat and soup
tuna* | Thunfisch, Thon, Tunfisch | tuna, tuna fish
tuna_in_oil | Thunfisch in Öl, Thunfisch in Olivenöl | tuna in oil, tuna in olive oil, oil-packed tuna
tuna_in_water | Thunfisch im eigenen Saft, Thunfisch naturell, Thunfisch in Wasser | tuna in water, tuna in brine, tuna in spring water
anchovy | Sardellenfilet(s), Sardelle(n), Anchovis | anchovy/anchovies, anchovy fillet(s), anchovy filet(s)
sardine | Sardine(n), Ölsardine(n) | sardine(s)
canned_salmon | Lachs aus der Dose | canned salmon
canned_mackerel | Makrele aus der Dose | canned mackerel
rollmop | Rollmops/Rollmöpse | rollmop(s)
pickled_herring | Bismarckhering(e) | pickled herring
clam_juice | Muschelfond | clam juice
corned_beef | Corned Beef | corned beef
luncheon_meat | Frühstücksfleisch | luncheon meat, Spam
canned_ravioli | Dosenravioli | canned ravioli
soup | Suppe[n] | soup[s]
tomato_soup | Tomatensuppe | tomato soup
chicken_soup | Hühnersuppe | chicken soup, chicken noodle soup
cream_of_mushroom_soup | Champignoncremesuppe | cream of mushroom soup, condensed cream of mushroom soup
cream_of_chicken_soup | Hühnercremesuppe | cream of chicken soup, condensed cream of chicken soup
goulash_soup | Gulaschsuppe | goulash soup
lentil_soup | Linseneintopf, Linsensuppe | lentil soup
pea_soup | Erbseneintopf, Erbsensuppe | pea soup

# Milk
coconut_milk* | Kokosmilch, Kokosnussmilch, ungesüßte Kokosmilch | coconut milk, full-fat coconut milk, unsweetened coconut milk
light_coconut_milk | fettreduzierte Kokosmilch | light coconut milk, reduced-fat coconut milk, lite coconut milk
coconut_cream | Kokoscreme | coconut cream
evaporated_milk | Kondensmilch, Dosenmilch, Büchsenmilch | evaporated milk
condensed_milk | gezuckerte Kondensmilch, Milchmädchen, gesüßte Kondensmilch | sweetened condensed milk, condensed milk
dulce_de_leche | Dulce de Leche | dulce de leche

# Fruit and spreads
applesauce* | Apfelmus, Apfelbrei | applesauce
unsweetened_applesauce | Apfelmark, ungesüßtes Apfelmus | unsweetened applesauce
compote | Kompott | compote, fruit compote
canned_pineapple | Ananas aus der Dose | canned pineapple, pineapple rings
crushed_pineapple | geraspelte Dosenananas | crushed pineapple
canned_peach | Pfirsiche aus der Dose, Pfirsichhälften | canned peaches
canned_apricot | Aprikosen aus der Dose | canned apricots
canned_pear | Birnen aus der Dose | canned pears
canned_mandarin | Mandarinen aus der Dose, Mandarin-Orangen | canned mandarins
canned_cherry | Kirschen aus dem Glas | jarred cherries
canned_sour_cherry | Sauerkirschen aus dem Glas, Schattenmorellen | jarred sour cherries, morello cherries
maraschino_cherry | Cocktailkirsche(n), Maraschinokirsche(n) | maraschino cherry/maraschino cherries, cocktail cherry/cocktail cherries
amarena_cherry | Amarenakirsche(n) | Amarena cherry/Amarena cherries
fruit_cocktail | Fruchtcocktail | fruit cocktail
pie_filling | Fruchtfüllung | pie filling
mincemeat | Mincemeat | mincemeat
lingonberry | Preiselbeeren, Wildpreiselbeeren, Preiselbeerkompott, Preiselbeermarmelade | lingonberry jam, lingonberries
cranberry_sauce | Cranberrysauce | cranberry sauce
jam* | Marmelade, Konfitüre, Fruchtaufstrich, Konfi | jam, preserves, fruit spread
strawberry_jam | Erdbeermarmelade, Erdbeerkonfitüre | strawberry jam, strawberry preserves
raspberry_jam | Himbeermarmelade, Himbeerkonfitüre | raspberry jam, raspberry preserves
apricot_jam | Aprikosenmarmelade, Aprikosenkonfitüre, Marillenmarmelade | apricot jam, apricot preserves
cherry_jam | Kirschmarmelade, Kirschkonfitüre | cherry jam, cherry preserves
fig_jam | Feigenmarmelade, Feigenkonfitüre | fig jam, fig preserves
marmalade | Orangenmarmelade | marmalade, orange marmalade
plum_butter | Pflaumenmus, Powidl, Zwetschgenmus | plum butter
jelly | Gelee | jelly
redcurrant_jelly | Johannisbeergelee, Ribiselgelee | redcurrant jelly, currant jelly
quince_jelly | Quittengelee | quince jelly
apple_butter | Apfelkraut | apple butter
lemon_curd | Lemon Curd | lemon curd
chutney | Chutney | chutney
mango_chutney | Mangochutney | mango chutney
caramel_sauce | Karamellsauce, Karamell | caramel sauce, caramel
chocolate_sauce | Schokoladensauce, Schokosauce | chocolate sauce, chocolate syrup
sandwich_spread | Brotaufstrich[e], Aufstrich | sandwich spread[s], spread
baby_food | Babygläschen, Babybrei, Babynahrung | baby food
fruit_pouch | Quetschie(s) | fruit pouch(es)
`;
