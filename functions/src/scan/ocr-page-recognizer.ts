import type { PageRecognizer } from './page-recognizer';

/** Creates the recognizer that runs the bundled OCR models. They load on first use, so other functions start fast. */
export function createOcrPageRecognizer(): PageRecognizer {
  let engine: PageRecognizer | undefined;

  return {
    async recognizePage(image) {
      const { loadOcrEngine } = await import('./recognition/ocr-engine');
      engine ??= await loadOcrEngine();
      return engine.recognizePage(image);
    },
  };
}
