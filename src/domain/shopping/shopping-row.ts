import { findMaxBy, groupBy, sumBy } from '@core/collections';
import { compareText, foldText } from '@core/text';
import type { Locale } from '@domain/account/locale';
import { identifyFood } from '@domain/foods/identify-food';
import { AISLES, type Aisle } from '@domain/ingredients/aisle';
import { getUnitGroup, sumAmounts } from '@domain/ingredients/amounts';
import type { Amount } from '@domain/ingredients/ingredient';
import { findInsufficientStock, type PantryStock } from '@domain/pantry/pantry-stock';

import type { AisleResolver } from './aisle-choice';
import { findStandingCheck, isShareChecked, isShareVisible } from './check-state';
import { getPurchaseLabel } from './purchase-label';
import type { Share } from './share';

export interface RowSource {
  recipeId: string;
  title: string;
  servings: number;
}

/** One line of the list: the visible shares of one food in one unit group. */
export interface ShoppingRow extends Amount {
  key: string;
  /** The stored name of one of the shares. */
  name: string;
  /** The name in the reader's language and in the form that the amount needs. */
  label: string;
  aisle: Aisle;
  shares: Share[];
  sources: RowSource[];
  isChecked: boolean;
  /** Who checked the row last. Null on an open row and on one that only the pantry checks. */
  checkedBy: string | null;
  /** On an open row, the part that a member has already checked. */
  amountInBasket: Amount | null;
  /** Whether the pantry, and no member, checks at least one share. */
  isInPantry: boolean;
  /** What the pantry holds, when `isInPantry` and that is less than the row needs. */
  insufficientStock: Amount | null;
}

export interface ListContext {
  locale: Locale;
  resolveAisle: AisleResolver;
  stock: PantryStock;
}

type ShareGroup = [Share, ...Share[]];

interface SortableRow {
  row: ShoppingRow;
  aisleIndex: number;
  sortText: string;
}

/** Splits one food's shares by unit group. Shares without a quantity join the first group. */
function groupByUnit(shares: ShareGroup): [unitGroup: string, shares: ShareGroup][] {
  const measuredShares = shares.filter((share) => share.quantity !== null);
  const groups = [...groupBy(measuredShares, (share) => getUnitGroup(share.unit))];
  const [firstGroup] = groups.sort(([first], [second]) => compareText(first, second));
  if (!firstGroup) return [['', shares]];

  firstGroup[1].push(...shares.filter((share) => share.quantity === null));
  return groups;
}

function listSources(shares: readonly Share[]): RowSource[] {
  const sources = shares.flatMap((share) => share.source ?? []);
  return [...groupBy(sources, (source) => source.recipe_id)]
    .map(([recipeId, recipeSources]) => {
      const additions = [...groupBy(recipeSources, (source) => source.addition_id).values()];
      const servings = sumBy(additions, (addition) => Math.max(...addition.map((source) => source.servings)));
      return { recipeId, title: recipeSources[0].recipe_title, servings };
    })
    .sort((first, second) => compareText(first.title, second.title));
}

function buildRow(key: string, shares: ShareGroup, { locale, resolveAisle, stock }: ListContext): ShoppingRow {
  const amount = sumAmounts(shares);
  // For a food that the dictionary lacks, the largest share is the likeliest to be named in the plural.
  const { name } = findMaxBy(shares, (share) => share.quantity ?? 0) ?? shares[0];
  const isChecked = shares.every(isShareChecked);
  const checks = shares.flatMap((share) => findStandingCheck(share) ?? []);
  const checkedAmount = sumAmounts(shares.filter((share) => findStandingCheck(share)));
  const isInPantry = shares.some((share) => share.in_pantry && share.marks.length === 0);

  return {
    key,
    name,
    quantity: amount.quantity,
    unit: amount.unit,
    label: getPurchaseLabel({ name, ...amount }, locale),
    aisle: resolveAisle(name, shares.find((share) => share.aisle !== 'other')?.aisle),
    shares,
    sources: listSources(shares),
    isChecked,
    checkedBy: isChecked ? (findMaxBy(checks, (mark) => mark.markedAt)?.userId ?? null) : null,
    amountInBasket: !isChecked && checkedAmount.quantity !== null ? checkedAmount : null,
    isInPantry,
    insufficientStock: isInPantry ? findInsufficientStock(stock, { name, ...amount }) : null,
  };
}

function buildFoodRows(foodKey: string, shares: ShareGroup, context: ListContext): SortableRow[] {
  return groupByUnit(shares).map(([unitGroup, rowShares]) => {
    const row = buildRow(`${foodKey}/${unitGroup}`, rowShares, context);
    return { row, aisleIndex: AISLES.indexOf(row.aisle), sortText: foldText(row.label) };
  });
}

function compareRows(first: SortableRow, second: SortableRow): number {
  return (
    first.aisleIndex - second.aisleIndex ||
    compareText(first.sortText, second.sortText) ||
    compareText(first.row.key, second.row.key)
  );
}

function hasSameShares(first: readonly Share[], second: readonly Share[]): boolean {
  return first.length === second.length && first.every((share, index) => share === second[index]);
}

/**
 * Returns a function that derives the list, sorted by aisle and label, whatever the order of its `shares`.
 * A food whose share objects are the same as in an earlier call keeps its row objects.
 */
export function createRowBuilder(context: ListContext): (shares: Iterable<Share>) => ShoppingRow[] {
  const cache = new Map<string, { shares: ShareGroup; rows: SortableRow[] }>();

  function getFoodRows([foodKey, shares]: [string, ShareGroup]): SortableRow[] {
    shares.sort((first, second) => compareText(first.id, second.id));
    const cached = cache.get(foodKey);
    if (cached && hasSameShares(cached.shares, shares)) return cached.rows;

    const rows = buildFoodRows(foodKey, shares, context);
    cache.set(foodKey, { shares, rows });
    return rows;
  }

  return (shares) =>
    [...groupBy([...shares].filter(isShareVisible), (share) => identifyFood(share.name).key)]
      .flatMap(getFoodRows)
      .sort(compareRows)
      .map(({ row }) => row);
}

export function hasOpenRow(rows: readonly ShoppingRow[], name: string): boolean {
  const foodKey = identifyFood(name).key;
  return rows.some((row) => !row.isChecked && identifyFood(row.name).key === foodKey);
}
