import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { captureResult } from '@core/result';
import { extractWebUrl } from '@domain/capture/source-url';
import { RECIPE_LIMITS, type Recipe } from '@domain/recipes/recipe';
import { useAbortSignal } from '@presentation/base/hooks/use-abort-signal';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { Button, IconButton } from '@presentation/base/widgets/buttons/button';
import { Notice, ServerFailureNotice } from '@presentation/base/widgets/feedback/notice';
import { FormField } from '@presentation/base/widgets/inputs/form-field';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';
import type { ScreenProps } from '@presentation/navigation/routes';

const formSchema = z.object({ url: z.string().transform(extractWebUrl).pipe(z.string().max(RECIPE_LIMITS.urlLength)) });

export function WebImportScreen({ navigation, route }: ScreenProps<'WebImport'>) {
  const { capture } = useWorkspace();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const { createSignal } = useAbortSignal();
  const [knownPage, setKnownPage] = useState<{ url: string; recipe: Recipe } | null>(null);
  const sharedText = String(route.params?.text ?? '');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { url: extractWebUrl(sharedText) ?? sharedText },
  });

  async function importPage(url: string): Promise<void> {
    setKnownPage(null);
    const result = await runAction(() => capture.importWebPage(url, createSignal()));
    if (result.ok) navigation.replace('RecipeEditor', { draftId: result.value });
  }

  const submitForm = handleSubmit(({ url }) => {
    const recipe = capture.findRecipeByUrl(url);
    return recipe ? setKnownPage({ url, recipe }) : importPage(url);
  });

  async function pasteAddress(): Promise<void> {
    const clipboard = await captureResult(getStringAsync);
    if (clipboard.ok && clipboard.value !== '') setValue('url', clipboard.value);
  }

  return (
    <StackScreen
      column="form"
      title={translate('webImport.title')}
      footer={<Button label={translate('webImport.submit')} isBusy={isRunning} onPress={submitForm} />}
    >
      <ScrollBody column="form">
        <Notice icon="link" message={translate('webImport.intro')} />
        <FormField
          control={control}
          name="url"
          label={translate('webImport.address')}
          errorMessage={translate('failures.invalid_url')}
          placeholder="https://"
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submitForm}
          accessory={
            <IconButton variant="text" icon="paste" label={translate('webImport.paste')} onPress={pasteAddress} />
          }
        />
        <ServerFailureNotice failure={failure} onRetry={submitForm}>
          <Button
            variant="raised"
            icon="scan"
            label={translate('webImport.scanInstead')}
            onPress={() => navigation.replace('Scan')}
          />
        </ServerFailureNotice>
      </ScrollBody>

      {knownPage && (
        <Sheet title={translate('webImport.knownTitle')} onClose={() => setKnownPage(null)}>
          <AppText tone="muted">{translate('webImport.knownMessage', { name: knownPage.recipe.title })}</AppText>
          <View style={layout.tightStack}>
            <Button
              label={translate('webImport.openExisting')}
              onPress={() => navigation.replace('RecipeDetail', { recipeId: knownPage.recipe.id })}
            />
            <Button
              variant="tonal"
              label={translate('webImport.importAnyway')}
              onPress={() => importPage(knownPage.url)}
            />
          </View>
        </Sheet>
      )}
    </StackScreen>
  );
}
