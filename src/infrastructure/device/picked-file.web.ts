import type { DocumentPickerAsset } from 'expo-document-picker';

import type { PickedFile } from '@domain/device/device-ports';

export function openPickedFile({ file, name }: DocumentPickerAsset): PickedFile {
  if (!file) throw new Error(`The picked asset ${name} has no File object`);
  return {
    name,
    size: file.size,
    readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    // A browser reads the original file.
    discardCopy() {},
  };
}
