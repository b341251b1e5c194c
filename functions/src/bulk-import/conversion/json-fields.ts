/** Exports write an empty field as "", null or not at all. These schemas never fail: they give an empty value. */
import { z } from 'zod';

export const textField = z.union([z.string(), z.number().transform(String)]).catch('');

/** Also accepts a number in a string. 0 stands for none, as it does in the exports. */
export const numberField = z.coerce.number().min(0).catch(0);

export const flagField = z.boolean().catch(false);

/** A name given either directly or as `{name}`. */
export const nameField = z.union([z.string(), z.object({ name: textField }).transform(({ name }) => name)]).catch('');

/** A list from which the items that do not match `itemSchema` are dropped. */
export function createListField<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}
