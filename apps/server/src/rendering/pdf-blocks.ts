import {
  applyTextStyle,
  ensureSpace,
  measureTextHeight,
  type PdfDocument,
} from "./pdf-document";
import {
  BLOCK_GAP,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  PAGE_MARGIN,
  PDF_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from "./pdf-theme";

const HEADER_PADDING = 18;
const HEADER_LINE_GAP = 3;
const TILE_HEIGHT = 48;
const TILE_PADDING = 10;
const TILE_GAP = 6;
const FACT_LABEL_WIDTH = 130;
const FACT_PADDING = 7;
/** A heading moves to the next page unless this much fits, which keeps it with its first rows. */
const MIN_HEADED_BLOCK_HEIGHT = 100;

export interface LabeledValue {
  label: string;
  value: string;
}

export function drawHeader(
  document: PdfDocument,
  header: { overline: string; title: string; subtitle: string },
): void {
  const top = document.y;
  const width = CONTENT_WIDTH - 2 * HEADER_PADDING;
  const lineNames = ["overline", "title", "subtitle"] as const;
  const height = lineNames.reduce(
    (sum, name) =>
      sum + measureTextHeight(document, header[name], TEXT_STYLES[name], width),
    2 * (HEADER_PADDING + HEADER_LINE_GAP),
  );

  const ringCenterX = PAGE_MARGIN + CONTENT_WIDTH - HEADER_PADDING;
  document.save();
  document.roundedRect(PAGE_MARGIN, top, CONTENT_WIDTH, height, 16).clip();
  document
    .rect(PAGE_MARGIN, top, CONTENT_WIDTH, height)
    .fill(PDF_COLORS.brandSurface);
  document.lineWidth(26).strokeColor(PDF_COLORS.accent);
  document.strokeOpacity(0.075).circle(ringCenterX, top, 46).stroke();
  document.strokeOpacity(0.045).circle(ringCenterX, top, 92).stroke();
  document.restore();

  document.y = top + HEADER_PADDING;
  for (const name of lineNames) {
    applyTextStyle(document, TEXT_STYLES[name]).text(
      header[name],
      PAGE_MARGIN + HEADER_PADDING,
      document.y,
      { width },
    );
    document.y += HEADER_LINE_GAP;
  }
  document.y = top + height + BLOCK_GAP;
}

/** Draws one line, in a smaller size if it is wider than `width`. */
function drawFittedLine(
  document: PdfDocument,
  text: string,
  style: TextStyle,
  { left, top, width }: { left: number; top: number; width: number },
): void {
  const textWidth = applyTextStyle(document, style).widthOfString(text);
  document
    .fontSize(style.size * Math.min(1, width / textWidth))
    .text(text, left, top, { lineBreak: false });
}

/** Draws one row of tiles. The first figure is highlighted. */
export function drawKeyFigures(
  document: PdfDocument,
  figures: LabeledValue[],
): void {
  ensureSpace(document, TILE_HEIGHT);
  const top = document.y;
  const tileWidth = (CONTENT_WIDTH + TILE_GAP) / figures.length - TILE_GAP;
  const width = tileWidth - 2 * TILE_PADDING;
  for (const [index, { label, value }] of figures.entries()) {
    const tileLeft = PAGE_MARGIN + index * (tileWidth + TILE_GAP);
    const left = tileLeft + TILE_PADDING;
    const color = index === 0 ? "primary" : "textPrimary";
    document
      .roundedRect(tileLeft, top, tileWidth, TILE_HEIGHT, CORNER_RADIUS)
      .fill(index === 0 ? PDF_COLORS.primarySubtle : PDF_COLORS.background);
    drawFittedLine(document, label, TEXT_STYLES.caption, {
      left,
      top: top + 9,
      width,
    });
    drawFittedLine(
      document,
      value,
      { ...TEXT_STYLES.figure, color },
      { left, top: top + 22, width },
    );
  }
  document.y = top + TILE_HEIGHT + BLOCK_GAP;
}

/** Draws label and value rows. Use `drawParagraph` for text that may exceed a page. */
export function drawFacts(document: PdfDocument, facts: LabeledValue[]): void {
  const labelWidth = FACT_LABEL_WIDTH - BLOCK_GAP;
  const valueWidth = CONTENT_WIDTH - FACT_LABEL_WIDTH;
  for (const { label, value } of facts) {
    const textHeight = Math.max(
      measureTextHeight(document, label, TEXT_STYLES.label, labelWidth),
      measureTextHeight(document, value, TEXT_STYLES.body, valueWidth),
    );
    ensureSpace(document, textHeight + 2 * FACT_PADDING);
    const textTop = document.y + FACT_PADDING;
    applyTextStyle(document, TEXT_STYLES.label).text(
      label,
      PAGE_MARGIN,
      textTop,
      { width: labelWidth },
    );
    applyTextStyle(document, TEXT_STYLES.body).text(
      value,
      PAGE_MARGIN + FACT_LABEL_WIDTH,
      textTop,
      { width: valueWidth },
    );
    document.y = textTop + textHeight + FACT_PADDING;
    drawSeparator(document);
  }
  document.y += BLOCK_GAP;
}

export function drawSeparator(document: PdfDocument): void {
  document
    .rect(PAGE_MARGIN, document.y, CONTENT_WIDTH, 0.5)
    .fill(PDF_COLORS.border);
}

export function drawHeading(document: PdfDocument, text: string): void {
  document.y += BLOCK_GAP / 2;
  ensureSpace(document, MIN_HEADED_BLOCK_HEIGHT);
  drawParagraph(document, text, TEXT_STYLES.heading);
}

/** The text wraps and continues on further pages. */
export function drawParagraph(
  document: PdfDocument,
  text: string,
  style: TextStyle = TEXT_STYLES.body,
): void {
  applyTextStyle(document, style).text(text, PAGE_MARGIN, document.y, {
    width: CONTENT_WIDTH,
    lineGap: 2,
  });
  document.y += BLOCK_GAP / 3;
}
