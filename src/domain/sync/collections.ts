import { pantryItemFieldsSchema, type PantryItem } from '@domain/pantry/pantry-item';
import { planEntryFieldsSchema, type PlanEntry } from '@domain/planning/plan-entry';
import { recipeFieldsSchema, type Recipe } from '@domain/recipes/recipe';
import { aisleChoiceFieldsSchema, type AisleChoice } from '@domain/shopping/aisle-choice';
import { isShareVisible } from '@domain/shopping/check-state';
import { isAmountEdited, readMarks, shareFieldsSchema, type MarkFields, type Share } from '@domain/shopping/share';

import { STILL_VISIBLE } from './remote-format';
import { getNewestStampTime, type SyncedDocument } from './synced-document';

/** The collections that the shopping list is derived from. */
const LIST_COLLECTIONS = ['shopping_shares', 'aisle_choices', 'pantry_items'] as const;

/**
 * The order of loading, pulling and pushing. The list never waits for the recipes, and a plan entry's
 * `shopping_round_count` never reaches a device before the shares that it counts.
 */
export const COLLECTION_STAGES = [LIST_COLLECTIONS, ['plan_entries', 'recipes']] as const;
export const COLLECTION_NAMES = COLLECTION_STAGES.flat();
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export function isListCollection(collection: CollectionName): boolean {
  return LIST_COLLECTIONS.some((name) => name === collection);
}

export interface RecordTypes {
  aisle_choices: AisleChoice;
  pantry_items: PantryItem;
  shopping_shares: Share;
  plan_entries: PlanEntry;
  recipes: Recipe;
}

type DerivedKey = 'id' | 'marks' | 'isAmountEdited' | 'chosenAt';
type EditableFields<Name extends CollectionName> = Partial<Omit<RecordTypes[Name], DerivedKey>> &
  (Name extends 'shopping_shares' ? MarkFields : unknown);

/** The fields that one user action sets on one document. */
export type DocumentEdit = {
  [Name in CollectionName]: { collection: Name; id: string; fields: EditableFields<Name> };
}[CollectionName];

export interface DocumentAddress {
  collection: CollectionName;
  id: string;
}

export interface DocumentEntry extends DocumentAddress {
  document: SyncedDocument;
}

/** How long deleted and cleared documents stay on a device. Older ones exist on the server only. */
export const HIDDEN_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

type Decoders = { [Name in CollectionName]: (id: string, document: SyncedDocument) => RecordTypes[Name] | undefined };

const DECODERS: Decoders = {
  aisle_choices(id, document) {
    const { data } = aisleChoiceFieldsSchema.safeParse(document.fields);
    return data && { ...data, id, chosenAt: getNewestStampTime(document) };
  },
  pantry_items(id, document) {
    const { data } = pantryItemFieldsSchema.safeParse(document.fields);
    return data && { ...data, id };
  },
  shopping_shares(id, document) {
    const { data } = shareFieldsSchema.safeParse(document.fields);
    return data && { ...data, id, marks: readMarks(document, data), isAmountEdited: isAmountEdited(document) };
  },
  plan_entries(id, document) {
    const { data } = planEntryFieldsSchema.safeParse(document.fields);
    return data && { ...data, id };
  },
  recipes(id, document) {
    const { data } = recipeFieldsSchema.safeParse(document.fields);
    return data && { ...data, id };
  },
};

/** Returns the typed record, or undefined when `document` is incomplete or invalid. */
export function decodeRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  document: SyncedDocument,
): RecordTypes[Name] | undefined {
  return DECODERS[collection](id, document);
}

export function getDocumentKey({ collection, id }: DocumentAddress): string {
  return `${collection}/${id}`;
}

/** Computes the `visible_until` of the remote format. */
export function getVisibleUntil({ collection, id, document }: DocumentEntry): number {
  const clearedShare =
    collection === 'shopping_shares' && document.fields.cleared === true && decodeRecord(collection, id, document);
  const isHidden = clearedShare ? !isShareVisible(clearedShare) : document.fields.deleted === true;
  return isHidden ? getNewestStampTime(document) : STILL_VISIBLE;
}
