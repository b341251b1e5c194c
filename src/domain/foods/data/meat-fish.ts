export const MEAT_FISH = `
# Poultry
chicken* | Hähnchen, Huhn/Hühner, Hühnchen, Hendl, Poulet, Hähnchenfleisch, Hühnerfleisch, Pouletfleisch | chicken[s], chicken meat
whole_chicken | ganzes Hähnchen, Brathähnchen, Brathuhn, Poularde(n) | whole chicken[s], roasting chicken
boiling_chicken | Suppenhuhn | stewing hen[s], boiling fowl
rotisserie_chicken | Grillhähnchen, Grillhendl | rotisserie chicken[s], roast chicken
chicken_breast* | Hähnchenbrustfilet[s], Hähnchenbrust/Hähnchenbrüste, Hühnerbrust, Hühnerbrustfilet, Hähnchenfilet, Hühnerfilet, Hühnchenbrust, Pouletbrust, Pouletbrüstli, Hendlbrust, Pouletbrüstchen | chicken breast(s), chicken breast fillet(s), chicken fillet(s), boneless skinless chicken breast(s), skinless boneless chicken breast(s), boneless chicken breast(s), skinless chicken breast(s), chicken breast half/chicken breast halves
chicken_tender | Hähncheninnenfilet(s), Hähnchen-Minifilet(s) | chicken tender(s), chicken tenderloin(s), chicken mini fillet(s)
chicken_cutlet | Hähnchenschnitzel, Hühnerschnitzel, Pouletschnitzel | chicken cutlet(s), chicken escalope(s)
chicken_strips | Hähnchengeschnetzeltes, Pouletgeschnetzeltes | chicken strips
chicken_leg | Hähnchenschenkel, Hähnchenkeule(n), Hühnerkeule(n), Hühnerschenkel, Pouletschenkel | chicken leg(s), chicken leg quarter(s)
chicken_thigh | Hähnchenoberkeule(n), Hähnchenoberschenkel | chicken thigh(s)
bone_in_chicken_thigh | Hähnchenoberkeule mit Knochen/Hähnchenoberkeulen mit Knochen | bone-in chicken thigh(s), bone-in skin-on chicken thigh(s), skin-on bone-in chicken thigh(s)
boneless_chicken_thigh | Hähnchenschenkelfilet(s), Pollo fino | boneless chicken thigh(s), boneless skinless chicken thigh(s), skinless boneless chicken thigh(s), chicken thigh fillet(s)
chicken_drumstick | Hähnchenunterkeule(n), Hähnchenunterschenkel | chicken drumstick(s), drumstick(s)
chicken_wing | Hähnchenflügel, Hühnerflügel, Pouletflügeli | chicken wing(s)
chicken_liver | Hähnchenleber[n], Hühnerleber, Geflügelleber | chicken liver(s)
ground_chicken | Hähnchenhackfleisch, Hähnchenhack, Geflügelhackfleisch, Geflügelhack | ground chicken, chicken mince, minced chicken
cornish_hen | Stubenküken, Mistkratzerli | Cornish hen(s), Cornish game hen(s), poussin(s)
turkey | Putenfleisch, Pute, Truthahn, Trute | turkey, turkey meat
whole_turkey | ganze Pute[n], ganzer Truthahn | whole turkey[s]
turkey_breast | Putenbrust, Putenbrustfilet, Putenfilet, Trutenbrust | turkey breast[s]
turkey_cutlet | Putenschnitzel, Putensteak(s) | turkey cutlet(s), turkey steak(s), turkey escalope(s)
turkey_strips | Putengeschnetzeltes | turkey strips
turkey_leg | Putenkeule(n) | turkey leg(s)
ground_turkey | Putenhackfleisch, Putenhack | ground turkey, turkey mince, minced turkey
duck | Ente[n] | duck[s]
duck_breast | Entenbrustfilet[s], Entenbrust/Entenbrüste | duck breast(s)
duck_leg | Entenkeule(n) | duck leg(s)
duck_confit | Entenconfit, Confit de Canard | duck confit
duck_fat | Entenschmalz, Entenfett | duck fat
goose | Gans | goose
goose_leg | Gänsekeule(n) | goose leg(s)
goose_breast | Gänsebrust | goose breast[s]
goose_fat | Gänseschmalz, Gänsefett | goose fat
quail | Wachtel(n) | quail[s]
guinea_fowl | Perlhuhn | guinea fowl
pheasant | Fasan[e] | pheasant[s]
partridge | Rebhuhn/Rebhühner | partridge(s)
grouse | Moorhuhn/Moorhühner | grouse

# Beef and veal
meat | Fleisch | meat
ground_meat* | Hackfleisch, Hack, Gehacktes, Faschiertes | ground meat, mince, minced meat
mixed_ground_meat* | gemischtes Hackfleisch, gemischtes Hack, Hackfleisch halb und halb, gemischtes Faschiertes | ground beef and pork, beef and pork mince
ground_beef* | Rinderhackfleisch, Rinderhack, Rindergehacktes, Rinderfaschiertes, Rindshackfleisch, Hackfleisch vom Rind, Gehacktes vom Rind, gehacktes Rindfleisch | ground beef, beef mince, minced beef, hamburger meat, ground chuck
lean_ground_beef | mageres Rinderhackfleisch, mageres Rinderhack, Tatar, Schabefleisch, Beefsteakhack | lean ground beef, lean beef mince, lean minced beef
beef | Rindfleisch, Rind | beef
stewing_beef | Rindergulasch, Rindsgulasch, Rindsragout | stewing beef, beef stew meat, stewing steak, braising steak, diced beef
stew_meat | Gulaschfleisch, Gulasch, Voressen | stew meat
meat_strips | Geschnetzeltes | stir-fry meat strips
steak | Steak(s), Rindersteak(s) | steak(s), beef steak(s)
beef_tenderloin | Rinderfilet[s], Rindsfilet, Rinderlende, Rindslungenbraten | beef tenderloin[s], beef fillet, fillet of beef, eye fillet
fillet_steak | Filetsteak(s), Rinderfiletsteak(s) | filet mignon, fillet steak(s), tenderloin steak(s)
strip_steak | Rumpsteak(s) | strip steak(s), New York strip steak(s), New York strip
sirloin_steak | Hüftsteak(s), Rinderhüftsteak(s), Huftsteak(s) | sirloin steak(s), top sirloin steak(s), top sirloin, sirloin
ribeye_steak | Rib-Eye-Steak(s), Entrecôte | ribeye steak(s), ribeye, Scotch fillet
t_bone_steak | T-Bone-Steak(s) | T-bone steak(s)
flank_steak | Flanksteak[s] | flank steak[s], bavette
skirt_steak | Kronfleisch | skirt steak[s]
minute_steak | Minutensteak(s) | minute steak(s)
roast_beef | Roastbeef, Beiried | roast beef
beef_roast | Rinderbraten, Rindsbraten, Schmorbraten | beef roast[s], beef joint, pot roast
chuck_roast | Rindernacken, Rinderkamm | chuck roast[s], beef chuck, beef chuck roast, chuck steak
prime_rib | Hochrippe, hohe Rippe | prime rib, rib of beef, standing rib roast
brisket | Rinderbrust | brisket, beef brisket
tafelspitz | Tafelspitz | rump cap, picanha
sauerbraten | Sauerbraten | sauerbraten
beef_roulade | Rinderroulade(n), Roulade(n), Rindsroulade(n), Rouladenfleisch | beef roulade(s)
short_rib | Querrippe(n) | short rib(s), beef short rib(s)
beef_shank | Beinscheibe(n), Rinderbeinscheibe(n), Wadschinken | beef shank(s), beef shin, shin of beef
soup_meat | Suppenfleisch, Siedfleisch | boiling beef
oxtail | Ochsenschwanz | oxtail
beef_cheek | Rinderbacke(n), Ochsenbacke(n), Ochsenbäckchen, Rinderbäckchen | beef cheek(s), ox cheek(s)
beef_bone | Rinderknochen, Suppenknochen | beef bone(s), soup bone(s)
marrow_bone | Markknochen | marrow bone(s)
burger_patty | Burger-Patty(s), Patty(s) | burger patty/burger patties, hamburger patty/hamburger patties, beef patty/beef patties, burger(s)
meatball | Hackbällchen, Fleischbällchen, Fleischklößchen, Köttbullar | meatball(s)
rissole | Frikadelle(n), Bulette(n), Fleischpflanzerl, Fleischküchle, Fleischlaibchen | rissole(s)
cevapcici | Cevapcici | cevapcici
liver | Leber | liver
beef_liver | Rinderleber | beef liver
kidney | Niere(n) | kidney(s)
tripe | Kutteln | tripe
suet | Rindertalg, Rindernierenfett | suet, beef suet
veal | Kalbfleisch, Kalb | veal
veal_cutlet | Kalbsschnitzel, Kalbsplätzli | veal cutlet(s), veal escalope(s), veal scaloppine
veal_chop | Kalbskotelett(s) | veal chop(s)
veal_tenderloin | Kalbsfilet[s] | veal tenderloin[s], veal fillet
veal_shank | Kalbshaxe(n), Kalbsstelze(n), Kalbsbeinscheibe(n) | veal shank(s), osso buco
veal_liver | Kalbsleber | calf's liver, calves' liver, veal liver
ground_veal | Kalbshackfleisch, Kalbshack, gehacktes Kalbfleisch | ground veal, veal mince, minced veal

# Pork
pork | Schweinefleisch, Schwein | pork
ground_pork | Schweinehackfleisch, Schweinehack, Hackfleisch vom Schwein, gehacktes Schweinefleisch | ground pork, pork mince, minced pork
seasoned_ground_pork | Mett, Hackepeter, Schweinemett, Thüringer Mett | seasoned ground pork
pork_tenderloin | Schweinefilet[s], Schweinelende, Schweinsfilet, Schweinelendchen, Schweinslungenbraten | pork tenderloin[s], pork fillet
pork_medallion | Schweinemedaillon(s) | pork medallion(s)
pork_loin | Schweinerücken, Schweinelachs, Schweinskarree | pork loin[s], pork loin roast, loin of pork
pork_chop | Schweinekotelett(s), Kotelett(s), Karbonade(n) | pork chop(s), pork loin chop(s)
pork_cutlet | Schweineschnitzel, Schweinsschnitzel | pork cutlet(s), pork escalope(s)
schnitzel | Schnitzel | schnitzel(s), cutlet(s)
cordon_bleu | Cordon bleu | cordon bleu
pork_shoulder | Schweineschulter, Schäufele | pork shoulder[s], pork butt, Boston butt, shoulder of pork
pork_neck | Schweinenacken, Schweinekamm, Schopfbraten, Schweinehals | pork neck, pork collar
pork_neck_steak | Nackensteak(s), Schweinenackensteak(s) | pork neck steak(s), pork shoulder steak(s)
pork_roast | Schweinebraten, Schweinsbraten | pork roast[s], pork joint
pork_belly | Schweinebauch, Bauchfleisch, Wammerl | pork belly, belly pork
pork_knuckle | Schweinshaxe(n), Schweinehaxe(n), Stelze(n) | pork knuckle(s), pork hock(s)
ham_hock | Eisbein[e], Gnagi | ham hock(s)
spare_rib | Spareribs, Schälrippchen, Rippchen, Schweinerippchen, Ripperl | spare rib(s), pork rib(s), pork spare rib(s), ribs
baby_back_rib | Kotelettrippchen | baby back rib(s)
stewing_pork | Schweinegulasch | stewing pork, diced pork
pork_strips | Schweinegeschnetzeltes | pork strips
gyros | Gyros, Gyrosfleisch | gyro meat
smoked_pork_loin | Kasseler, Kassler, Selchfleisch, Geselchtes, Rippli | smoked pork loin, smoked pork chop(s)
gammon | Pökelschinken | gammon, gammon joint

# Lamb and game
lamb | Lammfleisch, Lamm | lamb
ground_lamb | Lammhackfleisch, Lammhack, gehacktes Lammfleisch | ground lamb, lamb mince, minced lamb
lamb_chop | Lammkotelett(s) | lamb chop(s), lamb cutlet(s)
lamb_leg | Lammkeule[n], Gigot | leg of lamb, lamb leg
lamb_shoulder | Lammschulter[n] | lamb shoulder[s], shoulder of lamb
lamb_shank | Lammhaxe(n), Lammstelze(n) | lamb shank(s)
lamb_rack | Lammkarree[s], Lammkrone | rack of lamb, lamb rack(s), racks of lamb
lamb_loin | Lammlachs(e), Lammrücken, Lammrückenfilet(s) | lamb loin(s)
lamb_fillet | Lammfilet(s) | lamb fillet(s), lamb tenderloin(s)
mutton | Hammelfleisch | mutton
goat_meat | Ziegenfleisch | goat meat
rabbit | Kaninchen | rabbit[s]
rabbit_leg | Kaninchenkeule(n) | rabbit leg(s)
venison | Hirschfleisch, Hirsch | venison
stewing_venison | Hirschgulasch | stewing venison
roe_deer_saddle | Rehrücken | saddle of venison, venison loin
roe_deer_leg | Rehkeule[n] | haunch of venison
wild_boar | Wildschwein, Wildschweinfleisch | wild boar

# Ham, bacon and sausages
bacon* | Bacon, Frühstücksspeck | bacon, streaky bacon, bacon rasher(s), bacon strip(s), bacon slice(s)
smoked_bacon | Speck, Räucherspeck, durchwachsener Speck, Bauchspeck, geräucherter Speck, Dörrfleisch | smoked bacon, smoked streaky bacon, slab bacon
back_bacon | Rückenbacon | back bacon, Canadian bacon
turkey_bacon | Putenbacon | turkey bacon
lardons | Speckwürfel, gewürfelter Speck, Speckwürfeli, Baconwürfel | lardons, bacon lardons
bacon_bits | Röstspeck | bacon bits
cracklings | Grieben, Grammeln | pork cracklings
pancetta | Pancetta | pancetta
guanciale | Guanciale | guanciale
ham* | Schinken | ham
cooked_ham* | Kochschinken, gekochter Schinken, Hinterschinken, Beinschinken | cooked ham, deli ham, boiled ham
cured_ham | Rohschinken, roher Schinken | cured ham, dry-cured ham
smoked_ham | Räucherschinken, geräucherter Schinken, Katenschinken | smoked ham
diced_ham | Schinkenwürfel, gewürfelter Schinken | diced ham
black_forest_ham | Schwarzwälder Schinken | Black Forest ham
prosciutto | Parmaschinken | prosciutto, Parma ham, prosciutto di Parma, prosciutto crudo
serrano_ham | Serranoschinken | Serrano ham, jamón serrano
cured_pork_loin | Lachsschinken | cured pork loin
air_dried_beef | Bündnerfleisch | air-dried beef
bresaola | Bresaola | bresaola
pastrami | Pastrami | pastrami
cold_cuts* | Aufschnitt, Wurstaufschnitt | cold cuts, deli meat, lunch meat
deli_sausage* | Wurst | deli sausage
deli_turkey | Putenbrustaufschnitt, Putenschinken, Putenaufschnitt | deli turkey, sliced turkey
salami* | Salami | salami
pepperoni | Peperonisalami, scharfe Salami | pepperoni
soppressata | Soppressata | soppressata
landjaeger | Landjäger | landjäger
chorizo | Chorizo | chorizo, chorizo sausage(s)
nduja | Nduja | 'nduja
sucuk | Sucuk | sujuk
mortadella | Mortadella | mortadella
bologna | Fleischwurst, Lyoner, Extrawurst | bologna
jagdwurst | Jagdwurst | jagdwurst
liver_sausage | Leberwurst | liverwurst, liver sausage
teewurst | Teewurst | teewurst
pate | Leberpastete, Pastete | pâté, liver pâté
black_pudding | Blutwurst, Blunze(n) | black pudding, blood sausage
leberkaese | Leberkäse, Fleischkäse, Leberkäs | Bavarian meatloaf
meat_salad | Fleischsalat | meat salad
sausage_salad | Wurstsalat | sausage salad
sausage* | Würstchen, Würste, Würstel | sausage(s), sausage link(s)
pork_sausage | Schweinswürstchen, Schweinswürstel | pork sausage(s)
bratwurst* | Bratwurst/Bratwürste, Rostbratwurst, Bratwürstchen, Grillwurst, Grillwürstchen | bratwurst(s)
nuremberg_sausage | Nürnberger Rostbratwürstchen, Nürnberger Würstchen, Nürnberger | Nuremberg sausage(s)
frankfurter | Wiener Würstchen, Wiener, Frankfurter Würstchen, Wienerli, Wienerle, Saitenwürstchen | hot dog(s), frankfurter(s), frank(s)
bockwurst | Bockwurst/Bockwürste | bockwurst(s)
weisswurst | Weißwurst/Weißwürste | Bavarian white sausage(s)
cervelat | Cervelat(s), Klöpfer | cervelat(s)
smoked_sausage | Mettende(n), Mettwürstchen, Räucherwurst, Mettwurst | smoked sausage(s)
cabanossi | Cabanossi, Kabanossi | kabanos
kielbasa | Krakauer | kielbasa, Polish sausage(s)
italian_sausage | Salsiccia, Salsicce | Italian sausage(s)
chicken_sausage | Geflügelwürstchen, Geflügelwurst | chicken sausage(s)
breakfast_sausage | Frühstückswürstchen | breakfast sausage(s)
andouille | Andouille | andouille sausage(s)
merguez | Merguez | merguez, merguez sausage(s)
chipolata | Chipolata(s) | chipolata(s)
sausage_meat | Brät, Wurstbrät, Bratwurstbrät | sausage meat, ground sausage, bulk sausage

# Fish
fish | Fisch[e] | fish
fish_fillet | Fischfilet(s) | fish fillet(s)
white_fish | Weißfisch, weißes Fischfilet | white fish, white fish fillet(s)
salmon* | Lachs | salmon
salmon_fillet* | Lachsfilet[s] | salmon fillet(s), salmon filet(s)
smoked_salmon | Räucherlachs, geräucherter Lachs, Rauchlachs | smoked salmon, lox
gravlax | Graved Lachs, gebeizter Lachs | gravlax, gravadlax
trout | Forelle(n), Regenbogenforelle(n) | trout, rainbow trout
trout_fillet | Forellenfilet(s) | trout fillet(s)
smoked_trout | Räucherforelle, geräucherte Forelle, geräuchertes Forellenfilet/geräucherte Forellenfilets | smoked trout, smoked trout fillet(s)
sea_trout | Lachsforelle(n) | sea trout, steelhead trout
char | Saibling[e] | Arctic char
cod | Kabeljau, Dorsch | cod
cod_fillet | Kabeljaufilet[s], Dorschfilet | cod fillet(s), cod filet(s), cod loin(s)
skrei | Skrei, Winterkabeljau | skrei
salt_cod | Stockfisch, Klippfisch | salt cod, bacalao
pollock | Seelachsfilet[s], Seelachs, Alaska-Seelachs | pollock, pollock fillet(s), coley, pollack, saithe
haddock | Schellfisch | haddock
smoked_haddock | geräucherter Schellfisch | smoked haddock
hake | Seehecht | hake
redfish | Rotbarschfilet[s], Rotbarsch, Goldbarsch | ocean perch, redfish
plaice | Scholle(n) | plaice
flounder | Flunder(n) | flounder
sole | Seezunge(n) | sole, Dover sole
halibut | Heilbutt | halibut
turbot | Steinbutt | turbot
monkfish | Seeteufel | monkfish
skate | Rochenflügel | skate wing(s), skate
sea_bass | Wolfsbarsch, Loup de mer | sea bass, branzino
sea_bream | Dorade(n), Goldbrasse(n) | sea bream, bream
red_snapper | Red Snapper | red snapper, snapper
grouper | Zackenbarsch | grouper
red_mullet | Rotbarbe(n) | red mullet
swordfish | Schwertfisch | swordfish
mahi_mahi | Goldmakrele | mahi-mahi
tuna_steak | Thunfischsteak(s) | tuna steak(s), ahi tuna
mackerel | Makrele(n) | mackerel
smoked_mackerel | Räuchermakrele(n), geräucherte Makrele(n) | smoked mackerel, smoked mackerel fillet(s)
herring | Hering(e) | herring[s]
matjes | Matjesfilet(s), Matjes | matjes herring
herring_salad | Heringssalat | herring salad
kipper | Bückling(e) | kipper(s)
fresh_sardine | frische Sardine(n) | fresh sardine(s)
zander | Zanderfilet[s], Zander | pike-perch, walleye
perch | Flussbarsch, Barsch, Egli | perch
lake_whitefish | Felchen, Renke(n) | lake whitefish
pike | Hecht | pike
carp | Karpfen | carp
catfish | Wels, Waller | catfish
tilapia | Tilapia | tilapia
pangasius | Pangasiusfilet[s], Pangasius | basa, basa fillet(s)
eel | Aal | eel
caviar | Kaviar | caviar
salmon_roe | Lachskaviar | salmon roe

# Seafood
seafood | Meeresfrüchte | seafood, mixed seafood
shrimp* | Garnele(n), Crevette(n), Shrimps | shrimp, prawn(s)
king_prawn | Riesengarnele(n), Gambas | jumbo shrimp, king prawn(s), tiger prawn(s)
brown_shrimp | Nordseekrabben, Krabben | brown shrimp
langoustine | Scampi, Kaisergranat | langoustine(s)
crayfish | Flusskrebs(e) | crayfish, crawfish
lobster | Hummer | lobster[s]
lobster_tail | Hummerschwanz/Hummerschwänze | lobster tail(s)
crab | Taschenkrebs(e), Krebs(e) | crab[s]
crabmeat | Krebsfleisch | crabmeat, lump crabmeat, white crabmeat
surimi | Surimi | surimi, imitation crab, crab stick(s)
mussel | Miesmuschel(n), Muschel(n) | mussel(s)
clam | Venusmuschel(n), Vongole | clam(s)
cockle | Herzmuschel(n) | cockle(s)
scallop | Jakobsmuschel(n) | scallop(s), sea scallop(s), king scallop(s)
oyster | Auster(n) | oyster(s)
squid | Tintenfisch, Kalmar(e), Calamari | squid, calamari
octopus | Oktopus, Pulpo, Krake | octopus
`;
