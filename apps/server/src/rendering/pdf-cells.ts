import type { PdfDocument } from "./pdf-document";
import { drawLine, measureLine, type Line } from "./pdf-lines";
import { CONTENT_WIDTH, PAGE_MARGIN, type TextStyle } from "./pdf-theme";

export const CELL_PADDING_X = 6;
/** A longer cell ends in an ellipsis, so that every row fits on one page. */
export const MAX_CELL_HEIGHT = 400;

export interface TableColumn {
  title: string;
  /** Columns without a width share the remaining space equally. */
  width?: number;
  align?: "right";
}

export interface CellBox {
  left: number;
  width: number;
  align?: "right";
}

export interface MeasuredCell {
  text: string;
  box: CellBox;
  /** Null if the text needs more than one line. */
  line: Line | null;
  height: number;
}

export function calculateCellBoxes(columns: TableColumn[]): CellBox[] {
  const fixedWidths = columns.flatMap((column) => column.width ?? []);
  const flexibleWidth =
    fixedWidths.reduce((remainder, width) => remainder - width, CONTENT_WIDTH) /
    (columns.length - fixedWidths.length);
  let columnLeft = PAGE_MARGIN;
  return columns.map(({ width = flexibleWidth, align }) => {
    const left = columnLeft + CELL_PADDING_X;
    columnLeft += width;
    return { left, width: width - 2 * CELL_PADDING_X, align };
  });
}

export function measureCell(
  document: PdfDocument,
  text: string,
  style: TextStyle,
  box: CellBox,
): MeasuredCell {
  const { width } = box;
  const line = measureLine(document, text, style);
  return line.width <= width && !text.includes("\n")
    ? { text, box, line, height: document.currentLineHeight() }
    : {
        text,
        box,
        line: null,
        height: document.heightOfString(text, { width }),
      };
}

/** Most cells fit on one line, and skipping pdfkit's line wrapper for them is several times faster. */
export function drawCell(
  document: PdfDocument,
  { text, line, box: { left, width, align } }: MeasuredCell,
  top: number,
): void {
  if (line !== null) {
    const offset = align === "right" ? width - line.width : 0;
    drawLine(document, line, left + offset, top);
  } else {
    document.text(text, left, top, {
      width,
      align,
      height: MAX_CELL_HEIGHT,
      ellipsis: true,
    });
  }
}
