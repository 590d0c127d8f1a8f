import type { ProofOfService } from "@tidyshift/domain/schemas/proof-of-service";
import {
  applyTextStyle,
  ensureSpace,
  measureTextHeight,
  type PdfDocument,
} from "../../rendering/pdf-document";
import {
  BLOCK_GAP,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  PAGE_MARGIN,
  PDF_COLORS,
  TEXT_STYLES,
} from "../../rendering/pdf-theme";

const PHOTO_ASPECT_RATIO = 4 / 3;
const PHOTO_GAP = 6;
const ICON_COLUMN_WIDTH = 18;
const CHECKLIST_ROW_GAP = 6;
const BANNER_HEIGHT = 28;
const BANNER_PADDING = 10;

function drawCheckMark(document: PdfDocument, left: number, top: number): void {
  document
    .save()
    .translate(left, top)
    .path("M1 6.5 L4 9.5 L10 3")
    .lineWidth(1.5)
    .lineCap("round")
    .lineJoin("round")
    .stroke(PDF_COLORS.primary)
    .restore();
}

export function drawVerifiedBanner(document: PdfDocument, text: string): void {
  ensureSpace(document, BANNER_HEIGHT);
  const top = document.y;
  const left = PAGE_MARGIN + BANNER_PADDING;
  const textTop = top + 8;
  document
    .roundedRect(PAGE_MARGIN, top, CONTENT_WIDTH, BANNER_HEIGHT, CORNER_RADIUS)
    .fill(PDF_COLORS.primarySubtle);
  drawCheckMark(document, left, textTop);
  applyTextStyle(document, { ...TEXT_STYLES.overline, color: "primary" }).text(
    text,
    left + ICON_COLUMN_WIDTH,
    textTop,
  );
  document.y = top + BANNER_HEIGHT + BLOCK_GAP;
}

export function drawChecklist(
  document: PdfDocument,
  checklist: ProofOfService["checklist"],
): void {
  const width = CONTENT_WIDTH - ICON_COLUMN_WIDTH;
  for (const { label, isDone } of checklist) {
    const style = isDone ? TEXT_STYLES.body : TEXT_STYLES.label;
    ensureSpace(document, measureTextHeight(document, label, style, width));
    const top = document.y;
    if (isDone) {
      drawCheckMark(document, PAGE_MARGIN, top);
    } else {
      document
        .circle(PAGE_MARGIN + 5.5, top + 6, 4)
        .lineWidth(1)
        .stroke(PDF_COLORS.borderStrong);
    }
    applyTextStyle(document, style).text(
      label,
      PAGE_MARGIN + ICON_COLUMN_WIDTH,
      top,
      { width },
    );
    document.y += CHECKLIST_ROW_GAP;
  }
  document.y += BLOCK_GAP - CHECKLIST_ROW_GAP;
}

/** Photos are evidence, so they are fitted into their frames and never cropped. */
export function drawPhotoGrid(
  document: PdfDocument,
  jpegImages: Buffer[],
  columnCount: number,
): void {
  const width = (CONTENT_WIDTH + PHOTO_GAP) / columnCount - PHOTO_GAP;
  const height = width / PHOTO_ASPECT_RATIO;
  for (
    let rowStart = 0;
    rowStart < jpegImages.length;
    rowStart += columnCount
  ) {
    ensureSpace(document, height);
    const top = document.y;
    const rowImages = jpegImages.slice(rowStart, rowStart + columnCount);
    for (const [columnIndex, image] of rowImages.entries()) {
      const left = PAGE_MARGIN + columnIndex * (width + PHOTO_GAP);
      document.save();
      document.roundedRect(left, top, width, height, CORNER_RADIUS).clip();
      document.rect(left, top, width, height).fill(PDF_COLORS.background);
      document.image(image, left, top, {
        fit: [width, height],
        align: "center",
        valign: "center",
      });
      document.restore();
    }
    document.y = top + height + PHOTO_GAP;
  }
  document.y += BLOCK_GAP - PHOTO_GAP;
}
