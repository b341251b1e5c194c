export const PRODUCE = `
# Onions and garlic
onion* | Zwiebel(n), Speisezwiebel(n), Küchenzwiebel(n), Haushaltszwiebel(n), gelbe Zwiebel(n), braune Zwiebel(n) | onion(s), yellow onion(s), brown onion(s), cooking onion(s)
red_onion* | rote Zwiebel(n) | red onion(s), purple onion(s)
white_onion | weiße Zwiebel(n) | white onion(s)
sweet_onion | Gemüsezwiebel(n), Metzgerzwiebel(n) | sweet onion(s), Spanish onion(s), Vidalia onion(s)
pearl_onion | Perlzwiebel(n) | pearl onion(s), baby onion(s), button onion(s), pickling onion(s)
spring_onion* | Frühlingszwiebel(n), Lauchzwiebel(n), Jungzwiebel(n), Bundzwiebel(n), Frühlingslauch | spring onion(s), scallion(s), green onion(s), salad onion(s)
shallot | Schalotte(n), Eschalotte(n) | shallot(s), eschalot(s), French shallot(s)
banana_shallot | Bananenschalotte(n) | banana shallot(s), echalion(s)
garlic* | Knoblauch, Knoblauchzehe(n), Knofel, Knobi, Knobli | garlic, garlic clove(s)
garlic_bulb | Knoblauchknolle(n), Knolle Knoblauch/Knollen Knoblauch | garlic bulb(s), bulb of garlic/bulbs of garlic, bulb garlic/bulbs garlic
black_garlic | schwarzer Knoblauch | black garlic
leek* | Lauch, Porree, Lauchstange(n), Porreestange(n) | leek(s)

# Roots and tubers
potato* | Kartoffel(n), Erdapfel/Erdäpfel, Speisekartoffel(n), Härdöpfel, Pellkartoffel(n) | potato(es), white potato(es)
waxy_potato | festkochende Kartoffel(n), festkochender Erdapfel/festkochende Erdäpfel, speckige Erdäpfel, Salatkartoffel(n) | waxy potato(es), salad potato(es), boiling potato(es)
floury_potato | mehligkochende Kartoffel(n), mehlige Kartoffel(n), mehlige Erdäpfel, mehligkochende Erdäpfel | floury potato(es), starchy potato(es)
all_purpose_potato | vorwiegend festkochende Kartoffel(n) | all-purpose potato(es)
new_potato | Frühkartoffel(n), neue Kartoffel(n), Heurige | new potato(es)
baby_potato | Drilling(e), Babykartoffel(n) | baby potato(es), baby new potato(es), creamer potato(es)
baking_potato | Ofenkartoffel(n), Backkartoffel(n), Grillkartoffel(n) | baking potato(es), jacket potato(es)
russet_potato | Russet-Kartoffel(n) | russet potato(es), russet(s), Idaho potato(es)
maris_piper_potato | Maris-Piper-Kartoffel(n) | Maris Piper potato(es)
yukon_gold_potato | Yukon-Gold-Kartoffel(n) | Yukon Gold potato(es), gold potato(es), yellow potato(es), Yukon potato(es)
red_potato | rote Kartoffel(n) | red potato(es), red-skinned potato(es)
fingerling_potato | Fingerkartoffel(n), Kipfler, Bamberger Hörnchen | fingerling potato(es), fingerling(s)
sweet_potato* | Süßkartoffel(n), Batate(n) | sweet potato(es), kumara
yam | Yamswurzel(n) | yam(s)
cassava | Maniok | cassava, yuca, manioc
taro | Taro | taro, taro root
jicama | Yambohne(n) | jicama
jerusalem_artichoke | Topinambur | Jerusalem artichoke(s), sunchoke(s)
carrot* | Möhre(n), Karotte(n), Mohrrübe(n), Rüebli, gelbe Rübe(n) | carrot(s)
baby_carrot | Babymöhre(n), Babykarotte(n), Snackmöhre(n), Fingermöhre(n) | baby carrot(s)
bunched_carrot | Bundmöhre(n), Bundkarotte(n) | bunched carrot(s), Dutch carrot(s)
parsnip | Pastinake(n) | parsnip(s)
parsley_root | Petersilienwurzel(n), Wurzelpetersilie | parsley root(s)
celeriac | Knollensellerie, Sellerie, Sellerieknolle(n), Zeller | celeriac, celery root(s)
beetroot | Rote Bete, Rote Beete, rote Rübe(n), Rande(n), Rohne(n) | beet(s), beetroot(s), red beet(s)
cooked_beetroot | vorgegarte Rote Bete, gekochte Rote Bete, vorgekochte Rote Bete | cooked beet(s), cooked beetroot
golden_beetroot | Gelbe Bete | golden beet(s), yellow beet(s), golden beetroot
turnip | Speiserübe(n), weiße Rübe(n), Mairübe(n), Mairübchen, Navette(n), Räbe(n) | turnip(s)
rutabaga | Steckrübe(n), Kohlrübe(n), Wruke(n), Bodenkohlrabi | rutabaga(s), swede(s)
radish | Radieschen, Radiesli | radish(es), red radish(es)
daikon | Rettich[e], Radi, weißer Rettich, Bierrettich | daikon, daikon radish, mooli, white radish
salsify | Schwarzwurzel(n) | salsify, black salsify
fresh_horseradish | frischer Meerrettich, Meerrettichwurzel(n), Krenwurzel(n) | fresh horseradish, horseradish root
ginger* | Ingwer, Ingwerwurzel, Ingwerknolle | ginger, ginger root, root ginger
galangal | Galgant | galangal
fresh_turmeric | frische Kurkuma, Kurkumawurzel(n) | fresh turmeric, turmeric root
lotus_root | Lotuswurzel(n) | lotus root
soup_vegetables | Suppengrün, Suppengemüse, Wurzelwerk | soup vegetables, soup greens
root_vegetables | Wurzelgemüse | root vegetable(s)
vegetables | Gemüse, gemischtes Gemüse | vegetable(s), veggie(s), veg, mixed vegetables

# Fruit vegetables
tomato* | Tomate(n), Paradeiser | tomato(es), red tomato(es)
cherry_tomato* | Kirschtomate(n), Cherrytomate(n), Cocktailtomate(n), Kirschparadeiser, Minitomate(n) | cherry tomato(es), cocktail tomato(es)
grape_tomato | Datteltomate(n) | grape tomato(es), baby plum tomato(es)
vine_tomato | Rispentomate(n), Strauchtomate(n) | vine tomato(es), vine-ripened tomato(es), truss tomato(es)
plum_tomato | Romatomate(n), Eiertomate(n), Flaschentomate(n) | plum tomato(es), Roma tomato(es)
beefsteak_tomato | Fleischtomate(n) | beefsteak tomato(es), beef tomato(es)
green_tomato | grüne Tomate(n) | green tomato(es)
tomatillo | Tomatillo(s) | tomatillo(s)
cucumber* | Gurke(n), Salatgurke(n), Schlangengurke(n) | cucumber(s), English cucumber(s), hothouse cucumber(s), seedless cucumber(s)
mini_cucumber | Minigurke(n), Snackgurke(n) | mini cucumber(s), Persian cucumber(s), Lebanese cucumber(s), baby cucumber(s)
pickling_cucumber | Einlegegurke(n) | pickling cucumber(s), Kirby cucumber(s)
bell_pepper* | Paprika, Paprikaschote(n), Gemüsepaprika | bell pepper(s), peppers, sweet pepper(s), capsicum(s)
red_bell_pepper* | rote Paprika, rote Paprikaschote(n) | red bell pepper(s), red pepper(s), red capsicum(s), sweet red pepper(s)
yellow_bell_pepper | gelbe Paprika, gelbe Paprikaschote(n) | yellow bell pepper(s), yellow pepper(s), yellow capsicum(s)
green_bell_pepper | grüne Paprika, grüne Paprikaschote(n) | green bell pepper(s), green pepper(s), green capsicum(s)
orange_bell_pepper | orange Paprika, orange Paprikaschote(n) | orange bell pepper(s), orange pepper(s)
pointed_pepper | Spitzpaprika | pointed pepper(s), Romano pepper(s)
mini_pepper | Snackpaprika, Minipaprika | mini pepper(s), mini sweet pepper(s), mini bell pepper(s)
padron_pepper | Bratpaprika, Pimientos de Padrón | Padrón pepper(s)
chili | Chilischote(n), Chili(s), Chillischote(n), Pfefferschote(n) | chili pepper(s), chili(es), chilli(es), chile(s), chile pepper(s), chilli pepper(s), hot pepper(s)
red_chili | rote Chilischote(n), rote Chili(s) | red chili(es), red chilli(es), red chile(s), red chili pepper(s), red chilli pepper(s), red chile pepper(s)
green_chili | grüne Chilischote(n), grüne Chili(s) | green chili(es), green chilli(es), green chile(s), green chili pepper(s), green chile pepper(s)
peperoni | Peperoni, Pfefferoni, Peperoncino/Peperoncini | long chili pepper(s)
birds_eye_chili | Thai-Chili(s), Vogelaugenchili(s) | bird's eye chili(es), bird's eye chilli(es), Thai chili(es), Thai chile(s), Thai chilli(es), Thai chili pepper(s)
jalapeno | Jalapeño(s) | jalapeño(s), jalapeño pepper(s), jalapeño chile(s), jalapeño chili(es), jalapeño chilli(es)
serrano | Serrano-Chili(s) | serrano pepper(s), serrano chile(s), serrano chili(es), serrano(s)
poblano | Poblano(s) | poblano pepper(s), poblano(s), poblano chile(s)
habanero | Habanero(s) | habanero(s), habanero pepper(s), habanero chile(s), habanero chilli(es)
scotch_bonnet | Scotch Bonnet(s) | Scotch bonnet(s), Scotch bonnet pepper(s), Scotch bonnet chilli(es)
zucchini* | Zucchini, Zucchino, Zucchetti | zucchini, courgette(s)
yellow_squash | gelbe Zucchini | yellow squash, summer squash, yellow summer squash, yellow zucchini, yellow courgette(s)
eggplant* | Aubergine(n), Melanzani | eggplant(s), aubergine(s), brinjal(s)
pumpkin | Kürbis[se], Speisekürbis, Kürbisfleisch, Kürbisfruchtfleisch | pumpkin[s]
hokkaido_squash | Hokkaido-Kürbis[se], Hokkaido | red kuri squash, Hokkaido pumpkin(s), Hokkaido squash
butternut_squash | Butternut-Kürbis[se], Butternusskürbis, Butternut | butternut squash, butternut pumpkin
spaghetti_squash | Spaghettikürbis[se] | spaghetti squash
acorn_squash | Eichelkürbis[se] | acorn squash
muscat_squash | Muskatkürbis[se] | Muscat squash
kabocha_squash | Kabocha-Kürbis[se] | kabocha squash, kabocha
avocado* | Avocado(s) | avocado(s), Hass avocado(s)
okra | Okraschote(n), Okra | okra
corn_on_the_cob | Maiskolben, Zuckermaiskolben, Kukuruz | corn on the cob, corn cob(s), ear of corn/ears of corn, ear corn/ears corn

# Cabbages, stems and pods
broccoli* | Brokkoli, Broccoli | broccoli
broccolini | Stangenbrokkoli, Bimi, wilder Brokkoli | broccolini, Tenderstem broccoli, sprouting broccoli
broccoli_rabe | Stängelkohl, Cime di Rapa | broccoli rabe, rapini
gai_lan | Kai-lan | gai lan, Chinese broccoli
cauliflower* | Blumenkohl, Karfiol | cauliflower[s]
romanesco | Romanesco | romanesco
cabbage | Kohl, Kohlkopf | cabbage[s]
white_cabbage | Weißkohl, Weißkraut, Weißkabis, Kabis | white cabbage[s], green cabbage
red_cabbage | Rotkohl, Rotkraut, Blaukraut, Rotkabis | red cabbage[s], purple cabbage
savoy_cabbage | Wirsing, Wirsingkohl, Wirz | savoy cabbage[s]
pointed_cabbage | Spitzkohl, Spitzkraut | pointed cabbage[s], sweetheart cabbage, hispi cabbage
napa_cabbage | Chinakohl | napa cabbage[s], Chinese cabbage, Chinese leaf/Chinese leaves
bok_choy | Pak Choi, Pak Choy, Senfkohl | bok choy, pak choi, bok choi
baby_bok_choy | Baby-Pak-Choi, Mini-Pak-Choi | baby bok choy
brussels_sprout | Rosenkohl, Kohlsprossen, Sprossenkohl | Brussels sprout(s), Brussel sprout(s)
kale | Grünkohl, Federkohl, Braunkohl | kale, curly kale
tuscan_kale | Schwarzkohl, Palmkohl | Tuscan kale, cavolo nero, lacinato kale, dinosaur kale
collard_greens | Blattkohl | collard greens, collards, spring greens
mustard_greens | Blattsenf | mustard greens
turnip_greens | Rübstiel, Stielmus | turnip greens
kohlrabi | Kohlrabi | kohlrabi
coleslaw_mix | Krautsalat-Mischung | coleslaw mix, slaw mix
celery | Staudensellerie, Stangensellerie, Bleichsellerie, Selleriestange(n) | celery, celery stalk(s), celery rib(s), celery stick(s), rib celery/ribs celery
celery_leaves | Selleriegrün, Sellerieblätter | celery leaves
fennel | Fenchel, Fenchelknolle(n), Gemüsefenchel | fennel, fennel bulb(s), bulb fennel
asparagus | Spargel, Spargeln | asparagus
green_asparagus | grüner Spargel, Grünspargel | green asparagus
white_asparagus | weißer Spargel | white asparagus
artichoke | Artischocke(n) | artichoke(s), globe artichoke(s)
rhubarb | Rhabarber | rhubarb
green_bean | grüne Bohne(n), Fisole(n), Buschbohne(n), Brechbohne(n), Prinzessbohne(n), Keniabohne(n) | green bean(s), string bean(s), French bean(s), fine bean(s), haricots verts
runner_bean | Stangenbohne(n), breite Bohne(n), Schnittbohne(n) | runner bean(s), flat bean(s), Romano bean(s)
broad_bean | dicke Bohne(n), Saubohne(n), Ackerbohne(n) | fava bean(s), broad bean(s)
snow_pea | Zuckerschote(n), Kaiserschote(n), Kefe(n), Zuckererbse(n) | snow pea(s), mangetout
sugar_snap_pea | Knackerbse(n) | sugar snap pea(s), snap pea(s), sugar snap(s)
fresh_pea | frische Erbse(n), Erbsenschote(n) | fresh pea(s), English pea(s)
samphire | Queller, Meeresspargel | samphire, sea beans

# Salad leaves and sprouts
lettuce* | Salat[e], Blattsalat, grüner Salat, Salatkopf/Salatköpfe | lettuce[s], leaf lettuce, green leaf lettuce, green salad, salad
butterhead_lettuce | Kopfsalat[e], Häuptelsalat | butter lettuce, butterhead lettuce, Bibb lettuce, Boston lettuce, round lettuce
iceberg_lettuce | Eisbergsalat[e], Eissalat | iceberg lettuce, iceberg
romaine_lettuce | Römersalat[e], Romanasalat, Romana, Lattich | romaine lettuce, romaine, cos lettuce, cos
little_gem_lettuce | Salatherz(en), Romanasalatherz(en), Mini-Romana, Romanaherz(en) | Little Gem lettuce[s], baby gem lettuce, gem lettuce, Little Gem(s), romaine heart(s)
oak_leaf_lettuce | Eichblattsalat | oak leaf lettuce
lollo_rosso | Lollo rosso | lollo rosso
lollo_bionda | Lollo bionda | lollo bionda
batavia_lettuce | Bataviasalat | Batavia lettuce
lambs_lettuce | Feldsalat, Vogerlsalat, Nüsslisalat, Nüssler, Ackersalat, Rapunzel | lamb's lettuce, mâche
mixed_salad | Salatmischung, Salatmix, gemischter Salat, Pflücksalat, gemischte Blattsalate, Mischsalat | mixed salad leaves, salad leaves, mixed greens, salad greens, mixed salad greens, spring mix, mesclun, salad mix, mixed leaves, mixed salad
wild_herb_salad | Wildkräutersalat, Wildkräuter | wild herb salad
arugula* | Rucola, Rauke, Rukola | arugula, rocket, wild rocket, baby arugula, baby rocket
spinach* | Spinat, Blattspinat | spinach, leaf spinach
baby_spinach | Babyspinat, junger Spinat, Baby-Blattspinat, junger Blattspinat, Jungspinat | baby spinach, baby leaf spinach, young spinach
chard | Mangold, Krautstiel | Swiss chard, chard, silverbeet
belgian_endive | Chicorée | Belgian endive(s), chicory, witloof, endive(s)
escarole | Endiviensalat, Endivie(n) | escarole
frisee | Friséesalat, Frisée | frisée, curly endive, frisée lettuce
radicchio | Radicchio, Cicorino rosso | radicchio
purslane | Portulak, Postelein | purslane
dandelion_greens | Löwenzahn | dandelion greens
sorrel | Sauerampfer | sorrel
nettle | Brennnessel(n) | nettle(s), stinging nettle(s)
watercress | Brunnenkresse | watercress
cress | Kresse, Gartenkresse | cress, garden cress, mustard cress, salad cress
sprouts | Sprossen, Keimlinge | sprouts
bean_sprouts | Mungobohnensprossen, Sojasprossen, Mungbohnensprossen, Bohnensprossen, Mungobohnenkeimlinge | bean sprouts, mung bean sprouts
alfalfa_sprouts | Alfalfasprossen | alfalfa sprouts, alfalfa
pea_shoots | Erbsensprossen | pea shoots
microgreens | Microgreens | microgreens, micro herbs
edible_flowers | essbare Blüte(n) | edible flower(s)
zucchini_flower | Zucchiniblüte(n) | zucchini flower(s), squash blossom(s), courgette flower(s)
banana_leaf | Bananenblatt/Bananenblätter | banana leaf/banana leaves

# Herbs
herbs | Kräuter, gemischte Kräuter, Gartenkräuter, Küchenkräuter | fresh herbs, herb(s), mixed fresh herbs, fresh mixed herbs
parsley* | Petersilie, Peterli, Petersil | parsley
flat_leaf_parsley | glatte Petersilie, Blattpetersilie, glattblättrige Petersilie | flat-leaf parsley, Italian parsley, flat-leaved parsley, Italian flat-leaf parsley, flat parsley
curly_parsley | krause Petersilie | curly parsley, curly-leaf parsley
basil* | Basilikum | basil, sweet basil
thai_basil | Thai-Basilikum | Thai basil
chives* | Schnittlauch, Schnittlauchröllchen | chives, chive
dill | Dill, Dille, Dillkraut | dill, dill weed, dill fronds
coriander | Koriandergrün, Koriander, Blattkoriander | cilantro, coriander, coriander leaf/coriander leaves
mint | Minze, Pfefferminze | mint, spearmint
thyme | Thymian | thyme
lemon_thyme | Zitronenthymian | lemon thyme
rosemary | Rosmarin | rosemary
sage | Salbei | sage
tarragon | Estragon | tarragon, French tarragon
chervil | Kerbel | chervil
lovage | Liebstöckel, Maggikraut | lovage
lemon_balm | Zitronenmelisse, Melisse | lemon balm
borage | Borretsch | borage
wild_garlic | Bärlauch | wild garlic, ramsons
garlic_chives | Schnittknoblauch | garlic chives, Chinese chives
fresh_oregano | frischer Oregano | fresh oregano
fresh_marjoram | frischer Majoran | fresh marjoram
fresh_savory | frisches Bohnenkraut | fresh savory
lemongrass | Zitronengras | lemongrass
lime_leaf | Limettenblatt/Limettenblätter, Kaffirlimettenblatt/Kaffirlimettenblätter | lime leaf/lime leaves, makrut lime leaf/makrut lime leaves, kaffir lime leaf/kaffir lime leaves
shiso | Shiso | shiso, perilla
woodruff | Waldmeister | woodruff

# Mushrooms
mushroom* | Pilz(e), Schwammerl | mushroom(s)
button_mushroom* | Champignon(s), weiße Champignons | button mushroom(s), white mushroom(s), white button mushroom(s)
brown_mushroom | brauner Champignon/braune Champignons, Egerling(e), Steinchampignon(s) | cremini mushroom(s), chestnut mushroom(s), brown mushroom(s), baby bella mushroom(s), crimini mushroom(s), cremini
portobello | Portobello-Pilz(e), Riesenchampignon(s) | portobello mushroom(s), portobello(s), portabella mushroom(s), flat mushroom(s)
oyster_mushroom | Austernpilz(e), Austernseitling(e) | oyster mushroom(s)
king_oyster_mushroom | Kräuterseitling(e) | king oyster mushroom(s), king trumpet mushroom(s)
shiitake | Shiitake, Shiitakepilz(e) | shiitake mushroom(s), shiitake(s)
chanterelle | Pfifferling(e), Eierschwammerl, Eierschwämme | chanterelle(s), chanterelle mushroom(s), girolle(s)
porcini | Steinpilz(e), Herrenpilz(e) | porcini, porcini mushroom(s), cep(s)
morel | Morchel(n) | morel(s), morel mushroom(s)
enoki | Enoki, Enokipilz(e) | enoki mushroom(s)
wild_mushroom | Waldpilz(e) | wild mushroom(s)
mixed_mushrooms | gemischte Pilze, Mischpilze, Pilzmischung | mixed mushrooms
truffle | Trüffel | truffle(s)

# Fruit
fruit | Obst, Frucht/Früchte | fruit
apple* | Apfel/Äpfel, Öpfel | apple(s), eating apple(s), dessert apple(s)
tart_apple | säuerlicher Apfel/säuerliche Äpfel, saurer Apfel/saure Äpfel | tart apple(s)
cooking_apple | Kochapfel/Kochäpfel | cooking apple(s), Bramley apple(s), baking apple(s)
granny_smith_apple | Granny-Smith-Apfel/Granny-Smith-Äpfel, Granny Smith | Granny Smith apple(s)
green_apple | grüner Apfel/grüne Äpfel | green apple(s)
red_apple | roter Apfel/rote Äpfel | red apple(s)
boskoop_apple | Boskoop-Apfel/Boskoop-Äpfel, Boskoop, Boskop | Boskoop apple(s)
pear* | Birne(n) | pear(s)
asian_pear | Nashi-Birne(n), Nashi | Asian pear(s), nashi pear(s)
quince | Quitte(n) | quince(s)
banana* | Banane(n) | banana(s)
plantain | Kochbanane(n) | plantain(s)
lemon* | Zitrone(n) | lemon(s)
meyer_lemon | Meyer-Zitrone(n) | Meyer lemon(s)
lemon_juice | Zitronensaft | lemon juice
lemon_zest | Zitronenschale, Zitronenabrieb, Zitronenzeste(n) | lemon zest, lemon peel, lemon rind
lime* | Limette(n), Limone(n) | lime(s)
lime_juice | Limettensaft | lime juice
lime_zest | Limettenschale, Limettenabrieb | lime zest, lime peel, lime rind
orange* | Orange(n), Apfelsine(n) | orange(s), navel orange(s)
orange_zest | Orangenschale, Orangenabrieb, Orangenzeste(n) | orange zest, orange peel, orange rind
blood_orange | Blutorange(n) | blood orange(s)
bitter_orange | Bitterorange(n), Pomeranze(n) | Seville orange(s), bitter orange(s)
mandarin* | Mandarine(n), Mandarinli | mandarin(s), mandarin orange(s), tangerine(s), satsuma(s)
clementine | Clementine(n), Klementine(n) | clementine(s)
grapefruit | Grapefruit(s), Pampelmuse(n) | grapefruit[s]
pomelo | Pomelo(s) | pomelo(s)
kumquat | Kumquat(s) | kumquat(s)
yuzu | Yuzu | yuzu
berry | Beere(n), gemischte Beeren, Beerenmischung, Beerenmix, Waldbeeren | berry/berries, mixed berries
strawberry* | Erdbeere(n) | strawberry/strawberries
raspberry* | Himbeere(n) | raspberry/raspberries
blueberry* | Heidelbeere(n), Blaubeere(n), Schwarzbeere(n) | blueberry/blueberries, bilberry/bilberries
blackberry | Brombeere(n) | blackberry/blackberries
redcurrant | Johannisbeere(n), rote Johannisbeere(n), Ribisel(n), Träuble | redcurrant(s)
blackcurrant | schwarze Johannisbeere(n), schwarze Ribisel(n) | blackcurrant(s)
gooseberry | Stachelbeere(n) | gooseberry/gooseberries
cranberry | Cranberry(s), Moosbeere(n) | cranberry/cranberries
elderberry | Holunderbeere(n), Fliederbeere(n), Hollerbeere(n) | elderberry/elderberries
sea_buckthorn | Sanddorn | sea buckthorn
rose_hip | Hagebutte(n) | rose hip(s)
elderflower | Holunderblüte(n), Holunderblütendolde(n), Hollerblüte(n) | elderflower(s)
fresh_lingonberry | frische Preiselbeere(n) | fresh lingonberry/fresh lingonberries
grape* | Weintraube(n), Traube(n), Tafeltraube(n) | grape(s)
green_grape | helle Traube(n), grüne Traube(n), helle Weintraube(n), grüne Weintraube(n) | green grape(s), white grape(s)
red_grape | dunkle Traube(n), rote Traube(n), blaue Traube(n), rote Weintraube(n), blaue Weintraube(n) | red grape(s), black grape(s)
seedless_grape | kernlose Traube(n), kernlose Weintraube(n) | seedless grape(s)
cherry | Kirsche(n), Süßkirsche(n), Chriesi | cherry/cherries, sweet cherry/sweet cherries
sour_cherry | Sauerkirsche(n), Weichsel(n) | sour cherry/sour cherries, tart cherry/tart cherries
peach | Pfirsich(e) | peach(es)
flat_peach | Plattpfirsich(e), Weinbergpfirsich(e) | flat peach(es), donut peach(es)
nectarine | Nektarine(n) | nectarine(s)
apricot | Aprikose(n), Marille(n) | apricot(s)
plum | Pflaume(n) | plum(s)
prune_plum | Zwetschge(n), Zwetschke(n), Zwetsche(n) | prune plum(s), Italian plum(s), damson(s)
mirabelle | Mirabelle(n) | mirabelle(s)
greengage | Reneklode(n), Ringlotte(n) | greengage(s)
fig | Feige(n) | fig(s)
kiwi | Kiwi(s) | kiwi(s), kiwi fruit
mango | Mango(s) | mango(es)
papaya | Papaya(s) | papaya(s), pawpaw
pineapple | Ananas | pineapple[s]
melon | Melone(n) | melon(s)
watermelon | Wassermelone[n] | watermelon[s]
honeydew_melon | Honigmelone[n] | honeydew melon[s], honeydew
cantaloupe | Cantaloupe-Melone[n], Charentais-Melone | cantaloupe[s], cantaloupe melon, rockmelon
galia_melon | Galiamelone[n] | Galia melon[s]
pomegranate | Granatapfel/Granatäpfel | pomegranate(s)
pomegranate_seeds | Granatapfelkerne | pomegranate seeds, pomegranate arils
passion_fruit | Passionsfrucht/Passionsfrüchte, Maracuja(s) | passion fruit[s]
persimmon | Kaki(s), Sharonfrucht, Persimone(n) | persimmon(s), Sharon fruit
lychee | Litschi(s) | lychee(s)
physalis | Physalis, Kapstachelbeere(n) | physalis, Cape gooseberry/Cape gooseberries
dragon_fruit | Drachenfrucht/Drachenfrüchte, Pitahaya | dragon fruit[s], pitaya
star_fruit | Sternfrucht/Sternfrüchte, Karambole(n) | star fruit[s], carambola
guava | Guave(n) | guava(s)
fresh_coconut | Kokosnuss/Kokosnüsse | fresh coconut(s), whole coconut(s)
chestnut | Marone(n), Maroni, Marroni, Esskastanie(n), Kastanie(n) | chestnut(s)
fruit_salad | Obstsalat, Fruchtsalat | fruit salad
`;
