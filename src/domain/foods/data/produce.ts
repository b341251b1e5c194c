export const PRODUCE = `
onion | Zwiebel(n) | onion(s)
red_onion | rote Zwiebel(n) | red onion(s)
garlic | Knoblauch | garlic
potato | Kartoffel(n) | potato(es)
tomato | Tomate(n) | tomato(es)
carrot | Möhre(n), Karotte(n) | carrot(s)
lemon | Zitrone(n) | lemon(s)
zucchini | Zucchini, Zucchino | zucchini, courgette(s)
`;
