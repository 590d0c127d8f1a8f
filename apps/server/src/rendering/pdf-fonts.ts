import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create as parseFont, type Font, type FontCollection } from "fontkit";

/** The standard PDF fonts lack č, ć and đ. */
const FONT_MODULES = {
  regular: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  semibold: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
};

export type FontName = keyof typeof FONT_MODULES;

export const FONT_NAMES = Object.keys(FONT_MODULES) as FontName[];

const parsedFonts = new Map<FontName, Font | FontCollection>();

export function resolveFontPath(fontName: FontName): string {
  return createRequire(import.meta.url).resolve(FONT_MODULES[fontName]);
}

/** Parsing a font takes longer than drawing a short document, so all documents share the result. */
export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const fontName of FONT_NAMES) {
    const font =
      parsedFonts.get(fontName) ??
      parseFont(readFileSync(resolveFontPath(fontName)));
    parsedFonts.set(fontName, font);
    // @ts-expect-error pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
    document.registerFont(fontName, font);
  }
}
