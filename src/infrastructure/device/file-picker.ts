import { getDocumentAsync } from 'expo-document-picker';

import { FailureError } from '@core/failure';
import { captureResult } from '@core/result';
import type { FilePicker } from '@domain/device/device-ports';

import { openPickedFile } from './picked-file';

export const filePicker: FilePicker = {
  pickFile: () =>
    captureResult(async () => {
      // Export formats have no registered media types, so any file can be picked. `base64` would read all of it.
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset) throw new FailureError('cancelled', 'The user closed the file picker');
      return { name: asset.name, ...openPickedFile(asset) };
    }),
};
