import { isPartialDraft, type RecipeDraft } from '@domain/recipes/recipe-draft';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { joinParts } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

export function DraftWarnings({ draft }: { draft: RecipeDraft }) {
  const { translate } = useTranslator();
  const doubtfulCount = draft.ingredients.filter((line) => line.is_doubtful).length;
  const warnings = [
    isPartialDraft(draft) && translate('editor.incompleteDraft'),
    doubtfulCount > 0 && translate('editor.doubtfulCount', { count: doubtfulCount }),
    draft.servings === null && translate('editor.servingsUnknown'),
  ];
  const message = joinParts(warnings, '\n\n');
  return message === '' ? null : <Notice isWarning message={message} />;
}
