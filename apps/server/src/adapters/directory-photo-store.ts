import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  PhotoFileNotFoundError,
  type PhotoKey,
  type PhotoStore,
} from "../ports/photo-store";

export function createDirectoryPhotoStore(rootDirectory: string): PhotoStore {
  function getFilePath({ companyId, fileName }: PhotoKey): string {
    return join(rootDirectory, companyId, fileName);
  }

  return {
    async writeFile(key, bytes) {
      await mkdir(join(rootDirectory, key.companyId), { recursive: true });
      await writeFile(getFilePath(key), bytes, { flush: true });
    },
    async openFile(key) {
      try {
        const fileHandle = await open(getFilePath(key));
        return fileHandle.createReadStream();
      } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        throw code === "ENOENT" ? new PhotoFileNotFoundError(message) : error;
      }
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
    deleteCompanyFiles: (companyId) =>
      rm(join(rootDirectory, companyId), { recursive: true, force: true }),
  };
}
