import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';

import type { PickedFile } from '@domain/device/device-ports';

export function openPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const pickedFile = new File(uri);
  // An Android content provider may offer only a stream, so its file is copied before the first read.
  const isProvidedContent = uri.startsWith('content:');
  const localCopy = isProvidedContent ? new File(Paths.cache, 'picked-file') : pickedFile;
  let copyOperation: Promise<void> | undefined;

  return {
    name,
    size: pickedFile.size,

    async readRange(start, end) {
      if (isProvidedContent) copyOperation ??= pickedFile.copy(localCopy, { overwrite: true });
      await copyOperation;

      const handle = localCopy.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },

    discardCopy() {
      if (localCopy.exists) localCopy.delete();
    },
  };
}
