import { setImmediate } from "node:timers/promises";
import { sumField } from "@tidyshift/domain/rules/aggregates";
import { drawSeparator } from "./pdf-blocks";
import {
  calculateCellBoxes,
  CELL_PADDING_X,
  drawCell,
  MAX_CELL_HEIGHT,
  measureCell,
  type CellBox,
  type MeasuredCell,
  type TableColumn,
} from "./pdf-cells";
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

const CELL_PADDING_Y = 4;
const ROW_RADIUS = 4;
/** Up to this height, a block of rows stays on one page with its notes. */
const MAX_UNBROKEN_HEIGHT = 250;

export interface TableRow {
  cells: string[];
  variant?: keyof typeof ROW_STYLES;
  /** Highlighted text below the cells, from the second column to the right edge. */
  note?: string;
}

interface RowStyle {
  text: TextStyle;
  fill?: string;
}

interface MeasuredRow {
  cells: MeasuredCell[];
  note: string | undefined;
  style: RowStyle;
  cellHeight: number;
  /** Includes the note. */
  height: number;
}

const NOTE_STYLE: TextStyle = { ...TEXT_STYLES.caption, color: "warning" };
const ROW_STYLES = {
  head: { text: TEXT_STYLES.caption },
  body: { text: TEXT_STYLES.cell },
  muted: { text: { ...TEXT_STYLES.cell, color: "textSecondary" } },
  strong: { text: { ...TEXT_STYLES.cell, font: "semibold" } },
  subtotal: {
    text: { ...TEXT_STYLES.cell, font: "semibold" },
    fill: PDF_COLORS.background,
  },
  total: {
    text: { ...TEXT_STYLES.cell, font: "semibold", color: "primary" },
    fill: PDF_COLORS.primarySubtle,
  },
} satisfies Record<string, RowStyle>;

function drawCells(
  document: PdfDocument,
  { cells, style, cellHeight }: MeasuredRow,
): void {
  const top = document.y;
  if (style.fill) {
    document
      .roundedRect(PAGE_MARGIN, top, CONTENT_WIDTH, cellHeight, ROW_RADIUS)
      .fill(style.fill);
  }
  applyTextStyle(document, style.text);
  for (const cell of cells.filter(({ text }) => text !== "")) {
    drawCell(document, cell, top + CELL_PADDING_Y);
  }
  document.y = top + cellHeight;
}

function getNoteBox(boxes: CellBox[]): CellBox {
  const left = boxes[1]?.left ?? PAGE_MARGIN;
  return { left, width: PAGE_MARGIN + CONTENT_WIDTH - CELL_PADDING_X - left };
}

function measureRow(
  document: PdfDocument,
  boxes: CellBox[],
  row: TableRow,
): MeasuredRow {
  const style = ROW_STYLES[row.variant ?? "body"];
  document.font(style.text.font).fontSize(style.text.size);
  const cells = boxes.map((box, index) =>
    measureCell(document, row.cells[index] ?? "", style.text, box),
  );
  const textHeight = Math.max(...cells.map(({ height }) => height));
  const cellHeight = Math.min(textHeight, MAX_CELL_HEIGHT) + 2 * CELL_PADDING_Y;
  const noteHeight = row.note
    ? measureTextHeight(document, row.note, NOTE_STYLE, getNoteBox(boxes).width)
    : 0;
  return {
    cells,
    note: row.note,
    style,
    cellHeight,
    height: cellHeight + noteHeight,
  };
}

function drawRow(
  document: PdfDocument,
  boxes: CellBox[],
  row: MeasuredRow,
): void {
  drawCells(document, row);
  if (row.note) {
    const { left, width } = getNoteBox(boxes);
    const top = document.y - CELL_PADDING_Y / 2;
    applyTextStyle(document, NOTE_STYLE).text(row.note, left, top, { width });
  }
  if (row.note || row.style.fill) {
    document.y += CELL_PADDING_Y;
  }
}

/**
 * Breaks across pages and repeats the head on each. The rows of a nested array form one block,
 * without separators. Yields to the event loop after each block.
 */
export async function drawTable(
  document: PdfDocument,
  columns: TableColumn[],
  blocks: (TableRow | TableRow[])[],
): Promise<void> {
  const boxes = calculateCellBoxes(columns);
  const head = measureRow(document, boxes, {
    cells: columns.map(({ title }) => title),
    variant: "head",
  });
  let pageWithHead: PdfDocument["page"] | undefined;
  let previousRow = head;

  for (const block of blocks) {
    const rows = [block].flat().map((row) => measureRow(document, boxes, row));
    ensureSpace(
      document,
      Math.min(sumField(rows, "height"), MAX_UNBROKEN_HEIGHT),
    );
    for (const [index, row] of rows.entries()) {
      const headHeight = document.page === pageWithHead ? 0 : head.height;
      ensureSpace(document, headHeight + row.cellHeight);
      if (document.page !== pageWithHead) {
        drawRow(document, boxes, head);
        drawSeparator(document);
        pageWithHead = document.page;
      } else if (index > 0) {
        document.y -= CELL_PADDING_Y;
      } else if (!row.style.fill && !previousRow.style.fill) {
        drawSeparator(document);
      }
      drawRow(document, boxes, row);
      previousRow = row;
    }
    await setImmediate();
  }
  document.y += BLOCK_GAP;
}
