import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import type { HtmlBlock } from './html-fields';
import type { JsonObject } from '../../drafts/json-values';

/** A `url` is a data URL or a path relative to the recipe's document, where the extension may be omitted. */
export type PhotoReference = { base64: string } | { url: string };

export interface ExportedRecipe {
  draft: RecipeDraft;
  /** In order of preference. References that lead to no image are skipped. */
  photos: PhotoReference[];
}

export interface JsonFormat {
  isRecipe(json: JsonObject): boolean;
  readRecipe(json: JsonObject): ExportedRecipe;
}

export interface HtmlFormat {
  /** Matches the source text of a document in this format. */
  signature: RegExp;
  /** Matches the position before each recipe. A document is parsed one recipe at a time, which bounds memory. */
  recipeStart: RegExp;
  readRecipe(block: HtmlBlock): ExportedRecipe;
}
