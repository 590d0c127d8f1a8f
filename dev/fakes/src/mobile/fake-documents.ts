import type {
  DocumentFile,
  Documents,
} from "@tidyshift/mobile/src/ports/documents";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";

export interface FakeDocuments extends Documents {
  /** The last file that the app passed to the share sheet. */
  sharedFile: ObservableValue<DocumentFile | null>;
  /** What the picker returns. Null cancels it. */
  fileToPick: ObservableValue<Omit<DocumentFile, "mimeType"> | null>;
}

export function createFakeDocuments(): FakeDocuments {
  const sharedFile = createObservableValue<DocumentFile | null>(null);
  const fileToPick = createObservableValue<Omit<
    DocumentFile,
    "mimeType"
  > | null>(null);

  return {
    sharedFile,
    fileToPick,
    pick(maxBytes) {
      const file = fileToPick.get();
      return Promise.resolve(
        file && {
          name: file.name,
          bytes: file.bytes.length > maxBytes ? null : file.bytes,
        },
      );
    },
    share(file) {
      sharedFile.set(file);
      return Promise.resolve();
    },
  };
}
