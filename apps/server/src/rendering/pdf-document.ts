import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import type { Language } from "@tidyshift/domain/languages";
import { BatchingPdfDocument } from "./batching-pdf-document";
import { registerFonts } from "./pdf-fonts";
import {
  CONTENT_WIDTH,
  PAGE_MARGIN,
  PDF_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from "./pdf-theme";

const FOOTER_HEIGHT = 16;
const PAGE_NUMBER_WIDTH = 100;

/** Each draw function starts at `document.y` and leaves it below what it drew. */
export type PdfDocument = BatchingPdfDocument;

interface PdfMetadata {
  title: string;
  author: string;
  language: Language;
  createdAt: Date;
}

/** A section starts on a new page and has its own page numbers. */
export interface PdfSection {
  footerText: string;
  draw: (document: PdfDocument) => void | Promise<void>;
}

export function applyTextStyle(
  document: PdfDocument,
  { font, size, color }: TextStyle,
): PdfDocument {
  return document.font(font).fontSize(size).fillColor(PDF_COLORS[color]);
}

export function measureTextHeight(
  document: PdfDocument,
  text: string,
  { font, size }: TextStyle,
  width: number,
): number {
  return document.font(font).fontSize(size).heightOfString(text, { width });
}

/** Starts a new page unless `height` fits on the current one. */
export function ensureSpace(document: PdfDocument, height: number): void {
  if (document.y + height > document.page.maxY()) {
    document.addPage();
  }
}

function drawFooters(document: PdfDocument, footerText: string): void {
  const { start, count } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < count; pageIndex += 1) {
    document.switchToPage(start + pageIndex);
    const top = document.page.maxY() + FOOTER_HEIGHT;
    // Without a height, text in the bottom margin would start a new page.
    applyTextStyle(document, TEXT_STYLES.caption)
      .text(footerText, PAGE_MARGIN, top, {
        width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
        height: FOOTER_HEIGHT,
        ellipsis: true,
      })
      .text(`Tidyshift · ${pageIndex + 1} / ${count}`, PAGE_MARGIN, top, {
        width: CONTENT_WIDTH,
        height: FOOTER_HEIGHT,
        align: "right",
      });
  }
}

function createDocument(metadata: PdfMetadata): PdfDocument {
  const document = new BatchingPdfDocument({
    size: "A4",
    margins: {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN + FOOTER_HEIGHT,
      left: PAGE_MARGIN,
    },
    autoFirstPage: false,
    bufferPages: true,
    pdfVersion: "1.7",
    lang: metadata.language,
    displayTitle: true,
    info: {
      Title: metadata.title,
      Author: metadata.author,
      Creator: "Tidyshift",
      CreationDate: metadata.createdAt,
    },
  });
  registerFonts(document);
  return document;
}

/** Keeps only one section's pages uncompressed, and yields to the event loop between sections. */
export async function renderPdf(
  metadata: PdfMetadata,
  sections: Iterable<PdfSection> | AsyncIterable<PdfSection>,
): Promise<Buffer> {
  const document = createDocument(metadata);
  const chunks: Buffer[] = [];
  for await (const section of sections) {
    document.addPage();
    await section.draw(document);
    drawFooters(document, section.footerText);
    document.flushPages();
    chunks.push(document.read() as Buffer);
    await setImmediate();
  }
  document.end();
  return Buffer.concat([...chunks, await buffer(document)]);
}
