import { decodeBuffer } from 'encoding-sniffer';

import { parseWebUrl } from '@domain/capture/source-url';

import { convertSchemaRecipe, findSchemaRecipes, type ExtractedRecipe } from '../drafts/schema-recipe';

interface PageSource {
  url: string | null;
  charset?: string;
}

export function readRecipePage(bytes: Uint8Array, { url, charset }: PageSource): ExtractedRecipe | null {
  const html = decodeBuffer(Buffer.from(bytes), { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
  const [node] = [...html.matchAll(/ld\+json[^<>]*>(.*?)<\/script/gis)].flatMap(([, json = '']) => {
    try {
      return findSchemaRecipes(JSON.parse(json));
    } catch {
      return [];
    }
  });
  if (!node) return null;
  const { draft, imageUrl } = convertSchemaRecipe(node);
  return {
    draft: { ...draft, source_url: url ?? draft.source_url, tags: [] },
    imageUrl: imageUrl && url ? (parseWebUrl(imageUrl, url)?.href ?? null) : imageUrl,
  };
}
