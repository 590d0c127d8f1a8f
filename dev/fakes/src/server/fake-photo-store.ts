import { Readable } from "node:stream";
import {
  PhotoFileNotFoundError,
  type PhotoKey,
  type PhotoStore,
} from "@tidyshift/server/ports/photo-store";

export interface FakePhotoStore extends PhotoStore {
  /** Keyed by "<companyId>/<fileName>". */
  files: Map<string, Buffer>;
  /** While false, `writeFile` rejects. */
  isAvailable: boolean;
}

function toPath({ companyId, fileName }: PhotoKey): string {
  return `${companyId}/${fileName}`;
}

export function createFakePhotoStore(): FakePhotoStore {
  const files = new Map<string, Buffer>();
  const photoStore: FakePhotoStore = {
    files,
    isAvailable: true,
    writeFile(key, bytes) {
      if (!photoStore.isAvailable) {
        return Promise.reject(new Error("FakePhotoStore.isAvailable is false"));
      }
      files.set(toPath(key), bytes);
      return Promise.resolve();
    },
    openFile(key) {
      const bytes = files.get(toPath(key));
      return bytes
        ? Promise.resolve(Readable.from(bytes, { objectMode: false }))
        : Promise.reject(
            new PhotoFileNotFoundError(`No file at ${toPath(key)}`),
          );
    },
    deleteFile(key) {
      files.delete(toPath(key));
      return Promise.resolve();
    },
    deleteCompanyFiles(companyId) {
      for (const path of files.keys()) {
        if (path.startsWith(`${companyId}/`)) {
          files.delete(path);
        }
      }
      return Promise.resolve();
    },
  };
  return photoStore;
}
