import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { PhotoKey, PhotoStore } from "../ports/photo-store";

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
      const fileHandle = await open(getFilePath(key));
      return fileHandle.createReadStream();
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
    deleteCompanyFiles: (companyId) =>
      rm(join(rootDirectory, companyId), { recursive: true, force: true }),
  };
}
