import PdfKitDocument from "pdfkit";

/**
 * pdfkit allocates a byte array for each drawing operator, nine per table cell, and keeps them until their page
 * is flushed. Handing it a page's operators as one string takes a fraction of that time and memory.
 */
export class BatchingPdfDocument extends PdfKitDocument {
  readonly #operators: string[] = [];

  override addContent(operator: string): this {
    this.#operators.push(operator);
    return this;
  }

  override addPage(options?: PDFKit.PDFDocumentOptions): PDFKit.PDFDocument {
    this.#writeOperators();
    return super.addPage(options);
  }

  override switchToPage(pageIndex: number): PDFKit.PDFPage {
    this.#writeOperators();
    return super.switchToPage(pageIndex);
  }

  override flushPages(): void {
    this.#writeOperators();
    super.flushPages();
  }

  /** Returns the operators of `draw` instead of adding them to the page. `draw` must not change the page. */
  recordOperators(draw: () => void): string {
    const startIndex = this.#operators.length;
    draw();
    return this.#operators.splice(startIndex).join("\n");
  }

  #writeOperators(): void {
    if (this.#operators.length > 0) {
      super.addContent(this.#operators.join("\n"));
      this.#operators.length = 0;
    }
  }
}
