import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Documents } from "../ports/documents";

export const nativeDocuments: Documents = {
  async share({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
