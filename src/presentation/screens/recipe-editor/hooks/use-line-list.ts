import { useFieldArray } from 'react-hook-form';

import { splitLines } from '@core/text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';

import type { EditorControl } from '../model/editor-control';

/** A list of text lines in the form, in which a line break starts a new line. */
export function useLineList(control: EditorControl, name: 'ingredients' | 'steps') {
  const { fields, append, insert, remove } = useFieldArray({ control, name });

  return {
    lineIds: fields.map((field) => field.id),
    appendLine: () => append({ text: '' }, { focusName: `${name}.${fields.length}.text` }),
    removeLine: (index: number) => remove(index),

    /** Returns what stays in the line at `index`, and inserts what follows a line break in `text` as new lines. */
    distributeText(index: number, text: string): string {
      const [firstLine = '', ...remainder] = text.split(/\r\n|[\r\n]/);
      if (remainder.length === 0) return text;

      const pastedLines = splitLines(remainder.join('\n'));
      // A field for each of so many lines would freeze the editor, so they stay in one field and nothing is lost.
      if (pastedLines.length > RECIPE_LIMITS.ingredientCount) return [firstLine, ...pastedLines].join(' ');

      const newLines = pastedLines.length > 0 ? pastedLines : [''];
      insert(
        index + 1,
        newLines.map((line) => ({ text: line })),
        { focusName: `${name}.${index + newLines.length}.text` },
      );
      return firstLine;
    },
  };
}

export type LineList = ReturnType<typeof useLineList>;
