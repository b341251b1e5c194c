import { useEffect, useState } from 'react';

import type { CapturedDraft } from '@application/capture/recipe-capture';
import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';
import { useIsComplete, useRecords, useWorkspace } from '@presentation/base/hooks/use-workspace';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { CollectionPlaceholder } from '@presentation/base/widgets/sync/collection-placeholder';
import { useTranslator } from '@presentation/i18n/use-translator';
import type { ScreenProps } from '@presentation/navigation/routes';

import { RecipeForm } from './body/recipe-form';

const MANUAL_DRAFT: CapturedDraft = { draft: EMPTY_DRAFT, sourceKind: 'manual', photoUri: null, pageUris: [] };

export function RecipeEditorScreen({ navigation, route }: ScreenProps<'RecipeEditor'>) {
  const { recipeId, draftId } = route.params ?? {};
  const { capture } = useWorkspace();
  const { translate } = useTranslator();
  const isComplete = useIsComplete('recipes');
  const currentRecipe = useRecords('recipes').get(recipeId ?? '');

  // Both are fixed when the editor opens, so that no later change replaces what the user is typing.
  const [capturedDraft] = useState(() => capture.getDraft(draftId ?? '') ?? MANUAL_DRAFT);
  const [baseline, setBaseline] = useState(currentRecipe ?? null);
  if (!baseline && currentRecipe) setBaseline(currentRecipe);

  const isDraftMissing = draftId !== undefined && capturedDraft === MANUAL_DRAFT;
  useEffect(() => {
    if (isDraftMissing) showToast(translate('editor.draftMissing'));
  }, [isDraftMissing, translate]);

  function showRecipe(savedRecipeId: string): void {
    if (baseline) navigation.popTo('RecipeDetail', { recipeId: savedRecipeId });
    else navigation.replace('RecipeDetail', { recipeId: savedRecipeId });
  }

  if (!recipeId || baseline)
    return <RecipeForm baseline={baseline} capturedDraft={capturedDraft} onSaved={showRecipe} />;
  return (
    <StackScreen column="list" title={translate('editor.editTitle')}>
      {isComplete ? (
        <StatusMessage
          icon="recipes"
          title={translate('recipe.deleted')}
          message={translate('recipe.deletedMessage')}
        />
      ) : (
        <CollectionPlaceholder column="list" />
      )}
    </StackScreen>
  );
}
