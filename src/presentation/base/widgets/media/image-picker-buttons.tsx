import { openSettings } from 'expo-linking';
import { View } from 'react-native';

import type { ImageOrigin } from '@domain/media/image-ports';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useApplication } from '../../hooks/use-application';
import { useAsyncAction } from '../../hooks/use-async-action';
import { layout } from '../../theme/layout';
import { Button } from '../buttons/button';
import { FailureNotice } from '../feedback/notice';

const IMAGE_ORIGINS: ImageOrigin[] = ['camera', 'library'];

interface ImagePickerButtonsProps {
  maxCount: number;
  onPick(uris: string[]): void;
}

export function ImagePickerButtons({ maxCount, onPick }: ImagePickerButtonsProps) {
  const { imageSource } = useApplication();
  const { translate } = useTranslator();
  const { runAction, failure } = useAsyncAction();

  async function pickImages(origin: ImageOrigin): Promise<void> {
    const result = await runAction(() => imageSource.pickImages(origin, maxCount));
    if (result.ok) onPick(result.value);
  }

  return (
    <View style={layout.tightStack}>
      <View style={layout.wrap}>
        {IMAGE_ORIGINS.map((origin) => (
          <Button
            key={origin}
            variant="tonal"
            icon={origin}
            label={translate(`common.${origin}`)}
            isDisabled={maxCount === 0}
            onPress={() => pickImages(origin)}
            style={layout.grow}
          />
        ))}
      </View>
      <FailureNotice failure={failure}>
        {failure?.code === 'camera_denied' && (
          <Button variant="raised" icon="settings" label={translate('common.openSettings')} onPress={openSettings} />
        )}
      </FailureNotice>
    </View>
  );
}
