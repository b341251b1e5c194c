import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { useAdditionToast } from '@presentation/base/hooks/use-addition-toast';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { Button } from '@presentation/base/widgets/buttons/button';
import { useTranslator } from '@presentation/i18n/use-translator';

/** Longer than a double tap. */
const COOLDOWN_MS = 500;

/** Ignores the second half of a double tap, also of one on the editor's Save button, which is in the same position. */
export function AddToListButton({ recipe, servings }: { recipe: Recipe; servings: number }) {
  const { listActions } = useWorkspace();
  const { translate } = useTranslator();
  const showAdditionToast = useAdditionToast();
  const isFocused = useIsFocused();
  const [isCoolingDown, setIsCoolingDown] = useState(true);
  if (!isFocused && !isCoolingDown) setIsCoolingDown(true);

  useEffect(() => {
    if (!isFocused || !isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown, isFocused]);

  async function addToList(): Promise<void> {
    setIsCoolingDown(true);
    const result = await listActions.addRecipe(recipe, servings);
    if (result.ok) showAdditionToast(result.value);
  }

  return (
    <Button
      icon="basket"
      label={translate('recipe.addToList')}
      isDisabled={recipe.ingredients.length === 0}
      ignoresPresses={isCoolingDown}
      onPress={addToList}
      style={layout.fill}
    />
  );
}
