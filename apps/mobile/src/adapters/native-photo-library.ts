import { File } from "expo-file-system";
import ImageCropPicker from "react-native-image-crop-picker";
import type { Bytes, PhotoLibrary } from "../ports/photos";
import { MAX_PHOTO_EDGE_PIXELS, PHOTO_QUALITY } from "./photo-settings";

/** The picker's paths have a file:// scheme on Android only. */
function readPickedFile(path: string): Promise<Bytes> {
  return new File(path.startsWith("file://") ? path : `file://${path}`).bytes();
}

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    try {
      const images = await ImageCropPicker.openPicker({
        mediaType: "photo",
        multiple: true,
        maxFiles: maxCount,
        // Without this, iOS can return HEIC bytes, which the server does not read.
        forceJpg: true,
        compressImageMaxWidth: MAX_PHOTO_EDGE_PIXELS,
        compressImageMaxHeight: MAX_PHOTO_EDGE_PIXELS,
        compressImageQuality: PHOTO_QUALITY,
      });
      // Not every Android picker enforces maxFiles.
      return await Promise.all(
        images.slice(0, maxCount).map(({ path }) => readPickedFile(path)),
      );
    } catch (error) {
      const { code } = error as { code?: string };
      if (code === "E_PICKER_CANCELLED") {
        return [];
      }
      if (code === "E_NO_LIBRARY_PERMISSION") {
        return "denied";
      }
      throw error;
    }
  },
};
