import { z } from 'zod';

import { compareText } from '@core/text';
import { AISLES } from '@domain/ingredients/aisle';
import {
  ingredientNameSchema,
  MAX_INGREDIENT_TEXT_LENGTH,
  quantitySchema,
  unitSchema,
  type Amount,
} from '@domain/ingredients/ingredient';
import { RECIPE_LIMITS, servingsSchema } from '@domain/recipes/recipe';
import type { SyncedDocument } from '@domain/sync/synced-document';

import { subtractAmounts } from './amount-difference';

const shareSourceSchema = z.object({
  recipe_id: z.string(),
  recipe_title: z.string().max(RECIPE_LIMITS.titleLength),
  servings: servingsSchema,
  /** Equal on all shares of one addition of the recipe, so that its servings count once. */
  addition_id: z.string(),
  plan_entry_id: z.string().nullable(),
});
export type ShareSource = z.infer<typeof shareSourceSchema>;

/**
 * The fields of `households/{id}/shopping_shares/{id}`: one source's need for one food in one unit group.
 * The document also holds one field `mark_<uid>` per member.
 */
export const shareFieldsSchema = z.object({
  name: ingredientNameSchema,
  quantity: quantitySchema.nullable(),
  unit: unitSchema.nullable(),
  note: z.string().max(MAX_INGREDIENT_TEXT_LENGTH).nullable().default(null),
  /** The fallback for a food that neither the household's choices nor the dictionary know. */
  aisle: z.enum(AISLES),
  /** Null for a typed item. */
  source: shareSourceSchema.nullable(),
  in_pantry: z.boolean(),
  // A new share omits these two fields, so creating it again on another device cannot reset them.
  cleared: z.boolean().default(false),
  deleted: z.boolean().default(false),
});
export type ShareFields = z.infer<typeof shareFieldsSchema>;
export type NewShareFields = Omit<ShareFields, 'cleared' | 'deleted'>;

const MARK_PREFIX = 'mark_';
/** A check is the quantity that the member saw, in its base unit, or true without one. False unchecks; null withdraws. */
type MarkValue = number | boolean | null;
export type MarkFields = Record<`${typeof MARK_PREFIX}${string}`, MarkValue>;

export interface CheckMark {
  userId: string;
  isChecked: boolean;
  markedAt: number;
}

export type Share = ShareFields & { id: string; marks: CheckMark[]; isAmountEdited?: boolean };

export function buildMarkField(userId: string, value: MarkValue): MarkFields {
  return { [`${MARK_PREFIX}${userId}`]: value };
}

/** A check lapses when the share has since been raised on a device that had not received the check. */
function isMarkInEffect(value: unknown, amount: Amount): boolean {
  if (typeof value !== 'number') return typeof value === 'boolean';
  return subtractAmounts(amount, [{ quantity: value, unit: null }]) === null;
}

/** A mark's time is its field's stamp, so it is corrected for the device's clock like every other write. */
export function readMarks({ fields, stamps }: SyncedDocument, amount: Amount): CheckMark[] {
  return Object.entries(stamps)
    .filter(([name]) => name.startsWith(MARK_PREFIX) && isMarkInEffect(fields[name], amount))
    .map(([name, stamp]) => ({
      userId: name.slice(MARK_PREFIX.length),
      isChecked: fields[name] !== false,
      markedAt: stamp.updated_at,
    }))
    .sort((first, second) => compareText(first.userId, second.userId));
}

/** Only creating a share writes its name, so a newer quantity was entered by a member. */
export function isAmountEdited({ stamps }: SyncedDocument): boolean {
  return (stamps.quantity?.updated_at ?? 0) > (stamps.name?.updated_at ?? 0);
}
