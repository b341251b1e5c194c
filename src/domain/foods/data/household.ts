export const HOUSEHOLD = `
# Kitchen
baking_paper* | Backpapier, Backtrennpapier | parchment paper, baking paper, baking parchment, parchment
wax_paper | Butterbrotpapier, Pergamentpapier, Wachspapier | wax paper, waxed paper, greaseproof paper
aluminum_foil* | Alufolie, Aluminiumfolie | aluminum foil, aluminium foil, foil, tin foil, kitchen foil
plastic_wrap* | Frischhaltefolie, Klarsichtfolie | plastic wrap, cling film, cling wrap
paper_towel* | Küchenrolle[n], Küchenpapier, Küchenkrepp, Haushaltspapier, Haushaltpapier, Zewa | paper towel(s), kitchen roll, kitchen paper
napkin | Serviette(n), Papierserviette(n) | napkin(s), paper napkin(s)
freezer_bag | Gefrierbeutel, Tiefkühlbeutel, Gefriersackerl | freezer bag(s)
zip_bag | Zip-Beutel, Frischhaltebeutel | zip-top bag(s), Ziploc bag(s), resealable bag(s)
sandwich_bag | Butterbrottüte(n), Frühstücksbeutel | sandwich bag(s)
roasting_bag | Bratschlauch, Bratbeutel | oven bag(s), roasting bag(s)
food_container | Frischhaltedose(n), Vorratsdose(n) | food container(s)
preserving_jar | Einmachglas/Einmachgläser, Weckglas/Weckgläser, Schraubglas/Schraubgläser, Marmeladenglas/Marmeladengläser | canning jar(s), Mason jar(s), jam jar(s)
muffin_liner | Muffinförmchen, Papierförmchen, Papierbackförmchen | muffin liner(s), cupcake liner(s), muffin case(s), paper case(s), paper liner(s), cupcake case(s)
piping_bag | Spritzbeutel, Spritzsack, Dressiersack | piping bag(s), pastry bag(s)
baking_beans | Blindbackkugeln | pie weights, baking beans
toothpick | Zahnstocher | toothpick(s), cocktail stick(s)
skewer | Holzspieß(e), Schaschlikspieß(e), Spieß(e), Grillspieß(e), Holzstäbchen | skewer(s), wooden skewer(s), bamboo skewer(s)
roulade_pin | Rouladennadel(n) | roulade pin(s)
ice_pop_stick | Eisstiel(e) | popsicle stick(s), lolly stick(s), lollipop stick(s)
kitchen_twine | Küchengarn, Küchenschnur, Bratenschnur | kitchen twine, kitchen string, butcher's twine
cheesecloth | Passiertuch, Käsetuch, Mulltuch | cheesecloth, muslin
can_opener | Dosenöffner | can opener[s], tin opener
coffee_filter | Kaffeefilter, Filtertüte(n) | coffee filter(s)
tea_filter | Teefilter | tea filter(s)
water_filter | Wasserfilter, Filterkartusche(n) | water filter(s)
straw | Strohhalm(e), Trinkhalm(e) | straw(s), drinking straw(s)
paper_plate | Pappteller | paper plate(s)
paper_cup | Pappbecher | paper cup(s)
disposable_cutlery | Einwegbesteck | disposable cutlery

# Cleaning and laundry
dish_soap* | Spülmittel, Geschirrspülmittel, Spüli, Abwaschmittel | dish soap, washing-up liquid, dishwashing liquid
dishwasher_tablet* | Spülmaschinentab(s), Geschirrspültab(s), Spültab(s), Tabs | dishwasher tablet(s), dishwasher pod(s), dishwasher tab(s)
dishwasher_powder | Spülmaschinenpulver, Geschirrspülpulver | dishwasher detergent, dishwasher powder
dishwasher_salt | Spülmaschinensalz, Regeneriersalz, Geschirrspülsalz | dishwasher salt
rinse_aid | Klarspüler | rinse aid
sponge | Schwamm/Schwämme, Spülschwamm/Spülschwämme, Küchenschwamm, Topfschwamm | sponge(s), kitchen sponge(s)
steel_wool | Stahlwolle, Topfkratzer | steel wool, scourer(s), scouring pad(s)
dish_brush | Spülbürste(n) | dish brush(es), washing-up brush
dishcloth | Spültuch/Spültücher, Spüllappen, Schwammtuch/Schwammtücher | dishcloth(s)
dish_towel | Geschirrtuch/Geschirrtücher, Küchentuch/Küchentücher | dish towel(s), tea towel(s)
cleaning_cloth | Putzlappen, Putztuch/Putztücher, Lappen | cleaning cloth(s)
microfiber_cloth | Mikrofasertuch/Mikrofasertücher | microfiber cloth(s), microfibre cloth(s)
rubber_gloves | Gummihandschuhe, Putzhandschuhe | rubber gloves
disposable_gloves | Einweghandschuhe, Einmalhandschuhe | disposable gloves
trash_bag* | Müllbeutel, Mülltüte(n), Müllsack/Müllsäcke, Abfallsack, Kehrichtsack, Mistsackerl | trash bag(s), bin bag(s), garbage bag(s), bin liner(s), rubbish bag(s)
recycling_bag | Gelber Sack/Gelbe Säcke | recycling bag(s)
compost_bag | Biomüllbeutel, Biomülltüte(n), Kompostbeutel | compost bag(s), food waste bag(s)
all_purpose_cleaner | Allzweckreiniger, Putzmittel, Universalreiniger | all-purpose cleaner, multi-surface cleaner
glass_cleaner | Glasreiniger, Fensterreiniger | glass cleaner, window cleaner
bathroom_cleaner | Badreiniger | bathroom cleaner
toilet_cleaner | WC-Reiniger, Toilettenreiniger, Kloreiniger | toilet cleaner, toilet bowl cleaner
floor_cleaner | Bodenreiniger | floor cleaner
oven_cleaner | Backofenreiniger, Backofenspray | oven cleaner
drain_cleaner | Rohrreiniger, Abflussreiniger | drain cleaner, drain unblocker
scouring_cream | Scheuermilch | scouring cream, cream cleaner
scouring_powder | Scheuerpulver | scouring powder
cleaning_vinegar | Essigreiniger | cleaning vinegar
descaler | Entkalker | descaler, limescale remover
bleach | Bleichmittel, Chlorreiniger | bleach
disinfectant | Desinfektionsmittel | disinfectant
washing_soda | Waschsoda | washing soda, soda crystals
air_freshener | Lufterfrischer, Raumspray, Raumduft | air freshener
vacuum_bag | Staubsaugerbeutel | vacuum bag(s), hoover bag(s)
laundry_detergent* | Waschmittel, Vollwaschmittel | laundry detergent, detergent
washing_powder | Waschpulver | washing powder, laundry powder
color_detergent | Colorwaschmittel, Buntwaschmittel | color detergent
delicates_detergent | Feinwaschmittel, Wollwaschmittel | delicates detergent
fabric_softener | Weichspüler | fabric softener, fabric conditioner
stain_remover | Fleckenentferner, Fleckensalz | stain remover
dryer_sheet | Trocknertuch/Trocknertücher | dryer sheet(s)
lint_roller | Fusselrolle(n) | lint roller(s)
shoe_polish | Schuhcreme | shoe polish

# Personal care
toilet_paper* | Toilettenpapier, Klopapier, WC-Papier | toilet paper, toilet roll(s), loo roll(s), toilet tissue
moist_toilet_paper | feuchtes Toilettenpapier | flushable wipes
tissue* | Taschentuch/Taschentücher, Papiertaschentücher, Tempos, Nastücher | tissue(s), Kleenex
facial_tissue | Kosmetiktuch/Kosmetiktücher | facial tissue(s)
soap* | Seife[n] | soap, bar soap
hand_soap | Handseife, Flüssigseife | hand soap, hand wash, liquid soap
hand_sanitizer | Handdesinfektion | hand sanitizer, hand sanitiser
shower_gel* | Duschgel, Duschbad, Duschmittel | shower gel, body wash
bubble_bath | Schaumbad, Badezusatz | bubble bath
bath_salts | Badesalz | bath salts, Epsom salt
shampoo* | Shampoo, Haarshampoo | shampoo
conditioner | Haarspülung, Spülung | conditioner
hairspray | Haarspray | hairspray
hair_gel | Haargel | hair gel
hair_dye | Haarfarbe | hair dye
hair_tie | Haargummi(s) | hair tie(s)
toothpaste* | Zahnpasta, Zahncreme | toothpaste
toothbrush | Zahnbürste(n) | toothbrush(es)
toothbrush_head | Aufsteckbürste(n) | toothbrush head(s)
dental_floss | Zahnseide | dental floss, floss
mouthwash | Mundspülung, Mundwasser | mouthwash
deodorant* | Deo, Deodorant, Deospray, Deoroller | deodorant, antiperspirant
razor | Rasierer, Einwegrasierer | razor(s)
razor_blade | Rasierklinge(n) | razor blade(s)
shaving_cream | Rasierschaum, Rasiergel | shaving cream, shaving foam, shaving gel
aftershave | Rasierwasser | aftershave
body_lotion | Bodylotion, Körperlotion, Körpermilch | body lotion, lotion
body_oil | Körperöl | body oil
hand_cream | Handcreme | hand cream
foot_cream | Fußcreme | foot cream
face_cream | Gesichtscreme, Feuchtigkeitscreme, Hautcreme | face cream, moisturizer, moisturiser
face_wash | Waschgel | face wash, cleanser
makeup_remover | Make-up-Entferner, Mizellenwasser | makeup remover, micellar water
nail_polish | Nagellack | nail polish, nail varnish
nail_polish_remover | Nagellackentferner | nail polish remover
lip_balm | Lippenpflege, Lippenbalsam | lip balm
sunscreen | Sonnencreme, Sonnenmilch, Sonnenschutz | sunscreen, sun cream, sunblock
insect_repellent | Mückenspray, Insektenschutz | insect repellent, bug spray
cotton_pad | Wattepad(s) | cotton pad(s)
cotton_swab | Wattestäbchen, Ohrenstäbchen | cotton swab(s), cotton bud(s), Q-tip(s)
cotton_wool | Watte | cotton balls, cotton wool
tampon | Tampon(s) | tampon(s)
sanitary_pad | Binde(n), Damenbinde(n) | sanitary pad(s), sanitary towel(s), period pad(s)
panty_liner | Slipeinlage(n) | panty liner(s)
condom | Kondom(e) | condom(s)
adhesive_bandage | Pflaster, Heftpflaster | adhesive bandage(s), plaster(s), Band-Aid(s)
painkiller | Schmerztablette(n), Schmerzmittel, Kopfschmerztablette(n) | painkiller(s)
ibuprofen | Ibuprofen | ibuprofen
paracetamol | Paracetamol | acetaminophen, paracetamol
aspirin | Aspirin | aspirin
cough_drop | Hustenbonbon(s) | cough drop(s), throat lozenge(s)
cough_syrup | Hustensaft | cough syrup
nasal_spray | Nasenspray | nasal spray
vitamins | Vitamine, Vitamintabletten | vitamin(s)
contact_lens_solution | Kontaktlinsenlösung | contact lens solution

# Babies and pets
diaper* | Windel(n), Pampers | diaper(s), nappy/nappies
wet_wipe | Feuchttuch/Feuchttücher | wet wipe(s), baby wipe(s), wipes
diaper_cream | Wundschutzcreme | diaper cream, nappy cream
baby_oil | Babyöl | baby oil
baby_powder | Babypuder | baby powder
baby_formula | Säuglingsmilch, Pre-Milch, Babymilch | baby formula, infant formula, formula
cat_food | Katzenfutter | cat food
cat_litter | Katzenstreu | cat litter, kitty litter
dog_food | Hundefutter | dog food
pet_treats | Leckerli(s), Hundekuchen | pet treats, dog treats, dog biscuits
dog_waste_bag | Hundekotbeutel | dog waste bag(s), poo bag(s)
bird_seed | Vogelfutter | birdseed, bird food
fish_food | Fischfutter | fish food

# Around the house
battery* | Batterie(n) | battery/batteries
light_bulb | Glühbirne(n), Glühlampe(n), Leuchtmittel | light bulb(s)
candle | Kerze(n) | candle(s)
tea_light | Teelicht(er) | tea light(s)
birthday_candle | Geburtstagskerze(n) | birthday candle(s)
matches | Streichhölzer, Zündhölzer | matches
lighter | Feuerzeug[e] | lighter[s]
charcoal | Grillkohle, Holzkohle | charcoal
firelighter | Grillanzünder, Kaminanzünder | firelighter(s), fire starter(s)
wood_chips | Räucherchips | wood chips, smoking chips, hickory chips
adhesive_tape | Klebeband, Tesafilm, Tesa, Tixo | adhesive tape, tape, Sellotape, Scotch tape
glue | Kleber, Klebstoff | glue
wrapping_paper | Geschenkpapier | wrapping paper, gift wrap
greeting_card | Grußkarte(n), Glückwunschkarte(n) | greeting card(s)
envelope | Briefumschlag/Briefumschläge, Kuvert(s) | envelope(s)
stamp | Briefmarke(n) | stamp(s), postage stamp(s)
printer_paper | Druckerpapier, Kopierpapier | printer paper
flowers | Blumen, Blumenstrauß | flowers
potting_soil | Blumenerde | potting soil, potting compost
`;
