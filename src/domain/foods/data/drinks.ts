export const DRINKS = `
# Water and soft drinks
tap_water | Wasser, Leitungswasser, Hahnenwasser, Eiswasser, Nudelwasser, Kochwasser, Nudelkochwasser, Pastawasser, Salzwasser | water, tap water, ice water, iced water, filtered water, boiled water, pasta water, cooking water, pasta cooking water, salted water, reserved pasta water
mineral_water* | Mineralwasser | mineral water, bottled water
sparkling_water* | Sprudelwasser, Sprudel, Selters, Sodawasser, Mineralwasser mit Kohlensäure, kohlensäurehaltiges Mineralwasser | sparkling water, soda water, club soda, seltzer, carbonated water, fizzy water, seltzer water
still_water | stilles Wasser, stilles Mineralwasser | still water, spring water
coconut_water | Kokoswasser | coconut water
tonic_water | Tonic Water, Tonic | tonic water
bitter_lemon | Bitter Lemon | bitter lemon
ginger_ale | Ginger Ale | ginger ale
ginger_beer | Ingwerbier | ginger beer
root_beer | Root Beer | root beer
cola* | Cola | cola, Coke, Coca-Cola
diet_cola | Cola light | diet cola, Diet Coke
zero_sugar_cola | Cola Zero | zero-sugar cola, Coke Zero
cola_orange | Cola-Mix, Spezi | orange cola
soft_drink | Limonade[n], Limo, Softdrink(s), Brause | soft drink(s), soda, fizzy drink(s)
lemonade | Zitronenlimonade | lemonade
lemon_lime_soda | Zitronen-Limetten-Limonade | lemon-lime soda
orange_soda | Orangenlimonade | orange soda, orangeade
fanta | Fanta | Fanta
sprite | Sprite | Sprite
seven_up | 7UP | 7UP
iced_tea | Eistee | iced tea, ice tea
energy_drink | Energydrink(s) | energy drink(s)
red_bull | Red Bull | Red Bull
sports_drink | Sportgetränk(e), Isodrink(s) | sports drink(s)
kombucha | Kombucha | kombucha
mate | Mate | yerba mate
malt_beer | Malzbier | malt drink

# Juice and syrup
juice* | Saft, Fruchtsaft | juice, fruit juice
orange_juice* | Orangensaft, O-Saft, Orangenjus | orange juice, OJ
apple_juice* | Apfelsaft, Süßmost | apple juice
cloudy_apple_juice | naturtrüber Apfelsaft | apple cider, cloudy apple juice
apple_spritzer | Apfelschorle[n], Apfelsaftschorle | apple spritzer[s]
multivitamin_juice | Multivitaminsaft | multivitamin juice
grape_juice | Traubensaft | grape juice
cherry_juice | Kirschsaft | cherry juice
cranberry_juice | Cranberrysaft | cranberry juice
currant_juice | Johannisbeersaft | blackcurrant juice
pineapple_juice | Ananassaft | pineapple juice
grapefruit_juice | Grapefruitsaft | grapefruit juice
mango_juice | Mangosaft | mango juice
passion_fruit_juice | Maracujasaft, Maracujanektar | passion fruit juice
pomegranate_juice | Granatapfelsaft | pomegranate juice
rhubarb_juice | Rhabarbersaft | rhubarb juice
tomato_juice | Tomatensaft | tomato juice
carrot_juice | Karottensaft, Möhrensaft | carrot juice
beetroot_juice | Rote-Bete-Saft | beet juice, beetroot juice
vegetable_juice | Gemüsesaft | vegetable juice
smoothie | Smoothie(s) | smoothie(s)
cordial | Getränkesirup, Fruchtsirup | cordial, fruit syrup
elderflower_cordial | Holunderblütensirup, Holundersirup, Hollersirup | elderflower cordial, elderflower syrup
raspberry_syrup | Himbeersirup | raspberry syrup
grenadine | Grenadine | grenadine
simple_syrup | Zuckersirup, Läuterzucker | simple syrup, sugar syrup

# Coffee and tea
coffee* | Kaffee, Bohnenkaffee | coffee, black coffee
ground_coffee | gemahlener Kaffee, Kaffeepulver, Filterkaffee | ground coffee, filter coffee
coffee_beans | Kaffeebohne(n), Kaffee ganze Bohne(n) | coffee bean(s), whole bean coffee
instant_coffee | löslicher Kaffee, Instantkaffee, lösliches Kaffeepulver, Instant-Kaffeepulver | instant coffee, instant coffee granules, instant coffee powder, coffee granules
decaf_coffee | entkoffeinierter Kaffee, koffeinfreier Kaffee | decaf coffee, decaf
espresso | Espresso | espresso, espresso coffee
espresso_powder | Espressopulver, Instant-Espresso | espresso powder, instant espresso powder
coffee_capsule | Kaffeekapsel(n) | coffee capsule(s), coffee pod(s)
coffee_pad | Kaffeepad(s) | coffee pad(s)
drinking_chocolate | Trinkschokolade, Trinkkakao, Kaba, heiße Schokolade | hot chocolate, drinking chocolate, hot cocoa mix, hot chocolate mix, hot cocoa
tea* | Tee | tea
tea_bag | Teebeutel | tea bag(s)
black_tea | schwarzer Tee, Schwarztee | black tea, English breakfast tea
earl_grey | Earl Grey | Earl Grey tea
green_tea | grüner Tee, Grüntee | green tea
matcha | Matcha, Matchapulver | matcha, matcha powder
chai | Chai, Chai-Tee | chai, chai tea
herbal_tea | Kräutertee | herbal tea
fruit_tea | Früchtetee | fruit tea
peppermint_tea | Pfefferminztee, Minztee | peppermint tea, mint tea
chamomile_tea | Kamillentee | chamomile tea, camomile tea
fennel_tea | Fencheltee | fennel tea
ginger_tea | Ingwertee | ginger tea
rooibos_tea | Rooibostee, Rotbuschtee, Rooibos | rooibos tea

# Beer and wine
beer* | Bier | beer[s]
lager | Helles, Lagerbier, helles Bier | lager[s]
pilsner | Pils, Pilsener | pilsner[s]
wheat_beer | Weizenbier, Weißbier, Hefeweizen | wheat beer[s]
dark_beer | dunkles Bier, Schwarzbier, Dunkelbier | dark beer[s]
ale | Ale | ale[s]
stout | Stout | stout, Guinness
shandy | Radler, Alsterwasser, Panaché | shandy
alcohol_free_beer | alkoholfreies Bier | alcohol-free beer[s], non-alcoholic beer
cider | Cidre, Apfelwein, Most | cider, hard cider
wine* | Wein | wine
white_wine* | Weißwein | white wine
dry_white_wine | trockener Weißwein | dry white wine
red_wine* | Rotwein | red wine
dry_red_wine | trockener Rotwein | dry red wine
rose_wine | Roséwein, Rosé | rosé wine
riesling | Riesling | Riesling
sauvignon_blanc | Sauvignon Blanc | Sauvignon Blanc
chardonnay | Chardonnay | Chardonnay
pinot_grigio | Grauburgunder | Pinot Grigio, Pinot Gris
pinot_noir | Spätburgunder, Blauburgunder | Pinot Noir
merlot | Merlot | Merlot
cabernet_sauvignon | Cabernet Sauvignon | Cabernet Sauvignon
sparkling_wine | Sekt, Schaumwein | sparkling wine
prosecco | Prosecco | prosecco
champagne | Champagner | champagne
mulled_wine | Glühwein | mulled wine
dessert_wine | Dessertwein, Süßwein | dessert wine
port | Portwein | port, port wine
sherry | Sherry | sherry
dry_sherry | trockener Sherry | dry sherry, fino sherry
marsala | Marsala | Marsala, Marsala wine
madeira | Madeira | Madeira, Madeira wine
vermouth | Wermut | vermouth
dry_vermouth | trockener Wermut, Noilly Prat | dry vermouth
sweet_vermouth | roter Wermut | sweet vermouth
sake | Sake | sake
rice_wine | Reiswein | rice wine
shaoxing_wine | Shaoxing-Reiswein | Shaoxing wine, Shaoxing rice wine, Chinese cooking wine, Chinese rice wine

# Spirits and liqueurs
rum | Rum | rum
white_rum | weißer Rum | white rum, light rum
dark_rum | brauner Rum, dunkler Rum | dark rum
vodka | Wodka | vodka
gin | Gin | gin
tequila | Tequila | tequila
mezcal | Mezcal | mezcal
whisky | Whisky | whiskey
scotch | Scotch | Scotch, Scotch whisky
bourbon | Bourbon | bourbon, bourbon whiskey
brandy | Weinbrand | brandy
cognac | Cognac, Kognak | cognac
calvados | Calvados | Calvados, apple brandy
kirsch | Kirschwasser | kirsch
fruit_brandy | Obstbrand, Obstler | fruit brandy
schnapps | Schnaps | schnapps
grain_spirit | Korn, Doppelkorn | grain spirit
grappa | Grappa | grappa
cachaca | Cachaça | cachaça
ouzo | Ouzo | ouzo
pastis | Pastis, Pernod | pastis
liqueur | Likör[e] | liqueur[s]
amaretto | Amaretto, Mandellikör | amaretto, almond liqueur, amaretto liqueur
orange_liqueur | Orangenlikör | orange liqueur, triple sec, orange-flavored liqueur
cointreau | Cointreau | Cointreau
grand_marnier | Grand Marnier | Grand Marnier
coffee_liqueur | Kaffeelikör | coffee liqueur, Kahlúa
irish_cream | Sahnelikör | Irish cream, Irish cream liqueur, Baileys
egg_liqueur | Eierlikör | advocaat
cassis | Crème de Cassis, Johannisbeerlikör | crème de cassis, cassis
limoncello | Limoncello | limoncello
aperol | Aperol | Aperol
campari | Campari | Campari
herbal_liqueur | Kräuterlikör | herbal liqueur
bitters | Cocktailbitter, Angostura | bitters, Angostura bitters
`;
