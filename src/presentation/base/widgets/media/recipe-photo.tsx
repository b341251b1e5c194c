import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getThumbnailPath } from '@domain/media/media-path';

import { LocalImage } from './local-image';
import { useIsOnline } from '../../hooks/use-application';
import { useWorkspace } from '../../hooks/use-workspace';
import { usePalette } from '../../theme/use-palette';
import { Icon } from '../text/icon';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const PLACEHOLDER_ICONS = ['pot', 'soup', 'salad'] as const;

/** A recipe can arrive before its photo has been uploaded, so a missing file is requested again with a backoff. */
function useMediaUri(path: string | null): string | null {
  const { photos } = useWorkspace();
  const isOnline = useIsOnline();
  const [loadedFile, setLoadedFile] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;

    async function loadFile(filePath: string, retryDelayMs: number): Promise<void> {
      const uri = await photos.loadUri(filePath);
      if (!isCurrent) return;
      if (uri) return setLoadedFile({ path: filePath, uri });
      if (isOnline)
        retryTimer = setTimeout(() => loadFile(filePath, Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)), retryDelayMs);
    }

    if (path) void loadFile(path, FIRST_RETRY_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [isOnline, path, photos]);

  return loadedFile?.path === path ? loadedFile.uri : null;
}

interface RecipePhotoProps {
  /** Selects the placeholder, so that neighbouring cards differ. */
  title: string;
  path: string | null;
  /** A picked image that is not stored yet. It takes precedence over `path`. */
  localUri?: string | null;
  isThumbnail?: boolean;
}

/** A 4:3 photo, or a tinted placeholder while there is none. */
export function RecipePhoto({ title, path, localUri, isThumbnail }: RecipePhotoProps) {
  const palette = usePalette();
  const thumbnailUri = useMediaUri(path && getThumbnailPath(path));
  const fullUri = useMediaUri(isThumbnail ? null : path);
  const uri = localUri ?? fullUri ?? thumbnailUri;
  const tone = title.length % 2 === 0 ? 'primary' : 'accent';

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette[`${tone}Tint`] }]}>
      {uri ? (
        <LocalImage uri={uri} recyclingKey={path} contentFit="cover" alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={PLACEHOLDER_ICONS[title.length % PLACEHOLDER_ICONS.length] ?? 'pot'}
          tone={tone}
          size={isThumbnail ? 40 : 64}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
});
