import { groupBy, sumBy } from '@core/collections';
import { sumAmounts } from '@domain/ingredients/amounts';
import type { PantryStock } from '@domain/pantry/pantry-stock';
import { deriveId } from '@domain/server/document-id';
import { subtractAmounts } from '@domain/shopping/amount-difference';
import { isShareChecked, isShareVisible } from '@domain/shopping/check-state';
import { buildRecipeShares, getNeedKey, type ShoppableRecipe } from '@domain/shopping/new-shares';
import type { NewShareFields, Share } from '@domain/shopping/share';
import { buildShareEdit } from '@domain/shopping/share-edits';
import type { DocumentAddress, DocumentEdit } from '@domain/sync/collections';

import type { PlanEntry } from './plan-entry';

export interface WeekShoppingInput {
  /** The entries of the week, cooked ones included. */
  entries: readonly PlanEntry[];
  recipes: ReadonlyMap<string, ShoppableRecipe>;
  /** All shares that are not deleted, cleared ones included. */
  shares: ReadonlyMap<string, Share>;
  stock: PantryStock;
  isDeleted(address: DocumentAddress): boolean;
  /** Whether meals whose shares were all bought and cleared are added again. */
  includesBoughtMeals: boolean;
}

export interface WeekShopping {
  edits: DocumentEdit[];
  addedShareCount: number;
  boughtMealCount: number;
  hasOmittedWater: boolean;
}

interface Reconciliation {
  outdatedShares: Share[];
  missingShares: NewShareFields[];
}

function isExactlyCovered(need: NewShareFields, shares: readonly Share[]): boolean {
  return shares.length > 0 && !subtractAmounts(need, shares) && !subtractAmounts(sumAmounts(shares), [need]);
}

function isForCurrentRecipe(share: Share, entry: PlanEntry): boolean {
  return share.source?.recipe_id === entry.recipe_id;
}

/**
 * Compares what a meal needs with the shares it has. Checked shares count as bought and are never dropped.
 * An amount that a member entered stays until the meal's servings change.
 */
function reconcileShares(needs: NewShareFields[], shares: readonly Share[], entry: PlanEntry): Reconciliation {
  const usableShares = shares.filter((share) => isShareChecked(share) || isForCurrentRecipe(share, entry));
  const sharesByNeed = groupBy(usableShares, getNeedKey);
  const currentShares = new Set(shares.filter(isShareChecked));
  const missingShares: NewShareFields[] = [];

  for (const need of needs) {
    const needShares = sharesByNeed.get(getNeedKey(need)) ?? [];
    const hasEditedAmount = needShares.some(
      (share) => share.isAmountEdited && isForCurrentRecipe(share, entry) && share.source?.servings === entry.servings,
    );
    if (hasEditedAmount || isExactlyCovered(need, needShares)) {
      needShares.forEach((share) => currentShares.add(share));
      continue;
    }
    const checkedShares = needShares.filter(isShareChecked);
    const remainder = checkedShares.length === 0 ? need : subtractAmounts(need, checkedShares);
    if (remainder) missingShares.push({ ...need, ...remainder });
  }
  return { missingShares, outdatedShares: shares.filter((share) => !currentShares.has(share)) };
}

function deriveShareId(entry: PlanEntry, need: NewShareFields, round: number): string {
  return deriveId(entry.id, entry.recipe_id, getNeedKey(need), round);
}

/**
 * Rounds are counted for each need, so two devices agree even when one of them has added other needs in between.
 * A need with no known share starts at the entry's count, because its earlier shares may have expired on this device.
 */
function findNextRound(entry: PlanEntry, need: NewShareFields, { shares, isDeleted }: WeekShoppingInput): number {
  function isRoundTaken(round: number): boolean {
    const id = deriveShareId(entry, need, round);
    return shares.has(id) || isDeleted({ collection: 'shopping_shares', id });
  }

  let nextRound = entry.shopping_round_count;
  // A late write from an offline device can lower the count, so the search continues past it.
  for (let round = 0; round < entry.shopping_round_count || isRoundTaken(round); round += 1) {
    if (isRoundTaken(round)) nextRound = round + 1;
  }
  return nextRound;
}

/** Adds each of `missingShares` in its next round, under ids that every device derives alike. */
function buildRoundEdits(entry: PlanEntry, missingShares: NewShareFields[], input: WeekShoppingInput): DocumentEdit[] {
  if (missingShares.length === 0) return [];
  const additions = missingShares.map((share) => ({ share, round: findNextRound(entry, share, input) }));
  const roundCount = Math.max(entry.shopping_round_count, ...additions.map(({ round }) => round + 1));

  return [
    ...additions.map(({ share, round }) => buildShareEdit(deriveShareId(entry, share, round), share)),
    { collection: 'plan_entries', id: entry.id, fields: { shopping_round_count: roundCount } },
  ];
}

function buildDeleteEdit(share: Share): DocumentEdit {
  return buildShareEdit(share.id, { deleted: true });
}

function planMealShopping(
  entry: PlanEntry,
  recipe: ShoppableRecipe,
  shares: Share[],
  input: WeekShoppingInput,
): WeekShopping {
  const isBought = shares.some((share) => isForCurrentRecipe(share, entry)) && !shares.some(isShareVisible);
  if (isBought && !input.includesBoughtMeals) {
    return { edits: [], addedShareCount: 0, boughtMealCount: 1, hasOmittedWater: false };
  }

  const addition = { servings: entry.servings, addition_id: entry.id, plan_entry_id: entry.id };
  const { shares: needs, hasOmittedWater } = buildRecipeShares(recipe, addition, input.stock);
  const { outdatedShares, missingShares } = isBought
    ? { outdatedShares: shares, missingShares: needs }
    : reconcileShares(needs, shares, entry);

  return {
    edits: [...outdatedShares.map(buildDeleteEdit), ...buildRoundEdits(entry, missingShares, input)],
    addedShareCount: missingShares.length,
    boughtMealCount: isBought ? 1 : 0,
    hasOmittedWater: hasOmittedWater && missingShares.length > 0,
  };
}

/** Computes "Shop for this week". Applying the edits and computing again gives no further edits. */
export function planWeekShopping(input: WeekShoppingInput): WeekShopping {
  const sharesByEntryId = groupBy(input.shares.values(), (share) => share.source?.plan_entry_id);

  const meals = input.entries.flatMap((entry) => {
    const recipe = input.recipes.get(entry.recipe_id);
    return recipe && !entry.cooked ? planMealShopping(entry, recipe, sharesByEntryId.get(entry.id) ?? [], input) : [];
  });
  const openSharesOfRemovedMeals = [...sharesByEntryId]
    .filter(([entryId]) => entryId && input.isDeleted({ collection: 'plan_entries', id: entryId }))
    .flatMap(([, shares]) => shares.filter((share) => !isShareChecked(share)));

  return {
    edits: [...meals.flatMap((meal) => meal.edits), ...openSharesOfRemovedMeals.map(buildDeleteEdit)],
    addedShareCount: sumBy(meals, (meal) => meal.addedShareCount),
    boughtMealCount: sumBy(meals, (meal) => meal.boughtMealCount),
    hasOmittedWater: meals.some((meal) => meal.hasOmittedWater),
  };
}
