import type { Readable } from "node:stream";

/** The server generates both parts, so they are safe in a path. */
export interface PhotoKey {
  companyId: string;
  fileName: string;
}

export class PhotoFileNotFoundError extends Error {}

/** Holds JPEG files. Call it outside database transactions. */
export interface PhotoStore {
  /** Resolves once the bytes are durable. */
  writeFile: (key: PhotoKey, bytes: Buffer) => Promise<void>;
  /** Rejects with a PhotoFileNotFoundError if the file does not exist. The caller must consume or destroy the stream. */
  openFile: (key: PhotoKey) => Promise<Readable>;
  /** Resolves also if the file does not exist. */
  deleteFile: (key: PhotoKey) => Promise<void>;
  /** Safe to repeat after an interruption. */
  deleteCompanyFiles: (companyId: string) => Promise<void>;
}
