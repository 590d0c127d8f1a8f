import type { PhotoDirectory } from "@tidyshift/mobile/src/ports/photos";
import type { KeyValueStorage } from "@tidyshift/mobile/src/ports/storage";
import { decodeBase64, encodeBase64 } from "./sample-photos";

/** Keeps all files under one key of `storage`, so they last as long as it does. */
export function createFakePhotoDirectory(
  storage: KeyValueStorage,
  storageKey: string,
): PhotoDirectory {
  function readFiles(): Record<string, string | undefined> {
    return JSON.parse(storage.getItem(storageKey) ?? "{}") as Record<
      string,
      string
    >;
  }

  function setFile(name: string, base64: string | undefined): void {
    storage.setItem(
      storageKey,
      JSON.stringify({ ...readFiles(), [name]: base64 }),
    );
  }

  function toUri(base64: string): string {
    return `data:image/jpeg;base64,${base64}`;
  }

  return {
    findUri(name) {
      const base64 = readFiles()[name];
      return base64 === undefined ? null : toUri(base64);
    },
    write(name, bytes) {
      const base64 = encodeBase64(bytes);
      setFile(name, base64);
      return toUri(base64);
    },
    read(name) {
      const base64 = readFiles()[name];
      return base64 === undefined
        ? Promise.reject(new Error(`No file named ${name}`))
        : Promise.resolve(decodeBase64(base64));
    },
    remove: (name) => setFile(name, undefined),
    removeAll: () => storage.removeItem(storageKey),
  };
}
