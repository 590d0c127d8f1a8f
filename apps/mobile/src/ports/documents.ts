import type { Bytes } from "./photos";

export interface DocumentFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

export interface PickedFile {
  name: string;
  /** Null if the file exceeds `maxBytes`. */
  bytes: Bytes | null;
}

export interface Documents {
  /** Opens the system's document picker. Resolves to null if the user cancels. */
  pick: (maxBytes: number) => Promise<PickedFile | null>;
  /** Opens the system's share sheet. */
  share: (file: DocumentFile) => Promise<void>;
}
