import type { PickedFile } from "@tidyshift/mobile/src/ports/documents";

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** The browser's file chooser replaces the phone's document picker. */
export async function pickBrowserFile(
  maxBytes: number,
): Promise<PickedFile | null> {
  const file = await openFileChooser();
  if (file === undefined) {
    return null;
  }
  return {
    name: file.name,
    bytes:
      file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()),
  };
}
