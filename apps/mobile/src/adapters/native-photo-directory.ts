import { Directory, File, Paths } from "expo-file-system";
import type { PhotoDirectory } from "../ports/photos";

/** The system may empty the cache at any time. It never empties the document directory. */
export function createNativePhotoDirectory(
  parent: "cache" | "document",
  directoryName: string,
): PhotoDirectory {
  const directory = new Directory(Paths[parent], directoryName);

  function getFile(name: string): File {
    return new File(directory, `${name}.jpg`);
  }

  function deleteIfPresent(entry: File | Directory): void {
    if (entry.exists) {
      entry.delete();
    }
  }

  return {
    findUri: (name) => (getFile(name).exists ? getFile(name).uri : null),
    write(name, bytes) {
      directory.create({ idempotent: true, intermediates: true });
      getFile(name).write(bytes);
      return getFile(name).uri;
    },
    read: (name) => getFile(name).bytes(),
    remove: (name) => deleteIfPresent(getFile(name)),
    removeAll: () => deleteIfPresent(directory),
  };
}
