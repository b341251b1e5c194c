/** A rectangle in pixels of the upright page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** One run of text. Columns and table cells that stand apart are separate lines. */
export interface RecognizedLine {
  text: string;
  box: Box;
}

export interface PageRecognizer {
  /** Returns the text lines of one JPEG, PNG or WebP image, in no particular order. */
  recognizePage(image: Uint8Array): Promise<RecognizedLine[]>;
}
