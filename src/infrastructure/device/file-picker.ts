import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { Platform } from 'react-native';

import { FailureError } from '@core/failure';
import { captureResult } from '@core/result';
import type { FilePicker } from '@domain/device/device-ports';

import { openPickedFile } from './picked-file';

/** Export formats have no registered media types, so any file can be picked. */
const PICKER_OPTIONS: DocumentPickerOptions = {
  // A browser would read the whole file into memory.
  base64: false,
  // Android would copy up to 500 MB on its main thread. iOS clones the file, which takes no time.
  copyToCacheDirectory: Platform.OS === 'ios',
};

export const filePicker: FilePicker = {
  pickFile: () =>
    captureResult(async () => {
      const asset = (await getDocumentAsync(PICKER_OPTIONS)).assets?.[0];
      if (!asset) throw new FailureError('cancelled', 'The user closed the file picker');
      return openPickedFile(asset);
    }),
};
