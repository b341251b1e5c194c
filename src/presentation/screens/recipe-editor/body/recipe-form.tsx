import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { CapturedDraft } from '@application/capture/recipe-capture';
import type { EditorPhoto } from '@application/recipes/recipe-collection';
import type { Recipe } from '@domain/recipes/recipe';
import { recipeFormSchema, toRecipeFormValues } from '@domain/recipes/recipe-form';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { useIsWideLayout } from '@presentation/base/theme/use-palette';
import { Button, IconButton } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { DiscardPrompt, useDiscardPrompt } from '@presentation/base/widgets/sheets/discard-prompt';
import { useTranslator } from '@presentation/i18n/use-translator';

import { BasicFields } from './basic-fields';
import { ConflictNotice } from './conflict-notice';
import { DetailFields } from './detail-fields';
import { DraftWarnings } from './draft-warnings';
import { ErrorSummary } from './error-summary';
import { IngredientFields } from './ingredient-fields';
import { PhotoField } from './photo-field';
import { ScannedPages } from './scanned-pages';
import { StepFields } from './step-fields';
import { TagFields } from './tag-fields';

interface RecipeFormProps {
  /** The recipe to edit, or null to create one from `capturedDraft`. */
  baseline: Recipe | null;
  capturedDraft: CapturedDraft;
  onSaved(recipeId: string): void;
}

function getInitialPhoto(baseline: Recipe | null, { photoUri }: CapturedDraft): EditorPhoto {
  if (baseline?.photo_path) return { kind: 'stored', path: baseline.photo_path };
  return photoUri ? { kind: 'picked', uri: photoUri } : null;
}

export function RecipeForm({ baseline, capturedDraft, onSaved }: RecipeFormProps) {
  const { recipes } = useWorkspace();
  const { translate, locale } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const isWideLayout = useIsWideLayout();
  const [initial] = useState(() => ({
    id: baseline?.id ?? recipes.createRecipeId(),
    values: toRecipeFormValues(baseline ?? capturedDraft.draft, locale),
    photo: getInitialPhoto(baseline, capturedDraft),
  }));
  const [photo, setPhoto] = useState(initial.photo);
  const hasPages = capturedDraft.pageUris.length > 0;
  const [showsPages, setShowsPages] = useState(hasPages && isWideLayout);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: initial.values,
  });
  const hasSubmitted = formState.isSubmitting || formState.isSubmitSuccessful;
  const isCaptured = capturedDraft.sourceKind !== 'manual';
  const discardPrompt = useDiscardPrompt(formState.isDirty || photo !== initial.photo || isCaptured);

  const submitForm = handleSubmit(async (content) => {
    const sourceKind = baseline?.source_kind ?? capturedDraft.sourceKind;
    const result = await runAction(() => recipes.saveRecipe({ id: initial.id, baseline, content, sourceKind, photo }));
    if (!result.ok) return;
    discardPrompt.disablePrompt();
    onSaved(initial.id);
  });

  const pagesButton = hasPages && (
    <IconButton
      variant={showsPages ? 'filled' : 'raised'}
      icon="library"
      label={translate(showsPages ? 'editor.hidePages' : 'editor.showPages')}
      onPress={() => setShowsPages(!showsPages)}
    />
  );
  const footer = (
    <>
      {baseline && !hasSubmitted && <ConflictNotice baseline={baseline} />}
      <FailureNotice failure={failure} />
      <ErrorSummary control={control} />
      <Button label={translate('common.save')} isBusy={isRunning} onPress={submitForm} />
    </>
  );

  return (
    <StackScreen
      column={showsPages ? 'grid' : 'list'}
      title={translate(baseline ? 'editor.editTitle' : 'editor.newTitle')}
      headerActions={pagesButton}
      footer={footer}
    >
      <View style={[layout.fill, isWideLayout && styles.sideBySide]}>
        {showsPages && <ScannedPages pageUris={capturedDraft.pageUris} />}
        <View style={styles.fields}>
          <ScrollBody column="list">
            {isCaptured && <DraftWarnings draft={capturedDraft.draft} />}
            <BasicFields control={control} />
            <PhotoField photo={photo} onChange={setPhoto} />
            <IngredientFields control={control} />
            <StepFields control={control} />
            <TagFields control={control} />
            <DetailFields control={control} />
          </ScrollBody>
        </View>
      </View>

      <DiscardPrompt {...discardPrompt} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, fields: { flex: 1.3 } });
