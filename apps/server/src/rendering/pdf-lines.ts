// A long table repeats the same few thousand times, dates and names. Each is laid out once per document.
import type { PdfDocument } from "./pdf-document";
import type { TextStyle } from "./pdf-theme";

/** Text without a line break, in one style. */
export interface Line {
  text: string;
  width: number;
  styleCache: StyleCache;
  /** They draw the line at the origin. Undefined until it is first drawn. */
  operators: string | undefined;
}

interface StyleCache {
  lines: Map<string, Line>;
  /** The last page on which pdfkit itself drew a line, and so declared the font. */
  pageWithFont: PdfDocument["page"] | undefined;
}

const cachesByDocument = new WeakMap<PdfDocument, Map<TextStyle, StyleCache>>();

function getStyleCache(document: PdfDocument, style: TextStyle): StyleCache {
  const caches =
    cachesByDocument.get(document) ?? new Map<TextStyle, StyleCache>();
  const cache = caches.get(style) ?? {
    lines: new Map(),
    pageWithFont: undefined,
  };
  cachesByDocument.set(document, caches.set(style, cache));
  return cache;
}

/** The document's font and size must be those of `style`. */
export function measureLine(
  document: PdfDocument,
  text: string,
  style: TextStyle,
): Line {
  const styleCache = getStyleCache(document, style);
  const line = styleCache.lines.get(text) ?? {
    text,
    width: document.widthOfString(text),
    styleCache,
    operators: undefined,
  };
  styleCache.lines.set(text, line);
  return line;
}

/** The line's style must be applied. The caller sets `document.y` afterwards. */
export function drawLine(
  document: PdfDocument,
  line: Line,
  left: number,
  top: number,
): void {
  const { text, styleCache } = line;
  if (
    line.operators === undefined ||
    styleCache.pageWithFont !== document.page
  ) {
    line.operators = document.recordOperators(() =>
      document.text(text, 0, 0, { lineBreak: false }),
    );
    styleCache.pageWithFont = document.page;
  }
  document
    .addContent(`q 1 0 0 1 ${left.toFixed(3)} ${top.toFixed(3)} cm`)
    .addContent(line.operators)
    .addContent("Q");
}
