/** In a multiline field, tells the Enter key from a paste: it inserts one line break and nothing else. */
export function isEnterKeyEdit(previousText: string, text: string): boolean {
  return text.length === previousText.length + 1 && text.replaceAll('\n', '') === previousText.replaceAll('\n', '');
}
