export const FROZEN = `
# Vegetables and herbs
pea* | Erbse(n), TK-Erbsen, grüne Erbsen, junge Erbsen | pea(s), frozen peas, green pea(s), garden pea(s), petits pois, sweet peas
frozen_spinach* | TK-Spinat, TK-Blattspinat | frozen spinach
creamed_spinach | Rahmspinat, Cremespinat | creamed spinach
frozen_vegetables* | TK-Gemüse, TK-Gemüsemischung | frozen vegetables
stir_fry_vegetables | Wokgemüse, Asia-Gemüse, Pfannengemüse | stir-fry vegetables
buttered_vegetables | Buttergemüse | buttered vegetables
california_vegetables | Kaisergemüse | California blend vegetables
frozen_soup_vegetables | TK-Suppengemüse | frozen soup vegetables
frozen_broccoli | TK-Brokkoli | frozen broccoli
frozen_cauliflower | TK-Blumenkohl | frozen cauliflower
cauliflower_rice | Blumenkohlreis | cauliflower rice, riced cauliflower
frozen_green_bean | TK-Bohnen | frozen green beans
frozen_brussels_sprout | TK-Rosenkohl | frozen Brussels sprouts
frozen_kale | TK-Grünkohl | frozen kale
frozen_corn | TK-Mais | frozen corn
edamame | Edamame | edamame, edamame beans
frozen_herbs | TK-Kräuter, 8-Kräuter-Mischung | frozen herbs

# Fruit
frozen_berry* | TK-Beeren | frozen berries
frozen_raspberry | TK-Himbeeren | frozen raspberries
frozen_strawberry | TK-Erdbeeren | frozen strawberries
frozen_blueberry | TK-Heidelbeeren | frozen blueberries
frozen_cherry | TK-Kirschen | frozen cherries
frozen_mango | TK-Mango | frozen mango
acai_puree | Açaí-Püree | açaí purée

# Potatoes
fries* | Pommes frites, Pommes, Fritten, Backofen-Pommes | fries, French fries, oven chips, frozen chips
sweet_potato_fries | Süßkartoffelpommes | sweet potato fries
potato_wedges | Kartoffelspalten, Kartoffelecken | potato wedges
croquette | Krokette(n) | croquette(s)
hash_brown | Rösti, Röstiecken | hash brown(s), hash brown potatoes
tater_tots | Mini-Rösti | tater tots, potato gems
potato_pancake | Kartoffelpuffer, Reibekuchen, Reiberdatschi | potato pancake(s), latke(s)
onion_ring | TK-Zwiebelringe | onion rings

# Fish and meals
fish_finger* | Fischstäbchen | fish stick(s), fish finger(s)
topped_fish_fillet | Schlemmerfilet(s) | oven-ready fish fillet(s)
battered_fish | Backfisch | battered fish, breaded fish
frozen_fish_fillet | TK-Fischfilet(s) | frozen fish fillet(s)
frozen_salmon_fillet | TK-Lachsfilet[s] | frozen salmon fillet(s)
frozen_shrimp | TK-Garnelen | frozen shrimp
frozen_seafood | TK-Meeresfrüchte | frozen seafood
squid_ring | Tintenfischring(e) | calamari ring(s), squid ring(s)
chicken_nugget | Chicken Nugget(s), Hähnchen-Nugget(s) | chicken nugget(s), nugget(s)
pizza* | Pizza[s], Pizzen, Tiefkühlpizza | pizza[s], frozen pizza
tarte_flambee | Flammkuchen | tarte flambée
frozen_lasagna | TK-Lasagne | frozen lasagna
ready_meal | Fertiggericht(e) | ready meal(s), TV dinner(s)
spring_roll | Frühlingsrolle(n) | spring roll(s), egg roll(s)
gyoza | Gyoza | gyoza, potsticker(s), dumpling(s)
pierogi | Piroggen | pierogi
wonton_wrapper | Wan-Tan-Blatt/Wan-Tan-Blätter, Wan-Tan-Teig | wonton wrapper(s), wonton skin(s)
dumpling_wrapper | Gyoza-Teigblatt/Gyoza-Teigblätter | dumpling wrapper(s), gyoza wrapper(s)
spring_roll_wrapper | Frühlingsrollenteig | spring roll wrapper(s), egg roll wrapper(s)
frozen_puff_pastry | TK-Blätterteig | frozen puff pastry

# Desserts and ice
ice_cream* | Eis, Eiscreme, Speiseeis, Glace, Eiskrem | ice cream, gelato
vanilla_ice_cream* | Vanilleeis, Vanilleglace, Vanilleeiscreme | vanilla ice cream
chocolate_ice_cream | Schokoladeneis, Schokoeis | chocolate ice cream
strawberry_ice_cream | Erdbeereis | strawberry ice cream
walnut_ice_cream | Walnusseis | walnut ice cream
sorbet | Sorbet | sorbet
lemon_sorbet | Zitronensorbet | lemon sorbet
frozen_yogurt | Frozen Joghurt, Joghurteis | frozen yogurt
ice_pop | Eis am Stiel, Stieleis, Wassereis | ice pop(s), popsicle(s), ice lolly/ice lollies
whipped_topping | TK-Schlagcreme | whipped topping, Cool Whip
apple_strudel | Apfelstrudel | apple strudel[s]
yeast_dumpling | Germknödel, Dampfnudel(n), Hefekloß/Hefeklöße | yeast dumpling(s)
ice_cube | Eiswürfel | ice cube(s), ice
crushed_ice | Crushed Ice, zerstoßenes Eis | crushed ice
`;
