import { setImmediate } from "node:timers/promises";
import { drawSeparator } from "./pdf-blocks";
import {
  applyTextStyle,
  ensureSpace,
  measureTextHeight,
  type PdfDocument,
} from "./pdf-document";
import {
  BLOCK_GAP,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  PDF_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from "./pdf-theme";

const CELL_PADDING_X = 6;
const CELL_PADDING_Y = 4;
const ROW_RADIUS = 4;
/** A longer cell ends in an ellipsis, so that every row fits on one page. */
const MAX_CELL_HEIGHT = 400;
/** A note up to this height stays on its row's page. A longer one continues on the next. */
const MAX_UNBROKEN_NOTE_HEIGHT = 60;

export interface TableColumn {
  title: string;
  /** Columns without a width share the remaining space equally. */
  width?: number;
  align?: "right";
}

export interface TableRow {
  cells: string[];
  variant?: "muted" | "subtotal" | "total";
  /** Highlighted text below the cells, from the second column to the right edge. */
  note?: string;
}

interface CellBox {
  left: number;
  width: number;
  align?: "right";
}

interface RowStyle {
  text: TextStyle;
  fill?: string;
}

const HEAD_STYLE: RowStyle = { text: TEXT_STYLES.caption };
const ROW_STYLES = {
  body: { text: TEXT_STYLES.cell },
  muted: { text: { ...TEXT_STYLES.cell, color: "textSecondary" } },
  subtotal: {
    text: { ...TEXT_STYLES.cell, font: "semibold" },
    fill: PDF_COLORS.background,
  },
  total: {
    text: { ...TEXT_STYLES.cell, font: "semibold", color: "primary" },
    fill: PDF_COLORS.primarySubtle,
  },
} satisfies Record<string, RowStyle>;

function calculateCellBoxes(columns: TableColumn[]): CellBox[] {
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

/** Most cells fit on one line, and skipping pdfkit's line wrapper for them is several times faster. */
function isSingleLine(
  document: PdfDocument,
  text: string,
  width: number,
): boolean {
  return !text.includes("\n") && document.widthOfString(text) <= width;
}

function measureCells(
  document: PdfDocument,
  boxes: CellBox[],
  cells: string[],
  style: RowStyle,
): number {
  document.font(style.text.font).fontSize(style.text.size);
  const heights = boxes.map(({ width }, index) => {
    const text = cells[index] ?? "";
    return isSingleLine(document, text, width)
      ? document.currentLineHeight()
      : document.heightOfString(text, { width });
  });
  return Math.min(Math.max(...heights), MAX_CELL_HEIGHT) + 2 * CELL_PADDING_Y;
}

function drawCell(
  document: PdfDocument,
  text: string,
  { left, width, align }: CellBox,
  top: number,
): void {
  if (isSingleLine(document, text, width)) {
    const offset = align === "right" ? width - document.widthOfString(text) : 0;
    document.text(text, left + offset, top, { lineBreak: false });
  } else {
    document.text(text, left, top, {
      width,
      align,
      height: MAX_CELL_HEIGHT,
      ellipsis: true,
    });
  }
}

function drawCells(
  document: PdfDocument,
  boxes: CellBox[],
  cells: string[],
  style: RowStyle,
): void {
  const top = document.y;
  const height = measureCells(document, boxes, cells, style);
  if (style.fill) {
    document
      .roundedRect(PAGE_MARGIN, top, CONTENT_WIDTH, height, ROW_RADIUS)
      .fill(style.fill);
  }
  applyTextStyle(document, style.text);
  for (const [index, box] of boxes.entries()) {
    const text = cells[index];
    if (text) {
      drawCell(document, text, box, top + CELL_PADDING_Y);
    }
  }
  document.y = top + height;
}

/** Breaks across pages and repeats the head on each. Yields to the event loop once per page. */
export async function drawTable(
  document: PdfDocument,
  columns: TableColumn[],
  rows: TableRow[],
): Promise<void> {
  const boxes = calculateCellBoxes(columns);
  const titles = columns.map(({ title }) => title);
  const headHeight = measureCells(document, boxes, titles, HEAD_STYLE);
  const noteLeft = boxes[1]?.left ?? PAGE_MARGIN;
  const noteWidth = PAGE_MARGIN + CONTENT_WIDTH - CELL_PADDING_X - noteLeft;
  const noteStyle: TextStyle = { ...TEXT_STYLES.caption, color: "warning" };
  let pageWithHead: PdfDocument["page"] | undefined;
  let isBelowFill = false;

  for (const { cells, variant = "body", note = "" } of rows) {
    const style: RowStyle = ROW_STYLES[variant];
    const noteHeight = note
      ? measureTextHeight(document, note, noteStyle, noteWidth)
      : 0;
    ensureSpace(
      document,
      (document.page === pageWithHead ? 0 : headHeight) +
        measureCells(document, boxes, cells, style) +
        Math.min(noteHeight, MAX_UNBROKEN_NOTE_HEIGHT),
    );
    if (document.page !== pageWithHead) {
      await setImmediate();
      drawCells(document, boxes, titles, HEAD_STYLE);
      pageWithHead = document.page;
      isBelowFill = false;
    }

    if (!style.fill && !isBelowFill) {
      drawSeparator(document);
    }
    drawCells(document, boxes, cells, style);
    if (note) {
      applyTextStyle(document, noteStyle).text(
        note,
        noteLeft,
        document.y - CELL_PADDING_Y / 2,
        { width: noteWidth },
      );
    }
    isBelowFill = style.fill !== undefined;
    if (note || isBelowFill) {
      document.y += CELL_PADDING_Y;
    }
  }
  document.y += BLOCK_GAP;
}
