import { useState } from 'react';

import type { Failure } from '@core/failure';
import type { Result } from '@core/result';
import type { Purchase } from '@domain/ingredients/ingredient';
import { formatPurchase } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import { isEnterKeyEdit } from './enter-key';
import { TextField } from './text-field';
import { IconButton } from '../buttons/button';
import { showToast } from '../feedback/toast';

/** The state of an `ItemEntryField`. `addItems` receives text with one item on each line. */
export function useItemEntry(addItems: (text: string) => Result<Purchase[]>) {
  const { translate, locale } = useTranslator();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<Failure | null>(null);

  function submitText(submittedText: string): void {
    const result = addItems(submittedText);
    setFailure(result.ok ? null : result.failure);
    if (!result.ok) return;

    setText('');
    const [firstItem, ...otherItems] = result.value;
    if (otherItems.length > 0) showToast(translate('common.addedCount', { count: result.value.length }));
    else if (firstItem) showToast(translate('common.added', { name: formatPurchase(firstItem, locale) }));
  }

  /** A pasted list arrives as text with line breaks, and so does the Enter key in a browser. */
  function changeText(nextText: string): void {
    if (/[\r\n]/.test(nextText)) return submitText(isEnterKeyEdit(text, nextText) ? text : nextText);
    setFailure(null);
    setText(nextText);
  }

  return { text, failure, changeText, submitText };
}

interface ItemEntryFieldProps {
  entry: ReturnType<typeof useItemEntry>;
  label: string;
  placeholder: string;
}

/** The input is multiline, so that a pasted list keeps its line breaks. */
export function ItemEntryField({ entry, label, placeholder }: ItemEntryFieldProps) {
  const { translate } = useTranslator();
  return (
    <TextField
      isLabelHidden
      multiline
      icon="add"
      label={label}
      placeholder={placeholder}
      value={entry.text}
      onChangeText={entry.changeText}
      onSubmitEditing={() => entry.submitText(entry.text)}
      submitBehavior="submit"
      enterKeyHint="done"
      error={entry.failure ? translate(`failures.${entry.failure.code}`) : false}
      accessory={
        entry.text.trim() !== '' && (
          <IconButton
            variant="text"
            icon="check"
            label={translate('common.add')}
            onPress={() => entry.submitText(entry.text)}
          />
        )
      }
    />
  );
}
