// The app's light theme, scaled for A4. Lengths are PDF points.
import type { FontName } from "./pdf-fonts";

export const PDF_COLORS = {
  background: "#F6F4EF",
  border: "#E6E2D9",
  borderStrong: "#828A85",
  brandSurface: "#07423A",
  onBrand: "#FFFFFF",
  onBrandSecondary: "#B4D9CE",
  accent: "#A4EFCD",
  textPrimary: "#13211E",
  textSecondary: "#56625E",
  primary: "#0A6B5B",
  primarySubtle: "#DFF1EA",
  warning: "#874A00",
};

export interface TextStyle {
  font: FontName;
  size: number;
  color: keyof typeof PDF_COLORS;
}

export const TEXT_STYLES = {
  title: { font: "semibold", size: 21, color: "onBrand" },
  overline: { font: "semibold", size: 9.5, color: "accent" },
  subtitle: { font: "regular", size: 10.5, color: "onBrandSecondary" },
  figure: { font: "semibold", size: 14, color: "textPrimary" },
  heading: { font: "semibold", size: 11.5, color: "textPrimary" },
  body: { font: "regular", size: 9.5, color: "textPrimary" },
  label: { font: "regular", size: 9.5, color: "textSecondary" },
  cell: { font: "regular", size: 8.5, color: "textPrimary" },
  caption: { font: "regular", size: 7.5, color: "textSecondary" },
} satisfies Record<string, TextStyle>;

const A4_WIDTH = 595.28;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;
export const BLOCK_GAP = 12;
export const CORNER_RADIUS = 10;
