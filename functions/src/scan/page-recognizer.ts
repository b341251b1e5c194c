/** Coordinates are pixels of the upright, flattened page. */
export interface RecognizedWord {
  text: string;
  left: number;
  right: number;
  /** The probability, from 0 to 1, of the word's least certain character. */
  confidence: number;
}

/** One run of text on a baseline. Columns and table cells that stand apart are usually separate lines. */
export interface RecognizedLine {
  words: RecognizedWord[];
  centerY: number;
  /** Approximately the font size. */
  height: number;
}

export interface PageRecognizer {
  /** Returns the text lines of one JPEG, PNG or WebP image, in no particular order. */
  recognizePage(image: Uint8Array): Promise<RecognizedLine[]>;
}
