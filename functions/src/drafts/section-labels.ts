import { foldText } from '@core/text';

export type SectionKind = 'ingredients' | 'steps' | 'nutrition' | 'other';

const MAX_LABEL_LENGTH = 80;

// prettier-ignore
/** Regular expression sources for the folded labels that open each kind of section. */
const LABELS: [SectionKind, string[]][] = [
  ['ingredients', [
    'ingredients?(?: list| checklist| needed)?', "(?:what )?you(?:'ll| will)? need", 'zutaten(?:liste)?',
    '(?:das |was )?(?:brauchst du|du brauchst|brauchen sie|sie brauchen|braucht ihr|ihr braucht)', 'man nehme',
  ]],
  ['steps', [
    '(?:cooking |step[ -]by[ -]step )?(?:instructions?|directions?|method)', 'preparation(?: steps)?', 'procedure',
    'steps(?: to make it)?', 'step[ -]by[ -]step', 'how to (?:make|cook|prepare)\\b.*', 'what to do',
    'zubereitung(?:sschritte)?', '(?:koch|back)?anleitung(?:en)?', '(?:arbeits)?schritte', 'schritt fur schritt',
    "(?:und )?so (?:geht|wird)(?:'?s| es)(?: gemacht)?",
  ]],
  ['nutrition', ['nutrition(?:al)?\\b.*', 'nahrwert.*']],
  ['other', [
    "(?:\\w+(?:'s)? )?(?:notes?|tips?)", 'video',
    '(?:\\w+ )?(?:equipment|tools|utensils)(?: (?:needed|required|used|you.*))?',
    'variations?', 'storage', 'faqs?', 'tags?', '(?:\\d+ )?(?:comments?|reviews?|ratings?|kommentare?|bewertungen)',
    'leave a .*', '(?:did you (?:make|try|like)|tried this|rate this|share this|you (?:may|might) also) .*',
    '(?:related|more|similar) (?:\\w+ )?(?:recipes|posts)', '(?:unser |mein )?tipps?', 'hinweise?', 'notizen',
    'anmerkung(?:en)?', '(?:kuchen)?(?:utensilien|gerate|zubehor)', '(?:ahnliche|weitere|mehr) (?:\\w+ )?rezepte',
  ]],
];
/** A label may be qualified ("Zutaten für 4 Personen", "Ingredients (serves 2)"), but it is never a sentence. */
const LABEL_SUFFIX = String.raw`(?::? (?:(?:for|fur|per|pro|serves) |\(|\d+ (?:portion|person|serving))[^.]*)?[^a-z\d.]*$`;
const LABEL_PATTERNS = LABELS.map(([kind, sources]) => ({
  kind,
  pattern: new RegExp(`^[^a-z\\d]*(?:the |die |recipe )?(?:${sources.join('|')})${LABEL_SUFFIX}`),
}));

/** Returns the kind of section that `line` opens, or null if the line is no section label. */
export function classifySectionLabel(line: string): SectionKind | null {
  if (line.length > MAX_LABEL_LENGTH) return null;
  const text = foldText(line).replace(/[’‘´`]/g, "'");
  return LABEL_PATTERNS.find(({ pattern }) => pattern.test(text))?.kind ?? null;
}
