import { StyleSheet } from 'react-native';

import type { EditorPhoto } from '@application/recipes/recipe-collection';
import { contentWidth, space } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { Card } from '@presentation/base/widgets/layout/card';
import { Section } from '@presentation/base/widgets/layout/section';
import { ImagePickerButtons } from '@presentation/base/widgets/media/image-picker-buttons';
import { RecipePhoto } from '@presentation/base/widgets/media/recipe-photo';
import { useTranslator } from '@presentation/i18n/use-translator';

export function PhotoField({ photo, onChange }: { photo: EditorPhoto; onChange(photo: EditorPhoto): void }) {
  const { translate } = useTranslator();
  return (
    <Section title={translate('editor.photo')}>
      {photo && (
        <Card style={styles.photo}>
          <RecipePhoto
            title=""
            path={photo.kind === 'stored' ? photo.path : null}
            localUri={photo.kind === 'picked' ? photo.uri : null}
          />
          <IconButton
            variant="raised"
            icon="delete"
            label={translate('editor.removePhoto')}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        </Card>
      )}
      <ImagePickerButtons maxCount={1} onPick={([uri]) => uri && onChange({ kind: 'picked', uri })} />
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { maxWidth: contentWidth.form },
  removeButton: { position: 'absolute', top: space.sm, right: space.sm },
});
