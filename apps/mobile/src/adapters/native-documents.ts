import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const nativeDocuments: Documents = {
  async share({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
