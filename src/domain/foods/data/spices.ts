export const SPICES = `
# Salt and pepper
salt* | Salz, Speisesalz, Kochsalz, Tafelsalz | salt, table salt, cooking salt
iodized_salt | Jodsalz | iodized salt
sea_salt | Meersalz | sea salt, fine-grain sea salt
coarse_salt | grobes Salz | coarse salt, rock salt
coarse_sea_salt | grobes Meersalz | coarse sea salt
flaky_salt | Salzflocken, Meersalzflocken | flaky sea salt, flaky salt, sea salt flakes, flaked sea salt, salt flakes, Maldon salt, Maldon sea salt
fleur_de_sel | Fleur de Sel | fleur de sel
kosher_salt | koscheres Salz | kosher salt
pink_salt | Himalayasalz | Himalayan salt, pink Himalayan salt, Himalayan pink salt
black_salt | Kala Namak | black salt
herb_salt | Kräutersalz | herb salt
garlic_salt | Knoblauchsalz | garlic salt
celery_salt | Selleriesalz | celery salt
smoked_salt | Rauchsalz | smoked salt
seasoned_salt | Gewürzsalz | seasoned salt, seasoning salt
curing_salt | Pökelsalz | curing salt
black_pepper* | Pfeffer, schwarzer Pfeffer, Pfeffer aus der Mühle, schwarzer Pfeffer aus der Mühle | black pepper, pepper
white_pepper | weißer Pfeffer | white pepper
peppercorn | Pfefferkorn/Pfefferkörner, schwarze Pfefferkörner, ganzer Pfeffer, ganzer schwarzer Pfeffer | peppercorn(s), black peppercorn(s), whole black peppercorns, whole peppercorns, whole black pepper
green_peppercorn | grüner Pfeffer, grüne Pfefferkörner | green peppercorns
pink_peppercorn | rosa Pfeffer, rosa Pfefferbeeren, rosa Beeren | pink peppercorns
mixed_peppercorn | bunter Pfeffer, bunte Pfefferkörner | mixed peppercorns
sichuan_pepper | Szechuanpfeffer, Sichuanpfeffer | Sichuan pepper, Sichuan peppercorns, Szechuan peppercorns, Szechuan pepper
lemon_pepper | Zitronenpfeffer | lemon pepper, lemon pepper seasoning
msg | Glutamat | MSG, monosodium glutamate
aromat | Aromat | Aromat
fondor | Fondor | Fondor
vegeta | Vegeta | Vegeta

# Paprika and chili
paprika_powder* | Paprikapulver, Paprikagewürz | ground paprika, paprika powder
sweet_paprika* | Paprikapulver edelsüß, Paprika edelsüß, edelsüßes Paprikapulver, edelsüßer Paprika, Edelsüßpaprika, mildes Paprikapulver, süßes Paprikapulver, süßer Paprika | sweet paprika, mild paprika, Hungarian paprika, sweet Hungarian paprika, Spanish paprika
hot_paprika | Paprikapulver rosenscharf, Paprika rosenscharf, rosenscharfes Paprikapulver, Rosenpaprika, scharfes Paprikapulver, rosenscharfer Paprika, scharfer Paprika | hot paprika
smoked_paprika | geräuchertes Paprikapulver, Räucherpaprika, geräucherte Paprika, Pimentón de la Vera | smoked paprika, pimentón, sweet smoked paprika, smoked sweet paprika, smoked Spanish paprika
cayenne_pepper | Cayennepfeffer, Cayenne | cayenne pepper, ground red pepper, cayenne powder
chili_powder | Chilipulver, Chillipulver | chili powder, chilli powder, chile powder, red chili powder, red chilli powder
chili_flakes* | Chiliflocken, Chilliflocken | chili flakes, chilli flakes, chile flakes, red pepper flakes, crushed red pepper, red chili flakes, red chilli flakes, crushed chillies, hot pepper flakes, hot red pepper flakes, chili pepper flakes, red chili pepper flakes
aleppo_pepper | Pul Biber | Aleppo pepper
gochugaru | Gochugaru | gochugaru, Korean chili flakes
kashmiri_chili_powder | Kaschmir-Chilipulver | Kashmiri chili powder, Kashmiri chili
espelette_pepper | Piment d'Espelette | Espelette pepper
chipotle_powder | Chipotlepulver | chipotle powder, chipotle chili powder, ground chipotle, chipotle chile powder
ancho_powder | Anchopulver | ancho chili powder, ancho chile powder
dried_chili | getrocknete Chilischote(n) | dried chili(es), dried red chili(es), dried red chilli(es), dried red chile(s)
ancho_chili | Ancho-Chili(s) | ancho chile(s), ancho chilli(es)
guajillo_chili | Guajillo-Chili(s) | guajillo chile(s)

# Spices
cinnamon* | Zimt, Zimtpulver | cinnamon, cinnamon powder
cinnamon_stick | Zimtstange(n), Zimtrinde, Stangenzimt, ganzer Zimt | cinnamon stick(s), cinnamon quill(s), whole cinnamon
nutmeg* | Muskatnuss, Muskat | nutmeg
whole_nutmeg | ganze Muskatnuss | whole nutmeg
mace | Muskatblüte, Macis | mace
clove | Gewürznelke(n), Nelke(n), Nägeli | clove(s), whole clove(s)
ground_clove | gemahlene Nelken, Nelkenpulver | ground cloves
allspice | Piment, Nelkenpfeffer, Neugewürz | allspice
allspice_berry | Pimentkorn/Pimentkörner | allspice berry/allspice berries, whole allspice
cardamom | Kardamom, Kardamompulver | cardamom, cardamom powder
cardamom_pod | Kardamomkapsel(n), grüne Kardamomkapsel(n), ganzer Kardamom | cardamom pod(s), green cardamom pod(s), whole cardamom, green cardamom
cumin* | Kreuzkümmel, Kumin, Kreuzkümmelpulver | ground cumin, cumin, cumin powder
cumin_seeds | Kreuzkümmelsamen, ganzer Kreuzkümmel | cumin seed(s), whole cumin, whole cumin seeds
caraway | Kümmel, Kümmelsamen, ganzer Kümmel | caraway seed(s), caraway
ground_caraway | gemahlener Kümmel, Kümmelpulver | ground caraway
ground_coriander | gemahlener Koriander, Korianderpulver | ground coriander, coriander powder
coriander_seeds | Koriandersamen, Korianderkörner, Koriandersaat, ganzer Koriander | coriander seed(s), whole coriander seeds, whole coriander
fennel_seeds | Fenchelsamen, Fenchelsaat | fennel seed(s)
ground_fennel | gemahlener Fenchel | ground fennel
anise | Anis, Anissamen | aniseed, anise, anise seed(s)
star_anise | Sternanis | star anise, whole star anise, star anise pod(s)
ground_anise | gemahlener Anis | ground anise
ground_star_anise | gemahlener Sternanis | ground star anise
mustard_seeds | Senfkörner, Senfsaat, Senfsamen | mustard seed(s), yellow mustard seeds
black_mustard_seeds | schwarze Senfkörner, braune Senfkörner | black mustard seeds, brown mustard seeds
mustard_powder | Senfpulver, Senfmehl | mustard powder, dry mustard, English mustard powder, dried mustard
celery_seeds | Selleriesamen | celery seed(s)
nigella_seeds | Schwarzkümmel | nigella seeds, kalonji, black onion seeds
fenugreek | Bockshornklee, Bockshornkleesamen | fenugreek, fenugreek seeds
turmeric | Kurkuma, Kurkumapulver, Gelbwurz, Curcuma | turmeric, turmeric powder
ground_ginger | gemahlener Ingwer, Ingwerpulver | ground ginger, ginger powder, powdered ginger, dried ginger
garlic_powder | Knoblauchpulver, Knoblauchgranulat, granulierter Knoblauch | garlic powder, granulated garlic, garlic granules
onion_powder | Zwiebelpulver, Zwiebelgranulat | onion powder, granulated onion, onion granules
dried_onion | getrocknete Zwiebeln | dried onion, onion flakes
saffron | Safran, Safranfäden | saffron, saffron threads, saffron strands
juniper_berry | Wacholderbeere(n), Wacholder | juniper berry/juniper berries
sumac | Sumach | sumac
asafoetida | Asant | asafoetida, hing
amchur | Amchur, Mangopulver | amchur, amchoor, mango powder
vanilla_bean | Vanilleschote(n), Vanillestange(n), Vanillemark, Vanille, Bourbon-Vanilleschote(n) | vanilla bean(s), vanilla pod(s)
vanilla_powder | gemahlene Vanille, Vanillepulver | vanilla powder
tonka_bean | Tonkabohne(n) | tonka bean(s)
lavender | Lavendelblüten, Lavendel | lavender, culinary lavender
rose_petals | Rosenblütenblätter, Rosenblüten | rose petals

# Dried herbs
bay_leaf* | Lorbeerblatt/Lorbeerblätter, Lorbeer | bay leaf/bay leaves, bay
curry_leaf | Curryblatt/Curryblätter | curry leaf/curry leaves
oregano* | Oregano | dried oregano, oregano
marjoram | Majoran | dried marjoram, marjoram
savory | Bohnenkraut | dried savory, savory, summer savory
mugwort | Beifuß | mugwort
dried_herbs | getrocknete Kräuter, Kräutermischung | dried mixed herbs, mixed herbs, mixed dried herbs
dried_thyme | getrockneter Thymian | dried thyme
dried_rosemary | getrockneter Rosmarin | dried rosemary
dried_basil | getrocknetes Basilikum | dried basil
dried_parsley | getrocknete Petersilie | dried parsley, parsley flakes
dried_dill | getrockneter Dill, Dillspitzen | dried dill
dried_sage | getrockneter Salbei | dried sage, rubbed sage
dried_mint | getrocknete Minze | dried mint
dried_tarragon | getrockneter Estragon | dried tarragon
dried_chives | getrockneter Schnittlauch | dried chives
dried_chervil | getrockneter Kerbel | dried chervil
dried_lovage | getrockneter Liebstöckel | dried lovage
dried_coriander | getrocknetes Koriandergrün | dried cilantro
dried_wild_garlic | getrockneter Bärlauch | dried wild garlic
dried_lemon_balm | getrocknete Zitronenmelisse | dried lemon balm
dried_lemon_thyme | getrockneter Zitronenthymian | dried lemon thyme
dried_lemongrass | getrocknetes Zitronengras | dried lemongrass
dried_lime_leaf | getrocknete Limettenblätter | dried lime leaves
fenugreek_leaves | Bockshornkleeblätter | dried fenugreek leaves, kasuri methi, kasoori methi
herbes_de_provence | Kräuter der Provence, Provence-Kräuter | herbes de Provence, herbs de Provence
italian_seasoning | italienische Kräuter, italienische Kräutermischung | Italian seasoning, Italian herbs, Italian herb seasoning, Italian seasoning blend
salad_herbs | Salatkräuter | salad herbs
bouquet_garni | Bouquet garni | bouquet garni

# Blends
spices | Gewürz(e), Gewürzmischung | spice(s), seasoning, spice mix, spice blend
curry_powder* | Currypulver, Curry | curry powder
garam_masala | Garam Masala | garam masala
tandoori_masala | Tandoori-Gewürz | tandoori masala, tandoori spice
chaat_masala | Chaat Masala | chaat masala
panch_phoron | Panch Phoron | panch phoron
ras_el_hanout | Ras el-Hanout | ras el hanout
zaatar | Zatar | za'atar
baharat | Baharat | baharat
berbere | Berbere | berbere
dukkah | Dukkah | dukkah
five_spice | Fünf-Gewürze-Pulver, 5-Gewürze-Pulver | five-spice powder, five-spice, Chinese five-spice, Chinese five-spice powder
shichimi | Shichimi Togarashi | shichimi togarashi, togarashi
furikake | Furikake | furikake
cajun_seasoning | Cajun-Gewürz | Cajun seasoning, Cajun spice
creole_seasoning | kreolische Gewürzmischung | Creole seasoning
jerk_seasoning | Jerk-Gewürz | jerk seasoning
taco_seasoning | Taco-Gewürz | taco seasoning, taco seasoning mix
fajita_seasoning | Fajita-Gewürz | fajita seasoning
tajin | Tajín | Tajín
ranch_seasoning | Ranch-Gewürz | ranch seasoning, ranch seasoning mix, ranch dressing mix
bagel_seasoning | Bagel-Gewürz | everything bagel seasoning
old_bay | Old-Bay-Gewürz | Old Bay seasoning, Old Bay
poultry_seasoning | Hähnchengewürz, Brathähnchengewürz, Geflügelgewürz | poultry seasoning, chicken seasoning
steak_seasoning | Steakgewürz, Steakpfeffer | steak seasoning
barbecue_rub | Grillgewürz | barbecue rub, BBQ rub, BBQ seasoning
fish_seasoning | Fischgewürz | fish seasoning
gyros_seasoning | Gyrosgewürz | gyros seasoning
pizza_seasoning | Pizzagewürz | pizza seasoning
potato_seasoning | Bratkartoffelgewürz | potato seasoning
pickling_spice | Einmachgewürz, Gurkengewürz | pickling spice
gingerbread_spice | Lebkuchengewürz | gingerbread spice
speculoos_spice | Spekulatiusgewürz | speculoos spice
pumpkin_pie_spice | Pumpkin Spice | pumpkin pie spice
apple_pie_spice | Apfelkuchengewürz | apple pie spice
mixed_spice | Backgewürz | mixed spice
mulling_spices | Glühweingewürz | mulling spices
bread_spice | Brotgewürz | bread spice

# Condiments and seasoning sauces
mustard* | Senf, mittelscharfer Senf, Mostrich, Tafelsenf | mustard, prepared mustard
yellow_mustard | milder Senf | yellow mustard, American mustard, mild mustard
dijon_mustard | Dijon-Senf | Dijon mustard, Dijon
whole_grain_mustard | körniger Senf, grober Senf, grobkörniger Senf | whole grain mustard, grainy mustard, stone-ground mustard, coarse mustard, coarse-grain mustard
hot_mustard | scharfer Senf | hot mustard, English mustard
sweet_mustard | süßer Senf, Weißwurstsenf | sweet mustard
honey_mustard | Honigsenf | honey mustard
ketchup* | Ketchup, Tomatenketchup, Ketschup | ketchup, tomato ketchup, catsup
curry_ketchup | Curryketchup, Gewürzketchup | curry ketchup
mayonnaise* | Mayonnaise, Mayo, Majonäse | mayonnaise, mayo
light_mayonnaise | Salatmayonnaise, Salatcreme | light mayonnaise, low-fat mayonnaise, light mayo, salad cream
vegan_mayonnaise | vegane Mayonnaise, vegane Mayo | vegan mayonnaise, vegan mayo
aioli | Aioli | aioli
remoulade | Remoulade, Sauce tartare | tartar sauce, tartare sauce
horseradish | Meerrettich, Kren, Tafelmeerrettich | horseradish, prepared horseradish
creamed_horseradish | Sahnemeerrettich, Oberskren | horseradish sauce, creamed horseradish, horseradish cream
wasabi | Wasabi, Wasabipaste | wasabi
soy_sauce* | Sojasauce, Shoyu | soy sauce, soya sauce, soy
light_soy_sauce | helle Sojasauce | light soy sauce
dark_soy_sauce | dunkle Sojasauce | dark soy sauce
low_sodium_soy_sauce | salzreduzierte Sojasauce | low-sodium soy sauce, reduced-sodium soy sauce, reduced-salt soy sauce
sweet_soy_sauce | Ketjap Manis, süße Sojasauce | sweet soy sauce, kecap manis
tamari | Tamari | tamari, tamari sauce, tamari soy sauce
coconut_aminos | Coco Aminos | coconut aminos
liquid_aminos | Liquid Aminos | liquid aminos
fish_sauce | Fischsauce | fish sauce, Thai fish sauce, nam pla, Asian fish sauce
oyster_sauce | Austernsauce | oyster sauce
hoisin_sauce | Hoisinsauce | hoisin sauce, hoisin
teriyaki_sauce | Teriyakisauce | teriyaki sauce
black_bean_sauce | Schwarze-Bohnen-Sauce | black bean sauce
plum_sauce | Pflaumensauce | plum sauce
ponzu | Ponzu | ponzu, ponzu sauce
peanut_sauce | Erdnusssauce, Satésauce | peanut sauce, satay sauce
sweet_and_sour_sauce | Süßsauer-Sauce | sweet and sour sauce
worcestershire_sauce | Worcestersauce, Worcestershiresauce | Worcestershire sauce, Worcestershire
liquid_seasoning | Speisewürze, Maggi, Flüssigwürze, Suppenwürze | liquid seasoning
liquid_smoke | Flüssigrauch | liquid smoke
brown_sauce | Brown Sauce | brown sauce
steak_sauce | Steaksauce | steak sauce
barbecue_sauce | Barbecuesauce, BBQ-Sauce, Grillsauce | barbecue sauce, barbeque sauce
burger_sauce | Burgersauce | burger sauce
cocktail_sauce | Cocktailsauce | cocktail sauce
garlic_sauce | Knoblauchsauce | garlic sauce
mint_sauce | Minzsauce | mint sauce
chimichurri | Chimichurri | chimichurri, chimichurri sauce
hot_sauce | scharfe Sauce | hot sauce, hot pepper sauce
buffalo_sauce | Buffalo-Sauce | Buffalo sauce, Buffalo wing sauce
tabasco | Tabasco | Tabasco, Tabasco sauce
sriracha | Sriracha | sriracha, sriracha sauce, sriracha hot sauce
chili_sauce | Chilisauce | chili sauce, chilli sauce
sweet_chili_sauce | süße Chilisauce | sweet chili sauce, sweet chilli sauce, Thai sweet chili sauce
chili_garlic_sauce | Chili-Knoblauch-Sauce | chili garlic sauce
chili_crisp | Chili-Crisp | chili crisp, chili crunch, crispy chilli oil
chili_paste | Chilipaste | chili paste, chilli paste, chile paste
sambal_oelek | Sambal Oelek, Sambal | sambal oelek
harissa | Harissa | harissa, harissa paste
gochujang | Gochujang | gochujang, gochujang paste
doubanjiang | Doubanjiang | doubanjiang, chili bean paste
chipotle_paste | Chipotlepaste | chipotle paste
miso | Misopaste, Miso | miso
white_miso | helle Misopaste, helles Miso, Shiro Miso | white miso, white miso paste
curry_paste | Currypaste | curry paste
red_curry_paste | rote Currypaste, rote Thai-Currypaste | red curry paste, Thai red curry paste
green_curry_paste | grüne Currypaste | green curry paste, Thai green curry paste
yellow_curry_paste | gelbe Currypaste | yellow curry paste
tamarind_paste | Tamarindenpaste, Tamarinde | tamarind paste, tamarind, tamarind concentrate
shrimp_paste | Garnelenpaste | shrimp paste
anchovy_paste | Sardellenpaste | anchovy paste
garlic_paste | Knoblauchpaste | garlic paste, garlic purée
ginger_paste | Ingwerpaste | ginger paste, ginger purée
yeast_extract | Hefeextrakt | yeast extract
marmite | Marmite | Marmite
mirin | Mirin | mirin
salad_dressing | Salatdressing, Dressing, Salatsauce | salad dressing
vinaigrette | Vinaigrette | vinaigrette
ranch_dressing | Ranch-Dressing | ranch dressing, ranch
caesar_dressing | Caesar-Dressing | Caesar dressing
italian_dressing | italienisches Dressing | Italian dressing
yogurt_dressing | Joghurtdressing | yogurt dressing
`;
