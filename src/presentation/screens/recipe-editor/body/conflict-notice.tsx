import type { Recipe } from '@domain/recipes/recipe';
import { useRecords } from '@presentation/base/hooks/use-workspace';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { useTranslator } from '@presentation/i18n/use-translator';

/** Warns that another member changed or deleted the recipe after the editor opened. */
export function ConflictNotice({ baseline }: { baseline: Recipe }) {
  const { translate } = useTranslator();
  const currentRecipe = useRecords('recipes').get(baseline.id);
  if (currentRecipe === baseline) return null;
  return (
    <Notice isWarning message={translate(currentRecipe ? 'editor.changedMeanwhile' : 'editor.deletedMeanwhile')} />
  );
}
