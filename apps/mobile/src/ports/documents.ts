import type { Bytes } from "./photos";

export interface DocumentFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

export interface Documents {
  /** Opens the system's share sheet. */
  share: (file: DocumentFile) => Promise<void>;
}
