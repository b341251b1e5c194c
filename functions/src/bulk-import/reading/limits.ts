import { FailureError } from '@core/failure';
import { MAX_BULK_RECIPE_COUNT } from '@domain/capture/import-job';

const MEGABYTE = 1024 * 1024;

/** A JSON or HTML document is parsed as a whole, which takes several times its size in memory. */
export const MAX_DOCUMENT_BYTES = 100 * MEGABYTE;
/** A Paprika or Tandoor export has two levels of containers, and zipping it again adds a third. */
export const MAX_NESTING_DEPTH = 4;

const MAX_ARCHIVE_ENTRY_COUNT = 100_000;
const MAX_EXPANDED_BYTES = 2048 * MEGABYTE;
const MAX_EXPANSION_RATIO = 50;

/** What all containers of one export file may still expand to. */
export interface ExpansionBudget {
  remainingBytes: number;
  remainingEntryCount: number;
}

export function createExpansionBudget(fileSize: number): ExpansionBudget {
  return {
    remainingBytes: Math.min(Math.max(fileSize * MAX_EXPANSION_RATIO, MAX_DOCUMENT_BYTES), MAX_EXPANDED_BYTES),
    remainingEntryCount: MAX_ARCHIVE_ENTRY_COUNT,
  };
}

export function consumeBudget(budget: ExpansionBudget, { byteCount = 0, entryCount = 0 }): void {
  budget.remainingBytes -= byteCount;
  budget.remainingEntryCount -= entryCount;
  if (budget.remainingBytes < 0 || budget.remainingEntryCount < 0) {
    throw new FailureError('archive_too_large', `The expansion budget is exceeded: ${JSON.stringify(budget)}`);
  }
}

export function checkRecipeCount(recipeCount: number): void {
  if (recipeCount > MAX_BULK_RECIPE_COUNT) {
    throw new FailureError('too_many_recipes', `The file holds more than ${MAX_BULK_RECIPE_COUNT} recipes`);
  }
}
