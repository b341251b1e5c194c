import { useFormState } from 'react-hook-form';

import { FieldError } from '@presentation/base/widgets/inputs/text-field';
import { useTranslator } from '@presentation/i18n/use-translator';

import type { EditorControl } from '../model/editor-control';

/** Shows an error of the whole recipe, or else says that a field has one. It stays in view above the Save button. */
export function ErrorSummary({ control }: { control: EditorControl }) {
  const { translate } = useTranslator();
  const { errors } = useFormState({ control });
  const errorCode = errors.ingredients?.root?.message ?? errors.ingredients?.message;

  if (errorCode)
    return <FieldError message={translate(errorCode === 'too_large' ? 'editor.tooLarge' : 'editor.noContent')} />;
  return Object.keys(errors).length > 0 ? <FieldError message={translate('editor.hasErrors')} /> : null;
}
