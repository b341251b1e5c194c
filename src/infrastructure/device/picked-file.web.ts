import type { DocumentPickerAsset } from 'expo-document-picker';

export function openPickedFile({ file, name }: DocumentPickerAsset) {
  if (!file) throw new Error(`The picked asset ${name} has no File object`);
  return {
    name,
    size: file.size,
    readRange: async (start: number, end: number) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    // A browser reads the original file.
    discardCopy() {},
  };
}
