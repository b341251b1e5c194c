import { DomHandler, type Document } from 'domhandler';
import { Parser } from 'htmlparser2';

/** Browsers apply the same limit. It keeps parsing linear and recursion over the tree within the call stack. */
const MAX_ELEMENT_DEPTH = 512;
const MAX_ELEMENT_COUNT = 50_000;

/** Parses `html` up to the first element that exceeds the depth limit or the count limit. */
export function parseHtml(html: string): Document {
  const handler = new DomHandler();
  let depth = 0;
  let elementCount = 0;

  const parser = new Parser({
    onopentag(name, attributes) {
      handler.onopentag(name, attributes);
      depth += 1;
      elementCount += 1;
      if (depth > MAX_ELEMENT_DEPTH || elementCount > MAX_ELEMENT_COUNT) parser.pause();
    },
    onclosetag() {
      handler.onclosetag();
      depth -= 1;
    },
    ontext: (text) => handler.ontext(text),
  });
  parser.end(html);
  return handler.root;
}
