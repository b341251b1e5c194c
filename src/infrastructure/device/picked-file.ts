import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { ByteSource } from '@domain/media/media-store';

export function openPickedFile(asset: DocumentPickerAsset): ByteSource {
  const file = new File(asset.uri);
  return {
    size: file.size,
    async readRange(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
