import { useFieldArray } from 'react-hook-form';

import { splitLines } from '@core/text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { removeStepNumbers } from '@domain/recipes/step-numbers';
import { isEnterKeyEdit } from '@presentation/base/widgets/inputs/enter-key';

import type { EditorControl } from '../model/editor-control';

/** A list of text lines in the form, in which a line break starts a new line. */
export function useLineList(control: EditorControl, name: 'ingredients' | 'steps') {
  const { fields, insert, remove } = useFieldArray({ control, name });

  /** Focuses the last new line. Without `details`, the form would use those of the line that was at this index. */
  function insertLines(index: number, texts: string[]): void {
    const lines = texts.map((text) => ({ text, details: {} }));
    insert(index, lines, { focusName: `${name}.${index + texts.length - 1}.text` });
  }

  function distributePaste(index: number, text: string): string {
    const lines = name === 'steps' ? removeStepNumbers(splitLines(text)) : splitLines(text);
    // A field for each of so many lines would freeze the editor, so they stay in one field and nothing is lost.
    if (lines.length > RECIPE_LIMITS.ingredientCount) return lines.join(' ');

    const [firstLine = '', ...otherLines] = lines;
    insertLines(index + 1, [...otherLines, '']);
    return firstLine;
  }

  return {
    lineIds: fields.map((field) => field.id),
    appendLine: () => insertLines(fields.length, ['']),
    removeLine: (index: number) => remove(index),

    /** Returns what stays in the line at `index`, and inserts what follows a new line break as further lines. */
    distributeText(index: number, previousText: string, text: string): string {
      const parts = text.split(/[\r\n]/);
      if (parts.length <= previousText.split('\n').length) return text;
      if (parts.length > 2 || !isEnterKeyEdit(previousText, text)) return distributePaste(index, text);

      const [beforeCaret = '', afterCaret = ''] = parts;
      insertLines(index + 1, [afterCaret]);
      return beforeCaret;
    },
  };
}

export type LineList = ReturnType<typeof useLineList>;
