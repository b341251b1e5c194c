import type { DocumentPickerAsset } from 'expo-document-picker';

import type { ByteSource } from '@domain/media/media-store';

export function openPickedFile({ file, name }: DocumentPickerAsset): ByteSource {
  if (!file) throw new Error(`The picked asset ${name} has no File object`);
  return {
    size: file.size,
    readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}
