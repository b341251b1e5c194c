import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import sharp from 'sharp';

const VEGETABLES = ['carrots', 'potatoes', 'leeks', 'tomatoes', 'mushrooms', 'parsnips', 'peas'];
const DISHES = ['soup', 'bake', 'stew', 'salad', 'pie'];

export interface ExportRecipe {
  title: string;
  ingredients: string[];
  steps: string[];
  servings?: number;
  sourceUrl?: string;
  tags?: string[];
  photo?: Buffer;
}

/** Builds a zip archive. Content that is neither text nor bytes is written as JSON. */
export function buildZip(entries: Record<string, unknown>, { isCompressed = true } = {}): Buffer {
  const files = Object.entries(entries).map(([name, content]) => [name, encodeContent(content)]);
  const { buffer, byteOffset, byteLength } = zipSync(Object.fromEntries(files), { level: isCompressed ? 1 : 0 });
  return Buffer.from(buffer, byteOffset, byteLength);
}

export function encodeContent(content: unknown): Buffer {
  if (Buffer.isBuffer(content)) return content;
  return Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
}

/** Builds one `.paprikarecipe`, which is gzipped JSON. */
function buildPaprikaMember(recipe: ExportRecipe): Buffer {
  const json = {
    uid: recipe.title,
    name: recipe.title,
    ingredients: recipe.ingredients.join('\n'),
    directions: recipe.steps.join('\n\n'),
    servings: String(recipe.servings ?? ''),
    source_url: recipe.sourceUrl ?? '',
    categories: recipe.tags ?? [],
    photo_data: recipe.photo?.toString('base64') ?? null,
  };
  return gzipSync(JSON.stringify(json), { level: 1 });
}

/** Builds a `.paprikarecipes` file. The members at `truncatedIndexes` are cut in half, which makes them unreadable. */
export function buildPaprikaExport(
  recipes: ExportRecipe[],
  { truncatedIndexes = [] }: { truncatedIndexes?: number[] } = {},
): Buffer {
  const members = recipes.map(buildPaprikaMember).map((member, index) => {
    const length = truncatedIndexes.includes(index) ? member.length / 2 : member.length;
    return [`Recipe ${index + 1}.paprikarecipe`, member.subarray(0, length)];
  });
  return buildZip(Object.fromEntries(members), { isCompressed: false });
}

/** Builds a JPEG of enlarged noise, which compresses about as well as a photograph. */
export async function buildPhoto(widthPx = 320, heightPx = 240): Promise<Buffer> {
  const size = { width: Math.ceil(widthPx / 8), height: Math.ceil(heightPx / 8), channels: 3 } as const;
  const noise = sharp({ create: { ...size, background: 'gray', noise: { type: 'gaussian', mean: 128, sigma: 30 } } });
  return sharp(await noise.png().toBuffer())
    .resize(widthPx, heightPx)
    .jpeg()
    .toBuffer();
}

/** Returns `count` recipes of which no two are duplicates. A shorter list is the start of a longer one. */
export function generateRecipes(count: number, { photo }: { photo?: Buffer } = {}): ExportRecipe[] {
  return Array.from({ length: count }, (_, index) => {
    const vegetable = VEGETABLES[index % VEGETABLES.length];
    return {
      title: `Garden ${DISHES[index % DISHES.length]} ${index + 1}`,
      ingredients: [
        `${100 + index} g ${vegetable}`,
        '2 onions, diced',
        '1 clove garlic',
        '2 tbsp olive oil',
        '250 ml vegetable stock',
        '100 g cheese, grated',
        '1 bunch parsley',
        'a pinch of salt',
      ],
      steps: [
        `Wash and cut the ${vegetable}.`,
        'Soften the onions and the garlic in the oil.',
        'Add the rest and cook until tender.',
      ],
      servings: 4,
      tags: ['Vegetarian'],
      photo,
    };
  });
}
