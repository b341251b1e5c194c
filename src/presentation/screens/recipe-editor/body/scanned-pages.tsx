import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { layout } from '@presentation/base/theme/layout';
import { createStyleHook } from '@presentation/base/theme/use-palette';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { LocalImage } from '@presentation/base/widgets/media/local-image';
import { useTranslator } from '@presentation/i18n/use-translator';

const DEFAULT_ASPECT_RATIO = 3 / 4;

function PageImage({ uri, number, onPress }: { uri: string; number: number; onPress(): void }) {
  const { translate } = useTranslator();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <Touchable aria-label={translate('editor.zoomPage', { number })} onPress={onPress}>
      <LocalImage
        uri={uri}
        accessibilityLabel={translate('scan.page', { number })}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={{ aspectRatio }}
      />
    </Touchable>
  );
}

/** The scanned pages beside the form. A tap doubles their size, so that small print is legible on a phone. */
export function ScannedPages({ pageUris }: { pageUris: string[] }) {
  const styles = useStyles();
  const [panelWidth, setPanelWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <View style={styles.panel} onLayout={({ nativeEvent }) => setPanelWidth(nativeEvent.layout.width)}>
      <ScrollView>
        <ScrollView horizontal>
          <View style={[layout.tightStack, { width: isZoomed ? panelWidth * 2 : panelWidth }]}>
            {pageUris.map((uri, index) => (
              <PageImage key={uri} uri={uri} number={index + 1} onPress={() => setIsZoomed(!isZoomed)} />
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { flex: 1, minWidth: 0, backgroundColor: palette.surfaceMuted },
}));
