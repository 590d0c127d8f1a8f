import type { DocumentFile } from "@tidyshift/mobile/src/ports/documents";

/** The browser's download takes the place of the phone's share sheet. */
export function downloadFile({ name, mimeType, bytes }: DocumentFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
}
