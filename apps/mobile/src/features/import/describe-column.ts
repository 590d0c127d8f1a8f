import type { TFunction } from "i18next";

export function describeColumn(
  t: TFunction,
  header: string,
  columnIndex: number,
): string {
  return header || t("import.columnNumber", { number: columnIndex + 1 });
}
