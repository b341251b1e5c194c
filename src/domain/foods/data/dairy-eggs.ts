export const DAIRY_EGGS = `
# Eggs
egg* | Ei(er), Hühnerei(er), Freilandei(er), Vollei | egg(s), hen's egg(s)
egg_yolk | Eigelb, Eidotter, Dotter | egg yolk(s), yolk(s)
egg_white | Eiweiß, Eiklar | egg white(s)
quail_egg | Wachtelei(er) | quail egg(s), quail's egg(s)
duck_egg | Entenei(er) | duck egg(s)

# Milk and its alternatives
milk* | Milch, Kuhmilch, Frischmilch | milk, cow's milk, dairy milk
whole_milk* | Vollmilch, Milch 3,5 %, 3,5 % Milch | whole milk, full-fat milk, full-cream milk
low_fat_milk | fettarme Milch, Halbfettmilch, teilentrahmte Milch, Milch 1,5 %, 1,5 % Milch | low-fat milk, semi-skimmed milk, reduced-fat milk, 2% milk, semi-skimmed
skim_milk | Magermilch, entrahmte Milch | skim milk, skimmed milk, nonfat milk, fat-free milk
long_life_milk | H-Milch, Haltbarmilch, haltbare Milch | long-life milk, UHT milk
lactose_free_milk | laktosefreie Milch | lactose-free milk
raw_milk | Rohmilch | raw milk
goat_milk | Ziegenmilch | goat milk, goat's milk
buttermilk | Buttermilch | buttermilk
soured_milk | Dickmilch, Sauermilch | soured milk
kefir | Kefir | kefir
ayran | Ayran | ayran
whey | Molke | whey
chocolate_milk | Schokomilch, Kakaomilch | chocolate milk
plant_milk | Pflanzendrink, Pflanzenmilch, pflanzliche Milch, vegane Milch | plant milk, plant-based milk, non-dairy milk, dairy-free milk, vegan milk
oat_milk* | Haferdrink, Hafermilch | oat milk, oat drink
soy_milk | Sojadrink, Sojamilch | soy milk, soya milk
almond_milk | Mandeldrink, Mandelmilch | almond milk
unsweetened_almond_milk | ungesüßter Mandeldrink, ungesüßte Mandelmilch | unsweetened almond milk
rice_milk | Reisdrink, Reismilch | rice milk
cashew_milk | Cashewdrink, Cashewmilch | cashew milk
coconut_drink | Kokosdrink | coconut drink, coconut milk beverage

# Cream
cream* | Sahne, Schlagsahne, süße Sahne, Schlagobers, Obers, Rahm, Vollrahm, Schlagrahm, Süßrahm | heavy cream, cream, whipping cream, heavy whipping cream, thickened cream
double_cream | Crème double, Doppelrahm, Konditorsahne | double cream
light_cream | Kochsahne, Halbrahm, Kochcreme, Sahne zum Kochen, Cremefine | light cream, single cream, cooking cream, pouring cream
half_and_half | Kaffeesahne, Kaffeeobers, Kaffeerahm | half-and-half, half & half, coffee cream
coffee_creamer | Kaffeeweißer | coffee creamer, creamer
whipped_cream | Sprühsahne | whipped cream, squirty cream
clotted_cream | Clotted Cream | clotted cream
sour_cream* | saure Sahne, Sauerrahm, saurer Halbrahm | sour cream, soured cream
schmand* | Schmand, Schmant | thick sour cream
creme_fraiche* | Crème fraîche | crème fraîche
light_creme_fraiche | Crème légère | half-fat crème fraîche, light crème fraîche, low-fat crème fraîche
plant_cream | pflanzliche Sahne, vegane Sahne, Pflanzensahne | plant-based cream, vegan cream, dairy-free cream
soy_cream | Sojasahne, Soja-Cuisine, Sojacreme | soy cream, soya cream
oat_cream | Hafersahne, Hafer-Cuisine | oat cream

# Butter and fats
butter* | Butter, Süßrahmbutter, Markenbutter, Teebutter, Anke, Butterflöckchen | butter
unsalted_butter | ungesalzene Butter | unsalted butter, sweet butter
salted_butter | gesalzene Butter, Salzbutter, Meersalzbutter | salted butter, slightly salted butter
cultured_butter | Sauerrahmbutter | cultured butter
herb_butter | Kräuterbutter | herb butter
garlic_butter | Knoblauchbutter | garlic butter
vegan_butter | vegane Butter, pflanzliche Butter | vegan butter, plant-based butter, dairy-free butter, plant butter
clarified_butter | Butterschmalz, Bratbutter, Butterreinfett, geklärte Butter | clarified butter
ghee | Ghee | ghee
margarine* | Margarine, Pflanzenmargarine | margarine
rama | Rama | Rama
lard | Schweineschmalz, Schmalz | lard

# Yogurt, quark and desserts
yogurt* | Joghurt, Naturjoghurt, Joghurt natur, Joghurt nature | yogurt, yoghurt, plain yogurt, plain yoghurt, natural yogurt, natural yoghurt
whole_milk_yogurt | Vollmilchjoghurt | whole milk yogurt, full-fat yogurt, full-fat yoghurt, plain whole milk yogurt
low_fat_yogurt | fettarmer Joghurt, Magerjoghurt, Magermilchjoghurt | low-fat yogurt, low-fat yoghurt, low-fat plain yogurt, plain low-fat yogurt
greek_yogurt* | griechischer Joghurt, Joghurt griechischer Art | Greek yogurt, Greek yoghurt, Greek-style yogurt, Greek-style yoghurt
nonfat_greek_yogurt | fettarmer griechischer Joghurt | nonfat Greek yogurt, fat-free Greek yogurt
cream_yogurt | Sahnejoghurt, Rahmjoghurt | cream yogurt
fruit_yogurt | Fruchtjoghurt[s] | fruit yogurt[s], fruit yoghurt
vanilla_yogurt | Vanillejoghurt[s] | vanilla yogurt[s], vanilla yoghurt
drinking_yogurt | Trinkjoghurt[s] | yogurt drink(s)
soy_yogurt | Sojajoghurt, Sojaghurt | soy yogurt, soya yoghurt, soya yogurt
coconut_yogurt | Kokosjoghurt | coconut yogurt, coconut yoghurt
plant_yogurt | pflanzlicher Joghurt, veganer Joghurt, Joghurtalternative | plant-based yogurt, vegan yogurt, dairy-free yogurt, non-dairy yogurt
skyr | Skyr | skyr
labneh | Labneh | labneh
quark* | Quark, Speisequark, Topfen | quark, curd cheese
low_fat_quark* | Magerquark, Magertopfen, Speisequark Magerstufe, Quark Magerstufe, magerer Quark | low-fat quark
cream_quark | Sahnequark, Rahmquark, Quark 40 %, Speisequark 40 % | full-fat quark
herb_quark | Kräuterquark, Kräutertopfen | herb quark
fromage_frais | Fromage frais | fromage frais, fromage blanc
pudding | Pudding | pudding
chocolate_pudding | Schokopudding, Schokoladenpudding | chocolate pudding
vanilla_pudding | Vanillepudding | vanilla pudding
custard | Vanillesauce | custard, vanilla custard, vanilla sauce
rice_pudding | fertiger Milchreis | rice pudding
red_berry_compote | rote Grütze | red berry compote

# Fresh and soft cheese
cream_cheese* | Frischkäse, Doppelrahmfrischkäse, Frischkäse Doppelrahmstufe, Frischkäse natur | cream cheese, soft cheese, full-fat cream cheese, full-fat soft cheese
light_cream_cheese | fettarmer Frischkäse, Frischkäse light | light cream cheese, low-fat cream cheese, reduced-fat cream cheese
philadelphia | Philadelphia | Philadelphia, Philadelphia cream cheese
boursin | Boursin | Boursin
herb_cream_cheese | Kräuterfrischkäse | herb cream cheese
vegan_cream_cheese | veganer Frischkäse | vegan cream cheese
cottage_cheese | Hüttenkäse, körniger Frischkäse | cottage cheese
ricotta | Ricotta | ricotta, ricotta cheese
mascarpone | Mascarpone | mascarpone, mascarpone cheese
mozzarella* | Mozzarella, Mozzarellakugel(n) | mozzarella, mozzarella cheese
fior_di_latte | Fior di Latte | fior di latte
buffalo_mozzarella | Büffelmozzarella, Mozzarella di Bufala, Mozzarella di Bufala Campana | buffalo mozzarella
mini_mozzarella | Mini-Mozzarella, Mozzarellabällchen, Mini-Mozzarellakugeln, Mozzarelline | mozzarella pearls, bocconcini, mini mozzarella balls
shredded_mozzarella | geriebener Mozzarella | shredded mozzarella, shredded mozzarella cheese, grated mozzarella, grated mozzarella cheese
burrata | Burrata | burrata, burrata cheese
feta* | Feta, Fetakäse, Schafskäse, Schafkäse | feta, feta cheese
salad_cheese | Hirtenkäse, Balkankäse | Greek-style salad cheese
halloumi | Halloumi, Grillkäse | halloumi, halloumi cheese, haloumi
paneer | Paneer, Panir | paneer, paneer cheese
queso_fresco | Queso fresco | queso fresco
cotija | Cotija | Cotija, Cotija cheese
goat_cheese | Ziegenkäse, Geißkäse | goat cheese, goat's cheese
soft_goat_cheese | Ziegenfrischkäse | soft goat cheese, soft goat's cheese, chèvre
goat_cheese_log | Ziegenkäserolle[n], Ziegenrolle | goat cheese log[s]
soft_ripened_cheese | Weichkäse | soft-ripened cheese
camembert | Camembert | Camembert, Camembert cheese
brie | Brie | Brie, Brie cheese
baking_cheese | Ofenkäse | baking cheese
taleggio | Taleggio | Taleggio, Taleggio cheese
reblochon | Reblochon | Reblochon
limburger | Limburger | Limburger
harzer | Harzer Käse, Harzer Roller, Handkäse, Quargel | Harzer cheese
blue_cheese | Blauschimmelkäse, Edelpilzkäse | blue cheese, blue cheese crumbles
gorgonzola | Gorgonzola | Gorgonzola, Gorgonzola cheese
roquefort | Roquefort | Roquefort, Roquefort cheese
stilton | Stilton | Stilton, Stilton cheese
processed_cheese | Schmelzkäse, Streichkäse, Sahneschmelzkäse | processed cheese, cheese spread
herb_processed_cheese | Kräuterschmelzkäse | herb cheese spread
american_cheese | Schmelzkäsescheiben, Scheibletten | American cheese, cheese singles

# Firm and hard cheese
cheese* | Käse | cheese
grated_cheese* | geriebener Käse, Reibekäse, Streukäse, Reibkäse, Gratinkäse, Pizzakäse | shredded cheese, grated cheese
sliced_cheese | Käsescheibe(n), Käseaufschnitt, Scheibenkäse | cheese slice(s), sliced cheese
hard_cheese | Hartkäse | hard cheese
semi_hard_cheese | Schnittkäse | semi-hard cheese
vegan_cheese | veganer Käse | vegan cheese, dairy-free cheese
parmesan* | Parmesan, Parmesankäse, Parmigiano | Parmesan, Parmesan cheese, Parmigiano-Reggiano, Parmigiano-Reggiano cheese
grana_padano | Grana Padano | Grana Padano
pecorino | Pecorino, Pecorinokäse | pecorino, pecorino cheese, Pecorino Romano, Pecorino Romano cheese, Romano cheese
gouda* | Gouda, Goudakäse | Gouda, Gouda cheese
young_gouda | junger Gouda | young Gouda, mild Gouda
medium_gouda | mittelalter Gouda, Gouda mittelalt | medium-aged Gouda
edam | Edamer | Edam, Edam cheese
emmental | Emmentaler, Emmentaler Käse, Schweizer Käse | Swiss cheese, Emmental, Emmental cheese, Emmenthal
gruyere | Gruyère, Greyerzer | Gruyère, Gruyère cheese
mountain_cheese | Bergkäse, Alpkäse | Alpine cheese
appenzeller | Appenzeller | Appenzeller
comte | Comté | Comté, Comté cheese
sbrinz | Sbrinz | Sbrinz
tilsit | Tilsiter | Tilsit
butterkaese | Butterkäse | butter cheese
maasdam | Maasdamer | Maasdam
raclette_cheese | Raclettekäse | raclette cheese, raclette
fondue_cheese | Fonduekäse, Käsefondue | fondue cheese
cheddar* | Cheddar, Cheddarkäse | cheddar, cheddar cheese
mature_cheddar | gereifter Cheddar | sharp cheddar, sharp cheddar cheese, mature cheddar, mature cheddar cheese, strong cheddar
red_leicester | Red Leicester | Red Leicester
monterey_jack | Monterey Jack | Monterey Jack, Monterey Jack cheese, Jack cheese
pepper_jack | Pepper Jack | pepper Jack, pepper Jack cheese
colby_jack | Colby Jack | Colby Jack, Colby Jack cheese
mexican_cheese_blend | mexikanische Käsemischung | Mexican cheese blend, Mexican blend cheese
provolone | Provolone | provolone, provolone cheese
scamorza | Scamorza | scamorza
fontina | Fontina | fontina, fontina cheese
asiago | Asiago | Asiago, Asiago cheese
manchego | Manchego | Manchego, Manchego cheese
havarti | Havarti | Havarti, Havarti cheese
muenster | Munsterkäse | Muenster, Muenster cheese
jarlsberg | Jarlsberg | Jarlsberg
leerdammer | Leerdammer | Leerdammer
babybel | Babybel | Babybel
string_cheese | Käsestick(s) | string cheese

# Chilled dough, pasta, tofu and dips
fresh_yeast | frische Hefe, Frischhefe, Hefewürfel, Würfelhefe | fresh yeast, cake yeast
puff_pastry | Blätterteig | puff pastry, puff pastry sheet(s), ready-rolled puff pastry, all-butter puff pastry
shortcrust_pastry | Mürbeteig, Mürbteig, Kuchenteig, Quicheteig, Tarteteig | pie crust[s], shortcrust pastry, pie dough, pie shell(s), pastry case(s), ready-rolled shortcrust pastry
filo_pastry | Filoteig, Yufkateig, Filoteigblätter | phyllo dough, filo pastry, phyllo, filo, phyllo pastry, filo dough
strudel_pastry | Strudelteig, Strudelblätter | strudel pastry
pizza_dough | Pizzateig[e] | pizza dough
tarte_flambee_dough | Flammkuchenteig[e] | tarte flambée dough
yeast_dough | Hefeteig, Germteig | yeast dough
crescent_dough | Croissantteig | crescent roll dough, crescent rolls, croissant dough
cookie_dough | Plätzchenteig, Keksteig | cookie dough
fresh_pasta | frische Nudeln, frische Pasta | fresh pasta
gnocchi | Gnocchi, Kartoffelgnocchi | gnocchi, potato gnocchi
tortellini | Tortellini, Tortelloni | tortellini
ravioli | Ravioli | ravioli
maultaschen | Maultasche(n) | Swabian dumpling(s)
schupfnudeln | Schupfnudeln | potato noodles
dumpling_dough | Kloßteig, Knödelteig | potato dumpling dough
tofu* | Tofu, Naturtofu, Tofu natur | tofu, bean curd
firm_tofu | fester Tofu | firm tofu
extra_firm_tofu | extrafester Tofu | extra-firm tofu
silken_tofu | Seidentofu | silken tofu, soft tofu
smoked_tofu | Räuchertofu, geräucherter Tofu | smoked tofu
tempeh | Tempeh | tempeh
seitan | Seitan | seitan
quorn | Quorn | Quorn
vegan_mince | veganes Hack, Veggie-Hack, veganes Hackfleisch, Sojahack | plant-based mince, vegan mince, vegan ground beef, soy crumbles
vegetarian_sausage | vegetarische Würstchen, Veggie-Würstchen | vegetarian sausage(s), veggie sausage(s)
veggie_burger | Veggie-Burger, Gemüsebratling(e) | veggie burger(s)
falafel | Falafel | falafel
hummus | Hummus, Houmous | hummus, houmous
tzatziki | Tzatziki, Zaziki, Tsatsiki | tzatziki, tzatziki sauce
guacamole | Guacamole | guacamole
pico_de_gallo | Pico de Gallo | pico de gallo
obatzda | Obatzda, Obazda | Bavarian cheese spread
coleslaw | Krautsalat | coleslaw, slaw
potato_salad | Kartoffelsalat, Erdäpfelsalat | potato salad
egg_salad | Eiersalat | egg salad
pasta_salad | Nudelsalat | pasta salad
`;
