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
}

export function createFakeDocuments(): FakeDocuments {
  const sharedFile = createObservableValue<DocumentFile | null>(null);
  return {
    sharedFile,
    share(file) {
      sharedFile.set(file);
      return Promise.resolve();
    },
  };
}
