import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Documents } from "../ports/documents";

export const nativeDocuments: Documents = {
  async share({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async pick(maxBytes) {
    // There is no type filter, because Android's providers give CSV files many different types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }

    const copy = new File(asset.uri);
    try {
      return {
        name: asset.name,
        bytes: copy.size > maxBytes ? null : await copy.bytes(),
      };
    } finally {
      // The file may hold wages and access codes.
      copy.delete();
    }
  },
};
