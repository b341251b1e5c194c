import fc from 'fast-check';

import { groupIngredientLines } from '../headings';
import { ingredientSchema, MAX_INGREDIENT_TEXT_LENGTH } from '../ingredient';
import { parseIngredientLine } from '../parse-ingredient-line';
import { listPurchases } from '../purchases';

const RUN_OPTIONS = { seed: 20270108, numRuns: 2000 };

/** Fragments that the parser may convert to an amount or treat as syntax. */
const SYNTAX_FRAGMENTS = `0 1 2 400 1.000 1,5 1/2 1/0 ½ 999999999 - – / x ( ) [ ] , ; : . % + * " ' a of von und or bis
  half eine g kg mg EL lb oz Dose cloves pinch dozen`.split(/\s+/);

/** Words that must reach the name or the note wherever they stand. */
const CONTENT_WORDS =
  `Salz Pfeffer Zitrone garlic beef quux large gehackte minced finely fresh etwas circa optional Saft
  zum für Teig gestrichen heaped each Knolle constructor`.split(/\s+/);

function createLineArbitrary(separators: string[]) {
  return fc
    .array(fc.tuple(fc.constantFrom(...SYNTAX_FRAGMENTS, ...CONTENT_WORDS), fc.constantFrom(...separators)), {
      minLength: 1,
    })
    .map((fragments) => fragments.flat().join(''));
}

const spacedLine = createLineArbitrary([' ']);
const anyLine = fc
  .oneof(createLineArbitrary([' ', '']), fc.string({ unit: 'binary', maxLength: MAX_INGREDIENT_TEXT_LENGTH }))
  .filter((line) => line.trim() !== '');

function listContentWords(text: string): string[] {
  return (text.match(/\p{L}+/gu) ?? []).filter((word) => CONTENT_WORDS.includes(word)).sort();
}

describe('for generated lines', () => {
  it('parseIngredientLine returns a valid ingredient', () => {
    const property = fc.property(anyLine, (line) => {
      expect(ingredientSchema.safeParse(parseIngredientLine(line)).error).toBeUndefined();
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('parseIngredientLine neither loses nor repeats a word', () => {
    const property = fc.property(spacedLine, (line) => {
      const { name, note } = parseIngredientLine(line);
      expect(listContentWords(`${name} ${note}`)).toEqual(listContentWords(line));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('listPurchases returns at least one valid purchase', () => {
    const purchasesSchema = ingredientSchema.pick({ name: true, quantity: true, unit: true }).array().min(1);
    const property = fc.property(anyLine, (line) => {
      expect(purchasesSchema.safeParse(listPurchases(parseIngredientLine(line))).error).toBeUndefined();
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('groupIngredientLines loses no word', () => {
    const property = fc.property(fc.array(spacedLine, { maxLength: 4 }), (lines) => {
      const output = groupIngredientLines(lines).map(({ text, group }) => `${text} ${group}`);
      expect(new Set(listContentWords(output.join(' ')))).toEqual(new Set(listContentWords(lines.join(' '))));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
